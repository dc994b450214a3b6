from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Bundle

from linnet.conversations.models import Conversation, Member
from linnet.conversations.schemas import MemberResponse
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.users.models import User
from linnet.users.queries import PUBLIC_USER_COLUMNS


class ConversationNotFoundError(ApiError):
    """Also raised for a non-member, who must not learn that the conversation exists."""

    def __init__(self, conversation_id: UUID) -> None:
        super().__init__(
            ErrorCode.NOT_FOUND, f"conversation_id={conversation_id} was not found"
        )


def lock_conversation(conversation_id: UUID) -> Conversation:
    """Callers authorize afterwards, to see changes committed during the wait."""
    conversation = db.session.get(
        Conversation,
        conversation_id,
        with_for_update={"key_share": True},
        populate_existing=True,
    )
    if conversation is None:
        raise ConversationNotFoundError(conversation_id)
    return conversation


def require_member(*, conversation_id: UUID, user_id: UUID) -> Member:
    member = db.session.get(Member, (conversation_id, user_id), populate_existing=True)
    if member is None:
        raise ConversationNotFoundError(conversation_id)
    return member


def select_conversation_ids(user_id: UUID) -> Select[UUID]:
    return select(Member.conversation_id).where(Member.user_id == user_id)


def list_members(*, conversation_id: UUID, user_id: UUID) -> list[MemberResponse]:
    require_member(conversation_id=conversation_id, user_id=user_id)
    rows = db.session.execute(
        select(
            Bundle[Any]("user", *PUBLIC_USER_COLUMNS),
            Member.role,
            Member.joined_sequence,
            Member.last_delivered_sequence,
            Member.last_read_sequence,
        )
        .join_from(Member, User)
        .where(Member.conversation_id == conversation_id)
        .order_by(Member.join_order)
    )
    return [
        MemberResponse.model_validate({**row._asdict(), "user": row.user._asdict()})
        for row in rows
    ]
