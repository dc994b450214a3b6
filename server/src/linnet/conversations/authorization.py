"""Decides whether a user may send a message, edit, reaction or typing event."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Boolean, Text, bindparam, cast, func, select, true

from linnet.blocks.queries import build_block_condition
from linnet.conversations.models import ConversationType, Member
from linnet.conversations.queries import ConversationNotFoundError
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.users.models import User
from linnet.users.schemas import PublicUser

MEMBER_AGGREGATES = (
    select(
        func.array_agg(cast(Member.user_id, Text)).label("member_ids"),
        func.bool_or(
            bindparam("is_private", type_=Boolean)
            & build_block_condition(bindparam("sender_id"), Member.user_id)
        ).label("is_blocked"),
    )
    .where(Member.conversation_id == bindparam("conversation_id"))
    .subquery()
)
SELECT_SENDER = (
    select(
        User.id,
        User.display_name,
        User.handle,
        User.avatar_url.label("avatar_url"),
        MEMBER_AGGREGATES,
    )
    .join_from(User, MEMBER_AGGREGATES, true())
    .where(User.id == bindparam("sender_id"))
)


class AuthorizedSender(NamedTuple):
    user: PublicUser
    # Strings, because parsing and formatting 256 UUIDs takes about a millisecond.
    member_ids: list[str]


def authorize_sender(
    *, sender_id: UUID, conversation_id: UUID, conversation_type: ConversationType
) -> AuthorizedSender:
    """A caller that writes must take the conversation's lock first.

    One statement cannot do both: while it waits for the lock it keeps its earlier
    snapshot, and would accept a member who was removed meanwhile.
    """
    is_private = conversation_type is ConversationType.PRIVATE
    parameters = {
        "conversation_id": conversation_id,
        "sender_id": sender_id,
        "is_private": is_private,
    }
    row = db.session.connection().execute(SELECT_SENDER, parameters).one()
    if str(sender_id) not in (row.member_ids or []):
        raise ConversationNotFoundError(conversation_id)
    if row.is_blocked or (is_private and len(row.member_ids) == 1):
        raise ApiError(
            ErrorCode.RECIPIENT_UNAVAILABLE,
            f"The recipient in conversation_id={conversation_id} is unavailable",
        )
    return AuthorizedSender(PublicUser.model_validate(row), row.member_ids)
