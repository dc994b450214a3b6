"""Starts a call or adds a user to one. The users and their calls must be locked."""

from uuid import UUID

from linnet.calls.events import CALL_INCOMING, publish_call_change
from linnet.calls.models import Call, Participant
from linnet.calls.queries import list_live_participants
from linnet.calls.schemas import CallInviteRequest
from linnet.calls.serialization import serialize_call
from linnet.calls.state_machine import ParticipantEvent, ParticipantState
from linnet.calls.transitions import apply_event, bind_participant
from linnet.clock import get_current_time
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.realtime.connections import SocketConnection
from linnet.realtime.publishing import publish_event

MAX_PARTICIPANT_COUNT = 3
# Counts the participants who have declined or left too, so that a call stays bounded.
MAX_INVITATION_COUNT = 20
# One active call, and one that is waiting or held.
MAX_CALLS_PER_USER = 2


def create_call(
    connection: SocketConnection, request: CallInviteRequest
) -> Participant:
    own_participants = list_live_participants(connection.user_id)
    for participant in own_participants:
        callee = participant.call.find_participant(request.callee_id)
        if callee is None or not callee.is_live:
            continue
        if callee.state is not ParticipantState.DIALING:
            raise ApiError(
                ErrorCode.ALREADY_IN_CALL,
                f"The caller and the callee are in call_id={participant.call_id}",
            )
        # The callee is calling the caller, so the crossed calls become one.
        accept_invitation(participant, connection.device_session_id)
        return participant
    if len(own_participants) >= MAX_CALLS_PER_USER:
        raise ApiError(
            ErrorCode.ALREADY_IN_CALL,
            f"The caller has MAX_CALLS_PER_USER={MAX_CALLS_PER_USER} live calls",
        )

    call = Call(id=request.call_id, kind=request.kind, caller_id=connection.user_id)
    db.session.add(call)
    caller = _create_participant(call, connection.user_id, ParticipantState.DIALING)
    bind_participant(caller, connection.device_session_id)
    _ring_user(call, request.callee_id)
    return caller


def add_user(inviter: Participant, callee_id: UUID) -> None:
    call = inviter.call
    callee = call.find_participant(callee_id)
    if callee is not None and callee.is_live:
        return
    if len(call.live_participants) >= MAX_PARTICIPANT_COUNT:
        raise ApiError(
            ErrorCode.CALL_FULL, f"Calls allow up to {MAX_PARTICIPANT_COUNT} people"
        )
    if inviter.is_held or not inviter.joined_peers:
        raise ApiError(ErrorCode.CALL_NOT_ACTIVE, f"call_id={call.id} is not active")
    if len(call.participants) > MAX_INVITATION_COUNT:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"call_id={call.id} has MAX_INVITATION_COUNT={MAX_INVITATION_COUNT} invitations",
        )
    _ring_user(call, callee_id)


def accept_invitation(participant: Participant, device_session_id: UUID) -> None:
    bind_participant(participant, device_session_id)
    apply_event(participant, ParticipantEvent.ANSWER)


def _ring_user(call: Call, user_id: UUID) -> None:
    is_busy = len(list_live_participants(user_id)) >= MAX_CALLS_PER_USER
    callee = _create_participant(call, user_id, ParticipantState.RINGING)
    if is_busy:
        apply_event(callee, ParticipantEvent.BUSY)
    else:
        publish_call_change(call, call.live_participants)
        publish_event(CALL_INCOMING, serialize_call(callee), [user_id])


def _create_participant(
    call: Call, user_id: UUID, state: ParticipantState
) -> Participant:
    participant = Participant(
        position=len(call.participants),
        user_id=user_id,
        state=state,
        started_at=get_current_time(),
    )
    call.participants.append(participant)
    db.session.flush()
    return participant
