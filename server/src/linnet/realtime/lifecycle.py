"""The handshake and the disconnection of a socket. Each commits when it has succeeded."""

from collections.abc import Callable

import structlog
from flask import Flask
from flask_socketio import ConnectionRefusedError

from linnet.error_handling import build_error_response
from linnet.realtime.admission import admit_handshake
from linnet.realtime.connections import unregister_connection
from linnet.transactions import commit_transaction

# Takes the socket's id and the handshake's `auth`. Registers the connection, or raises.
SocketAuthenticator = Callable[[str, object], None]

logger = structlog.get_logger()


def handle_connect(
    app: Flask,
    authenticate_socket: SocketAuthenticator,
    socket_id: str,
    _environ: object,
    auth: object = None,
) -> None:
    with app.app_context():
        try:
            with admit_handshake():
                authenticate_socket(socket_id, auth)
                commit_transaction()
            return
        except Exception as exception:
            response = build_error_response(exception).model_dump(mode="json")
    # Socket.IO reports no disconnection for a refused socket, which may be registered.
    handle_disconnect(app, socket_id, "refused")
    raise ConnectionRefusedError(response["error"]["code"], response)


def handle_disconnect(app: Flask, socket_id: str, _reason: str) -> None:
    with app.app_context():
        try:
            unregister_connection(socket_id)
            commit_transaction()
        except Exception:
            # Socket.IO would skip removing the socket from its rooms.
            logger.exception("disconnection_failed")
