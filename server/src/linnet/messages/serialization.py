from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Bundle, aliased

from linnet.media.models import Media
from linnet.messages.models import Message, Reaction
from linnet.messages.schemas import (
    MessageResponse,
    QuotedMessage,
    ReactionResponse,
    SystemEvent,
)
from linnet.users.queries import get_public_users_by_id
from linnet.users.schemas import PublicUser

MAX_QUOTE_LENGTH = 200

Original = aliased(Message, name="original")

EMOJI_BY_USER_ID = (
    select(
        func.json_object_agg(
            Reaction.user_id, aggregate_order_by(Reaction.emoji, Reaction.created_at)
        )
    )
    .where(Reaction.message_id == Message.id)
    .label("emoji_by_user_id")
)

# Reads columns, because ORM objects would double the time of a page.
SELECT_MESSAGES = (
    select(
        Message.__table__,
        Bundle("media", *Media.__table__.columns),
        Bundle(
            "quote",
            Original.id,
            Original.sequence,
            Original.sender_id,
            Original.kind,
            func.left(Original.body, MAX_QUOTE_LENGTH).label("body"),
            Original.deleted_for_all,
        ),
        EMOJI_BY_USER_ID,
    )
    .outerjoin_from(Message, Media)
    .outerjoin(Original, Original.id == Message.reply_to)
)

MessageRow = Row[*tuple[Any, ...]]
UsersById = dict[UUID, PublicUser]


def serialize_messages(rows: Sequence[MessageRow]) -> list[MessageResponse]:
    """Takes rows of SELECT_MESSAGES. Apply restrict_quote before a member gets one."""
    users = get_public_users_by_id(
        {user_id for row in rows for user_id in _list_user_ids(row)}
    )
    return [_serialize_message(row, users) for row in rows]


def restrict_quote(
    message: MessageResponse, first_visible_sequence: int
) -> MessageResponse:
    if message.quote is None or message.quote.sequence >= first_visible_sequence:
        return message
    return message.model_copy(update={"quote": None})


def serialize_tombstone(message: Message, revision: int) -> MessageResponse:
    """Returns the contentless row that makes one user's devices hide `message`."""
    return MessageResponse(
        id=message.id,
        conversation_id=message.conversation_id,
        sender_id=message.sender_id,
        sender=PublicUser.model_validate(message.sender),
        sequence=message.sequence,
        revision=revision,
        kind=message.kind,
        created_at=message.created_at,
        counts_as_unread=False,
        deleted_for_me=True,
    )


def _serialize_message(row: MessageRow, users: UsersById) -> MessageResponse:
    return MessageResponse.model_validate(
        {
            **row._asdict(),
            "sender": users[row.sender_id],
            "media": row.media._asdict() if row.media_key else None,
            "media_size": row.media.size_bytes or 0,
            "quote": _serialize_quote(row, users),
            "reactions": _group_reactions(row.emoji_by_user_id or {}),
            "system_event": _serialize_system_event(row, users),
        }
    )


def _serialize_quote(row: MessageRow, users: UsersById) -> QuotedMessage | None:
    if row.reply_to is None:
        return None
    return QuotedMessage.model_validate(
        {**row.quote._asdict(), "sender": users[row.quote.sender_id]}
    )


def _serialize_system_event(row: MessageRow, users: UsersById) -> SystemEvent | None:
    if row.system_event is None:
        return None
    return SystemEvent(
        type=row.system_event["type"],
        users=[users[user_id] for user_id in _list_affected_user_ids(row)],
        title=row.system_event["title"],
    )


def _group_reactions(emoji_by_user_id: dict[str, str]) -> list[ReactionResponse]:
    user_ids_by_emoji = defaultdict(list)
    for user_id, emoji in emoji_by_user_id.items():
        user_ids_by_emoji[emoji].append(user_id)
    return [
        ReactionResponse(emoji=emoji, user_ids=user_ids)
        for emoji, user_ids in user_ids_by_emoji.items()
    ]


def _list_user_ids(row: MessageRow) -> list[UUID]:
    user_ids = [row.sender_id, *_list_affected_user_ids(row)]
    if row.reply_to is not None:
        user_ids.append(row.quote.sender_id)
    return user_ids


def _list_affected_user_ids(row: MessageRow) -> list[UUID]:
    if row.system_event is None:
        return []
    return [UUID(user_id) for user_id in row.system_event["user_ids"]]
