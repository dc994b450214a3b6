from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select, true, tuple_

from linnet.channels.cursors import format_post_cursor, parse_post_cursor
from linnet.channels.models import Channel, Follow, Like, Post
from linnet.channels.queries import ChannelNotFoundError, select_channel_ids
from linnet.channels.schemas import PostResponse
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.pagination import split_page
from linnet.schemas import Page

POST_PAGE_SIZE = 20


class PostNotFoundError(ApiError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"post_id={post_id} was not found")


def lock_post(post_id: UUID) -> Post:
    post = db.session.get(
        Post,
        post_id,
        with_for_update={"key_share": True, "of": Post},
        populate_existing=True,
    )
    if post is None:
        raise PostNotFoundError(post_id)
    return post


def load_posts(statement: Select[Post], viewer_id: UUID | None) -> list[PostResponse]:
    """Runs `statement` and adds whether the viewer likes each post, in one query."""
    like_exists = exists().where(Like.post_id == Post.id, Like.user_id == viewer_id)
    return [
        PostResponse.model_validate(post).model_copy(update={"is_liked": is_liked})
        for post, is_liked in db.session.execute(statement.add_columns(like_exists))
    ]


def get_post(*, viewer_id: UUID, post_id: UUID) -> PostResponse:
    posts = load_posts(select(Post).where(Post.id == post_id), viewer_id)
    if not posts:
        raise PostNotFoundError(post_id)
    return posts[0]


def is_channel_media(channel: Channel, media_key: UUID) -> bool:
    post_exists = exists().where(
        Post.channel_id == channel.id, Post.media_key == media_key
    )
    return (
        channel.avatar_key == media_key or db.session.scalars(select(post_exists)).one()
    )


def list_channel_posts(
    *, viewer_id: UUID | None, channel_id: UUID, cursor: str | None = None
) -> Page[PostResponse]:
    if db.session.get(Channel, channel_id) is None:
        raise ChannelNotFoundError(channel_id)
    positions = _select_positions(channel_id, cursor)
    return _load_post_page(positions.with_only_columns(Post.id), viewer_id)


def list_feed_posts(user_id: UUID, cursor: str | None) -> Page[PostResponse]:
    """Merges the channels that the user owns or follows without muting.

    N posts come from at most the N channels with the newest posts. The query reads
    one index entry of every channel to find those, and N entries of only those.
    """
    row_count = POST_PAGE_SIZE + 1
    channels = select_channel_ids(user_id, ~Follow.is_muted).subquery()
    newest = _select_positions(channels.c.channel_id, cursor).limit(1).lateral()
    active_channels = (
        select(channels.c.channel_id)
        .join_from(channels, newest, true())
        .order_by(newest.c.created_at.desc(), newest.c.id.desc())
        .limit(row_count)
        .subquery()
    )
    candidates = (
        _select_positions(active_channels.c.channel_id, cursor)
        .limit(row_count)
        .lateral()
    )
    post_ids = (
        select(candidates.c.id)
        .join_from(active_channels, candidates, true())
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
    )
    return _load_post_page(post_ids, user_id)


def _select_positions(
    channel_id: UUID | ColumnElement[UUID], cursor: str | None
) -> Select[datetime, UUID]:
    """Selects one channel's posts that follow `cursor`, newest first."""
    statement = (
        select(Post.created_at, Post.id)
        .where(Post.channel_id == channel_id)
        .order_by(Post.created_at.desc(), Post.id.desc())
        .correlate_except(Post)
    )
    if cursor is None:
        return statement
    return statement.where(tuple_(Post.created_at, Post.id) < parse_post_cursor(cursor))


def _load_post_page(
    post_ids: Select[UUID], viewer_id: UUID | None
) -> Page[PostResponse]:
    statement = (
        select(Post)
        .where(Post.id.in_(post_ids.limit(POST_PAGE_SIZE + 1)))
        .order_by(Post.created_at.desc(), Post.id.desc())
    )
    items, next_cursor = split_page(
        load_posts(statement, viewer_id),
        POST_PAGE_SIZE,
        lambda post: format_post_cursor(post.created_at, post.id),
    )
    return Page[PostResponse](items=items, next_cursor=next_cursor)
