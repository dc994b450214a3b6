from contextlib import ExitStack

from linnet.realtime import admission
from tests.clients import SocketClient
from tests.factories.users import connect_socket, create_user


def test_handshake_is_refused_after_waiting_for_admission(monkeypatch):
    monkeypatch.setattr(admission, "ADMISSION_TIMEOUT_SECONDS", 0)

    with ExitStack() as stack:
        for _ in range(admission.MAX_CONCURRENT_HANDSHAKE_COUNT):
            stack.enter_context(admission.admit_handshake())

        assert not connect_socket(create_user()).is_connected


def test_failed_handshakes_release_their_admission():
    for _ in range(admission.MAX_CONCURRENT_HANDSHAKE_COUNT):
        SocketClient({"token": "invalid"})

    assert connect_socket(create_user()).is_connected
