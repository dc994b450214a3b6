from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select, update

from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.moderation.enforcement import remove_content, suspend_user
from linnet.moderation.models import ActionType, Report, ReportAction, ReportStatus
from linnet.moderation.queries import get_report
from linnet.moderation.schemas import CreateReportRequest
from linnet.moderation.snapshots import create_snapshot
from linnet.moderation.tasks import notify_operators
from linnet.transactions import run_after_commit
from linnet.users.queries import lock_users


def create_report(*, reporter_id: UUID, request: CreateReportRequest) -> Report:
    lock_users([reporter_id])
    identity = {
        "reporter_id": reporter_id,
        "target_type": request.target_type,
        "target_id": request.target_id,
    }
    open_report = db.session.scalar(
        select(Report).filter_by(status=ReportStatus.OPEN, **identity)
    )
    if open_report is not None:
        return open_report

    snapshot = create_snapshot(
        request.target_type, request.target_id, reporter_id=reporter_id
    )
    if snapshot.author_id == reporter_id:
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            f"target_id={request.target_id} is the caller's own",
        )
    report = Report(reason=request.reason, **identity, **asdict(snapshot))
    db.session.add(report)
    db.session.flush()
    run_after_commit(notify_operators.delay)
    return report


def apply_action(
    *, report_id: UUID, operator_id: UUID, action_type: ActionType
) -> None:
    """Also resolves the other open reports of the same target."""
    report = get_report(report_id)
    if action_type is ActionType.REMOVE_CONTENT:
        remove_content(report.target_type, report.target_id, author_id=report.author_id)
    elif action_type is ActionType.SUSPEND_USER:
        suspend_user(report.author_id)

    resolved_ids = db.session.scalars(
        update(Report)
        .filter_by(
            target_type=report.target_type,
            target_id=report.target_id,
            status=ReportStatus.OPEN,
        )
        .values(status=ReportStatus.RESOLVED)
        .returning(Report.id)
    )
    db.session.add_all(
        ReportAction(report_id=resolved_id, operator_id=operator_id, type=action_type)
        for resolved_id in {report_id, *resolved_ids}
    )
