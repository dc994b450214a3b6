import math
import wave
from array import array
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import time_machine

from linnet.conversations.models import Conversation
from linnet.conversations.service import get_or_create_private_conversation
from linnet.extensions import db
from linnet.media.models import MediaKind
from linnet.media.service import create_media
from linnet.messages.models import MessageKind
from linnet.messages.receipts import record_receipt
from linnet.messages.schemas import SendMessageRequest
from linnet.messages.sending import send_message
from linnet.stickers.queries import list_packs
from linnet.transactions import commit_transaction
from linnet.users.models import User

SAMPLE_RATE = 8000
# The opening of "Happy Birthday", as (frequency in Hz, duration in seconds).
MELODY = [
    *((392, 0.3), (392, 0.2), (440, 0.5), (392, 0.5), (523, 0.5), (494, 1.0)),
    *((392, 0.3), (392, 0.2), (440, 0.5), (392, 0.5), (587, 0.5), (523, 1.2)),
]


def create_demo_voice_note(users: dict[str, User]) -> None:
    """Continues Sam's conversation with Leila: she sends a tune, and he a sticker."""
    sam, leila = users["sam"], users["leila"]
    conversation_id = get_or_create_private_conversation(
        user_id=sam.id, peer_id=leila.id
    )
    voice_note = create_media(
        encode_melody(), kind=MediaKind.VOICE, uploader_id=leila.id
    )
    messages = [
        (leila, MessageKind.VOICE, voice_note.key),
        (sam, MessageKind.STICKER, list_packs()[0].items[0].media_key),
    ]

    last_message_at = db.session.get_one(
        Conversation, conversation_id, populate_existing=True
    ).last_message_at
    with time_machine.travel(last_message_at + timedelta(minutes=2)):
        for sender, kind, media_key in messages:
            request = SendMessageRequest(
                id=uuid4(),
                conversation_id=conversation_id,
                kind=kind,
                media_key=media_key,
            )
            sequence = send_message(sender_id=sender.id, request=request).sequence
            commit_transaction()
    for user in (sam, leila):
        record_receipt(
            conversation_id=conversation_id,
            user_id=user.id,
            sequence=sequence,
            is_read=True,
        )


def encode_melody() -> BytesIO:
    samples = array("h")
    for frequency_hz, duration_seconds in MELODY:
        sample_count = round(duration_seconds * SAMPLE_RATE)
        for index in range(sample_count):
            amplitude = 12000 * (1 - index / sample_count)
            samples.append(
                round(
                    amplitude * math.sin(math.tau * frequency_hz * index / SAMPLE_RATE)
                )
            )
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(samples)
    output.seek(0)
    return output
