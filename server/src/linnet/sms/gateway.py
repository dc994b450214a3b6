from dataclasses import dataclass
from typing import Protocol

from linnet.sms.segmentation import SmsEncoding


class SmsGatewayError(Exception):
    """The gateway did not accept the segment, so sending it again is safe."""


class SmsOutcomeUnknownError(Exception):
    """The gateway may have accepted the segment, so a retry could duplicate it."""


@dataclass(frozen=True)
class Concatenation:
    """Tells the recipient's phone how to join the segments of a multipart SMS."""

    # The same value from 0 to 255 in every segment of one SMS.
    reference: int
    segment_count: int
    # Starts at 1.
    position: int


@dataclass(frozen=True)
class SmsSegment:
    sender: str
    recipient: str
    text: str
    encoding: SmsEncoding
    concatenation: Concatenation | None = None
    # Requests delivery reports, each of which returns this token.
    report_token: str | None = None
    # The gateway and the carrier discard the segment if it is undelivered for this long.
    validity_minutes: int | None = None


class SmsGateway(Protocol):
    def send_segment(self, segment: SmsSegment) -> None:
        """Submits one segment, or raises SmsGatewayError or SmsOutcomeUnknownError."""
