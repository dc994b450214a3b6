"""Applies the state machine to a call that `lock_call` has locked."""

from datetime import datetime
from uuid import UUID

from linnet.calls.events import publish_call_change
from linnet.calls.models import Participant
from linnet.calls.pstn.metering import settle_leg
from linnet.calls.queries import list_live_participants
from linnet.calls.state_machine import (
    ParticipantEvent,
    ParticipantState,
    get_next_states,
)
from linnet.calls.timeline import record_call_entry
from linnet.clock import get_current_time
from linnet.users.account_revision import increment_account_revision


def apply_event(participant: Participant, event: ParticipantEvent) -> None:
    if not participant.is_live:
        return
    call = participant.call
    previous_participants = call.live_participants
    now = get_current_time()
    _update_states(participant, event, now)
    for leg in call.live_phone_legs:
        if all(item.user_id != leg.payer_id for item in call.live_participants):
            _update_states(leg.participant, ParticipantEvent.PEER_LEFT, now)

    ended_participants = [item for item in previous_participants if not item.is_live]
    publish_call_change(call, ended_participants)
    for item in ended_participants:
        _finalize_participant(item)
    record_call_entry(call, previous_participants)


def accept_invitation(participant: Participant, device_session_id: UUID) -> None:
    bind_participant(participant, device_session_id)
    apply_event(participant, ParticipantEvent.ANSWER)


def bind_participant(participant: Participant, device_session_id: UUID) -> None:
    """Gives the call to the device session that dialed or answered it."""
    participant.device_session_id = device_session_id
    participant.last_seen_at = get_current_time()
    suspend_other_call(participant)


def suspend_other_call(participant: Participant) -> None:
    """Holds the device's other call, or cancels it if it is still unanswered."""
    for other_participant in _list_other_device_participants(participant):
        set_held(other_participant, is_held=True)
        if other_participant.state is ParticipantState.DIALING:
            apply_event(other_participant, ParticipantEvent.HANG_UP)


def set_held(participant: Participant, *, is_held: bool) -> None:
    if participant.is_held != is_held:
        participant.is_held = is_held
        publish_call_change(participant.call)


def _update_states(
    participant: Participant, event: ParticipantEvent, now: datetime
) -> None:
    call = participant.call
    states = {item.id: item.state for item in call.participants}
    next_states = get_next_states(states, participant.id, event)
    for item in call.live_participants:
        item.state = next_states[item.id]
        if item.is_joined and item.answered_at is None:
            item.answered_at = now
        if not item.is_live:
            item.ended_at = now


def _finalize_participant(participant: Participant) -> None:
    if participant.phone_leg is not None:
        settle_leg(participant.phone_leg)
    if participant.user_id is None:
        return
    participant.is_unseen = participant.position > 0 and participant.state in (
        ParticipantState.BUSY,
        ParticipantState.UNANSWERED,
    )
    # The user's call history has a new entry.
    increment_account_revision([participant.user_id])
    if not participant.is_held:
        for other_participant in _list_other_device_participants(participant):
            set_held(other_participant, is_held=False)


def _list_other_device_participants(participant: Participant) -> list[Participant]:
    if participant.user_id is None or participant.device_session_id is None:
        return []
    return [
        item
        for item in list_live_participants(participant.user_id)
        if item is not participant
        and item.device_session_id == participant.device_session_id
    ]
