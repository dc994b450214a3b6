from dataclasses import dataclass
from typing import Protocol

from linnet.sms.encoding import SmsEncoding


class SmsGatewayError(Exception):
    """The gateway did not accept the segment, so sending it again is safe."""


class SmsOutcomeUnknownError(Exception):
    """The gateway may have accepted the segment, so a retry could duplicate it."""


@dataclass(frozen=True)
class SmsSegment:
    sender: str
    recipient: str
    text: str
    encoding: SmsEncoding


class SmsGateway(Protocol):
    def send_segment(self, segment: SmsSegment) -> None:
        """Submits one segment, or raises SmsGatewayError or SmsOutcomeUnknownError."""
