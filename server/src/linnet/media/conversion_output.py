"""What a converter leaves in its output directory, and what it reports."""

from dataclasses import dataclass

CONTENT_FILE_NAME = "content"
THUMBNAIL_FILE_NAME = "thumbnail.webp"


@dataclass(frozen=True)
class MediaProperties:
    mime_type: str
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    blurhash: str | None = None
    waveform: list[int] | None = None
