from uuid import UUID

from linnet.blocks.queries import is_recipient_available
from linnet.conversations.service import get_or_create_private_conversation
from linnet.messages.models import Message, MessageKind
from linnet.messages.schemas import CallEntry, CallOutcome
from linnet.messages.timeline import append_message


def add_call_entry(*, caller_id: UUID, callee_id: UUID, call: CallEntry) -> None:
    """Shows an ended call in the private conversation of the two users."""
    if not is_recipient_available(sender_id=caller_id, recipient_id=callee_id):
        return
    append_message(
        Message(
            conversation_id=get_or_create_private_conversation(
                user_id=caller_id, peer_id=callee_id
            ),
            sender_id=caller_id,
            kind=MessageKind.CALL,
            call=call.model_dump(mode="json", by_alias=False),
            counts_as_unread=call.outcome is CallOutcome.MISSED,
        )
    )
