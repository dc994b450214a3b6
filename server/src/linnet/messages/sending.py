"""Stores a user's message and publishes it.

This is the server's busiest path. A plain text message takes two statements that are
built at import and run on the connection, because ORM objects would triple its CPU time.
"""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from linnet.clock import get_current_time
from linnet.conversations.authorization import authorize_sender
from linnet.conversations.counters import ALLOCATE_SEQUENCE
from linnet.conversations.models import Member
from linnet.conversations.queries import ConversationNotFoundError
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
from linnet.realtime.publishing import publish_event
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
ALLOCATION = ALLOCATE_SEQUENCE.cte()
INSERTION = (
    insert(Message)
    .from_select(
        ["id", "sequence", "revision", "created_at", *REQUEST_COLUMNS],
        select(
            # SQLAlchemy would also assign a parameter named "id" to the conversation.
            bindparam("message_id", type_=Message.id.type),
            ALLOCATION.c.last_sequence,
            ALLOCATION.c.revision,
            ALLOCATION.c.last_message_at,
            *(bindparam(column.key, type_=column.type) for column in REQUEST_COLUMNS),
        ),
    )
    .on_conflict_do_nothing(index_elements=[Message.id])
    .returning(Message.id)
    .cte()
)
# Locks, allocates and inserts in one round trip. An unknown conversation has no row.
STORE_MESSAGE = select(ALLOCATION, select(INSERTION).exists().label("is_inserted"))


def send_message(*, sender_id: UUID, request: SendMessageRequest) -> MessageResponse:
    """Stores the message once. A repeated `request.id` rolls the transaction back."""
    if request.reply_to is not None:
        _require_quotable_message(sender_id, request)
    if request.media_key is not None:
        attach_media(
            request.media_key, user_id=sender_id, kinds={MediaKind(request.kind)}
        )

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
    parameters = {**columns, "message_id": request.id, "now": get_current_time()}
    allocation = db.session.connection().execute(STORE_MESSAGE, parameters).first()
    if allocation is None:
        raise ConversationNotFoundError(request.conversation_id)
    if not allocation.is_inserted:
        db.session.rollback()
        return _get_stored_message(sender_id, request)

    # This follows the duplicate check: a message that was stored before a block
    # must still be acknowledged when its sender retries.
    sender, member_ids = authorize_sender(
        sender_id=sender_id,
        conversation_id=request.conversation_id,
        conversation_type=allocation.type,
    )
    if has_effect:
        schedule_voice_effect(request)
    schedule_push(push_message, request.id, delay_seconds=DELIVERY_TIMEOUT_SECONDS)
    if request.reply_to or request.media_key:
        return publish_message(MESSAGE_NEW, request.id)[sender_id]
    message = MessageResponse.model_validate(
        {
            **columns,
            "id": request.id,
            "sender": sender,
            "sequence": allocation.last_sequence,
            "revision": allocation.revision,
            "created_at": allocation.last_message_at,
            "counts_as_unread": True,
        }
    )
    publish_event(MESSAGE_NEW, message, member_ids)
    return message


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


def _get_stored_message(
    sender_id: UUID, request: SendMessageRequest
) -> MessageResponse:
    stored_message = db.session.get_one(Message, request.id)
    if (
        stored_message.sender_id != sender_id
        or stored_message.conversation_id != request.conversation_id
    ):
        raise ApiError(
            ErrorCode.MESSAGE_ID_CONFLICT,
            f"id={request.id} belongs to another sender or conversation",
        )
    if message := find_message(message_id=request.id, user_id=sender_id):
        return message
    # A sender who has since cleared or left the conversation gets only their own part.
    return get_message(request.id).model_copy(update={"quote": None, "reactions": []})
