from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from linnet.extensions import db
from linnet.media.schemas import MediaResponse
from linnet.messages.models import Message, Reaction
from linnet.messages.schemas import (
    CallEntry,
    MessageResponse,
    QuotedMessage,
    ReactionResponse,
    SystemEvent,
)
from linnet.users.models import User
from linnet.users.schemas import PublicUser

MAX_QUOTE_LENGTH = 200

# Loads what serialize_messages reads, so that it runs no statement for each row.
MESSAGE_LOAD_OPTIONS = (
    joinedload(Message.media),
    joinedload(Message.quoted_message),
    selectinload(Message.reactions),
)

UsersById = dict[UUID, PublicUser]


def serialize_messages(messages: Sequence[Message]) -> list[MessageResponse]:
    """Includes every quote. Apply restrict_quote before a member receives one."""
    user_ids = {user_id for message in messages for user_id in _list_user_ids(message)}
    users = {
        user.id: PublicUser.model_validate(user)
        for user in db.session.scalars(select(User).where(User.id.in_(user_ids)))
    }
    return [_serialize_message(message, users) for message in messages]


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


def _serialize_message(message: Message, users: UsersById) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        conversation_id=message.conversation_id,
        sender_id=message.sender_id,
        sender=users[message.sender_id],
        sequence=message.sequence,
        revision=message.revision,
        kind=message.kind,
        created_at=message.created_at,
        counts_as_unread=message.counts_as_unread,
        body=message.body,
        media_key=message.media_key,
        media_size=message.media.size_bytes if message.media else 0,
        media=MediaResponse.model_validate(message.media) if message.media else None,
        effect=message.effect,
        reply_to=message.reply_to,
        quote=_serialize_quote(message.quoted_message, users),
        is_forwarded=message.is_forwarded,
        reactions=_group_reactions(message.reactions),
        system_event=_serialize_system_event(message, users),
        call=CallEntry.model_validate(message.call) if message.call else None,
        edited_at=message.edited_at,
        deleted_for_all=message.deleted_for_all,
    )


def _serialize_quote(message: Message | None, users: UsersById) -> QuotedMessage | None:
    if message is None:
        return None
    return QuotedMessage(
        id=message.id,
        sequence=message.sequence,
        sender=users[message.sender_id],
        kind=message.kind,
        body=message.body and message.body[:MAX_QUOTE_LENGTH],
        deleted_for_all=message.deleted_for_all,
    )


def _serialize_system_event(message: Message, users: UsersById) -> SystemEvent | None:
    if message.system_event is None:
        return None
    return SystemEvent(
        type=message.system_event["type"],
        users=[users[user_id] for user_id in _list_affected_user_ids(message)],
        title=message.system_event["title"],
    )


def _group_reactions(reactions: Iterable[Reaction]) -> list[ReactionResponse]:
    user_ids_by_emoji = defaultdict(list)
    for reaction in reactions:
        user_ids_by_emoji[reaction.emoji].append(reaction.user_id)
    return [
        ReactionResponse(emoji=emoji, user_ids=user_ids)
        for emoji, user_ids in user_ids_by_emoji.items()
    ]


def _list_user_ids(message: Message) -> list[UUID]:
    user_ids = [message.sender_id, *_list_affected_user_ids(message)]
    if message.quoted_message is not None:
        user_ids.append(message.quoted_message.sender_id)
    return user_ids


def _list_affected_user_ids(message: Message) -> list[UUID]:
    if message.system_event is None:
        return []
    return [UUID(user_id) for user_id in message.system_event["user_ids"]]
