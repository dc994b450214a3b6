from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased

from linnet.conversations.counters import allocate_revisions
from linnet.conversations.models import Conversation, ConversationType, Member
from linnet.conversations.queries import ConversationNotFoundError, lock_conversation
from linnet.extensions import db
from linnet.groups.membership import complete_departure
from linnet.messages.models import Message
from linnet.messages.service import stamp_messages
from linnet.profile_erasure.models import ProfileErasureJob


def update_conversation(job: ProfileErasureJob) -> None:
    """Makes devices refetch each copy of the profile, and announces a departure."""
    try:
        conversation = lock_conversation(job.conversation_id)
    except ConversationNotFoundError:
        return
    message_ids = _list_ids_of_messages_naming_user(conversation.id, job.user_id)
    stamp_messages(conversation.id, list({*message_ids, *job.reacted_message_ids}))
    if not job.has_left:
        return
    if conversation.type is ConversationType.GROUP:
        complete_departure(conversation, job.user_id)
    else:
        _complete_private_departure(conversation)


def _list_ids_of_messages_naming_user(
    conversation_id: UUID, user_id: UUID
) -> Sequence[UUID]:
    original = aliased(Message)
    return db.session.scalars(
        select(Message.id)
        .outerjoin(original, original.id == Message.reply_to)
        .where(
            Message.conversation_id == conversation_id,
            (Message.sender_id == user_id)
            | (original.sender_id == user_id)
            | Message.system_event.contains({"user_ids": [str(user_id)]}),
        )
    ).all()


def _complete_private_departure(conversation: Conversation) -> None:
    has_member = exists().where(Member.conversation_id == conversation.id)
    if db.session.scalar(select(has_member)):
        # The new revision makes the peer's devices refetch the conversation's members.
        allocate_revisions(conversation.id, 1)
    else:
        db.session.delete(conversation)
