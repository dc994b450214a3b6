from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

import time_machine

from dev.demo_data.landscapes import DAWN, draw_landscape
from dev.demo_data.melody import encode_melody
from dev.demo_data.transcripts import PRIVATE_TRANSCRIPTS, Transcript
from linnet.clock import get_current_time
from linnet.conversations.member_settings import update_settings
from linnet.conversations.queries import lock_conversation
from linnet.conversations.schemas import UpdateSettingsRequest
from linnet.conversations.service import get_or_create_private_conversation
from linnet.media.models import MediaKind
from linnet.media.service import create_media
from linnet.messages.models import MessageKind
from linnet.messages.receipts import record_receipt
from linnet.messages.schemas import SendMessageRequest
from linnet.messages.sending import send_message
from linnet.messages.service import set_reaction
from linnet.stickers.queries import list_packs
from linnet.transactions import commit_transaction
from linnet.users.models import User

MESSAGE_INTERVAL = timedelta(minutes=2)


class DemoAttachment(NamedTuple):
    sender: User
    kind: MessageKind
    media_key: UUID
    caption: str | None = None


def create_demo_conversations(users: dict[str, User]) -> None:
    conversation_ids = [
        create_private_conversation(users, transcript)
        for transcript in PRIVATE_TRANSCRIPTS
    ]
    update_settings(
        conversation_id=conversation_ids[0],
        user_id=users["sam"].id,
        request=UpdateSettingsRequest(pinned=True),
    )


def get_start_time(transcript: Transcript) -> datetime:
    duration = MESSAGE_INTERVAL * len(transcript.messages)
    return get_current_time() - transcript.last_message_age - duration


def store_transcript(
    conversation_id: UUID, users: dict[str, User], transcript: Transcript
) -> None:
    commit_transaction()
    message_ids = [uuid4() for _ in transcript.messages]
    quoted_ids = {
        index: message_ids[quoted_index]
        for index, quoted_index in transcript.quoted_indexes.items()
    }
    with time_machine.travel(get_start_time(transcript), tick=False) as clock:
        for index, (handle, body) in enumerate(transcript.messages):
            clock.shift(MESSAGE_INTERVAL)
            kind = transcript.media_kinds.get(index, MessageKind.TEXT)
            request = SendMessageRequest(
                id=message_ids[index],
                conversation_id=conversation_id,
                kind=kind,
                body=body or None,
                media_key=_create_media_key(kind, users[handle]),
                reply_to=quoted_ids.get(index),
            )
            last_message = send_message(sender_id=users[handle].id, request=request)
            commit_transaction()

    for index, handle, emoji in transcript.reactions:
        set_reaction(
            message_id=message_ids[index], user_id=users[handle].id, emoji=emoji
        )
    commit_transaction()
    _record_read_receipts(
        conversation_id,
        {users[handle].id for handle, _ in transcript.messages},
        last_message.sequence - transcript.unread_count,
    )


def create_private_conversation(users: dict[str, User], transcript: Transcript) -> UUID:
    user_id, peer_id = dict.fromkeys(
        users[handle].id for handle, _ in transcript.messages
    )
    with time_machine.travel(get_start_time(transcript)):
        conversation_id = get_or_create_private_conversation(
            user_id=user_id, peer_id=peer_id
        )
    store_transcript(conversation_id, users, transcript)
    return conversation_id


def append_attachments(attachments: list[DemoAttachment]) -> None:
    """Continues the private conversation of the two senders, and marks it as read."""
    user_id, peer_id = {attachment.sender.id for attachment in attachments}
    conversation = lock_conversation(
        get_or_create_private_conversation(user_id=user_id, peer_id=peer_id)
    )
    commit_transaction()
    with time_machine.travel(conversation.last_message_at, tick=False) as clock:
        for sender, kind, media_key, caption in attachments:
            clock.shift(MESSAGE_INTERVAL)
            request = SendMessageRequest(
                id=uuid4(),
                conversation_id=conversation.id,
                kind=kind,
                body=caption,
                media_key=media_key,
            )
            last_message = send_message(sender_id=sender.id, request=request)
            commit_transaction()
    _record_read_receipts(conversation.id, {user_id, peer_id}, last_message.sequence)


def _record_read_receipts(
    conversation_id: UUID, user_ids: set[UUID], sequence: int
) -> None:
    for user_id in user_ids:
        record_receipt(
            conversation_id=conversation_id,
            user_id=user_id,
            sequence=sequence,
            is_read=True,
        )


def _create_media_key(kind: MessageKind, sender: User) -> UUID | None:
    if kind is MessageKind.TEXT:
        return None
    if kind is MessageKind.STICKER:
        return list_packs()[0].items[3].media_key
    file = encode_melody() if kind is MessageKind.VOICE else draw_landscape(DAWN)
    return create_media(file, kind=MediaKind(kind), uploader_id=sender.id).key
