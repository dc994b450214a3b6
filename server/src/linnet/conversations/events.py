from uuid import UUID

from linnet.conversations.schemas import ConversationReference, TypingEvent
from linnet.realtime.publishing import declare_event, publish_event

CONVERSATION_CHANGED = declare_event("conversation:changed", ConversationReference)
CONVERSATION_TYPING = declare_event("conversation:typing", TypingEvent)


def publish_conversation_change(*, conversation_id: UUID, user_id: UUID) -> None:
    """Makes the user's devices refetch after a change that takes no revision."""
    reference = ConversationReference(conversation_id=conversation_id)
    publish_event(CONVERSATION_CHANGED, reference, [user_id])
