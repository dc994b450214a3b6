from functools import partial
from uuid import uuid4

import pytest

from tests.concurrency import run_concurrently
from tests.factories.blocks import create_block
from tests.factories.calls import CallClient, create_active_call


def test_invitation_rings_every_device_of_the_callee(caller, callee):
    second_device = CallClient(callee.user)

    call = caller.invite(callee)

    assert call["state"] == "ringing"
    assert call["participants"] == [caller.user_id, callee.user_id]
    assert callee.socket.list_events("call:incoming")[0]["id"] == call["id"]
    assert second_device.socket.list_events("call:incoming")[0]["id"] == call["id"]
    assert caller.socket.list_events("call:incoming") == []


def test_repeated_invitation_rings_once(caller, callee):
    call_id = caller.invite(callee)["id"]

    assert caller.invite(callee, call_id)["id"] == call_id
    assert len(callee.socket.list_events("call:incoming")) == 1


def test_answer_makes_the_call_active_for_both(caller, callee):
    call_id = caller.invite(callee)["id"]

    assert callee.answer(call_id)["state"] == "active"
    assert caller.get_state(call_id) == "active"


def test_callee_declines_with_call_end(caller, callee):
    call_id = caller.invite(callee)["id"]

    assert callee.end(call_id)["state"] == "declined"
    assert caller.get_state(call_id) == "declined"


def test_canceled_call_is_missed_once_for_the_callee(caller, callee):
    call_id = caller.invite(callee)["id"]

    assert caller.end(call_id)["state"] == "ended"
    assert [call["state"] for call in callee.list_history()] == ["missed"]


def test_canceled_call_cannot_be_answered(caller, callee):
    call_id = caller.invite(callee)["id"]
    caller.end(call_id)

    assert callee.answer(call_id)["error"]["code"] == "call_ended"


def test_concurrent_hang_ups_both_succeed(caller, callee):
    call_id = create_active_call(caller, callee)

    calls = run_concurrently(
        [partial(caller.end, call_id), partial(callee.end, call_id)]
    )

    assert [call["state"] for call in calls] == ["ended", "ended"]


def test_media_failure_fails_the_call_for_the_peer(caller, callee):
    call_id = create_active_call(caller, callee)

    caller.socket.emit("call:end", {"callId": call_id, "hasFailed": True})

    assert callee.get_state(call_id) == "failed"


def test_crossed_calls_become_one_active_call(caller, callee):
    first, second = run_concurrently(
        [partial(caller.invite, callee), partial(callee.invite, caller)]
    )

    assert first["id"] == second["id"]
    assert caller.http.get(f"/calls/{first['id']}").json["state"] == "active"


def test_only_one_device_can_answer(caller, callee):
    second_device = CallClient(callee.user)
    call_id = caller.invite(callee)["id"]

    results = run_concurrently(
        [partial(callee.answer, call_id), partial(second_device.answer, call_id)]
    )

    codes = {result.get("error", {}).get("code") for result in results}
    assert codes == {None, "call_on_other_device"}


def test_late_decline_from_another_device_keeps_the_call(caller, callee):
    second_device = CallClient(callee.user)
    call_id = create_active_call(caller, callee)

    assert second_device.end(call_id)["error"]["code"] == "call_on_other_device"
    assert caller.get_state(call_id) == "active"


def test_caller_cannot_answer_their_own_call(caller, callee):
    call_id = caller.invite(callee)["id"]

    assert caller.answer(call_id)["error"]["code"] == "call_not_active"


def test_peer_sees_the_mute_state(caller, callee):
    call_id = create_active_call(caller, callee)

    caller.socket.emit("call:media", {"callId": call_id, "isMuted": True})

    assert callee.get_call(call_id)["peers"][0]["isMuted"]


def test_turning_a_camera_on_makes_it_a_video_call(caller, callee):
    call_id = create_active_call(caller, callee)

    caller.socket.emit(
        "call:media", {"callId": call_id, "isMuted": False, "isCameraOn": True}
    )

    assert callee.get_call(call_id)["kind"] == "app_video"


def test_voice_call_keeps_its_kind_while_it_rings(caller, callee):
    call_id = caller.invite(callee)["id"]

    caller.socket.emit(
        "call:media", {"callId": call_id, "isMuted": False, "isCameraOn": True}
    )

    assert callee.get_call(call_id)["kind"] == "app_voice"


def test_blocked_user_cannot_call_the_blocker(caller, callee):
    create_block(callee.user, caller.user)

    assert caller.invite(callee)["error"]["code"] == "recipient_unavailable"
    assert callee.socket.list_events("call:incoming") == []


def test_user_cannot_call_themselves(caller):
    assert caller.invite(caller)["error"]["code"] == "invalid_request"


def test_second_call_to_the_same_user_is_refused(caller, callee):
    create_active_call(caller, callee)

    assert caller.invite(callee)["error"]["code"] == "already_in_call"


@pytest.mark.parametrize("action", [CallClient.answer, CallClient.end, CallClient.hold])
def test_non_participant_cannot_change_a_call(caller, callee, third_party, action):
    call_id = create_active_call(caller, callee)

    assert action(third_party, call_id)["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    "payload",
    [None, {"callId": "1"}, {"callId": str(uuid4()), "kind": "app_voice"}],
    ids=["null", "invalid id", "no callee"],
)
def test_malformed_invitation_gets_a_coded_error(caller, payload):
    response = caller.socket.emit("call:invite", payload)

    assert response["error"]["code"] == "invalid_request"
