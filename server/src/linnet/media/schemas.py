from typing import Annotated, Literal
from uuid import UUID

from pydantic import AliasChoices, Field, InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from linnet.media.models import MediaKind
from linnet.schemas import Schema

UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]


class UploadMediaForm(Schema):
    file: UploadedFile
    kind: Literal["image", "video", "file", "voice", "animation"]
    # Replaces the part's own filename, which some HTTP clients limit to ASCII.
    file_name: str | None = None


class MediaResponse(Schema):
    media_key: UUID = Field(validation_alias=AliasChoices("mediaKey", "key"))
    kind: MediaKind
    mime_type: str
    file_name: str
    size_bytes: int
    width: int | None
    height: int | None
    duration_ms: int | None
    blurhash: str | None
    waveform: list[int] | None
