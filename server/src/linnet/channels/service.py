from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from linnet.channels.events import (
    CHANNEL_CHANGED,
    CHANNEL_DELETED,
    publish_channel_event,
)
from linnet.channels.models import Channel, ChannelSlug
from linnet.channels.queries import (
    get_channel,
    is_slug_available,
    lock_channel,
    require_owner,
)
from linnet.channels.schemas import (
    ChannelDeletion,
    ChannelResponse,
    CreateChannelRequest,
    UpdateChannelRequest,
)
from linnet.channels.search import build_search_text
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.media.access import attach_avatar
from linnet.rate_limits import SLUG_CLAIMS_PER_USER, enforce_rate_limit
from linnet.realtime.publishing import publish_event
from linnet.users.queries import lock_requester


def create_channel(owner_id: UUID, request: CreateChannelRequest) -> ChannelResponse:
    lock_requester(owner_id)
    channel = Channel(
        owner_id=owner_id,
        name=request.name,
        slug=request.slug,
        description=request.description,
        avatar_key=attach_avatar(request.avatar_key, user_id=owner_id),
        search_text=build_search_text(request.name, request.slug),
    )
    db.session.add(channel)
    db.session.flush()
    _claim_slug(channel, request.slug)
    return publish_channel_change(user_id=owner_id, channel_id=channel.id)


def update_channel(
    *, user_id: UUID, channel_id: UUID, request: UpdateChannelRequest
) -> ChannelResponse:
    channel = lock_channel(channel_id)
    require_owner(channel, user_id)
    if request.slug is not None and request.slug != channel.slug:
        _claim_slug(channel, request.slug)
    if request.name is not None:
        channel.name = request.name
    if request.description is not None:
        channel.description = request.description
    if "avatar_key" in request.model_fields_set:
        channel.avatar_key = attach_avatar(request.avatar_key, user_id=user_id)
    channel.search_text = build_search_text(channel.name, channel.slug)
    return publish_channel_change(user_id=user_id, channel_id=channel_id)


def delete_channel(*, user_id: UUID, channel_id: UUID) -> None:
    channel = lock_channel(channel_id)
    require_owner(channel, user_id)
    db.session.delete(channel)
    _publish_deletion(channel_id)


def delete_owned_channels(owner_id: UUID) -> None:
    statement = delete(Channel).filter_by(owner_id=owner_id).returning(Channel.id)
    for channel_id in db.session.scalars(statement):
        _publish_deletion(channel_id)


def publish_channel_change(*, user_id: UUID, channel_id: UUID) -> ChannelResponse:
    """Returns the channel as `user_id` now sees it, and sends it to their devices."""
    response = get_channel(viewer_id=user_id, channel_id=channel_id)
    publish_event(CHANNEL_CHANGED, response, [user_id])
    return response


def _publish_deletion(channel_id: UUID) -> None:
    publish_channel_event(CHANNEL_DELETED, ChannelDeletion(id=channel_id), channel_id)


def _claim_slug(channel: Channel, slug: str) -> None:
    # The insert waits for a concurrent claim, whose result the next statement reads.
    db.session.execute(
        insert(ChannelSlug)
        .values(slug=slug, channel_id=channel.id)
        .on_conflict_do_nothing()
    )
    if not is_slug_available(slug, channel.id):
        raise ApiError(ErrorCode.SLUG_TAKEN, f"slug={slug} belongs to another channel")
    enforce_rate_limit(SLUG_CLAIMS_PER_USER, channel.owner_id)
    channel.slug = slug
