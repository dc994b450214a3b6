"""Allocates sequences and revisions.

Both statements take the conversation's row lock, and a rollback returns the numbers,
so the counters have no gaps and increase in commit order.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, func, update

from linnet.clock import get_current_time
from linnet.conversations.models import Conversation
from linnet.conversations.queries import ConversationNotFoundError
from linnet.extensions import db

ALLOCATE_SEQUENCE = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(
        last_sequence=Conversation.last_sequence + 1,
        revision=Conversation.revision + 1,
        last_message_at=func.greatest(Conversation.last_message_at, bindparam("now")),
    )
    .returning(
        Conversation.last_sequence,
        Conversation.revision,
        Conversation.last_message_at,
    )
)


class SequenceAllocation(NamedTuple):
    sequence: int
    revision: int
    created_at: datetime


def allocate_sequence(conversation_id: UUID) -> SequenceAllocation:
    parameters = {"conversation_id": conversation_id, "now": get_current_time()}
    row = db.session.connection().execute(ALLOCATE_SEQUENCE, parameters).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return SequenceAllocation(*row)


def allocate_revisions(conversation_id: UUID, revision_count: int) -> range:
    last_revision = db.session.scalars(
        update(Conversation)
        .where(Conversation.id == conversation_id)
        .values(revision=Conversation.revision + revision_count)
        .returning(Conversation.revision)
    ).one()
    return range(last_revision - revision_count + 1, last_revision + 1)
