"""Each function returns the requester's participant, or raises a coded error."""

from uuid import UUID

from linnet.calls.models import Call, Participant
from linnet.calls.state_machine import ParticipantState
from linnet.errors import ApiError, ErrorCode
from linnet.realtime.connections import SocketConnection


def get_participant(call: Call | None, user_id: UUID) -> Participant:
    """Raises not_found both for an unknown call and for another user's."""
    participant = call.find_participant(user_id) if call else None
    if participant is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} has no such call")
    return participant


def get_joined_participant(
    call: Call | None, connection: SocketConnection
) -> Participant:
    participant = get_bound_participant(call, connection)
    if not participant.is_joined:
        raise ApiError(
            ErrorCode.CALL_NOT_ACTIVE, f"call_id={participant.call_id} is unanswered"
        )
    return participant


def get_bound_participant(
    call: Call | None, connection: SocketConnection
) -> Participant:
    """Returns the live participant that this device session dialed or answered."""
    participant = get_participant(call, connection.user_id)
    if not participant.is_live:
        raise ApiError(ErrorCode.CALL_ENDED, f"call_id={participant.call_id} has ended")
    if participant.state is ParticipantState.RINGING:
        raise ApiError(
            ErrorCode.CALL_NOT_ACTIVE, f"call_id={participant.call_id} is ringing"
        )
    require_same_device(participant, connection)
    return participant


def require_same_device(participant: Participant, connection: SocketConnection) -> None:
    if participant.device_session_id not in (None, connection.device_session_id):
        raise ApiError(
            ErrorCode.CALL_ON_OTHER_DEVICE,
            f"call_id={participant.call_id} is bound to another device session",
        )
