"""Starts a call, or adds a user or a phone number to one."""

from uuid import UUID

from linnet.blocks.queries import require_recipient_available
from linnet.calls.authorization import get_bound_participant
from linnet.calls.events import CALL_INCOMING, publish_call_change
from linnet.calls.models import Bridge, Call, CallKind, Participant, PhoneLeg
from linnet.calls.queries import list_live_participants, lock_call
from linnet.calls.schemas import CallInviteRequest
from linnet.calls.serialization import serialize_call
from linnet.calls.state_machine import ParticipantEvent, ParticipantState
from linnet.calls.transitions import accept_invitation, apply_event, bind_participant
from linnet.clock import get_current_time
from linnet.credit.reservations import open_reservation
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.notifications.tasks import push_call, schedule_push
from linnet.rates.quotes import quote_number
from linnet.realtime.connections import SocketConnection
from linnet.realtime.publishing import publish_event

MAX_PARTICIPANT_COUNT = 3
# Counts the participants who have declined or left too, so that a call stays bounded.
MAX_INVITATION_COUNT = 20
# One active call, and one that is waiting or held.
MAX_CALLS_PER_USER = 2


def invite_callee(
    connection: SocketConnection, request: CallInviteRequest
) -> Participant:
    """Returns the inviter's participant. Inviting a live participant changes nothing."""
    if request.phone is not None and request.callee_id is None:
        return _invite_number(connection, request, request.phone)
    if request.phone is None and request.callee_id is not None:
        return _invite_user(connection, request, request.callee_id)
    raise ApiError(
        ErrorCode.INVALID_REQUEST, "Exactly one of calleeId and phone is required"
    )


def _invite_user(
    connection: SocketConnection, request: CallInviteRequest, callee_id: UUID
) -> Participant:
    if callee_id == connection.user_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "calleeId is the caller's own id")
    call = lock_call(request.call_id, [connection.user_id, callee_id])
    require_recipient_available(sender_id=connection.user_id, recipient_id=callee_id)
    if call is not None:
        inviter = get_bound_participant(call, connection)
        if any(item.user_id == callee_id for item in call.live_participants):
            return inviter
        _require_capacity(inviter)
    elif participant := _answer_crossed_call(connection, callee_id):
        return participant
    elif request.kind is CallKind.PSTN:
        raise ApiError(ErrorCode.INVALID_REQUEST, "kind=pstn requires phone")
    else:
        inviter = _create_call(connection, request.call_id, request.kind)

    is_busy = len(list_live_participants(callee_id)) >= MAX_CALLS_PER_USER
    callee = _create_participant(inviter.call, callee_id, ParticipantState.RINGING)
    if is_busy:
        apply_event(callee, ParticipantEvent.BUSY)
    else:
        publish_call_change(inviter.call)
        publish_event(CALL_INCOMING, serialize_call(callee), [callee_id])
        schedule_push(push_call, connection.user_id, callee_id)
    return inviter


def _invite_number(
    connection: SocketConnection, request: CallInviteRequest, phone: str
) -> Participant:
    quote = quote_number(phone)
    if request.expected_per_minute_cents not in (None, quote.per_minute_cents):
        raise ApiError(
            ErrorCode.PRICE_CHANGED,
            f"expectedPerMinuteCents differs from the rate of {quote.per_minute_cents}",
        )
    call = lock_call(request.call_id, [connection.user_id])
    if call is not None:
        inviter = get_bound_participant(call, connection)
        if any(
            (leg.phone, leg.payer_id) == (quote.phone, connection.user_id)
            for leg in call.live_phone_legs
        ):
            return inviter
        _require_capacity(inviter)
    else:
        inviter = _create_call(connection, request.call_id, CallKind.PSTN)

    bridge_id = inviter.call.bridge_id or _create_bridge(inviter.call).id
    callee = _create_participant(inviter.call, None, ParticipantState.RINGING)
    callee.phone_leg = PhoneLeg(
        phone=quote.phone,
        line_type=quote.line_type,
        payer_id=connection.user_id,
        rate_cents=quote.per_minute_cents,
        bridge_id=bridge_id,
    )
    open_reservation(
        participant_id=callee.id,
        user_id=connection.user_id,
        phone=quote.phone,
        rate_cents=quote.per_minute_cents,
    )
    publish_call_change(inviter.call)
    return inviter


def _answer_crossed_call(
    connection: SocketConnection, callee_id: UUID
) -> Participant | None:
    """Answers the callee's own call to the caller, so that the two calls become one."""
    for participant in list_live_participants(connection.user_id):
        callee = participant.call.find_participant(callee_id)
        if callee is None or not callee.is_live:
            continue
        if callee.state is not ParticipantState.DIALING:
            raise ApiError(
                ErrorCode.ALREADY_IN_CALL,
                f"The caller and the callee are in call_id={participant.call_id}",
            )
        accept_invitation(participant, connection.device_session_id)
        return participant
    return None


def _require_capacity(inviter: Participant) -> None:
    call = inviter.call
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


def _create_call(
    connection: SocketConnection, call_id: UUID, kind: CallKind
) -> Participant:
    """Returns the caller's participant."""
    if len(list_live_participants(connection.user_id)) >= MAX_CALLS_PER_USER:
        raise ApiError(
            ErrorCode.ALREADY_IN_CALL,
            f"The caller has MAX_CALLS_PER_USER={MAX_CALLS_PER_USER} live calls",
        )
    call = Call(id=call_id, kind=kind, caller_id=connection.user_id)
    db.session.add(call)
    caller = _create_participant(call, connection.user_id, ParticipantState.DIALING)
    bind_participant(caller, connection.device_session_id)
    return caller


def _create_bridge(call: Call) -> Bridge:
    bridge = Bridge(call_id=call.id)
    db.session.add(bridge)
    db.session.flush()
    return bridge


def _create_participant(
    call: Call, user_id: UUID | None, state: ParticipantState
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
