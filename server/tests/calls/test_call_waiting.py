from functools import partial

from tests.concurrency import run_concurrently
from tests.factories.calls import CallClient, create_active_call


def test_hold_shows_for_both_users(caller, callee):
    call_id = create_active_call(caller, callee)

    assert caller.hold(call_id)["state"] == "on_hold"
    assert callee.get_state(call_id) == "on_hold"


def test_only_the_holder_resumes(caller, callee):
    call_id = create_active_call(caller, callee)
    caller.hold(call_id)

    assert callee.hold(call_id, is_held=False)["state"] == "on_hold"
    assert caller.hold(call_id, is_held=False)["state"] == "active"


def test_answering_a_second_call_holds_the_first(caller, callee, third_party):
    first_call_id = create_active_call(caller, callee)

    second_call_id = create_active_call(third_party, caller)

    assert callee.get_state(first_call_id) == "on_hold"
    assert third_party.get_state(second_call_id) == "active"


def test_held_call_resumes_when_the_new_call_ends(caller, callee, third_party):
    first_call_id = create_active_call(caller, callee)
    second_call_id = create_active_call(third_party, caller)

    third_party.end(second_call_id)

    assert callee.get_state(first_call_id) == "active"


def test_declining_a_waiting_call_keeps_a_manual_hold(caller, callee, third_party):
    call_id = create_active_call(caller, callee)
    caller.hold(call_id)

    caller.end(third_party.invite(caller)["id"])

    assert callee.get_state(call_id) == "on_hold"


def test_resuming_the_held_call_holds_the_other(caller, callee, third_party):
    first_call_id = create_active_call(caller, callee)
    second_call_id = create_active_call(third_party, caller)

    caller.hold(first_call_id, is_held=False)

    assert callee.get_state(first_call_id) == "active"
    assert third_party.get_state(second_call_id) == "on_hold"


def test_answering_cancels_an_unanswered_outgoing_call(caller, callee, third_party):
    outgoing_call_id = caller.invite(callee)["id"]

    create_active_call(third_party, caller)

    assert callee.get_state(outgoing_call_id) == "missed"


def test_third_simultaneous_call_gets_busy(caller, callee, third_party):
    create_active_call(caller, callee)
    third_party.invite(callee)

    call = CallClient().invite(callee)

    assert call["ownParticipant"]["state"] == "busy"
    assert len(callee.socket.list_events("call:incoming")) == 2


def test_waiting_call_keeps_ringing_after_the_active_call_ends(
    caller, callee, third_party
):
    active_call_id = create_active_call(caller, callee)
    waiting_call_id = third_party.invite(caller)["id"]

    callee.end(active_call_id)

    assert caller.answer(waiting_call_id)["state"] == "active"


def test_both_calls_of_a_user_can_end_concurrently(caller, callee, third_party):
    first_call_id = create_active_call(caller, callee)
    second_call_id = create_active_call(third_party, caller)

    run_concurrently(
        [partial(callee.end, first_call_id), partial(third_party.end, second_call_id)]
    )

    assert [call["state"] for call in caller.list_history()] == ["ended", "ended"]
