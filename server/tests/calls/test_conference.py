from functools import partial

from tests.concurrency import run_concurrently
from tests.factories.calls import CallClient, create_active_call


def test_third_user_joins_an_active_call(caller, callee, third_party):
    call_id = create_active_call(caller, callee, third_party)

    call = callee.get_call(call_id)

    assert call["participants"] == [caller.user_id, callee.user_id, third_party.user_id]
    assert third_party.get_state(call_id) == "active"


def test_fourth_user_is_refused(caller, callee, third_party):
    call_id = create_active_call(caller, callee, third_party)

    error = caller.invite(CallClient(), call_id)["error"]

    assert error["code"] == "call_full"
    assert error["message"] == "Calls allow up to 3 people"


def test_one_of_two_concurrent_invitations_is_refused(caller, callee, third_party):
    call_id = create_active_call(caller, callee)

    results = run_concurrently(
        [
            partial(caller.invite, third_party, call_id),
            partial(callee.invite, CallClient(), call_id),
        ]
    )

    codes = {result.get("error", {}).get("code") for result in results}
    assert codes == {None, "call_full"}


def test_ringing_call_accepts_no_third_user(caller, callee, third_party):
    call_id = caller.invite(callee)["id"]

    assert caller.invite(third_party, call_id)["error"]["code"] == "call_not_active"


def test_non_participant_cannot_invite(caller, callee, third_party):
    call_id = create_active_call(caller, callee)

    assert third_party.invite(CallClient(), call_id)["error"]["code"] == "not_found"


def test_declined_invitation_leaves_the_call_as_it_was(caller, callee, third_party):
    call_id = create_active_call(caller, callee)
    caller.invite(third_party, call_id)

    third_party.end(call_id)

    assert caller.get_state(call_id) == "active"
    assert caller.get_call(call_id)["participants"] == [caller.user_id, callee.user_id]


def test_user_who_declined_can_be_invited_again(caller, callee, third_party):
    call_id = create_active_call(caller, callee)
    caller.invite(third_party, call_id)
    third_party.end(call_id)

    caller.invite(third_party, call_id)

    assert third_party.answer(call_id)["state"] == "active"


def test_call_continues_after_the_caller_leaves(caller, callee, third_party):
    call_id = create_active_call(caller, callee, third_party)

    caller.end(call_id)

    assert callee.get_state(call_id) == "active"
    assert third_party.get_state(call_id) == "active"


def test_user_who_left_does_not_see_later_participants(caller, callee, third_party):
    call_id = create_active_call(caller, callee, third_party)
    caller.end(call_id)

    callee.invite(CallClient(), call_id)

    peers = caller.http.get(f"/calls/{call_id}").json["peers"]
    assert [peer["user"]["id"] for peer in peers] == [
        callee.user_id,
        third_party.user_id,
    ]
