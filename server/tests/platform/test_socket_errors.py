from functools import reduce
from unittest.mock import Mock

import pytest

from linnet.realtime.connections import list_local_connections
from linnet.realtime.handlers import client_event_schemas
from tests.clients import SocketClient
from tests.factories.users import connect_socket, create_user


@pytest.mark.parametrize("payload", [None, 7, "text", [], {}])
def test_every_event_acknowledges_a_malformed_payload(payload):
    socket = connect_socket(create_user())

    error_codes = {
        socket.emit(event_name, payload)["error"]["code"]
        for event_name in client_event_schemas
    }

    assert error_codes == {"invalid_request"}


def test_unknown_event_is_acknowledged_with_an_error():
    socket = connect_socket(create_user())

    assert socket.emit("message:unknown", {})["error"]["code"] == "invalid_request"


def test_payload_past_the_nesting_limit_is_acknowledged_with_an_error():
    socket = connect_socket(create_user())
    payload = reduce(lambda inner, _: [inner], range(250), [])

    assert socket.emit("message:send", payload)["error"]["code"] == "invalid_request"


def test_unhandled_exception_is_acknowledged_as_internal_error(monkeypatch):
    socket = connect_socket(create_user())
    monkeypatch.setattr(
        "linnet.realtime.handlers.enforce_rate_limit", Mock(side_effect=RuntimeError)
    )

    assert socket.emit("message:send", {})["error"]["code"] == "internal_error"


def test_unhandled_exception_in_the_handshake_refuses_the_socket(monkeypatch):
    monkeypatch.setattr(
        "linnet.auth.socket_handlers.authenticate_token", Mock(side_effect=RuntimeError)
    )

    assert not SocketClient({"token": "token"}).is_connected


def test_handshake_that_fails_to_commit_leaves_no_connection(monkeypatch):
    monkeypatch.setattr(
        "linnet.realtime.lifecycle.commit_transaction",
        Mock(side_effect=[RuntimeError, None]),
    )

    connect_socket(create_user())

    assert list_local_connections() == []


@pytest.mark.parametrize("event_name", ["*", "disconnect", "connect", {}])
def test_reserved_or_non_text_event_name_is_rejected(event_name):
    socket = connect_socket(create_user())

    assert socket.emit(event_name, {})["error"]["code"] == "invalid_request"
