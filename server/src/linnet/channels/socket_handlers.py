from linnet.channels.events import format_channel_room
from linnet.channels.schemas import ChannelSubscriptionRequest
from linnet.realtime.connections import SocketConnection, replace_subscriptions
from linnet.realtime.handlers import handle_event


@handle_event("channel:subscribe")
def handle_subscribe(
    connection: SocketConnection, payload: ChannelSubscriptionRequest
) -> None:
    """Replaces the socket's subscriptions. Every channel is public."""
    replace_subscriptions(
        connection, set(map(format_channel_room, payload.channel_ids))
    )
