"""Status changes of an SMS. Reports may be repeated or reordered."""

from uuid import UUID

from linnet.credit.ledger import refund_sms
from linnet.realtime.publishing import declare_event, publish_event
from linnet.sms.models import SmsRecord, SmsStatus
from linnet.sms.queries import lock_unfinished_record
from linnet.sms.report_tokens import parse_report_token
from linnet.sms.schemas import SmsRecordResponse
from linnet.users.account_revision import increment_account_revision

SMS_UPDATE = declare_event("sms:update", SmsRecordResponse)


def publish_record(record: SmsRecord) -> None:
    publish_event(
        SMS_UPDATE, SmsRecordResponse.model_validate(record), [record.user_id]
    )


def apply_delivery_report(report_token: str, status: SmsStatus) -> None:
    sms_id, segment_index = parse_report_token(report_token)
    record = lock_unfinished_record(sms_id)
    if record is None or record.deliveries[segment_index].status.is_terminal:
        return
    record.deliveries[segment_index].status = status
    _set_status(
        record, _combine_statuses({delivery.status for delivery in record.deliveries})
    )


def fail_queued_sms(sms_id: UUID) -> None:
    record = lock_unfinished_record(sms_id)
    if record is not None and record.status is SmsStatus.QUEUED:
        _set_status(record, SmsStatus.FAILED)


def _combine_statuses(segment_statuses: set[SmsStatus]) -> SmsStatus:
    """An SMS has the status of its least successful segment."""
    order = [SmsStatus.FAILED, SmsStatus.QUEUED, SmsStatus.SENT, SmsStatus.DELIVERED]
    return min(segment_statuses, key=order.index)


def _set_status(record: SmsRecord, status: SmsStatus) -> None:
    if record.status is status:
        return
    record.status = status
    if status is SmsStatus.FAILED:
        refund_sms(record.id)
    publish_record(record)
    increment_account_revision([record.user_id])
