from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from linnet.channels.events import (
    POST_DELETED,
    POST_EDITED,
    POST_NEW,
    publish_channel_event,
)
from linnet.channels.models import Post
from linnet.channels.post_queries import get_post, lock_post
from linnet.channels.queries import lock_channel, require_owner
from linnet.channels.schemas import (
    CreatePostRequest,
    PostDeletion,
    PostResponse,
    UpdatePostRequest,
)
from linnet.clock import get_current_time
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.media.access import attach_media
from linnet.media.models import Media, MediaKind
from linnet.notifications.tasks import push_post, schedule_push

POST_MEDIA_KINDS = (MediaKind.IMAGE, MediaKind.VIDEO, MediaKind.ANIMATION)


def create_post(
    *, user_id: UUID, channel_id: UUID, request: CreatePostRequest
) -> PostResponse:
    """Writes the post and its channel, and no row per follower. A repeated id returns the post."""
    channel = lock_channel(channel_id)
    require_owner(channel, user_id)
    _attach_post_media(request.media_key, user_id)
    # Read positions are times, so they must increase even if server clocks differ.
    created_at = max(
        get_current_time(), channel.last_activity_at + timedelta.resolution
    )
    inserted_id = db.session.scalar(
        insert(Post)
        .values(
            id=request.id,
            channel_id=channel_id,
            body=request.body,
            media_key=request.media_key,
            created_at=created_at,
        )
        .on_conflict_do_nothing()
        .returning(Post.id)
    )
    post = get_post(viewer_id=user_id, post_id=request.id)
    if post.channel_id != channel_id:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, f"id={request.id} belongs to another channel"
        )
    if inserted_id is not None:
        channel.last_activity_at = created_at
        publish_channel_event(POST_NEW, post, channel_id)
        schedule_push(push_post, post.id)
    return post


def update_post(
    *, user_id: UUID, post_id: UUID, request: UpdatePostRequest
) -> PostResponse:
    post = lock_post(post_id)
    require_owner(post.channel, user_id)
    if (post.body, post.media_key) != (request.body, request.media_key):
        post.media = _attach_post_media(request.media_key, user_id)
        post.body = request.body
        post.edited_at = get_current_time()
        db.session.flush()
        publish_channel_event(
            POST_EDITED, PostResponse.model_validate(post), post.channel_id
        )
    return get_post(viewer_id=user_id, post_id=post_id)


def delete_post(*, user_id: UUID, post_id: UUID) -> None:
    post = lock_post(post_id)
    require_owner(post.channel, user_id)
    db.session.delete(post)
    publish_channel_event(
        POST_DELETED, PostDeletion.model_validate(post), post.channel_id
    )


def _attach_post_media(media_key: UUID | None, user_id: UUID) -> Media | None:
    if media_key is None:
        return None
    return attach_media(media_key, user_id=user_id, kinds=POST_MEDIA_KINDS)
