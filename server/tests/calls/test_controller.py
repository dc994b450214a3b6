import pytest

from linnet.calls.controller import acquire_controller_lock
from linnet.extensions import db
from tests.factories.calls import create_active_call
from tests.factories.users import connect_socket


@pytest.mark.parametrize(("seconds", "expected"), [(44, "ringing"), (45, "missed")])
def test_call_is_missed_after_45_seconds(
    caller, callee, advance_time, seconds, expected
):
    call_id = caller.invite(callee)["id"]

    advance_time(seconds)

    assert caller.get_state(call_id) == expected
    assert callee.get_state(call_id) == expected


def test_call_with_connected_participants_has_no_deadline(caller, callee, advance_time):
    call_id = create_active_call(caller, callee)

    advance_time(3600)

    assert caller.get_state(call_id) == "active"


def test_disconnected_participant_is_reconnecting(caller, callee, advance_time):
    call_id = create_active_call(caller, callee)
    callee.socket.disconnect()

    advance_time(30)

    assert caller.get_state(call_id) == "active"
    assert caller.get_call(call_id)["peers"][0]["isReconnecting"]


def test_participant_returns_to_the_same_call(caller, callee, advance_time):
    call_id = create_active_call(caller, callee)
    callee.socket.disconnect()
    advance_time(5)

    callee.connect()
    advance_time(60)

    assert not caller.get_call(call_id)["peers"][0]["isReconnecting"]
    assert callee.end(call_id)["state"] == "ended"
    assert len(callee.list_history()) == 1


def test_call_fails_when_a_participant_does_not_return(caller, callee, advance_time):
    call_id = create_active_call(caller, callee)
    callee.socket.disconnect()

    advance_time(32)

    assert caller.get_state(call_id) == "failed"


def test_closing_one_of_two_sockets_keeps_the_call(caller, callee, advance_time):
    call_id = create_active_call(caller, callee)
    connect_socket(callee.user, token=callee.token).disconnect()

    advance_time(60)

    assert caller.get_state(call_id) == "active"


def test_signing_out_hangs_up(caller, callee, advance_time):
    call_id = create_active_call(caller, callee)
    callee.http.delete("/auth/session")

    advance_time(1)

    assert caller.get_state(call_id) == "ended"


def test_second_controller_does_not_get_the_lock():
    with db.engine.connect() as first, db.engine.connect() as second:
        first.detach()

        assert acquire_controller_lock(first)
        assert not acquire_controller_lock(second)
