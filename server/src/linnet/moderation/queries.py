import math
from collections.abc import Iterable
from uuid import UUID

from flask_sqlalchemy.pagination import Pagination
from sqlalchemy import func, select
from sqlalchemy.orm import aliased, joinedload, selectinload

from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.moderation.models import Report, ReportStatus

REPORT_PAGE_SIZE = 25


def get_report(report_id: UUID) -> Report:
    report = db.session.get(Report, report_id)
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report_id={report_id} was not found")
    return report


def paginate_reports(status: ReportStatus, page_number: int) -> Pagination:
    """Open reports are listed oldest first, and resolved ones newest first."""
    is_open = status is ReportStatus.OPEN
    statement = (
        select(Report)
        .where(Report.status == status)
        .order_by(Report.created_at if is_open else Report.created_at.desc(), Report.id)
        .options(
            joinedload(Report.reporter),
            joinedload(Report.author),
            joinedload(Report.media),
            selectinload(Report.actions),
        )
    )
    page_count = math.ceil(count_reports(status) / REPORT_PAGE_SIZE)
    return db.paginate(
        statement,
        page=min(page_number, page_count),
        per_page=REPORT_PAGE_SIZE,
        error_out=False,
    )


def count_reports(status: ReportStatus) -> int:
    return db.session.scalars(select(func.count()).where(Report.status == status)).one()


def count_reports_against(author_id: UUID) -> int:
    return db.session.scalars(
        select(func.count()).where(Report.author_id == author_id)
    ).one()


def count_reports_of_same_target(reports: Iterable[Report]) -> dict[UUID, int]:
    """Returns the count for each report id. It includes resolved reports."""
    other = aliased(Report)
    rows = db.session.execute(
        select(Report.id, func.count())
        .join(
            other,
            (other.target_id == Report.target_id)
            & (other.target_type == Report.target_type),
        )
        .where(Report.id.in_([report.id for report in reports]))
        .group_by(Report.id)
    )
    return dict(rows.all())
