"""Runs the demo user against the dev server: `python -m dev.demo_user`."""

import sys
import time
from contextlib import suppress

import requests
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.api_client import ApiClient
from dev.config import DevSettings
from dev.demo_user.responder import Responder

RECONNECT_DELAY_SECONDS = 1
SIGN_IN_RETRY_DELAY_SECONDS = 60


def run_session(server_url: str) -> None:
    """Returns when the server ends the session."""
    session = ApiClient(server_url).send_request("POST", "/dev/demo-user/sessions")
    client = ApiClient(server_url, session["token"])
    Responder(client, session["user"]["id"]).register_handlers()
    client.connect_socket()
    client.socket.wait()


def run_demo_user() -> None:
    server_url = f"http://127.0.0.1:{DevSettings().server_port}"
    while True:
        try:
            run_session(server_url)
        except requests.HTTPError as error:
            print(f"Demo user sign-in failed: {error}", file=sys.stderr)
            time.sleep(SIGN_IN_RETRY_DELAY_SECONDS)
        except (requests.RequestException, SocketConnectionError):
            time.sleep(RECONNECT_DELAY_SECONDS)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        run_demo_user()
