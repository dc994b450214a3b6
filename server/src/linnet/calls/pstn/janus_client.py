"""A blocking client of one Janus session, over the WebSocket transport."""

import json
from collections import deque
from collections.abc import Callable
from contextlib import suppress
from queue import Empty, SimpleQueue
from threading import Thread
from typing import Any
from uuid import uuid4

from websocket import WebSocketException, create_connection

from linnet.calls.pstn.gateway import CarrierError

REQUEST_TIMEOUT_SECONDS = 10

Message = dict[str, Any]


def get_plugin_data(message: Message) -> Message:
    data: Message = message.get("plugindata", {}).get("data", {})
    return data


class JanusClient:
    def __init__(self, url: str, api_secret: str, on_event: Callable[[], None]) -> None:
        try:
            self._socket = create_connection(
                url, timeout=REQUEST_TIMEOUT_SECONDS, subprotocols=["janus-protocol"]
            )
        except (OSError, WebSocketException) as error:
            raise CarrierError(f"Cannot connect to Janus at url={url}") from error
        self._socket.settimeout(None)
        self._api_secret = api_secret
        self._on_event = on_event
        self._replies: SimpleQueue[Message] = SimpleQueue()
        self.session_id: int | None = None
        # Every event of a handle, oldest first, including those that answer a request.
        self.events: deque[Message] = deque()
        Thread(target=self._read_messages, daemon=True).start()

    def create_session(self) -> None:
        self.session_id = self.send_request("create")["data"]["id"]

    def claim_session(self, session_id: int) -> None:
        self.send_request("claim", session_id=session_id)
        self.session_id = session_id

    def attach_plugin(self, name: str) -> int:
        reply = self.send_request("attach", plugin=f"janus.plugin.{name}")
        return int(reply["data"]["id"])

    def send_message(self, handle_id: int, body: Message, **fields: object) -> Message:
        return self.send_request("message", handle_id=handle_id, body=body, **fields)

    def send_request(self, name: str, **fields: object) -> Message:
        transaction = uuid4().hex
        request = {
            "janus": name,
            "transaction": transaction,
            "apisecret": self._api_secret,
            **({"session_id": self.session_id} if self.session_id else {}),
            **fields,
        }
        try:
            self._socket.send(json.dumps(request))
            reply = self._wait_for_reply(transaction, skips_ack=name == "message")
        except (OSError, WebSocketException, Empty) as error:
            raise CarrierError(f"Janus did not answer request={name}") from error
        if reason := reply.get("error") or get_plugin_data(reply).get("error"):
            raise CarrierError(f"Janus refused request={name}: {reason}")
        return reply

    def close(self) -> None:
        with suppress(OSError):
            self._socket.abort()  # type: ignore[no-untyped-call]

    def _wait_for_reply(self, transaction: str, *, skips_ack: bool) -> Message:
        while True:
            reply = self._replies.get(timeout=REQUEST_TIMEOUT_SECONDS)
            is_skipped = skips_ack and reply["janus"] == "ack"
            if reply.get("transaction", transaction) == transaction and not is_skipped:
                return reply

    def _read_messages(self) -> None:
        with suppress(OSError, WebSocketException):
            while text := self._socket.recv():
                message = json.loads(text)
                if message["janus"] in ("event", "media", "hangup"):
                    self.events.append(message)
                    self._on_event()
                if "transaction" in message:
                    self._replies.put(message)
        self._socket.shutdown()  # type: ignore[no-untyped-call]
        # A reply without a transaction fails whichever request is waiting.
        self._replies.put({"janus": "error", "error": "the connection closed"})
        self._on_event()
