"""The authenticated sockets of this process."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from blinker import Signal

from linnet.extensions import socketio

BATCH_SIZE = 100
BATCH_INTERVAL_SECONDS = 0.15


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


def register_connection(connection: SocketConnection) -> None:
    """Binds the connecting socket to the identity that its handshake proved."""
    _connections_by_socket_id[connection.socket_id] = connection
    for room in (
        format_user_room(connection.user_id),
        format_device_session_room(connection.device_session_id),
    ):
        socketio.server.enter_room(connection.socket_id, room)
    socket_connected.send(connection)


def unregister_connection(socket_id: str) -> None:
    connection = _connections_by_socket_id.pop(socket_id, None)
    if connection is not None:
        socket_disconnected.send(connection)


def get_connection(socket_id: str) -> SocketConnection:
    return _connections_by_socket_id[socket_id]


def replace_subscriptions(connection: SocketConnection, rooms: set[str]) -> None:
    """Sets the rooms that the socket is in besides those of its user and device."""
    for room in connection.subscribed_rooms - rooms:
        socketio.server.leave_room(connection.socket_id, room)
    for room in rooms - connection.subscribed_rooms:
        socketio.server.enter_room(connection.socket_id, room)
    connection.subscribed_rooms = frozenset(rooms)


def list_local_connections() -> list[SocketConnection]:
    return list(_connections_by_socket_id.values())


def iterate_connection_batches() -> Iterator[list[SocketConnection]]:
    """Sleeps between batches, so that a job over every socket delays no message."""
    socket_ids = list(_connections_by_socket_id)
    for start_index in range(0, len(socket_ids), BATCH_SIZE):
        yield [
            _connections_by_socket_id[socket_id]
            for socket_id in socket_ids[start_index : start_index + BATCH_SIZE]
            if socket_id in _connections_by_socket_id
        ]
        socketio.sleep(BATCH_INTERVAL_SECONDS)


def disconnect_local_socket(connection: SocketConnection) -> None:
    """Bypasses the message queue, so it also works while Redis is down."""
    socketio.server.disconnect(connection.socket_id, ignore_queue=True)
