"""Delivery and read receipts: two counters on the member row that only increase.

They take no revision and no conversation lock, so readers never delay a sender.
"""

from uuid import UUID

from sqlalchemy import bindparam, select, update

from linnet.conversations.models import Conversation, Member
from linnet.conversations.queries import ConversationNotFoundError
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.schemas import ReceiptResponse
from linnet.realtime.publishing import declare_event, publish_event

MESSAGE_STATUS = declare_event("message:status", ReceiptResponse)

IS_READER = (Member.conversation_id == bindparam("target_conversation_id")) & (
    Member.user_id == bindparam("reader_id")
)
LOCK_READER = (
    select(
        Member.last_delivered_sequence,
        Member.last_read_sequence,
        Conversation.last_sequence,
    )
    .join_from(Member, Conversation)
    .where(IS_READER)
    .with_for_update(of=Member, key_share=True)
)
UPDATE_READER = (
    update(Member)
    .where(IS_READER)
    .values(
        last_delivered_sequence=bindparam("delivered_sequence"),
        last_read_sequence=bindparam("read_sequence"),
    )
)
# The join omits senders who are no longer members.
SELECT_SENDER_IDS = (
    select(Message.sender_id)
    .distinct()
    .join(
        Member,
        (Member.conversation_id == Message.conversation_id)
        & (Member.user_id == Message.sender_id),
    )
    .where(
        Message.conversation_id == bindparam("conversation_id"),
        Message.sequence > bindparam("previous_sequence"),
        Message.sequence <= bindparam("sequence"),
    )
)


def record_receipt(
    *, conversation_id: UUID, user_id: UUID, sequence: int, is_read: bool
) -> ReceiptResponse:
    """Marks the messages up to `sequence` as delivered and, if `is_read`, as read."""
    connection = db.session.connection()
    reader_key = {"target_conversation_id": conversation_id, "reader_id": user_id}
    reader = connection.execute(LOCK_READER, reader_key).first()
    if reader is None:
        raise ConversationNotFoundError(conversation_id)

    delivered_sequence, read_sequence, last_sequence = reader
    # A receipt must not cover messages that are sent later.
    sequence = min(sequence, last_sequence)
    receipt = ReceiptResponse(
        conversation_id=conversation_id,
        user_id=user_id,
        last_delivered_sequence=max(delivered_sequence, sequence),
        last_read_sequence=max(read_sequence, sequence) if is_read else read_sequence,
    )
    previous_sequence = read_sequence if is_read else delivered_sequence
    if sequence <= previous_sequence:
        return receipt

    connection.execute(
        UPDATE_READER,
        {
            **reader_key,
            "delivered_sequence": receipt.last_delivered_sequence,
            "read_sequence": receipt.last_read_sequence,
        },
    )
    sender_ids = connection.scalars(
        SELECT_SENDER_IDS,
        {
            "conversation_id": conversation_id,
            "previous_sequence": previous_sequence,
            "sequence": sequence,
        },
    )
    # Publishing to every member would be quadratic in the size of a group.
    publish_event(MESSAGE_STATUS, receipt, {user_id, *sender_ids})
    return receipt
