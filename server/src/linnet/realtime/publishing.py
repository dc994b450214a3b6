"""Events from the server. Delivery is best effort, and follows the commit."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from linnet.extensions import socketio
from linnet.realtime.connections import format_device_session_room, format_user_room
from linnet.schemas import EmptyResponse, Schema
from linnet.transactions import run_after_commit

PayloadT = TypeVar("PayloadT", bound=Schema)


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    name: str


server_event_schemas: dict[str, type[Schema]] = {}


def declare_event(name: str, payload_schema: type[PayloadT]) -> ServerEvent[PayloadT]:
    """Lists the event in the OpenAPI file and returns its typed name."""
    server_event_schemas[name] = payload_schema
    return ServerEvent(name)


# The server disconnects every socket to which it delivers this event.
SESSION_REVOKED = declare_event("session:revoked", EmptyResponse)


def publish_event(
    event: ServerEvent[PayloadT], payload: PayloadT, user_ids: Iterable[UUID | str]
) -> None:
    """Sends `payload` to every connected device of `user_ids` after the commit."""
    publish_to_rooms(
        event, payload, [format_user_room(user_id) for user_id in user_ids]
    )


def publish_device_event(
    event: ServerEvent[PayloadT], payload: PayloadT, device_session_id: UUID
) -> None:
    """Sends `payload` to the sockets of one device session after the commit."""
    publish_to_rooms(event, payload, [format_device_session_room(device_session_id)])


def disconnect_device_session(device_session_id: UUID) -> None:
    """Disconnects the device session's sockets, in every process, after the commit."""
    publish_device_event(SESSION_REVOKED, EmptyResponse(), device_session_id)


def publish_to_rooms(
    event: ServerEvent[PayloadT], payload: PayloadT, rooms: list[str]
) -> None:
    # Socket.IO treats an empty room list as a broadcast to every socket.
    if not rooms:
        return
    data = payload.model_dump(mode="json")
    run_after_commit(lambda: socketio.emit(event.name, data, to=rooms))
