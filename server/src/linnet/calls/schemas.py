from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from linnet.calls.models import CallKind
from linnet.calls.relay_gateway import IceConfiguration
from linnet.calls.state_machine import CallState, ParticipantState
from linnet.schemas import Schema
from linnet.users.schemas import PublicUser

MAX_SDP_LENGTH = 64_000
MAX_CANDIDATE_LENGTH = 1_000


class ParticipantResponse(Schema):
    id: UUID
    position: int
    user: PublicUser
    state: ParticipantState
    is_held: bool
    is_muted: bool
    is_reconnecting: bool


class CallResponse(Schema):
    """A call as `own_participant` sees it; the state and the times are that participant's."""

    id: UUID
    kind: CallKind
    room_name: str
    caller_id: UUID
    participants: list[str]
    state: CallState
    started_at: datetime
    answered_at: datetime | None
    ended_at: datetime | None
    duration_seconds: int | None
    revision: int
    own_participant: ParticipantResponse
    peers: list[ParticipantResponse]
    device_session_id: UUID | None
    ice_configuration: IceConfiguration | None


class CurrentCallsResponse(Schema):
    items: list[CallResponse]
    # The requester's, for recognizing the calls that another device has answered.
    device_session_id: UUID


class CallHistoryQuery(Schema):
    cursor: UUID | None = None


class CallRequest(Schema):
    call_id: UUID


class CallInviteRequest(CallRequest):
    kind: CallKind
    callee_id: UUID


class CallEndRequest(CallRequest):
    has_failed: bool = False


class CallHoldRequest(CallRequest):
    is_held: bool


class CallMediaRequest(CallRequest):
    is_muted: bool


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


class CallSignal(CallRequest):
    # The recipient's participant id from the client, and the sender's from the server.
    peer_id: UUID
    signal: Annotated[
        DescriptionSignal | CandidateSignal | RestartSignal, Field(discriminator="type")
    ]
