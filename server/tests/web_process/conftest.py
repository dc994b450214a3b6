"""Real gunicorn processes, for the behaviour that the Socket.IO test client hides."""

import pytest

from dev.raw_socket import RawSocket
from dev.web_process import run_web_process
from tests.factories.users import create_token
from tests.settings import create_test_settings


@pytest.fixture(scope="session")
def server_url(app):
    with run_web_process(create_test_settings()) as url:
        yield url


@pytest.fixture(scope="session")
def second_server_url(app):
    with run_web_process(create_test_settings()) as url:
        yield url


@pytest.fixture
def connect_raw_socket(server_url):
    sockets = []

    def connect_socket(user, url=server_url):
        sockets.append(RawSocket(url, create_token(user)))
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        socket.close()
