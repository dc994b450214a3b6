"""An SMS gateway that stores each text in Redis, where every process can read it."""

from datetime import timedelta

from linnet.extensions import get_redis
from linnet.sms.gateway import SmsSegment
from linnet.sms.models import SmsStatus
from linnet.sms.statuses import apply_delivery_report
from linnet.task_queue import celery

FAILING_PHONE = "+12025550181"
UNCONFIRMED_PHONE = "+12025550182"
# Pairs of delay in seconds and reported status.
DEFAULT_REPORTS = [(0, SmsStatus.SENT), (3, SmsStatus.DELIVERED)]
REPORTS_BY_PHONE = {
    FAILING_PHONE: [(0, SmsStatus.SENT), (3, SmsStatus.FAILED)],
    UNCONFIRMED_PHONE: [(0, SmsStatus.SENT)],
}
MAX_LISTED_TEXT_COUNT = 1000
RETENTION_PERIOD = timedelta(days=1)


class FakeSmsGateway:
    def send_segment(self, segment: SmsSegment) -> None:
        if text := _reassemble_text(segment):
            get_redis().lpush(_format_key(segment.recipient), text)
            get_redis().expire(_format_key(segment.recipient), RETENTION_PERIOD)
        if segment.report_token is None:
            return
        for delay_seconds, status in REPORTS_BY_PHONE.get(
            segment.recipient, DEFAULT_REPORTS
        ):
            send_fake_report.apply_async(
                (segment.report_token, status), countdown=delay_seconds
            )


@celery.task
def send_fake_report(report_token: str, status: str) -> None:
    apply_delivery_report(report_token, SmsStatus(status))


def list_sent_texts(recipient: str) -> list[str]:
    """Returns the newest first."""
    texts = get_redis().lrange(_format_key(recipient), 0, MAX_LISTED_TEXT_COUNT - 1)
    return [str(text) for text in texts]


def _reassemble_text(segment: SmsSegment) -> str | None:
    """Returns the whole text once its last segment has arrived, as a phone does."""
    part = segment.concatenation
    if part is None:
        return segment.text
    key = f"fake_sms_parts:{segment.sender}:{segment.recipient}:{part.reference}"
    get_redis().append(key, segment.text)
    return str(get_redis().getdel(key)) if part.position == part.segment_count else None


def _format_key(recipient: str) -> str:
    return f"fake_sms:{recipient}"
