"""Removes a user from their conversations. The other members keep the messages."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from linnet.conversations.models import Conversation
from linnet.conversations.queries import select_conversation_ids
from linnet.extensions import db
from linnet.messages.models import Message, Reaction
from linnet.profile_erasure.models import ProfileErasureJob
from linnet.profile_erasure.tasks import enqueue_erasure_jobs


def schedule_departures(user_id: UUID) -> None:
    """Locks the conversations, so that the caller can delete members and reactions."""
    conversation_ids = _lock_conversations(user_id)
    reacted_message_ids = _get_reacted_message_ids_by_conversation_id(user_id)
    db.session.add_all(
        ProfileErasureJob(
            user_id=user_id,
            conversation_id=conversation_id,
            has_left=conversation_id in conversation_ids,
            reacted_message_ids=reacted_message_ids.get(conversation_id, []),
        )
        for conversation_id in conversation_ids | reacted_message_ids.keys()
    )
    enqueue_erasure_jobs(user_id)


def _lock_conversations(user_id: UUID) -> set[UUID]:
    return set(
        db.session.scalars(
            select(Conversation.id)
            .where(Conversation.id.in_(select_conversation_ids(user_id)))
            .order_by(Conversation.id)
            .with_for_update(key_share=True)
        )
    )


def _get_reacted_message_ids_by_conversation_id(
    user_id: UUID,
) -> dict[UUID, Sequence[UUID]]:
    rows = db.session.execute(
        select(Message.conversation_id, func.array_agg(Message.id))
        .join(Reaction)
        .where(Reaction.user_id == user_id)
        .group_by(Message.conversation_id)
    )
    return dict(rows.all())
