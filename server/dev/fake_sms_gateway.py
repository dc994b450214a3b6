"""An SMS gateway that stores each segment in Redis, where every process can read it."""

from datetime import timedelta

from linnet.extensions import get_redis
from linnet.sms.gateway import SmsSegment

MAX_LISTED_SEGMENT_COUNT = 1000
RETENTION_PERIOD = timedelta(days=1)


class FakeSmsGateway:
    def send_segment(self, segment: SmsSegment) -> None:
        key = _format_key(segment.recipient)
        get_redis().lpush(key, segment.text)
        get_redis().expire(key, RETENTION_PERIOD)


def list_sent_texts(recipient: str) -> list[str]:
    """Returns the newest first."""
    texts = get_redis().lrange(_format_key(recipient), 0, MAX_LISTED_SEGMENT_COUNT - 1)
    return [str(text) for text in texts]


def _format_key(recipient: str) -> str:
    return f"fake_sms:{recipient}"
