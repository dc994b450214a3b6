"""Reads messages as one member sees them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import joinedload

from linnet.conversations.models import Member
from linnet.extensions import db
from linnet.messages.models import HiddenMessage, Message, MessageKind
from linnet.messages.schemas import MessageResponse
from linnet.messages.serialization import (
    MESSAGE_LOAD_OPTIONS,
    restrict_quote,
    serialize_messages,
    serialize_tombstone,
)

IS_HIDDEN_BY_MEMBER = (
    exists()
    .where(
        HiddenMessage.message_id == Message.id, HiddenMessage.user_id == Member.user_id
    )
    .correlate_except(HiddenMessage)
)
IS_READABLE_BY_MEMBER = (
    (Message.conversation_id == Member.conversation_id)
    & (Message.sequence >= Member.first_visible_sequence)
    & ~IS_HIDDEN_BY_MEMBER
)


def list_history(
    *, conversation_id: UUID, user_id: UUID, before_sequence: int | None, limit: int
) -> list[MessageResponse]:
    """Returns the newest messages first."""
    return _load_messages(
        _select_history(conversation_id, user_id, before_sequence).limit(limit)
    )


def list_shared_media(
    *,
    conversation_id: UUID,
    user_id: UUID,
    kinds: Collection[MessageKind],
    before_sequence: int | None,
    limit: int,
) -> list[MessageResponse]:
    """Returns the newest messages first."""
    return _load_messages(
        _select_history(conversation_id, user_id, before_sequence)
        .where(Message.media_key.is_not(None), Message.kind.in_(kinds))
        .limit(limit)
    )


def list_changes(
    *, conversation_id: UUID, user_id: UUID, after_revision: int, limit: int
) -> list[MessageResponse]:
    """Returns changed messages and the user's delete-for-me tombstones, by revision."""
    messages = _load_messages(
        _select_readable(user_id)
        .where(
            Message.conversation_id == conversation_id,
            Message.revision > after_revision,
        )
        .order_by(Message.revision)
        .limit(limit)
    )
    hidden_messages = db.session.scalars(
        select(HiddenMessage)
        .options(joinedload(HiddenMessage.message).joinedload(Message.sender))
        .where(
            HiddenMessage.user_id == user_id,
            HiddenMessage.conversation_id == conversation_id,
            HiddenMessage.revision > after_revision,
        )
        .order_by(HiddenMessage.revision)
        .limit(limit)
    )
    tombstones = [
        serialize_tombstone(row.message, row.revision) for row in hidden_messages
    ]
    return sorted(messages + tombstones, key=lambda change: change.revision)[:limit]


def get_messages_by_id(
    *, message_ids: Sequence[UUID], user_id: UUID
) -> dict[UUID, MessageResponse]:
    """Omits the messages that `user_id` may not read."""
    messages = _load_messages(
        _select_readable(user_id).where(Message.id.in_(message_ids))
    )
    return {message.id: message for message in messages}


def find_message(*, message_id: UUID, user_id: UUID) -> MessageResponse | None:
    """Returns the tombstone if `user_id` has hidden the message."""
    hidden_message = db.session.get(HiddenMessage, (message_id, user_id))
    if hidden_message is not None:
        return serialize_tombstone(hidden_message.message, hidden_message.revision)
    return get_messages_by_id(message_ids=[message_id], user_id=user_id).get(message_id)


def _select_readable(user_id: UUID) -> Select[Message, int]:
    return (
        select(Message, Member.first_visible_sequence)
        .join_from(Message, Member, IS_READABLE_BY_MEMBER)
        .where(Member.user_id == user_id)
    )


def _select_history(
    conversation_id: UUID, user_id: UUID, before_sequence: int | None
) -> Select[Message, int]:
    statement = (
        _select_readable(user_id)
        .where(Message.conversation_id == conversation_id)
        .order_by(Message.sequence.desc())
    )
    if before_sequence is None:
        return statement
    return statement.where(Message.sequence < before_sequence)


def _load_messages(statement: Select[Message, int]) -> list[MessageResponse]:
    rows = db.session.execute(
        statement.options(*MESSAGE_LOAD_OPTIONS).execution_options(
            populate_existing=True
        )
    ).all()
    messages = serialize_messages([row.Message for row in rows])
    return [
        restrict_quote(message, row.first_visible_sequence)
        for message, row in zip(messages, rows, strict=True)
    ]
