"""Stores a user's message and publishes it.

This is the server's busiest path. A plain text message takes one round trip, in which
PostgreSQL also commits, so the conversation's lock never waits for a busy web process.
"""

from collections.abc import Mapping
from uuid import UUID

from psycopg2.errors import UniqueViolation
from sqlalchemy import bindparam, exists, insert, select, true
from sqlalchemy.exc import IntegrityError

from linnet.clock import get_current_time
from linnet.conversations.authorization import SELECT_SENDER, require_authorized_sender
from linnet.conversations.counters import ALLOCATE_SEQUENCE
from linnet.conversations.models import Conversation, Member
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.media.access import attach_media
from linnet.media.models import MediaKind
from linnet.messages.events import MESSAGE_NEW, publish_message
from linnet.messages.models import SERVER_KINDS, Message, VoiceEffect
from linnet.messages.queries import find_message, get_message
from linnet.messages.schemas import MessageResponse, SendMessageRequest
from linnet.notifications.tasks import (
    DELIVERY_TIMEOUT_SECONDS,
    push_message,
    schedule_push,
)
from linnet.prepared_queries import PreparedQuery, ResultRow
from linnet.realtime.publishing import publish_event
from linnet.users.schemas import PublicUser
from linnet.voice_notes.tasks import schedule_voice_effect

REQUEST_COLUMNS = [
    Message.conversation_id,
    Message.sender_id,
    Message.kind,
    Message.body,
    Message.media_key,
    Message.effect,
    Message.reply_to,
    Message.is_forwarded,
]
LOCK_CONVERSATION = (
    select(Conversation.id)
    .where(Conversation.id == bindparam("conversation_id"))
    .with_for_update(key_share=True)
)
# SQLAlchemy would also assign a parameter named "id" to the conversation.
MESSAGE_ID = bindparam("message_id", type_=Message.id.type)
SENDER = SELECT_SENDER.cte("sender")
# Has no row for a sender who is refused, or for an id that is already stored.
ALLOCATION = ALLOCATE_SEQUENCE.where(
    exists().where(SENDER.c.is_recipient_available),
    ~exists().where(Message.id == MESSAGE_ID),
).cte("allocation")
INSERTION = (
    insert(Message)
    .from_select(
        ["id", "sequence", "revision", "created_at", *REQUEST_COLUMNS],
        select(
            MESSAGE_ID,
            ALLOCATION.c.last_sequence,
            ALLOCATION.c.revision,
            ALLOCATION.c.last_message_at,
            *(bindparam(column.key, type_=column.type) for column in REQUEST_COLUMNS),
        ),
    )
    .returning(Message.sequence, Message.revision, Message.created_at)
    .cte("insertion")
)
STORE_MESSAGE_QUERY = PreparedQuery(
    "store_message",
    LOCK_CONVERSATION,
    select(SENDER, INSERTION).outerjoin_from(SENDER, INSERTION, true()),
)


class MessageIdConflictError(ApiError):
    def __init__(self, message_id: UUID) -> None:
        super().__init__(
            ErrorCode.MESSAGE_ID_CONFLICT,
            f"id={message_id} belongs to another sender or conversation",
        )


def send_message(*, sender_id: UUID, request: SendMessageRequest) -> MessageResponse:
    """Stores the message once. The session must have no uncommitted changes."""
    is_plain_text = request.reply_to is None and request.media_key is None
    if not is_plain_text:
        if duplicate := _find_duplicate(sender_id, request):
            return duplicate
        _authorize_references(sender_id, request)

    has_effect = request.effect is not VoiceEffect.NONE
    columns = {
        "conversation_id": request.conversation_id,
        "sender_id": sender_id,
        "kind": request.kind,
        "body": request.body,
        # Recipients must never be able to read the recording without its effect.
        "media_key": None if has_effect else request.media_key,
        "effect": request.effect,
        "reply_to": request.reply_to,
        "is_forwarded": request.is_forwarded,
    }
    row = _store_message(request.id, columns, uses_autocommit=is_plain_text)
    if row is None or row.sequence is None:
        db.session.rollback()
        if duplicate := _find_duplicate(sender_id, request):
            return duplicate
    row = require_authorized_sender(row, request.conversation_id)

    if has_effect:
        schedule_voice_effect(request)
    schedule_push(push_message, request.id, delay_seconds=DELIVERY_TIMEOUT_SECONDS)
    if not is_plain_text:
        return publish_message(MESSAGE_NEW, request.id)[sender_id]
    message = MessageResponse.model_validate(
        {
            **columns,
            "id": request.id,
            "sender": PublicUser.model_validate(row._asdict()),
            "sequence": row.sequence,
            "revision": row.revision,
            "created_at": row.created_at,
            "counts_as_unread": True,
        }
    )
    publish_event(MESSAGE_NEW, message, row.member_ids)
    return message


def _store_message(
    message_id: UUID, columns: Mapping[str, object], *, uses_autocommit: bool
) -> ResultRow | None:
    values = {**columns, "message_id": message_id, "now": get_current_time()}
    try:
        if uses_autocommit:
            return STORE_MESSAGE_QUERY.run_with_autocommit(values).first()
        return STORE_MESSAGE_QUERY.run_in_transaction(values).first()
    except IntegrityError as error:
        # The lock does not cover a concurrent use of the id in another conversation.
        if isinstance(error.orig, UniqueViolation):
            raise MessageIdConflictError(message_id) from None
        raise


def _authorize_references(sender_id: UUID, request: SendMessageRequest) -> None:
    if request.reply_to is not None:
        _require_quotable_message(sender_id, request)
    if request.media_key is not None:
        attach_media(
            request.media_key, user_id=sender_id, kinds={MediaKind(request.kind)}
        )


def _require_quotable_message(sender_id: UUID, request: SendMessageRequest) -> None:
    """Accepts a deleted original, because the reply may have been written offline."""
    statement = (
        select(Message.id)
        .join(Member, Member.conversation_id == Message.conversation_id)
        .where(
            Member.conversation_id == request.conversation_id,
            Member.user_id == sender_id,
            Message.id == request.reply_to,
            Message.sequence >= Member.joined_sequence,
            Message.kind.not_in(SERVER_KINDS),
        )
    )
    if db.session.scalar(statement) is None:
        raise ApiError(
            ErrorCode.INVALID_REQUEST,
            f"reply_to={request.reply_to} is not a quotable message of the conversation",
        )


def _find_duplicate(
    sender_id: UUID, request: SendMessageRequest
) -> MessageResponse | None:
    """A retry succeeds even if its sender has since been blocked or removed."""
    stored_message = db.session.get(Message, request.id)
    if stored_message is None:
        return None
    if (
        stored_message.sender_id != sender_id
        or stored_message.conversation_id != request.conversation_id
    ):
        raise MessageIdConflictError(request.id)
    if message := find_message(message_id=request.id, user_id=sender_id):
        return message
    # A sender who has since cleared or left the conversation gets only their own part.
    return get_message(request.id).model_copy(update={"quote": None, "reactions": []})
