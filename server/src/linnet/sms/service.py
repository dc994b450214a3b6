from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from linnet.credit.ledger import charge_sms
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.rates.quotes import quote_number
from linnet.sms.models import SegmentDelivery, SmsRecord
from linnet.sms.schemas import SendSmsRequest
from linnet.sms.segmentation import split_segments
from linnet.sms.statuses import publish_record
from linnet.sms.tasks import deliver_sms
from linnet.transactions import run_after_commit
from linnet.users.queries import lock_requester

MAX_SEGMENT_COUNT = 10


def send_sms(user_id: UUID, request: SendSmsRequest) -> SmsRecord:
    """Charges and queues an SMS. A repeated `request.id` returns the stored record."""
    lock_requester(user_id)
    stored_record = db.session.get(SmsRecord, request.id)
    if stored_record is not None and stored_record.user_id == user_id:
        return stored_record

    quote = quote_number(request.to, request.region)
    segment_count = _count_segments(request.body)
    cost_cents = segment_count * quote.sms_cents
    if request.expected_cost_cents not in (None, cost_cents):
        raise ApiError(
            ErrorCode.PRICE_CHANGED,
            f"cost_cents={cost_cents} differs from expected_cost_cents",
        )

    record = db.session.scalar(
        insert(SmsRecord)
        .values(
            id=request.id,
            user_id=user_id,
            to=quote.phone,
            body=request.body,
            segments=segment_count,
            cost_cents=cost_cents,
        )
        .on_conflict_do_nothing()
        .returning(SmsRecord)
    )
    if record is None:
        raise ApiError(
            ErrorCode.MESSAGE_ID_CONFLICT, f"id={request.id} belongs to another user"
        )
    db.session.add_all(
        SegmentDelivery(sms_id=record.id, segment_index=index)
        for index in range(segment_count)
    )
    charge_sms(
        sms_id=record.id,
        user_id=user_id,
        phone=quote.phone,
        rate_cents=quote.sms_cents,
        segment_count=segment_count,
    )
    publish_record(record)
    run_after_commit(deliver_sms.s(record.id).delay)
    return record


def _count_segments(body: str) -> int:
    segment_count = len(split_segments(body))
    if segment_count > MAX_SEGMENT_COUNT:
        raise ApiError(
            ErrorCode.SMS_TOO_LONG,
            f"segment_count={segment_count} exceeds MAX_SEGMENT_COUNT={MAX_SEGMENT_COUNT}",
        )
    return segment_count
