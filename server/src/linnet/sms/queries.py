from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import selectinload

from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.pagination import order_newest_first, split_page
from linnet.schemas import Page
from linnet.sms.models import SmsRecord, SmsStatus
from linnet.sms.schemas import SmsRecordResponse

RECORD_PAGE_SIZE = 50


def get_record(*, sms_id: UUID, user_id: UUID) -> SmsRecord:
    record = db.session.get(SmsRecord, sms_id)
    if record is None or record.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"sms_id={sms_id} was not found")
    return record


def lock_unfinished_record(sms_id: UUID) -> SmsRecord | None:
    """Returns None for a record that is deleted or has a terminal status."""
    record = db.session.get(
        SmsRecord,
        sms_id,
        options=[selectinload(SmsRecord.deliveries)],
        with_for_update=True,
        populate_existing=True,
    )
    return None if record is None or record.status.is_terminal else record


def list_queued_ids(*, created_before: datetime, limit: int) -> Sequence[UUID]:
    return db.session.scalars(
        select(SmsRecord.id)
        .where(
            SmsRecord.status == SmsStatus.QUEUED, SmsRecord.created_at < created_before
        )
        .order_by(SmsRecord.created_at)
        .limit(limit)
    ).all()


def list_records(
    user_id: UUID, phone: str | None, cursor: UUID | None
) -> Page[SmsRecordResponse]:
    statement = select(SmsRecord).filter_by(user_id=user_id)
    if phone is not None:
        statement = statement.filter_by(to=phone)
    return _fetch_page(statement, cursor)


def list_threads(user_id: UUID, cursor: UUID | None) -> Page[SmsRecordResponse]:
    latest_ids = (
        select(SmsRecord.id)
        .filter_by(user_id=user_id)
        .ext(distinct_on(SmsRecord.to))
        .order_by(SmsRecord.to, SmsRecord.created_at.desc())
    )
    return _fetch_page(select(SmsRecord).where(SmsRecord.id.in_(latest_ids)), cursor)


def _fetch_page(
    statement: Select[SmsRecord], cursor: UUID | None
) -> Page[SmsRecordResponse]:
    statement = order_newest_first(
        statement, SmsRecord.created_at, SmsRecord.id, cursor
    )
    records = db.session.scalars(statement.limit(RECORD_PAGE_SIZE + 1)).all()
    page, next_cursor = split_page(records, RECORD_PAGE_SIZE, lambda record: record.id)
    return Page[SmsRecordResponse](
        items=[SmsRecordResponse.model_validate(record) for record in page],
        next_cursor=next_cursor,
    )
