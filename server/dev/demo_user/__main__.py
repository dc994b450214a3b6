"""Runs the demo user against the dev server: `python -m dev.demo_user`."""

import time
from contextlib import suppress

import requests

from dev.api_client import ApiClient
from dev.config import DevSettings
from dev.demo_user.responder import Responder

RETRY_INTERVAL_SECONDS = 1


def run_demo_user() -> None:
    server_url = f"http://127.0.0.1:{DevSettings().server_port}"
    while True:
        try:
            session = ApiClient(server_url).send_request(
                "POST", "/dev/demo-user/sessions"
            )
            break
        except requests.ConnectionError:
            time.sleep(RETRY_INTERVAL_SECONDS)

    client = ApiClient(server_url, session["token"])
    Responder(client, session["user"]["id"]).register_handlers()
    client.connect_socket()
    client.socket.wait()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        run_demo_user()
