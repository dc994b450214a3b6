"""What a user's device can do to a call."""

from uuid import UUID

from sqlalchemy import update

from linnet.calls.authorization import (
    get_bound_participant,
    get_joined_participant,
    get_participant,
    require_same_device,
)
from linnet.calls.events import CALL_SIGNAL, publish_call_change
from linnet.calls.models import CallKind, Participant
from linnet.calls.pstn.bridge_queue import enqueue_signal
from linnet.calls.pstn.metering import confirm_hang_up
from linnet.calls.queries import find_call, list_live_participants, lock_call
from linnet.calls.schemas import CallMediaRequest, CallSignal, CallToneRequest
from linnet.calls.signals import ToneSignal
from linnet.calls.state_machine import ParticipantEvent, ParticipantState
from linnet.calls.transitions import (
    accept_invitation,
    apply_event,
    set_held,
    suspend_other_call,
)
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.realtime.connections import SocketConnection
from linnet.realtime.publishing import publish_device_event
from linnet.users.account_revision import increment_account_revision


def answer_call(connection: SocketConnection, call_id: UUID) -> Participant:
    call = lock_call(call_id)
    participant = get_participant(call, connection.user_id)
    if participant.state is not ParticipantState.RINGING:
        return get_joined_participant(call, connection)
    accept_invitation(participant, connection.device_session_id)
    return participant


def end_call(
    connection: SocketConnection, call_id: UUID, *, has_failed: bool
) -> Participant:
    participant = get_participant(lock_call(call_id), connection.user_id)
    require_same_device(participant, connection)
    for leg in participant.call.live_phone_legs:
        if leg.payer_id == connection.user_id:
            confirm_hang_up(leg)
    apply_event(
        participant, ParticipantEvent.FAIL if has_failed else ParticipantEvent.HANG_UP
    )
    return participant


def end_live_calls(user_id: UUID) -> None:
    """Hangs up for a user whose account is suspended or deleted."""
    for live_participant in list_live_participants(user_id):
        participant = get_participant(lock_call(live_participant.call_id), user_id)
        apply_event(participant, ParticipantEvent.HANG_UP)


def hold_call(
    connection: SocketConnection, call_id: UUID, *, is_held: bool
) -> Participant:
    participant = get_joined_participant(lock_call(call_id), connection)
    if not is_held:
        suspend_other_call(participant)
    set_held(participant, is_held=is_held)
    return participant


def update_media_state(
    connection: SocketConnection, request: CallMediaRequest
) -> Participant:
    participant = get_bound_participant(lock_call(request.call_id), connection)
    participant.is_muted = request.is_muted
    participant.is_camera_on = request.is_camera_on
    call = participant.call
    # Answering a video call starts the camera, so an invitation must keep its kind.
    is_ringing = any(
        item.state is ParticipantState.RINGING for item in call.participants
    )
    if request.is_camera_on and call.kind is CallKind.APP_VOICE and not is_ringing:
        call.kind = CallKind.APP_VIDEO
    publish_call_change(call)
    return participant


def send_tone(connection: SocketConnection, request: CallToneRequest) -> None:
    """Sends a DTMF digit to the last-added number that has answered."""
    sender = get_joined_participant(find_call(request.call_id), connection)
    recipients = [peer for peer in sender.joined_peers if peer.phone_leg]
    if sender.call.bridge_id is None or not recipients:
        raise ApiError(
            ErrorCode.CALL_NOT_ACTIVE,
            f"call_id={request.call_id} has no answered phone number",
        )
    enqueue_signal(
        sender.call.bridge_id, recipients[-1].id, ToneSignal(digit=request.digit)
    )


def mark_calls_seen(user_id: UUID) -> None:
    increment_account_revision([user_id])
    db.session.execute(
        update(Participant)
        .where(Participant.user_id == user_id, Participant.is_unseen)
        .values(is_unseen=False)
    )


def relay_signal(connection: SocketConnection, signal: CallSignal) -> None:
    sender = get_bound_participant(find_call(signal.call_id), connection)
    if signal.peer_id == sender.call.bridge_id:
        enqueue_signal(signal.peer_id, sender.id, signal.signal)
        return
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
