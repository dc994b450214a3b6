"""Adds photos, a video and a file to a conversation, and sets a profile photo."""

import subprocess
from io import BytesIO
from uuid import uuid4

import time_machine
from PIL import Image

from dev.demo_data.conversations import MESSAGE_INTERVAL
from dev.demo_data.landscapes import DAWN, DUSK, NOON, draw_landscape
from linnet.conversations.models import Conversation
from linnet.conversations.service import get_or_create_private_conversation
from linnet.extensions import db
from linnet.media.models import MediaKind
from linnet.media.service import create_media
from linnet.messages.models import MessageKind
from linnet.messages.receipts import record_receipt
from linnet.messages.schemas import SendMessageRequest
from linnet.messages.sending import send_message
from linnet.transactions import commit_transaction
from linnet.users.models import User


def create_demo_media(users: dict[str, User]) -> None:
    sam, mateo = users["sam"], users["mateo"]
    mateo.avatar_key = create_media(
        draw_landscape(DUSK), kind=MediaKind.IMAGE, uploader_id=mateo.id
    ).key
    attachments = [
        (
            sam,
            MediaKind.FILE,
            _convert_to_pdf(draw_landscape(NOON)),
            "Route for tomorrow's run",
        ),
        (mateo, MediaKind.IMAGE, draw_landscape(DAWN), "Worth the 4 am alarm"),
        (sam, MediaKind.IMAGE, draw_landscape(NOON), None),
        (mateo, MediaKind.VIDEO, _render_panning_video(draw_landscape(DUSK)), None),
    ]

    conversation_id = get_or_create_private_conversation(
        user_id=sam.id, peer_id=mateo.id
    )
    conversation = db.session.get_one(
        Conversation, conversation_id, populate_existing=True
    )
    last_sequence = conversation.last_sequence + len(attachments)
    with time_machine.travel(conversation.last_message_at, tick=False) as clock:
        for sender, kind, file, caption in attachments:
            clock.shift(MESSAGE_INTERVAL)
            media = create_media(
                file, kind=kind, uploader_id=sender.id, file_name="Three Ridges.pdf"
            )
            request = SendMessageRequest(
                id=uuid4(),
                conversation_id=conversation_id,
                kind=MessageKind(kind),
                body=caption,
                media_key=media.key,
            )
            send_message(sender_id=sender.id, request=request)
            commit_transaction()

    for user in (sam, mateo):
        record_receipt(
            conversation_id=conversation_id,
            user_id=user.id,
            sequence=last_sequence,
            is_read=True,
        )


def _convert_to_pdf(picture: BytesIO) -> BytesIO:
    file = BytesIO()
    Image.open(picture).save(file, "PDF")
    return BytesIO(file.getvalue())


def _render_panning_video(picture: BytesIO) -> BytesIO:
    arguments = [
        *("ffmpeg", "-loglevel", "error", "-f", "jpeg_pipe", "-i", "-"),
        *("-vf", "scale=854:480,loop=-1:1,crop=640:480:t*35:0,format=yuv420p"),
        *("-t", "6", "-c:v", "libx264", "-preset", "veryfast", "-f", "matroska", "-"),
    ]
    return BytesIO(subprocess.check_output(arguments, input=picture.getvalue()))
