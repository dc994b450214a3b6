from collections import Counter
from collections.abc import Sequence

from flask_mail import Message
from sqlalchemy import select, update

from linnet.config import get_settings
from linnet.extensions import db, mail
from linnet.moderation.models import Operator, Report, ReportStatus
from linnet.task_queue import celery
from linnet.transactions import commit_transaction

MAX_REPORTS_PER_MAIL = 500
RETRY_INTERVAL_SECONDS = 300


@celery.task
def notify_operators() -> None:
    """Mails a summary of new reports. The periodic run covers a failed or lost task."""
    recipients = db.session.scalars(
        select(Operator.email).where(Operator.password_hash.is_not(None))
    ).all()
    reports = db.session.scalars(
        select(Report)
        .where(Report.status == ReportStatus.OPEN, ~Report.is_notified)
        .limit(MAX_REPORTS_PER_MAIL)
    ).all()
    if not recipients or not reports:
        return
    # No transaction may stay open during SMTP I/O.
    commit_transaction()
    mail.send(
        Message(
            subject=f"New reports on Linnet: {len(reports)}",
            recipients=list(recipients),
            body=_format_summary(reports),
        )
    )
    db.session.execute(
        update(Report)
        .where(Report.id.in_([report.id for report in reports]))
        .values(is_notified=True)
    )


def _format_summary(reports: Sequence[Report]) -> str:
    """Omits names and content, which must not leave the console."""
    counts = Counter((report.target_type, report.reason) for report in reports)
    lines = [
        f"{target_type.capitalize()}, {reason}: {count}"
        for (target_type, reason), count in counts.items()
    ]
    location = get_settings().console_url or "the operator console"
    return "\n".join([*lines, "", f"Review them in {location}"])


celery.add_periodic_task(RETRY_INTERVAL_SECONDS, notify_operators.s())
