"""The authenticated sockets of this process."""

from dataclasses import dataclass
from uuid import UUID

from blinker import Signal
from flask import request
from flask_socketio import join_room, leave_room

from linnet.extensions import socketio


@dataclass(slots=True)
class SocketConnection:
    socket_id: str
    user_id: UUID
    device_session_id: UUID
    # Kept here because Socket.IO scans every room of the process to list a socket's.
    subscribed_rooms: frozenset[str] = frozenset()


# Receivers are called with the SocketConnection.
socket_connected = Signal()
socket_disconnected = Signal()

_connections_by_socket_id: dict[str, SocketConnection] = {}


def format_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def format_device_session_room(device_session_id: UUID) -> str:
    return f"device_session:{device_session_id}"


def register_connection(*, user_id: UUID, device_session_id: UUID) -> None:
    """Binds the connecting socket to the identity that its handshake proved."""
    connection = SocketConnection(_get_socket_id(), user_id, device_session_id)
    _connections_by_socket_id[connection.socket_id] = connection
    join_room(format_user_room(user_id))
    join_room(format_device_session_room(device_session_id))
    socket_connected.send(connection)


def get_connection(socket_id: str) -> SocketConnection:
    return _connections_by_socket_id[socket_id]


def replace_subscriptions(connection: SocketConnection, rooms: set[str]) -> None:
    """Sets the rooms that the socket is in besides those of its user and device."""
    for room in connection.subscribed_rooms - rooms:
        leave_room(room, sid=connection.socket_id, namespace="/")
    for room in rooms - connection.subscribed_rooms:
        join_room(room, sid=connection.socket_id, namespace="/")
    connection.subscribed_rooms = frozenset(rooms)


def list_local_connections() -> list[SocketConnection]:
    return list(_connections_by_socket_id.values())


def disconnect_local_socket(connection: SocketConnection) -> None:
    """Bypasses the message queue, so it also works while Redis is down."""
    socketio.server.disconnect(connection.socket_id, ignore_queue=True)


@socketio.on("disconnect")
def unregister_connection(_reason: str) -> None:
    connection = _connections_by_socket_id.pop(_get_socket_id(), None)
    if connection is not None:
        socket_disconnected.send(connection)


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Set by Flask-SocketIO.
    return socket_id
