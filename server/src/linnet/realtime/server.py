"""Configuration of the Socket.IO server."""

from collections import deque
from collections.abc import Iterable, Iterator
from functools import partial
from threading import Lock
from typing import Any
from urllib.parse import urlsplit
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import pydantic_core
from flask import Flask
from gevent.monkey import is_module_patched
from socketio import Manager, RedisManager
from socketio.packet import EVENT, Packet

from linnet.extensions import socketio
from linnet.realtime.handlers import dispatch_event
from linnet.realtime.lifecycle import (
    SocketAuthenticator,
    handle_connect,
    handle_disconnect,
)
from linnet.realtime.publishing import SESSION_REVOKED

MAX_FRAME_SIZE_BYTES = 1_000_000
# Socket.IO would pass a client's event with one of these names to the server's own handler.
RESERVED_EVENT_NAMES = {"connect", "disconnect", "*"}
# No handler has this name, so the sender receives invalid_request.
INVALID_EVENT_NAME = "invalid_event"


class LocalClientManager(Manager):
    """Delivers events to this process's sockets, and disconnects revoked ones."""

    def emit(
        self,
        event: str,
        data: object,
        namespace: str,
        room: object = None,
        **options: object,
    ) -> None:
        super().emit(event, data, namespace, room=room, **options)
        if event == SESSION_REVOKED.name:
            for socket_id, _ in list(self.get_participants(namespace, room)):
                self.server.disconnect(socket_id, namespace, ignore_queue=True)


class RedisClientManager(RedisManager, LocalClientManager):
    """Forwards each event to the LocalClientManager of every web process."""

    def __init__(self, redis_url: str) -> None:
        super().__init__(
            redis_url,
            # Pub/sub ignores the database number, so the channel name carries it.
            channel=f"socketio{urlsplit(redis_url).path}",
            # One greenlet publishes at a time, so a pool would only add work.
            redis_options={"single_connection_client": True},
        )
        self._pending_messages: deque[object] = deque()
        self._publish_lock = Lock()

    def _publish(self, data: object) -> None:
        """Messages that arrive during one round trip to Redis share the next."""
        self._pending_messages.append(data)
        with self._publish_lock:
            message_count = len(self._pending_messages)
            batch = [self._pending_messages.popleft() for _ in range(message_count)]
            if batch:
                super()._publish(batch)

    def _listen(self) -> Iterator[object]:
        for encoded_batch in super()._listen():
            yield from pydantic_core.from_json(encoded_batch)


class JsonCodec:
    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return pydantic_core.to_json(value).decode()

    @staticmethod
    def loads(text: str) -> object:
        try:
            return pydantic_core.from_json(text)
        except ValueError:
            # An exception here would drop the packet unacknowledged.
            return [INVALID_EVENT_NAME]


class JsonPacket(Packet):
    data: object
    json: Any = JsonCodec
    # Skips a recursive search of every payload for bytes.
    uses_binary_events = False
    allow_binary_packets = False

    def decode(self, encoded_packet: str) -> int:
        attachment_count: int = super().decode(encoded_packet)
        if self.packet_type == EVENT and not _has_valid_event_name(self.data):
            self.data = [INVALID_EVENT_NAME]
        return attachment_count


def configure_socketio(
    app: Flask, client_manager: Manager, authenticate_socket: SocketAuthenticator
) -> None:
    socketio.init_app(
        app,
        client_manager=client_manager,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        # Concurrent handlers would store one socket's messages out of order.
        async_handlers=False,
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # The handshake carries a token, not a cookie, so no origin gains authority.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_FRAME_SIZE_BYTES,
        serializer=JsonPacket,
    )
    socketio.server.on("connect", partial(handle_connect, app, authenticate_socket))
    socketio.server.on("disconnect", partial(handle_disconnect, app))
    socketio.server.on("*", partial(dispatch_event, app))
    app.wsgi_app = _decline_compression(app.wsgi_app)  # type: ignore[method-assign, assignment]


def _has_valid_event_name(data: object) -> bool:
    match data:
        case [str(name), *_]:
            return name not in RESERVED_EVENT_NAMES
    return False


def _decline_compression(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Hides the permessage-deflate offer, which would double a socket's memory."""

    def handle_request(
        environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return wsgi_app(environ, start_response)

    return handle_request
