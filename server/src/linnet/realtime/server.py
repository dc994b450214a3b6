"""Configuration of the Socket.IO server."""

from collections.abc import Iterable
from functools import partial
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import pydantic_core
from flask import Flask
from gevent.monkey import is_module_patched
from socketio import Manager
from socketio.packet import EVENT, Packet

from linnet.extensions import socketio
from linnet.realtime.handlers import dispatch_event
from linnet.realtime.lifecycle import (
    SocketAuthenticator,
    handle_connect,
    handle_disconnect,
)

MAX_FRAME_SIZE_BYTES = 1_000_000
# Socket.IO would pass a client's event with one of these names to the server's own handler.
RESERVED_EVENT_NAMES = {"connect", "disconnect", "*"}
# No handler has this name, so the sender receives invalid_request.
INVALID_EVENT_NAME = "invalid_event"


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
