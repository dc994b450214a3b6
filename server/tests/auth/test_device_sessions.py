from datetime import timedelta
from unittest.mock import patch

import pytest

from linnet.auth.device_sessions import IDLE_TIMEOUT
from linnet.auth.socket_handlers import disconnect_invalid_sockets
from linnet.extensions import socketio
from tests.clients import SocketClient
from tests.factories.users import (
    connect_socket,
    create_client,
    create_token,
    create_user,
)


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"]
)
def test_request_without_a_valid_token_is_unauthorized(anonymous_client, header):
    response = anonymous_client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["error"]["code"]) == (
        401,
        "unauthorized",
    )


def test_token_with_another_signature_is_unauthorized():
    user = create_user()
    header, payload, _ = create_token(user).split(".")
    _, _, other_signature = create_token(user).split(".")

    client = create_client(user, token=f"{header}.{payload}.{other_signature}")

    assert client.get("/me").status_code == 401


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": 7}, {"token": "a.b.c"}, ["token"]]
)
def test_handshake_without_a_valid_token_is_refused(auth):
    assert not SocketClient(auth).is_connected


def test_sign_out_revokes_the_token_and_disconnects_its_sockets():
    user = create_user()
    token = create_token(user)
    client = create_client(user, token=token)
    sockets = [connect_socket(user, token=token) for _ in range(2)]

    client.delete("/auth/session")

    assert client.get("/me").status_code == 401
    assert [socket.is_connected for socket in sockets] == [False, False]
    assert not connect_socket(user, token=token).is_connected


def test_sign_out_leaves_other_devices_signed_in():
    user = create_user()
    other_client, other_socket = create_client(user), connect_socket(user)

    create_client(user).delete("/auth/session")
    disconnect_invalid_sockets()

    assert other_client.get("/me").status_code == 200
    assert other_socket.is_connected


def test_revalidation_disconnects_a_socket_whose_revocation_event_was_lost():
    user = create_user()
    token = create_token(user)
    socket = connect_socket(user, token=token)
    with patch.object(socketio, "emit"):
        create_client(user, token=token).delete("/auth/session")
    assert socket.is_connected

    disconnect_invalid_sockets()

    assert not socket.is_connected


def test_idle_session_expires_and_its_socket_is_disconnected(time_machine):
    user = create_user()
    client, socket = create_client(user), connect_socket(user)

    time_machine.move_to(IDLE_TIMEOUT)
    disconnect_invalid_sockets()

    assert client.get("/me").status_code == 401
    assert not socket.is_connected


def test_connecting_extends_the_session(time_machine):
    user = create_user()
    token = create_token(user)
    time_machine.move_to(IDLE_TIMEOUT - timedelta(days=1))

    connect_socket(user, token=token)
    time_machine.move_to(timedelta(days=2))

    assert create_client(user, token=token).get("/me").status_code == 200
