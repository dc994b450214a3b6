"""Stores a message and publishes it.

This is the server's busiest path. Its statements are built once, at import, and run
on the connection, because ORM objects would triple the CPU time of a message.
"""

from uuid import UUID

from sqlalchemy import Boolean, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from linnet.blocks.queries import build_block_condition
from linnet.clock import get_current_time
from linnet.conversations.models import Conversation, ConversationType, Member
from linnet.conversations.queries import ConversationNotFoundError
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.queries import get_messages_by_id
from linnet.messages.schemas import MessageResponse, SendMessageRequest
from linnet.realtime.publishing import declare_event, publish_event

MESSAGE_NEW = declare_event("message:new", MessageResponse)

# Takes the conversation's row lock. A rollback returns the sequence, leaving no gap.
ALLOCATE_SEQUENCE = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(
        last_sequence=Conversation.last_sequence + 1,
        revision=Conversation.revision + 1,
        last_message_at=func.greatest(Conversation.last_message_at, bindparam("now")),
    )
    .returning(
        Conversation.type,
        Conversation.last_sequence,
        Conversation.revision,
        Conversation.last_message_at,
    )
)
INSERT_MESSAGE = insert(Message).on_conflict_do_nothing(index_elements=[Message.id])
SELECT_RECIPIENTS = select(
    func.array_agg(Member.user_id),
    func.bool_or(
        bindparam("is_private", type_=Boolean)
        & build_block_condition(bindparam("sender_id"), Member.user_id)
    ),
).where(Member.conversation_id == bindparam("conversation_id"))


def send_message(*, sender_id: UUID, request: SendMessageRequest) -> MessageResponse:
    """Stores the message once. A repeated `request.id` rolls the transaction back."""
    connection = db.session.connection()
    conversation = connection.execute(
        ALLOCATE_SEQUENCE,
        {"conversation_id": request.conversation_id, "now": get_current_time()},
    ).first()
    if conversation is None:
        raise ConversationNotFoundError(request.conversation_id)

    columns = {
        "id": request.id,
        "conversation_id": request.conversation_id,
        "sender_id": sender_id,
        "sequence": conversation.last_sequence,
        "revision": conversation.revision,
        "kind": request.kind,
        "body": request.body,
        "created_at": conversation.last_message_at,
    }
    if connection.execute(INSERT_MESSAGE, columns).rowcount == 0:
        db.session.rollback()
        return _get_stored_message(sender_id, request)

    # This follows the duplicate check: a message that was stored before a block
    # must still be acknowledged when its sender retries.
    member_ids = _authorize_sender(
        sender_id, request.conversation_id, conversation.type
    )
    message = MessageResponse.model_validate(columns)
    publish_event(MESSAGE_NEW, message, member_ids)
    return message


def _authorize_sender(
    sender_id: UUID, conversation_id: UUID, conversation_type: ConversationType
) -> list[UUID]:
    """Returns the member ids.

    This cannot be part of ALLOCATE_SEQUENCE: a statement that waits for a lock keeps
    its earlier snapshot, and would accept a member who was removed meanwhile.
    """
    is_private = conversation_type is ConversationType.PRIVATE
    parameters = {
        "conversation_id": conversation_id,
        "sender_id": sender_id,
        "is_private": is_private,
    }
    member_ids, is_blocked = (
        db.session.connection().execute(SELECT_RECIPIENTS, parameters).one()
    )
    if sender_id not in (member_ids or []):
        raise ConversationNotFoundError(conversation_id)
    if is_blocked or (is_private and len(member_ids) == 1):
        raise ApiError(
            ErrorCode.RECIPIENT_UNAVAILABLE,
            f"The recipient in conversation_id={conversation_id} is unavailable",
        )
    return list(member_ids)


def _get_stored_message(
    sender_id: UUID, request: SendMessageRequest
) -> MessageResponse:
    message = get_messages_by_id([request.id])[request.id]
    if (
        message.sender_id != sender_id
        or message.conversation_id != request.conversation_id
    ):
        raise ApiError(
            ErrorCode.MESSAGE_ID_CONFLICT,
            f"id={request.id} belongs to another sender or conversation",
        )
    return message
