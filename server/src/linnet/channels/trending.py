"""Ranks channels and posts by the distinct users who recently followed or liked them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, text

from linnet.blocks.queries import build_block_condition
from linnet.channels.models import Channel, Follow, Like, Post, TrendingScore
from linnet.channels.post_queries import load_posts
from linnet.channels.queries import load_channels
from linnet.channels.schemas import ChannelResponse, PostResponse
from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.schemas import Page

TRENDING_WINDOW = timedelta(hours=48)
MAX_TRENDING_ITEM_COUNT = 20
# Larger than MAX_TRENDING_ITEM_COUNT, because each viewer's blocks remove some results.
STORED_SCORE_COUNT = 100


def refresh_trending_scores() -> None:
    # Concurrent refreshes would both insert. This mode does not block readers.
    db.session.execute(text("LOCK TABLE trending_scores IN EXCLUSIVE MODE"))
    start_time = get_current_time() - TRENDING_WINDOW
    likes = (
        select(Post.channel_id, Like.user_id, Like.post_id)
        .join_from(Like, Post)
        .join(Channel)
        .where(Like.created_at > start_time, Like.user_id != Channel.owner_id)
        .subquery()
    )
    # UNION keeps one row for each channel and user.
    channel_users = (
        select(Follow.channel_id, Follow.user_id)
        .where(Follow.created_at > start_time)
        .union(select(likes.c.channel_id, likes.c.user_id))
        .subquery()
    )

    db.session.execute(delete(TrendingScore))
    for channel_id, user_count in _count_top_ids(channel_users.c.channel_id).items():
        db.session.add(TrendingScore(channel_id=channel_id, user_count=user_count))
    for post_id, user_count in _count_top_ids(likes.c.post_id).items():
        db.session.add(TrendingScore(post_id=post_id, user_count=user_count))


def list_trending_channels(viewer_id: UUID) -> Page[ChannelResponse]:
    statement = (
        select(Channel)
        .join(TrendingScore, TrendingScore.channel_id == Channel.id)
        .where(~build_block_condition(viewer_id, Channel.owner_id))
        .order_by(
            TrendingScore.user_count.desc(), Channel.follower_count.desc(), Channel.id
        )
        .limit(MAX_TRENDING_ITEM_COUNT)
    )
    return Page[ChannelResponse](items=load_channels(statement, viewer_id))


def list_trending_posts(viewer_id: UUID) -> Page[PostResponse]:
    statement = (
        select(Post)
        .join(Channel)
        .join(TrendingScore, TrendingScore.post_id == Post.id)
        .where(~build_block_condition(viewer_id, Channel.owner_id))
        .order_by(TrendingScore.user_count.desc(), Post.created_at.desc())
        .limit(MAX_TRENDING_ITEM_COUNT)
    )
    return Page[PostResponse](items=load_posts(statement, viewer_id))


def _count_top_ids(id_column: ColumnElement[UUID]) -> dict[UUID, int]:
    rows = db.session.execute(
        select(id_column, func.count())
        .group_by(id_column)
        .order_by(func.count().desc())
        .limit(STORED_SCORE_COUNT)
    )
    return dict(rows.all())
