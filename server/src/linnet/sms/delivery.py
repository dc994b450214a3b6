"""Claims on segments. The gateway has no idempotency key, so a claim is the only guard."""

from datetime import timedelta
from uuid import UUID

from linnet.clock import get_current_time
from linnet.sms.gateway import Concatenation, SmsSegment
from linnet.sms.models import SmsRecord
from linnet.sms.queries import lock_unfinished_record
from linnet.sms.report_tokens import create_report_token
from linnet.sms.segmentation import detect_encoding, split_segments
from linnet.users.queries import get_user

QUEUE_TIMEOUT = timedelta(minutes=30)


def claim_next_segment(sms_id: UUID) -> tuple[int, SmsSegment] | None:
    """Returns the index and content of the claimed segment, or None if none remains."""
    record = lock_unfinished_record(sms_id)
    if record is None:
        return None
    # A segment must expire before its SMS is refunded, or it could still arrive.
    remaining_time = record.created_at + QUEUE_TIMEOUT - get_current_time()
    validity_minutes = remaining_time // timedelta(minutes=1)
    if validity_minutes < 1:
        return None
    for delivery in record.deliveries:
        if not delivery.is_claimed:
            delivery.is_claimed = True
            return delivery.segment_index, _build_segment(
                record, delivery.segment_index, validity_minutes
            )
    return None


def release_segment(sms_id: UUID, segment_index: int) -> None:
    """Allows another attempt at a segment that the gateway is known not to have sent."""
    record = lock_unfinished_record(sms_id)
    if record is not None:
        record.deliveries[segment_index].is_claimed = False


def _build_segment(
    record: SmsRecord, segment_index: int, validity_minutes: int
) -> SmsSegment:
    concatenation = Concatenation(
        reference=record.id.bytes[-1],
        segment_count=record.segments,
        position=segment_index + 1,
    )
    return SmsSegment(
        sender=get_user(record.user_id).phone,
        recipient=record.to,
        text=split_segments(record.body)[segment_index],
        encoding=detect_encoding(record.body),
        concatenation=concatenation if record.segments > 1 else None,
        report_token=create_report_token(record.id, segment_index),
        validity_minutes=validity_minutes,
    )
