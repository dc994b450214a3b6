from datetime import datetime
from uuid import UUID

from linnet.calls.models import CallKind
from linnet.calls.relay_gateway import IceConfiguration
from linnet.calls.signals import Signal, ToneDigit
from linnet.calls.state_machine import CallState, ParticipantState
from linnet.errors import ErrorCode
from linnet.phone_numbers import PhoneInput
from linnet.rates.schemas import QuotedLineType
from linnet.schemas import Schema
from linnet.users.schemas import PublicUser


class PhoneLegResponse(Schema):
    phone: str
    line_type: QuotedLineType
    per_minute_cents: int
    cost_cents: int
    duration_seconds: int | None
    # When credit or a daily limit will end a live leg.
    max_duration_seconds: int | None
    cutoff_code: ErrorCode | None


class ParticipantResponse(Schema):
    id: UUID
    position: int
    # None for a phone number.
    user: PublicUser | None
    # Sent only to the user who pays, so that no other user learns the number.
    phone_leg: PhoneLegResponse | None
    state: ParticipantState
    is_held: bool
    is_muted: bool
    is_camera_on: bool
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
    cost_cents: int
    revision: int
    own_participant: ParticipantResponse
    peers: list[ParticipantResponse]
    device_session_id: UUID | None
    # When set, the app exchanges audio with this bridge instead of with each peer.
    bridge_id: UUID | None
    ice_configuration: IceConfiguration | None


class CurrentCallsResponse(Schema):
    items: list[CallResponse]
    # The requester's, for recognizing the calls that another device has answered.
    device_session_id: UUID


class UnseenCallsResponse(Schema):
    count: int


class CallRequest(Schema):
    call_id: UUID


class CallInviteRequest(CallRequest):
    kind: CallKind
    callee_id: UUID | None = None
    phone: PhoneInput | None = None
    # The rate that the app showed. The call is refused if it has changed.
    expected_per_minute_cents: int | None = None


class CallEndRequest(CallRequest):
    has_failed: bool = False


class CallHoldRequest(CallRequest):
    is_held: bool


class CallMediaRequest(CallRequest):
    is_muted: bool
    is_camera_on: bool = False


class CallToneRequest(CallRequest):
    digit: ToneDigit


class CallSignal(CallRequest):
    # A participant's or the bridge's id: the recipient's from the client, and the
    # sender's from the server.
    peer_id: UUID
    signal: Signal
