"""Adds attachments of every kind to the conversations, and sets a profile photo."""

import subprocess
from io import BytesIO

from PIL import Image

from dev.demo_data.conversations import (
    DemoAttachment,
    append_attachments,
)
from dev.demo_data.landscapes import DAWN, DUSK, NOON, draw_landscape
from dev.demo_data.melody import encode_melody
from linnet.media.models import MediaKind
from linnet.media.service import create_media
from linnet.messages.models import MessageKind
from linnet.stickers.queries import list_packs
from linnet.users.models import User


def create_demo_media(users: dict[str, User]) -> None:
    sam, mateo, leila = users["sam"], users["mateo"], users["leila"]
    mateo.avatar_key = create_media(
        draw_landscape(DUSK), kind=MediaKind.IMAGE, uploader_id=mateo.id
    ).key
    document = _convert_to_pdf(draw_landscape(NOON))
    video = _render_panning_video(draw_landscape(DUSK))
    append_attachments(
        [
            _upload_file(sam, MediaKind.FILE, document, "Route for tomorrow's run"),
            _upload_file(
                mateo, MediaKind.IMAGE, draw_landscape(DAWN), "Worth the 4 am alarm"
            ),
            _upload_file(sam, MediaKind.IMAGE, draw_landscape(NOON)),
            _upload_file(mateo, MediaKind.VIDEO, video),
        ]
    )
    sticker_key = list_packs()[0].items[0].media_key
    append_attachments(
        [
            _upload_file(leila, MediaKind.VOICE, encode_melody()),
            DemoAttachment(sam, MessageKind.STICKER, sticker_key),
        ]
    )


def _upload_file(
    sender: User, kind: MediaKind, file: BytesIO, caption: str | None = None
) -> DemoAttachment:
    # Only MediaKind.FILE keeps the name.
    media = create_media(
        file, kind=kind, uploader_id=sender.id, file_name="Three Ridges.pdf"
    )
    return DemoAttachment(sender, MessageKind(kind), media.key, caption)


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
