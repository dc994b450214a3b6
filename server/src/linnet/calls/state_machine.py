"""The rules of a call, as pure functions over the states of its participants."""

from collections.abc import Mapping, Sequence
from enum import Enum, StrEnum, auto
from uuid import UUID


class ParticipantState(StrEnum):
    DIALING = auto()
    RINGING = auto()
    JOINED = auto()
    LEFT = auto()
    CANCELED = auto()
    DECLINED = auto()
    BUSY = auto()
    UNANSWERED = auto()
    FAILED = auto()


class ParticipantEvent(Enum):
    ANSWER = auto()
    HANG_UP = auto()
    BUSY = auto()
    TIMEOUT = auto()
    FAIL = auto()
    PEER_ANSWERED = auto()
    PEER_LEFT = auto()
    PEER_DECLINED = auto()
    PEER_BUSY = auto()
    PEER_UNANSWERED = auto()
    PEER_FAILED = auto()


class CallState(StrEnum):
    """The state of a call as one participant sees it."""

    RINGING = auto()
    ACTIVE = auto()
    ON_HOLD = auto()
    ENDED = auto()
    MISSED = auto()
    DECLINED = auto()
    FAILED = auto()


# A state without a row is terminal. An event without an entry changes nothing.
TRANSITIONS: Mapping[ParticipantState, Mapping[ParticipantEvent, ParticipantState]] = {
    ParticipantState.DIALING: {
        ParticipantEvent.HANG_UP: ParticipantState.CANCELED,
        ParticipantEvent.FAIL: ParticipantState.FAILED,
        ParticipantEvent.PEER_ANSWERED: ParticipantState.JOINED,
        ParticipantEvent.PEER_DECLINED: ParticipantState.DECLINED,
        ParticipantEvent.PEER_BUSY: ParticipantState.BUSY,
        ParticipantEvent.PEER_UNANSWERED: ParticipantState.UNANSWERED,
        ParticipantEvent.PEER_FAILED: ParticipantState.FAILED,
    },
    ParticipantState.RINGING: {
        ParticipantEvent.ANSWER: ParticipantState.JOINED,
        ParticipantEvent.HANG_UP: ParticipantState.DECLINED,
        ParticipantEvent.BUSY: ParticipantState.BUSY,
        ParticipantEvent.TIMEOUT: ParticipantState.UNANSWERED,
        ParticipantEvent.FAIL: ParticipantState.FAILED,
        ParticipantEvent.PEER_LEFT: ParticipantState.UNANSWERED,
        ParticipantEvent.PEER_FAILED: ParticipantState.UNANSWERED,
    },
    ParticipantState.JOINED: {
        ParticipantEvent.HANG_UP: ParticipantState.LEFT,
        ParticipantEvent.FAIL: ParticipantState.FAILED,
        ParticipantEvent.PEER_LEFT: ParticipantState.LEFT,
        ParticipantEvent.PEER_DECLINED: ParticipantState.LEFT,
        ParticipantEvent.PEER_BUSY: ParticipantState.LEFT,
        ParticipantEvent.PEER_UNANSWERED: ParticipantState.LEFT,
        ParticipantEvent.PEER_FAILED: ParticipantState.FAILED,
    },
}

LIVE_STATES = tuple(TRANSITIONS)

# The event that the last live participant receives, by the final state of its peer.
_LAST_PARTICIPANT_EVENTS = {
    ParticipantState.LEFT: ParticipantEvent.PEER_LEFT,
    ParticipantState.CANCELED: ParticipantEvent.PEER_LEFT,
    ParticipantState.DECLINED: ParticipantEvent.PEER_DECLINED,
    ParticipantState.BUSY: ParticipantEvent.PEER_BUSY,
    ParticipantState.UNANSWERED: ParticipantEvent.PEER_UNANSWERED,
    ParticipantState.FAILED: ParticipantEvent.PEER_FAILED,
}

_CALL_STATES = {
    ParticipantState.DIALING: CallState.RINGING,
    ParticipantState.RINGING: CallState.RINGING,
    ParticipantState.LEFT: CallState.ENDED,
    ParticipantState.CANCELED: CallState.ENDED,
    ParticipantState.DECLINED: CallState.DECLINED,
    ParticipantState.BUSY: CallState.MISSED,
    ParticipantState.UNANSWERED: CallState.MISSED,
    ParticipantState.FAILED: CallState.FAILED,
}


def get_next_state(
    state: ParticipantState, event: ParticipantEvent
) -> ParticipantState:
    return TRANSITIONS.get(state, {}).get(event, state)


def get_next_states(
    states: Mapping[UUID, ParticipantState],
    participant_id: UUID,
    event: ParticipantEvent,
) -> dict[UUID, ParticipantState]:
    """Returns the state of every participant after `participant_id` receives `event`."""
    next_state = get_next_state(states[participant_id], event)
    next_states = {**states, participant_id: next_state}
    if next_state is states[participant_id]:
        return next_states

    live_count = sum(state in LIVE_STATES for state in next_states.values())
    if next_state is ParticipantState.JOINED:
        peer_event = ParticipantEvent.PEER_ANSWERED
    elif live_count == 1:
        peer_event = _LAST_PARTICIPANT_EVENTS[next_state]
    else:
        return next_states
    return {
        peer_id: get_next_state(state, peer_event)
        for peer_id, state in next_states.items()
    }


def get_call_state(
    state: ParticipantState, *, is_held: bool, peer_hold_flags: Sequence[bool]
) -> CallState:
    """Derives a participant's view; `peer_hold_flags` has one flag per joined peer."""
    if state is not ParticipantState.JOINED:
        return _CALL_STATES[state]
    if not peer_hold_flags:
        return CallState.RINGING
    if is_held or all(peer_hold_flags):
        return CallState.ON_HOLD
    return CallState.ACTIVE
