"""A client of the public API, for the demo user and the benchmarks."""

from typing import Any

import requests
import socketio

TIMEOUT_SECONDS = 90

JsonObject = dict[str, Any]


class EventRejectedError(Exception):
    pass


class ApiClient:
    def __init__(self, server_url: str, token: str | None = None) -> None:
        self.server_url = server_url
        self.token = token
        self.socket = socketio.Client(handle_sigint=False)

    def send_request(
        self, method: str, path: str, body: JsonObject | None = None
    ) -> JsonObject:
        response = requests.request(
            method,
            self.server_url + path,
            json=body,
            headers={"Authorization": f"Bearer {self.token}"} if self.token else {},
            timeout=TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        return dict(response.json()) if response.content else {}

    def list_items(self, path: str) -> list[JsonObject]:
        """Returns the items of every page."""
        page = self.send_request("GET", path)
        items: list[JsonObject] = page["items"]
        while page["nextCursor"] is not None:
            page = self.send_request("GET", f"{path}?cursor={page['nextCursor']}")
            items += page["items"]
        return items

    def connect_socket(self) -> None:
        self.socket.connect(
            self.server_url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    def emit_event(self, name: str, payload: JsonObject) -> JsonObject:
        """Returns the acknowledgement."""
        acknowledgement: JsonObject = self.socket.call(
            name, payload, timeout=TIMEOUT_SECONDS
        )
        if "error" in acknowledgement:
            raise EventRejectedError(f"name={name} error={acknowledgement['error']}")
        return acknowledgement
