"""Decides whether a user may send a message, edit, reaction or typing event."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, exists, func, or_, select
from sqlalchemy.orm import aliased

from linnet.blocks.queries import build_block_condition
from linnet.conversations.models import Conversation, ConversationType, Member
from linnet.conversations.queries import ConversationNotFoundError
from linnet.errors import ApiError, ErrorCode
from linnet.prepared_queries import PreparedQuery, ResultRow
from linnet.users.models import User
from linnet.users.queries import PUBLIC_USER_COLUMNS
from linnet.users.schemas import PublicUser

Recipient = aliased(Member, name="recipient")
MEMBER_IDS = select(func.array_agg(cast(Recipient.user_id, Text))).where(
    Recipient.conversation_id == Member.conversation_id
)
IS_RECIPIENT_AVAILABLE = or_(
    Conversation.type == ConversationType.GROUP,
    exists().where(
        Recipient.conversation_id == Member.conversation_id,
        Recipient.user_id != Member.user_id,
        ~build_block_condition(Member.user_id, Recipient.user_id),
    ),
)
# Has no row unless the sender is a member.
SELECT_SENDER = (
    select(
        *PUBLIC_USER_COLUMNS,
        MEMBER_IDS.label("member_ids"),
        IS_RECIPIENT_AVAILABLE.label("is_recipient_available"),
    )
    .join_from(Member, User)
    .join_from(Member, Conversation)
    .where(
        Member.conversation_id == bindparam("conversation_id"),
        Member.user_id == bindparam("sender_id"),
    )
)
SENDER_QUERY = PreparedQuery("select_sender", SELECT_SENDER)


class AuthorizedSender(NamedTuple):
    user: PublicUser
    # Strings, because parsing and formatting 256 UUIDs takes about a millisecond.
    member_ids: list[str]


def authorize_sender(*, sender_id: UUID, conversation_id: UUID) -> AuthorizedSender:
    """A caller that writes must take the conversation's lock first.

    One statement cannot do both: while it waits for the lock it keeps its earlier
    snapshot, and would accept a member who was removed meanwhile.
    """
    row = SENDER_QUERY.run_in_transaction(
        {"conversation_id": conversation_id, "sender_id": sender_id}
    ).first()
    sender = require_authorized_sender(row, conversation_id)
    return AuthorizedSender(
        PublicUser.model_validate(sender._asdict()), sender.member_ids
    )


def require_authorized_sender(
    row: ResultRow | None, conversation_id: UUID
) -> ResultRow:
    """Returns `row`, which has the columns of SELECT_SENDER, unless it is a refusal."""
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    if not row.is_recipient_available:
        raise ApiError(
            ErrorCode.RECIPIENT_UNAVAILABLE,
            f"The recipient in conversation_id={conversation_id} is unavailable",
        )
    return row
