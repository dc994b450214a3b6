from functools import reduce
from uuid import UUID

import pytest
from hypothesis import given, strategies

from linnet.calls.state_machine import (
    LIVE_STATES,
    CallState,
    get_call_state,
    get_next_state,
    get_next_states,
)
from linnet.calls.state_machine import ParticipantEvent as Event
from linnet.calls.state_machine import ParticipantState as State

RINGING_CALL = [State.DIALING, State.RINGING]
ACTIVE_CALL = [State.JOINED, State.JOINED]
TERMINAL_STATES = [state for state in State if state not in LIVE_STATES]


def apply_event(states, index, event):
    states_by_id = {UUID(int=key): state for key, state in enumerate(states)}
    participant_id = list(states_by_id)[index]
    return list(get_next_states(states_by_id, participant_id, event).values())


@pytest.mark.parametrize(
    ("states", "index", "event", "expected"),
    [
        (RINGING_CALL, 1, Event.ANSWER, [State.JOINED, State.JOINED]),
        (RINGING_CALL, 1, Event.HANG_UP, [State.DECLINED, State.DECLINED]),
        (RINGING_CALL, 1, Event.BUSY, [State.BUSY, State.BUSY]),
        (RINGING_CALL, 1, Event.TIMEOUT, [State.UNANSWERED, State.UNANSWERED]),
        (RINGING_CALL, 0, Event.HANG_UP, [State.CANCELED, State.UNANSWERED]),
        (RINGING_CALL, 0, Event.FAIL, [State.FAILED, State.UNANSWERED]),
        (RINGING_CALL, 0, Event.ANSWER, RINGING_CALL),
        (ACTIVE_CALL, 0, Event.HANG_UP, [State.LEFT, State.LEFT]),
        (ACTIVE_CALL, 1, Event.FAIL, [State.FAILED, State.FAILED]),
    ],
)
def test_event_updates_both_participants(states, index, event, expected):
    assert apply_event(states, index, event) == expected


@pytest.mark.parametrize("event", [Event.HANG_UP, Event.BUSY, Event.TIMEOUT])
def test_unsuccessful_invitation_leaves_the_call_unchanged(event):
    assert apply_event([*ACTIVE_CALL, State.RINGING], 2, event)[:2] == ACTIVE_CALL


def test_call_continues_while_two_participants_remain():
    states = apply_event([State.JOINED] * 3, 0, Event.HANG_UP)

    assert states == [State.LEFT, *ACTIVE_CALL]


@pytest.mark.parametrize("state", TERMINAL_STATES)
def test_terminal_state_never_changes(state):
    assert {get_next_state(state, event) for event in Event} == {state}


@given(
    strategies.sampled_from([RINGING_CALL, [*ACTIVE_CALL, State.RINGING]]),
    strategies.lists(
        strategies.tuples(
            strategies.integers(-1, 1),
            strategies.sampled_from(
                [Event.ANSWER, Event.HANG_UP, Event.BUSY, Event.TIMEOUT, Event.FAIL]
            ),
        )
    ),
)
def test_no_event_sequence_leaves_one_participant_live(initial_states, steps):
    states = reduce(
        lambda current, step: apply_event(current, *step), steps, initial_states
    )

    assert sum(state in LIVE_STATES for state in states) != 1


@pytest.mark.parametrize(
    ("is_held", "peer_hold_flags", "expected"),
    [
        (False, [False], CallState.ACTIVE),
        (True, [False], CallState.ON_HOLD),
        (False, [True], CallState.ON_HOLD),
        (False, [True, False], CallState.ACTIVE),
        (False, [True, True], CallState.ON_HOLD),
        (False, [], CallState.RINGING),
    ],
)
def test_call_is_on_hold_when_the_viewer_or_all_peers_hold(
    is_held, peer_hold_flags, expected
):
    state = get_call_state(
        State.JOINED, is_held=is_held, peer_hold_flags=peer_hold_flags
    )

    assert state is expected
