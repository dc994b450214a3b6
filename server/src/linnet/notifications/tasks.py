"""Push notifications. Schedule them with schedule_push, which is free without a webhook."""

from uuid import UUID

from sqlalchemy import select

from linnet.channels.models import Follow, Post
from linnet.config import get_settings
from linnet.extensions import db
from linnet.notifications.message_pushes import send_message_push
from linnet.notifications.models import NotificationCategory
from linnet.notifications.webhook import PushContent, PushWebhookError, send_push
from linnet.task_queue import BaseTask, celery
from linnet.transactions import run_after_commit
from linnet.users.models import User

# A connected device confirms the delivery of a message within this time.
DELIVERY_TIMEOUT_SECONDS = 3
CALL_PUSH_EXPIRY_SECONDS = 30
FOLLOWER_BATCH_SIZE = 500


def schedule_push(task: BaseTask, *ids: UUID, delay_seconds: int = 0) -> None:
    if get_settings().push_webhook_url is not None:
        run_after_commit(lambda: task.apply_async(ids, countdown=delay_seconds))


@celery.task(autoretry_for=(PushWebhookError,), retry_backoff=True)
def push_message(message_id: UUID) -> None:
    send_message_push(message_id)


# Not retried: a late notification would announce a call that has ended.
@celery.task(expires=CALL_PUSH_EXPIRY_SECONDS)
def push_call(caller_id: UUID, callee_id: UUID) -> None:
    caller = db.session.get_one(User, caller_id)
    send_push(
        PushContent(NotificationCategory.CALLS, "/calls", caller.display_name),
        [callee_id],
    )


@celery.task(autoretry_for=(PushWebhookError,), retry_backoff=True)
def push_friend_request(requester_id: UUID, recipient_id: UUID) -> None:
    requester = db.session.get_one(User, requester_id)
    content = PushContent(
        NotificationCategory.FRIEND_REQUESTS,
        f"/users/{requester_id}",
        requester.display_name,
    )
    send_push(content, [recipient_id])


@celery.task(autoretry_for=(PushWebhookError,), retry_backoff=True)
def push_post(post_id: UUID, after_user_id: UUID | None = None) -> None:
    """Notifies one batch of followers, and schedules the next."""
    post = db.session.get(Post, post_id)
    if post is None:
        return
    statement = select(Follow.user_id).filter_by(
        channel_id=post.channel_id, is_muted=False
    )
    if after_user_id is not None:
        statement = statement.where(Follow.user_id > after_user_id)
    user_ids = db.session.scalars(
        statement.order_by(Follow.user_id).limit(FOLLOWER_BATCH_SIZE)
    ).all()
    channel = post.channel
    send_push(
        PushContent(
            NotificationCategory.CHANNELS, f"/c/{channel.slug}", channel.name, post.body
        ),
        user_ids,
    )
    if len(user_ids) == FOLLOWER_BATCH_SIZE:
        schedule_push(push_post, post_id, user_ids[-1])
