import re
from uuid import UUID

from sqlalchemy import select

from linnet.conversations.models import Member
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.queries import IS_READABLE_BY_MEMBER
from linnet.notifications.models import NotificationCategory
from linnet.notifications.webhook import PushContent, send_push
from linnet.users.models import User

MENTION_PATTERN = re.compile(r"(?<![\w@])@(\w{3,32})\b", re.ASCII)


def send_message_push(message_id: UUID) -> None:
    message = db.session.get(Message, message_id)
    if message is None or not message.counts_as_unread:
        return
    group_title = message.conversation.title
    mentioned_handles = (
        MENTION_PATTERN.findall(message.body.lower())
        if group_title and message.body
        else []
    )
    recipients = db.session.scalars(
        select(Member)
        .join(Message, IS_READABLE_BY_MEMBER)
        .join(User, User.id == Member.user_id)
        .where(
            Message.id == message_id,
            Member.user_id != message.sender_id,
            Member.last_read_sequence < message.sequence,
            (~Member.muted & ~Member.archived) | User.handle.in_(mentioned_handles),
        )
    ).all()
    send_push(
        _build_content(message, group_title),
        [member.user_id for member in recipients],
        # A suspended app's socket stays open until its heartbeat times out.
        unreached_user_ids=[
            member.user_id
            for member in recipients
            if member.last_delivered_sequence < message.sequence
        ],
    )


def _build_content(message: Message, group_title: str | None) -> PushContent:
    path = f"/conversations/{message.conversation_id}"
    sender_name = db.session.get_one(User, message.sender_id).display_name
    if group_title is None:
        return PushContent(
            NotificationCategory.MESSAGES, path, sender_name, message.body
        )
    preview = message.body and f"{sender_name}: {message.body}"
    return PushContent(NotificationCategory.GROUPS, path, group_title, preview)
