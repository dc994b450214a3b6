"""Copies of reported content, as the reporter may see it."""

from dataclasses import dataclass
from uuid import UUID

from linnet.channels.models import Channel, Post
from linnet.conversations.models import Conversation
from linnet.conversations.service import find_private_conversation_id
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.messages.models import SERVER_KINDS
from linnet.messages.queries import get_messages_by_id, list_history
from linnet.moderation.models import ReportTargetType
from linnet.users.queries import get_user

SCANNED_MESSAGE_COUNT = 50
INCLUDED_MESSAGE_COUNT = 5


@dataclass(frozen=True)
class Snapshot:
    author_id: UUID
    title: str
    body: str
    media_key: UUID | None


def create_snapshot(
    target_type: ReportTargetType, target_id: UUID, *, reporter_id: UUID
) -> Snapshot:
    match target_type:
        case ReportTargetType.MESSAGE:
            snapshot = _copy_message(target_id, reporter_id)
        case ReportTargetType.POST:
            snapshot = _copy_post(target_id)
        case ReportTargetType.CHANNEL:
            snapshot = _copy_channel(target_id)
        case ReportTargetType.USER:
            snapshot = _copy_user(target_id, reporter_id)
    if snapshot is None:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"No {target_type} has target_id={target_id}"
        )
    return snapshot


def _copy_message(message_id: UUID, reporter_id: UUID) -> Snapshot | None:
    messages = get_messages_by_id(message_ids=[message_id], user_id=reporter_id)
    message = messages.get(message_id)
    if message is None or message.deleted_for_all or message.kind in SERVER_KINDS:
        return None
    group_title = db.session.get_one(Conversation, message.conversation_id).title
    return Snapshot(
        author_id=message.sender_id,
        title=f"In the group {group_title}" if group_title else "In a private chat",
        body=message.body or "",
        media_key=message.media_key,
    )


def _copy_post(post_id: UUID) -> Snapshot | None:
    post = db.session.get(Post, post_id)
    if post is None:
        return None
    return Snapshot(
        author_id=post.channel.owner_id,
        title=f"In {post.channel.name} (/c/{post.channel.slug})",
        body=post.body,
        media_key=post.media_key,
    )


def _copy_channel(channel_id: UUID) -> Snapshot | None:
    channel = db.session.get(Channel, channel_id)
    if channel is None:
        return None
    return Snapshot(
        author_id=channel.owner_id,
        title=f"{channel.name} (/c/{channel.slug})",
        body=channel.description,
        media_key=channel.avatar_key,
    )


def _copy_user(user_id: UUID, reporter_id: UUID) -> Snapshot:
    user = get_user(user_id)
    return Snapshot(
        author_id=user.id,
        title=f"{user.display_name} (@{user.handle})",
        body="\n\n".join(_list_latest_bodies(user_id, reporter_id)),
        media_key=user.avatar_key,
    )


def _list_latest_bodies(sender_id: UUID, reporter_id: UUID) -> list[str]:
    """Returns the latest private messages to the reporter, oldest first."""
    conversation_id = find_private_conversation_id(reporter_id, sender_id)
    if conversation_id is None:
        return []
    messages = list_history(
        conversation_id=conversation_id,
        user_id=reporter_id,
        before_sequence=None,
        limit=SCANNED_MESSAGE_COUNT,
    )
    bodies = [
        message.body
        for message in reversed(messages)
        if message.body and message.sender_id == sender_id
    ]
    return bodies[-INCLUDED_MESSAGE_COUNT:]
