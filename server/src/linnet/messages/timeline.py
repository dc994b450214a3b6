"""Appends the messages that the server writes."""

from collections.abc import Iterable
from uuid import UUID

from linnet.conversations.counters import allocate_sequence
from linnet.extensions import db
from linnet.messages.events import MESSAGE_NEW, publish_message
from linnet.messages.models import Message, MessageKind
from linnet.messages.schemas import SystemEventType


def append_message(message: Message) -> None:
    allocation = allocate_sequence(message.conversation_id)
    message.sequence = allocation.sequence
    message.revision = allocation.revision
    message.created_at = allocation.created_at
    db.session.add(message)
    db.session.flush()
    publish_message(MESSAGE_NEW, message.id)


def append_system_event(
    event_type: SystemEventType,
    *,
    conversation_id: UUID,
    actor_id: UUID,
    user_ids: Iterable[UUID] = (),
    title: str | None = None,
) -> None:
    append_message(
        Message(
            conversation_id=conversation_id,
            sender_id=actor_id,
            kind=MessageKind.SYSTEM,
            system_event={
                "type": event_type,
                "user_ids": [str(user_id) for user_id in user_ids],
                "title": title,
            },
            counts_as_unread=False,
        )
    )
