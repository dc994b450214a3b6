"""Reads messages as one member sees them."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.orm import joinedload

from linnet.conversations.models import Member
from linnet.extensions import db
from linnet.messages.models import HiddenMessage, Message, MessageKind
from linnet.messages.schemas import MessageResponse
from linnet.messages.serialization import (
    SELECT_MESSAGES,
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

SELECT_MESSAGE = SELECT_MESSAGES.where(Message.id == bindparam("message_id"))

SELECT_READABLE_MESSAGES = (
    SELECT_MESSAGES.add_columns(Member.first_visible_sequence)
    .join(Member, IS_READABLE_BY_MEMBER)
    .where(Member.user_id == bindparam("user_id"))
)

MessageSelect = Select[*tuple[Any, ...]]


def get_message(message_id: UUID) -> MessageResponse:
    """Neither authorizes a reader nor restricts the quote."""
    row = db.session.execute(SELECT_MESSAGE, {"message_id": message_id}).one()
    return serialize_messages([row])[0]


def list_history(
    *, conversation_id: UUID, user_id: UUID, before_sequence: int | None, limit: int
) -> list[MessageResponse]:
    """Returns the newest messages first."""
    statement = _select_history(conversation_id, before_sequence)
    return _load_messages(statement.limit(limit), user_id)


def list_shared_media(
    *,
    conversation_id: UUID,
    user_id: UUID,
    kinds: Collection[MessageKind],
    before_sequence: int | None,
    limit: int,
) -> list[MessageResponse]:
    """Returns the newest messages first."""
    statement = _select_history(conversation_id, before_sequence).where(
        Message.media_key.is_not(None), Message.kind.in_(kinds)
    )
    return _load_messages(statement.limit(limit), user_id)


def list_changes(
    *, conversation_id: UUID, user_id: UUID, after_revision: int, limit: int
) -> list[MessageResponse]:
    """Returns changed messages and the user's delete-for-me tombstones, by revision."""
    statement = SELECT_READABLE_MESSAGES.where(
        Message.conversation_id == conversation_id, Message.revision > after_revision
    ).order_by(Message.revision)
    messages = _load_messages(statement.limit(limit), user_id)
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
    statement = SELECT_READABLE_MESSAGES.where(Message.id.in_(message_ids))
    return {message.id: message for message in _load_messages(statement, user_id)}


def find_message(*, message_id: UUID, user_id: UUID) -> MessageResponse | None:
    """Returns the tombstone if `user_id` has hidden the message."""
    hidden_message = db.session.get(HiddenMessage, (message_id, user_id))
    if hidden_message is not None:
        return serialize_tombstone(hidden_message.message, hidden_message.revision)
    return get_messages_by_id(message_ids=[message_id], user_id=user_id).get(message_id)


def _select_history(
    conversation_id: UUID, before_sequence: int | None
) -> MessageSelect:
    statement = SELECT_READABLE_MESSAGES.where(
        Message.conversation_id == conversation_id
    ).order_by(Message.sequence.desc())
    if before_sequence is None:
        return statement
    return statement.where(Message.sequence < before_sequence)


def _load_messages(statement: MessageSelect, user_id: UUID) -> list[MessageResponse]:
    rows = db.session.execute(statement, {"user_id": user_id}).all()
    return [
        restrict_quote(message, row.first_visible_sequence)
        for message, row in zip(serialize_messages(rows), rows, strict=True)
    ]
