from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from linnet.conversations.models import Member
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.schemas import MessageResponse

IS_READABLE_BY_MEMBER = (Message.conversation_id == Member.conversation_id) & (
    Message.sequence >= Member.joined_sequence
)


def list_history(
    *, conversation_id: UUID, user_id: UUID, before_sequence: int | None, limit: int
) -> list[MessageResponse]:
    """Returns the newest messages first."""
    statement = _select_readable_messages(conversation_id, user_id)
    if before_sequence is not None:
        statement = statement.where(Message.sequence < before_sequence)
    return _load_messages(statement.order_by(Message.sequence.desc()).limit(limit))


def list_changes(
    *, conversation_id: UUID, user_id: UUID, after_revision: int, limit: int
) -> list[MessageResponse]:
    return _load_messages(
        _select_readable_messages(conversation_id, user_id)
        .where(Message.revision > after_revision)
        .order_by(Message.revision)
        .limit(limit)
    )


def get_messages_by_id(message_ids: Sequence[UUID]) -> dict[UUID, MessageResponse]:
    messages = _load_messages(select(Message).where(Message.id.in_(message_ids)))
    return {message.id: message for message in messages}


def _select_readable_messages(conversation_id: UUID, user_id: UUID) -> Select[Message]:
    return (
        select(Message)
        .join(Member, IS_READABLE_BY_MEMBER)
        .where(Member.conversation_id == conversation_id, Member.user_id == user_id)
    )


def _load_messages(statement: Select[Message]) -> list[MessageResponse]:
    return [
        MessageResponse.model_validate(message)
        for message in db.session.scalars(statement)
    ]
