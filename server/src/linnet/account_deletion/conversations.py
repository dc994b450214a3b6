"""Removes a user from their conversations. The other members keep the messages."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select, update

from linnet.conversations.models import Conversation, ConversationType, Member
from linnet.extensions import db
from linnet.groups.membership import leave_group
from linnet.messages.models import Message, Reaction
from linnet.messages.service import stamp_messages, stamp_messages_naming_user


def leave_all_conversations(user_id: UUID) -> None:
    """The caller deletes the user's reactions and private memberships afterwards."""
    stamp_messages_naming_user(user_id)
    _stamp_reacted_messages(user_id)
    is_member = Conversation.id.in_(
        select(Member.conversation_id).filter_by(user_id=user_id)
    )
    has_other_member = exists().where(
        Member.conversation_id == Conversation.id, Member.user_id != user_id
    )
    db.session.execute(delete(Conversation).where(is_member, ~has_other_member))
    # The new revision makes the peer's devices refetch the conversation's members.
    db.session.execute(
        update(Conversation)
        .where(is_member, Conversation.type == ConversationType.PRIVATE)
        .values(revision=Conversation.revision + 1)
    )
    group_ids = db.session.scalars(
        select(Conversation.id).where(
            is_member, Conversation.type == ConversationType.GROUP
        )
    )
    for group_id in group_ids.all():
        leave_group(conversation_id=group_id, user_id=user_id)


def _stamp_reacted_messages(user_id: UUID) -> None:
    rows = db.session.execute(
        select(Message.conversation_id, func.array_agg(Message.id))
        .join(Reaction)
        .where(Reaction.user_id == user_id)
        .group_by(Message.conversation_id)
    )
    for conversation_id, message_ids in rows.all():
        stamp_messages(conversation_id, message_ids)
