"""The messages that one end of a media connection sends to the other."""

from typing import Annotated, Literal

from pydantic import Field

from linnet.schemas import Schema

MAX_SDP_LENGTH = 64_000
MAX_CANDIDATE_LENGTH = 1_000

ToneDigit = Annotated[str, Field(pattern=r"^[0-9*#]$")]


class DescriptionSignal(Schema):
    type: Literal["offer", "answer"]
    sdp: str = Field(max_length=MAX_SDP_LENGTH)


class CandidateSignal(Schema):
    type: Literal["candidate"]
    candidate: str = Field(max_length=MAX_CANDIDATE_LENGTH)
    sdp_mid: str | None = Field(default=None, max_length=32)
    sdp_m_line_index: int | None = Field(default=None, ge=0, le=255)


class RestartSignal(Schema):
    """Asks the peer that creates the offers to restart ICE."""

    type: Literal["restart"]


class ToneSignal(Schema):
    digit: ToneDigit


Signal = Annotated[
    DescriptionSignal | CandidateSignal | RestartSignal, Field(discriminator="type")
]
