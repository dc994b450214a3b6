"""Delivery and read receipts: two counters on the member row that only increase.

They take no revision and no conversation lock, so readers never delay a sender.
"""

from uuid import UUID

from sqlalchemy import Boolean, bindparam, case, func, select, update

from linnet.conversations.models import Conversation, Member
from linnet.conversations.queries import ConversationNotFoundError
from linnet.messages.models import Message
from linnet.messages.schemas import ReceiptResponse
from linnet.prepared_queries import PreparedQuery
from linnet.realtime.publishing import declare_event, publish_event

MESSAGE_STATUS = declare_event("message:status", ReceiptResponse)

IS_READER = (Member.conversation_id == bindparam("target_conversation_id")) & (
    Member.user_id == bindparam("reader_id")
)
IS_READ = bindparam("is_read", type_=Boolean)
# A receipt must not cover messages that are sent later.
SEQUENCE = func.least(bindparam("sequence"), Conversation.last_sequence)
# The receipt confirms the messages after `previous_sequence`, up to `sequence`.
RECEIPT = (
    select(
        case(
            (IS_READ, Member.last_read_sequence), else_=Member.last_delivered_sequence
        ).label("previous_sequence"),
        SEQUENCE.label("sequence"),
        func.greatest(Member.last_delivered_sequence, SEQUENCE).label(
            "delivered_sequence"
        ),
        case(
            (IS_READ, func.greatest(Member.last_read_sequence, SEQUENCE)),
            else_=Member.last_read_sequence,
        ).label("read_sequence"),
    )
    .join_from(Member, Conversation)
    .where(IS_READER)
    .with_for_update(of=Member, key_share=True)
    .cte("receipt")
)
UPDATE_READER = (
    update(Member)
    .where(IS_READER, RECEIPT.c.sequence > RECEIPT.c.previous_sequence)
    .values(
        last_delivered_sequence=RECEIPT.c.delivered_sequence,
        last_read_sequence=RECEIPT.c.read_sequence,
    )
)
# The join omits senders who are no longer members.
SENDER_IDS = (
    select(func.array_agg(Message.sender_id.distinct()))
    .join(
        Member,
        (Member.conversation_id == Message.conversation_id)
        & (Member.user_id == Message.sender_id),
    )
    .where(
        Message.conversation_id == bindparam("target_conversation_id"),
        Message.sequence > RECEIPT.c.previous_sequence,
        Message.sequence <= RECEIPT.c.sequence,
    )
    .label("sender_ids")
)
RECORD_RECEIPT_QUERY = PreparedQuery(
    "record_receipt", select(RECEIPT, SENDER_IDS).add_cte(UPDATE_READER.cte())
)


def record_receipt(
    *, conversation_id: UUID, user_id: UUID, sequence: int, is_read: bool
) -> ReceiptResponse:
    """Marks the messages up to `sequence` as delivered and, if `is_read`, as read.

    The session must have no uncommitted changes.
    """
    row = RECORD_RECEIPT_QUERY.run_with_autocommit(
        {
            "target_conversation_id": conversation_id,
            "reader_id": user_id,
            "sequence": sequence,
            "is_read": is_read,
        }
    ).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)

    receipt = ReceiptResponse(
        conversation_id=conversation_id,
        user_id=user_id,
        last_delivered_sequence=row.delivered_sequence,
        last_read_sequence=row.read_sequence,
    )
    if row.sequence > row.previous_sequence:
        # Publishing to every member would be quadratic in the size of a group.
        publish_event(MESSAGE_STATUS, receipt, {user_id, *(row.sender_ids or [])})
    return receipt
