"""Changes to a stored message: editing, reactions and deletion."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from linnet.clock import get_current_time
from linnet.conversations.authorization import authorize_sender
from linnet.conversations.counters import allocate_revisions
from linnet.conversations.models import Member, MemberRole
from linnet.conversations.queries import lock_conversation
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.messages.events import MESSAGE_UPDATED, publish_message
from linnet.messages.models import (
    SERVER_KINDS,
    HiddenMessage,
    Message,
    Reaction,
    VoiceEffect,
)
from linnet.messages.queries import IS_READABLE_BY_MEMBER, find_message
from linnet.messages.schemas import MessageResponse
from linnet.messages.serialization import serialize_tombstone
from linnet.realtime.publishing import publish_event

EDIT_WINDOW = timedelta(hours=24)


class MessageNotFoundError(ApiError):
    def __init__(self, message_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"message_id={message_id} was not found")


def edit_message(*, message_id: UUID, user_id: UUID, body: str) -> MessageResponse:
    message = _lock_changeable_message(message_id, user_id)
    _require_sender_within_window(message, user_id)
    message.body = body
    message.edited_at = get_current_time()
    _stamp_replies(message)
    return _stamp_and_publish(message)[user_id]


def set_reaction(
    *, message_id: UUID, user_id: UUID, emoji: str | None
) -> MessageResponse:
    """Replaces the user's one reaction, or removes it if `emoji` is None."""
    message = _lock_changeable_message(message_id, user_id)
    db.session.execute(
        delete(Reaction).filter_by(message_id=message_id, user_id=user_id)
    )
    if emoji is not None:
        db.session.add(
            Reaction(
                message_id=message_id,
                user_id=user_id,
                emoji=emoji,
                created_at=get_current_time(),
            )
        )
    return _stamp_and_publish(message)[user_id]


def set_processed_media(*, message_id: UUID, media_key: UUID) -> None:
    """Completes a voice message, unless it was deleted or completed meanwhile."""
    message = lock_message(message_id)
    if not message.deleted_for_all and message.media_key is None:
        message.media_key = media_key
        _stamp_and_publish(message)


def delete_for_all(*, message_id: UUID, user_id: UUID) -> MessageResponse:
    message, member = _lock_user_message(message_id, user_id)
    if member.role is not MemberRole.ADMIN:
        _require_sender_within_window(message, user_id)
    return erase_message(message)[user_id]


def erase_message(message: Message) -> dict[UUID, MessageResponse]:
    """Replaces a locked message with its tombstone. The caller authorizes."""
    message.deleted_for_all = True
    message.counts_as_unread = False
    message.body = None
    message.media_key = None
    message.effect = VoiceEffect.NONE
    message.reply_to = None
    message.is_forwarded = False
    message.edited_at = None
    db.session.execute(delete(Reaction).filter_by(message_id=message.id))
    _stamp_replies(message)
    return _stamp_and_publish(message)


def delete_for_me(*, message_id: UUID, user_id: UUID) -> MessageResponse:
    message = lock_message(message_id)
    response = find_message(message_id=message_id, user_id=user_id)
    if response is None:
        raise MessageNotFoundError(message_id)
    if response.deleted_for_me:
        return response

    [revision] = allocate_revisions(message.conversation_id, 1)
    db.session.add(
        HiddenMessage(
            message_id=message_id,
            user_id=user_id,
            conversation_id=message.conversation_id,
            revision=revision,
        )
    )
    tombstone = serialize_tombstone(message, revision)
    publish_event(MESSAGE_UPDATED, tombstone, [user_id])
    return tombstone


def stamp_messages(conversation_id: UUID, condition: ColumnElement[bool]) -> None:
    """Gives each matching message of a locked conversation a new revision.

    It publishes no event. Devices fetch the gap.
    """
    matches = (
        select(
            Message.id,
            func.row_number().over(order_by=Message.sequence).label("position"),
        )
        .where(Message.conversation_id == conversation_id, condition)
        .subquery()
    )
    message_count = db.session.scalar(select(func.count()).select_from(matches))
    if not message_count:
        return
    revisions = allocate_revisions(conversation_id, message_count)
    db.session.execute(
        update(Message)
        .where(Message.id == matches.c.id)
        .values(revision=matches.c.position + (revisions.start - 1))
        .execution_options(synchronize_session=False)
    )


def lock_message(message_id: UUID) -> Message:
    """Locks the message's conversation, and returns the message as of that lock."""
    conversation_id = db.session.scalar(
        select(Message.conversation_id).where(Message.id == message_id)
    )
    if conversation_id is None:
        raise MessageNotFoundError(message_id)
    lock_conversation(conversation_id)
    return db.session.get_one(Message, message_id, populate_existing=True)


def _lock_user_message(message_id: UUID, user_id: UUID) -> tuple[Message, Member]:
    """Requires a message that a user wrote and that `user_id` may read."""
    message = lock_message(message_id)
    member = db.session.scalar(
        select(Member)
        .join(Message, IS_READABLE_BY_MEMBER)
        .where(Message.id == message_id, Member.user_id == user_id)
    )
    if member is None:
        raise MessageNotFoundError(message_id)
    if message.kind in SERVER_KINDS:
        raise ApiError(ErrorCode.FORBIDDEN, f"kind={message.kind} cannot be changed")
    return message, member


def _lock_changeable_message(message_id: UUID, user_id: UUID) -> Message:
    message, _ = _lock_user_message(message_id, user_id)
    if message.deleted_for_all:
        raise MessageNotFoundError(message_id)
    authorize_sender(sender_id=user_id, conversation_id=message.conversation_id)
    return message


def _require_sender_within_window(message: Message, user_id: UUID) -> None:
    if message.sender_id != user_id:
        raise ApiError(
            ErrorCode.FORBIDDEN, f"message_id={message.id} has another sender"
        )
    if get_current_time() - message.created_at > EDIT_WINDOW:
        raise ApiError(
            ErrorCode.EDIT_WINDOW_EXPIRED,
            f"message_id={message.id} is older than EDIT_WINDOW={EDIT_WINDOW}",
        )


def _stamp_replies(message: Message) -> None:
    """Marks the quotes of `message` as changed."""
    stamp_messages(message.conversation_id, Message.reply_to == message.id)


def _stamp_and_publish(message: Message) -> dict[UUID, MessageResponse]:
    [message.revision] = allocate_revisions(message.conversation_id, 1)
    return publish_message(MESSAGE_UPDATED, message.id)
