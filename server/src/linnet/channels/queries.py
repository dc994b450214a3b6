from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, func, select

from linnet.blocks.queries import build_block_condition
from linnet.channels.models import Channel, ChannelSlug, Follow, Post
from linnet.channels.schemas import ChannelResponse
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.pagination import split_page
from linnet.schemas import Page

CHANNEL_PAGE_SIZE = 200
# The app displays "99+" for this count.
MAX_UNREAD_COUNT = 100


class ChannelNotFoundError(ApiError):
    def __init__(self, channel_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"channel_id={channel_id} was not found")


def lock_channel(channel_id: UUID) -> Channel:
    channel = db.session.get(
        Channel, channel_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if channel is None:
        raise ChannelNotFoundError(channel_id)
    return channel


def require_owner(channel: Channel, user_id: UUID) -> None:
    if channel.owner_id != user_id:
        raise ApiError(
            ErrorCode.FORBIDDEN,
            f"user_id={user_id} does not own channel_id={channel.id}",
        )


def find_channel_by_slug(slug: str) -> Channel | None:
    """Accepts any text, and resolves earlier slugs as well as the current one."""
    if not slug.isprintable():
        return None
    return db.session.scalar(
        select(Channel).join(ChannelSlug).where(ChannelSlug.slug == slug.lower())
    )


def is_slug_available(slug: str, channel_id: UUID | None) -> bool:
    channel = find_channel_by_slug(slug)
    return channel is None or channel.id == channel_id


def select_channel_ids(
    user_id: UUID, *follow_conditions: ColumnElement[bool]
) -> CompoundSelect[UUID]:
    """Selects the channels that `user_id` follows or owns, as `channel_id`."""
    return (
        select(Follow.channel_id)
        .where(Follow.user_id == user_id, *follow_conditions)
        .union_all(select(Channel.id).where(Channel.owner_id == user_id))
    )


def load_channels(statement: Select[Channel], viewer_id: UUID) -> list[ChannelResponse]:
    """Runs `statement` and adds the viewer's follow state, in one query."""
    unread_posts = (
        select(Post.id)
        .where(
            Post.channel_id == Follow.channel_id, Post.created_at > Follow.last_read_at
        )
        .limit(MAX_UNREAD_COUNT)
        .correlate(Follow)
        .subquery()
    )
    rows = db.session.execute(
        statement.add_columns(
            Follow, select(func.count()).select_from(unread_posts).scalar_subquery()
        ).outerjoin_from(
            Channel,
            Follow,
            and_(Follow.channel_id == Channel.id, Follow.user_id == viewer_id),
        )
    )
    return [_serialize_channel(*row) for row in rows]


def get_channel(*, viewer_id: UUID, channel_id: UUID) -> ChannelResponse:
    channels = load_channels(select(Channel).where(Channel.id == channel_id), viewer_id)
    if not channels:
        raise ChannelNotFoundError(channel_id)
    return channels[0]


def get_channel_by_slug(*, viewer_id: UUID, slug: str) -> ChannelResponse:
    channel = find_channel_by_slug(slug)
    if channel is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No channel has slug={slug!a}")
    return get_channel(viewer_id=viewer_id, channel_id=channel.id)


def list_user_channels(user_id: UUID, cursor: UUID | None) -> Page[ChannelResponse]:
    condition = Channel.id.in_(select_channel_ids(user_id))
    return _load_channel_page(condition, user_id, cursor)


def list_owned_channels(
    *, viewer_id: UUID, owner_id: UUID, cursor: UUID | None
) -> Page[ChannelResponse]:
    condition = and_(
        Channel.owner_id == owner_id, ~build_block_condition(viewer_id, owner_id)
    )
    return _load_channel_page(condition, viewer_id, cursor)


def _load_channel_page(
    condition: ColumnElement[bool], viewer_id: UUID, cursor: UUID | None
) -> Page[ChannelResponse]:
    statement = select(Channel).where(condition).order_by(Channel.id)
    if cursor is not None:
        statement = statement.where(Channel.id > cursor)
    channels = load_channels(statement.limit(CHANNEL_PAGE_SIZE + 1), viewer_id)
    items, next_cursor = split_page(channels, CHANNEL_PAGE_SIZE, lambda item: item.id)
    return Page[ChannelResponse](items=items, next_cursor=next_cursor)


def _serialize_channel(
    channel: Channel, follow: Follow | None, unread_count: int
) -> ChannelResponse:
    response = ChannelResponse.model_validate(channel)
    if follow is not None:
        response.is_following = True
        response.is_muted = follow.is_muted
        response.last_read_at = follow.last_read_at
        response.unread_count = unread_count
    return response
