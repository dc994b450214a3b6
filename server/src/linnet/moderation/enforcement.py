"""What an operator can do to content and users. A deleted target is skipped."""

from uuid import UUID

from linnet.auth.device_sessions import disconnect_user
from linnet.calls.service import end_live_calls
from linnet.channels.models import Channel, Post
from linnet.channels.posting import delete_post
from linnet.channels.service import delete_channel
from linnet.clock import get_current_time
from linnet.conversations.queries import select_conversation_ids
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.service import erase_message, lock_message
from linnet.moderation.models import ReportTargetType
from linnet.profile_erasure.models import ProfileErasureJob
from linnet.profile_erasure.tasks import enqueue_erasure_jobs
from linnet.users.account_revision import increment_account_revision
from linnet.users.handles import generate_handle
from linnet.users.queries import lock_users


def remove_content(
    target_type: ReportTargetType, target_id: UUID, *, author_id: UUID
) -> None:
    match target_type:
        case ReportTargetType.MESSAGE if db.session.get(Message, target_id):
            erase_message(lock_message(target_id))
        case ReportTargetType.POST if db.session.get(Post, target_id):
            delete_post(user_id=author_id, post_id=target_id)
        case ReportTargetType.CHANNEL if db.session.get(Channel, target_id):
            delete_channel(user_id=author_id, channel_id=target_id)
        case ReportTargetType.USER:
            _reset_profile(target_id)


def suspend_user(user_id: UUID) -> None:
    """Keeps the device sessions, so that they work again when the suspension ends."""
    end_live_calls(user_id)
    [user] = lock_users([user_id])
    user.suspended_at = get_current_time()
    user.last_location = None
    user.location_at = None
    disconnect_user(user_id)


def _reset_profile(user_id: UUID) -> None:
    [user] = lock_users([user_id])
    if user.deleted_at is not None:
        return
    user.display_name = user.handle = generate_handle()
    user.avatar_key = None
    increment_account_revision([user_id])
    db.session.add_all(
        ProfileErasureJob(user_id=user_id, conversation_id=conversation_id)
        for conversation_id in db.session.scalars(select_conversation_ids(user_id))
    )
    enqueue_erasure_jobs(user_id)
