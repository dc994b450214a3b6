from flask_socketio import join_room, leave_room, rooms

from linnet.channels.events import CHANNEL_ROOM_PREFIX, format_channel_room
from linnet.channels.schemas import ChannelSubscriptionRequest
from linnet.realtime.connections import SocketConnection
from linnet.realtime.handlers import handle_event


@handle_event("channel:subscribe")
def handle_subscribe(
    _connection: SocketConnection, payload: ChannelSubscriptionRequest
) -> None:
    """Replaces the socket's subscriptions. Every channel is public."""
    current_rooms = {room for room in rooms() if room.startswith(CHANNEL_ROOM_PREFIX)}
    requested_rooms = set(map(format_channel_room, payload.channel_ids))
    for room in current_rooms - requested_rooms:
        leave_room(room)
    for room in requested_rooms - current_rooms:
        join_room(room)
