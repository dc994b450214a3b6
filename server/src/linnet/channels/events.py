from uuid import UUID

from linnet.channels.schemas import (
    ChannelDeletion,
    ChannelResponse,
    PostDeletion,
    PostResponse,
)
from linnet.realtime.publishing import (
    PayloadT,
    ServerEvent,
    declare_event,
    publish_to_rooms,
)

# Sent to the devices of the user who created, edited, followed, muted or read it.
CHANNEL_CHANGED = declare_event("channel:changed", ChannelResponse)

CHANNEL_DELETED = declare_event("channel:deleted", ChannelDeletion)
POST_NEW = declare_event("post:new", PostResponse)
POST_EDITED = declare_event("post:edited", PostResponse)
POST_DELETED = declare_event("post:deleted", PostDeletion)


def format_channel_room(channel_id: UUID) -> str:
    return f"channel:{channel_id}"


def publish_channel_event(
    event: ServerEvent[PayloadT], payload: PayloadT, channel_id: UUID
) -> None:
    """Sends one event to the channel's room, without reading its followers."""
    publish_to_rooms(event, payload, [format_channel_room(channel_id)])
