"""Follows and likes. Each changes its counter under the lock of the counted row."""

from uuid import UUID

from sqlalchemy import delete, update

from linnet.channels.models import Channel, Follow, Like, Post
from linnet.channels.post_queries import get_post, lock_post
from linnet.channels.queries import lock_channel
from linnet.channels.schemas import ChannelResponse, PostResponse, UpdateFollowRequest
from linnet.channels.service import publish_channel_change
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db


def follow_channel(*, user_id: UUID, channel_id: UUID) -> ChannelResponse:
    """Has no effect for the owner. Posts from before the follow count as read."""
    channel = lock_channel(channel_id)
    follow = db.session.get(Follow, (user_id, channel_id))
    if follow is None and channel.owner_id != user_id:
        db.session.add(
            Follow(
                user_id=user_id,
                channel_id=channel_id,
                last_read_at=channel.last_activity_at,
            )
        )
        channel.follower_count += 1
    return publish_channel_change(user_id=user_id, channel_id=channel_id)


def unfollow_channel(*, user_id: UUID, channel_id: UUID) -> ChannelResponse:
    channel = lock_channel(channel_id)
    follow = db.session.get(Follow, (user_id, channel_id))
    if follow is not None:
        db.session.delete(follow)
        channel.follower_count -= 1
    return publish_channel_change(user_id=user_id, channel_id=channel_id)


def update_follow(
    *, user_id: UUID, channel_id: UUID, request: UpdateFollowRequest
) -> ChannelResponse:
    """Takes no channel lock, because every follower calls this after a new post."""
    follow = db.session.get(Follow, (user_id, channel_id), with_for_update=True)
    if follow is None:
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"user_id={user_id} does not follow channel_id={channel_id}",
        )
    if request.is_muted is not None:
        follow.is_muted = request.is_muted
    if request.last_read_at is not None:
        channel = db.session.get_one(Channel, channel_id)
        read_at = min(request.last_read_at, channel.last_activity_at)
        follow.last_read_at = max(follow.last_read_at, read_at)
    return publish_channel_change(user_id=user_id, channel_id=channel_id)


def like_post(*, user_id: UUID, post_id: UUID) -> PostResponse:
    post = lock_post(post_id)
    if db.session.get(Like, (user_id, post_id)) is None:
        db.session.add(Like(user_id=user_id, post_id=post_id))
        post.like_count += 1
    return get_post(viewer_id=user_id, post_id=post_id)


def unlike_post(*, user_id: UUID, post_id: UUID) -> PostResponse:
    post = lock_post(post_id)
    like = db.session.get(Like, (user_id, post_id))
    if like is not None:
        db.session.delete(like)
        post.like_count -= 1
    return get_post(viewer_id=user_id, post_id=post_id)


def delete_user_engagement(user_id: UUID) -> None:
    """Must precede the deletion of the user, whose cascade would skip the counters."""
    follows = (
        delete(Follow)
        .where(Follow.user_id == user_id)
        .returning(Follow.channel_id)
        .cte()
    )
    db.session.execute(
        update(Channel)
        .where(Channel.id == follows.c.channel_id)
        .values(follower_count=Channel.follower_count - 1)
    )
    likes = delete(Like).where(Like.user_id == user_id).returning(Like.post_id).cte()
    db.session.execute(
        update(Post)
        .where(Post.id == likes.c.post_id)
        .values(like_count=Post.like_count - 1)
    )
