"""What a user's device can do to a call. Each action returns the user's participant."""

from uuid import UUID

from linnet.blocks.queries import require_recipient_available
from linnet.calls import invitations
from linnet.calls.events import CALL_SIGNAL, publish_call_change
from linnet.calls.models import Call, Participant
from linnet.calls.queries import find_call, get_participant, lock_call
from linnet.calls.schemas import CallInviteRequest, CallMediaRequest, CallSignal
from linnet.calls.state_machine import ParticipantEvent, ParticipantState
from linnet.calls.transitions import (
    apply_event,
    set_held,
    suspend_other_call,
)
from linnet.errors import ApiError, ErrorCode
from linnet.realtime.connections import SocketConnection
from linnet.realtime.publishing import publish_device_event


def invite_user(
    connection: SocketConnection, request: CallInviteRequest
) -> Participant:
    if request.callee_id == connection.user_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "calleeId is the caller's own id")
    call = lock_call(request.call_id, [connection.user_id, request.callee_id])
    require_recipient_available(
        sender_id=connection.user_id, recipient_id=request.callee_id
    )
    if call is None:
        return invitations.create_call(connection, request)
    participant = _get_bound_participant(call, connection)
    invitations.add_user(participant, request.callee_id)
    return participant


def answer_call(connection: SocketConnection, call_id: UUID) -> Participant:
    call = lock_call(call_id)
    participant = get_participant(call, connection.user_id)
    if participant.state is not ParticipantState.RINGING:
        return _get_joined_participant(call, connection)
    invitations.accept_invitation(participant, connection.device_session_id)
    return participant


def end_call(
    connection: SocketConnection, call_id: UUID, *, has_failed: bool
) -> Participant:
    participant = get_participant(lock_call(call_id), connection.user_id)
    _require_same_device(participant, connection)
    apply_event(
        participant, ParticipantEvent.FAIL if has_failed else ParticipantEvent.HANG_UP
    )
    return participant


def hold_call(
    connection: SocketConnection, call_id: UUID, *, is_held: bool
) -> Participant:
    participant = _get_joined_participant(lock_call(call_id), connection)
    if not is_held:
        suspend_other_call(participant)
    set_held(participant, is_held=is_held)
    return participant


def update_media_state(connection: SocketConnection, request: CallMediaRequest) -> None:
    participant = _get_bound_participant(lock_call(request.call_id), connection)
    if participant.is_muted != request.is_muted:
        participant.is_muted = request.is_muted
        publish_call_change(participant.call, participant.call.live_participants)


def relay_signal(connection: SocketConnection, signal: CallSignal) -> None:
    sender = _get_joined_participant(find_call(signal.call_id), connection)
    device_session_ids = {
        peer.id: peer.device_session_id for peer in sender.joined_peers
    }
    device_session_id = device_session_ids.get(signal.peer_id)
    if device_session_id is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"peerId={signal.peer_id} has not joined the call"
        )
    publish_device_event(
        CALL_SIGNAL, signal.model_copy(update={"peer_id": sender.id}), device_session_id
    )


def _get_joined_participant(
    call: Call | None, connection: SocketConnection
) -> Participant:
    participant = _get_bound_participant(call, connection)
    if not participant.is_joined:
        raise ApiError(
            ErrorCode.CALL_NOT_ACTIVE, f"call_id={participant.call_id} is unanswered"
        )
    return participant


def _get_bound_participant(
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
    _require_same_device(participant, connection)
    return participant


def _require_same_device(
    participant: Participant, connection: SocketConnection
) -> None:
    if participant.device_session_id not in (None, connection.device_session_id):
        raise ApiError(
            ErrorCode.CALL_ON_OTHER_DEVICE,
            f"call_id={participant.call_id} is bound to another device session",
        )
