from uuid import UUID

from sqlalchemy import select

from linnet.conversations.models import Member
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.queries import IS_READABLE_BY_MEMBER, get_message
from linnet.messages.schemas import MessageResponse
from linnet.messages.serialization import (
    restrict_quote,
)
from linnet.realtime.publishing import ServerEvent, declare_event, publish_event

MESSAGE_NEW = declare_event("message:new", MessageResponse)
MESSAGE_UPDATED = declare_event("message:updated", MessageResponse)


def publish_message(
    event: ServerEvent[MessageResponse], message_id: UUID
) -> dict[UUID, MessageResponse]:
    """Publishes to the members who may read the message. Returns payloads by user id."""
    message = get_message(message_id)
    readers = db.session.execute(
        select(Member.user_id, Member.first_visible_sequence)
        .join(Message, IS_READABLE_BY_MEMBER)
        .where(Message.id == message_id)
    )
    payloads = {
        user_id: restrict_quote(message, first_visible_sequence)
        for user_id, first_visible_sequence in readers
    }
    # Payloads differ only in the quote, so two emits serve a group of any size.
    for has_quote in (True, False):
        user_ids = [
            user_id
            for user_id, payload in payloads.items()
            if bool(payload.quote) == has_quote
        ]
        if user_ids:
            publish_event(event, payloads[user_ids[0]], user_ids)
    return payloads
