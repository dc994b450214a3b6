from sqlalchemy import ColumnElement, exists, or_, select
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
    stamp_messages(conversation.id, _build_affected_message_condition(job))
    if not job.has_left:
        return
    if conversation.type is ConversationType.GROUP:
        complete_departure(conversation, job.user_id)
    else:
        _complete_private_departure(conversation)


def _build_affected_message_condition(job: ProfileErasureJob) -> ColumnElement[bool]:
    original = aliased(Message)
    quotes_user = exists().where(
        original.id == Message.reply_to,
        original.conversation_id == job.conversation_id,
        original.sender_id == job.user_id,
    )
    return or_(
        Message.sender_id == job.user_id,
        Message.system_event.contains({"user_ids": [str(job.user_id)]}),
        Message.id.in_(job.reacted_message_ids),
        quotes_user,
    )


def _complete_private_departure(conversation: Conversation) -> None:
    has_member = exists().where(Member.conversation_id == conversation.id)
    if db.session.scalar(select(has_member)):
        # The new revision makes the peer's devices refetch the conversation's members.
        allocate_revisions(conversation.id, 1)
    else:
        db.session.delete(conversation)
