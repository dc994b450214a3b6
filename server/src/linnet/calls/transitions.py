"""Applies the state machine to a call that `lock_call` has locked."""

from uuid import UUID

from linnet.calls.events import publish_call_change
from linnet.calls.models import Participant
from linnet.calls.queries import list_live_participants
from linnet.calls.state_machine import (
    ParticipantEvent,
    ParticipantState,
    get_next_states,
)
from linnet.clock import get_current_time
from linnet.users.account_revision import increment_account_revision


def apply_event(participant: Participant, event: ParticipantEvent) -> None:
    if not participant.is_live:
        return
    recipients = participant.call.live_participants
    next_states = get_next_states(
        {item.id: item.state for item in recipients}, participant.id, event
    )
    now = get_current_time()
    for item in recipients:
        item.state = next_states[item.id]
        if item.is_joined and item.answered_at is None:
            item.answered_at = now
        if not item.is_live:
            item.ended_at = now
    publish_call_change(participant.call, recipients)

    ended_participants = [item for item in recipients if not item.is_live]
    for item in ended_participants:
        if item.device_session_id is not None and not item.is_held:
            _resume_other_call(item)
    # The call history of these users has a new entry.
    increment_account_revision([item.user_id for item in ended_participants])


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
        publish_call_change(participant.call, participant.call.live_participants)


def _resume_other_call(participant: Participant) -> None:
    for other_participant in _list_other_device_participants(participant):
        set_held(other_participant, is_held=False)


def _list_other_device_participants(participant: Participant) -> list[Participant]:
    return [
        item
        for item in list_live_participants(participant.user_id)
        if item is not participant
        and item.device_session_id == participant.device_session_id
    ]
