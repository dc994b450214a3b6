"""What a converter leaves in its output directory, and what it reports."""

from typing import NamedTuple

CONTENT_FILE_NAME = "content"
THUMBNAIL_FILE_NAME = "thumbnail.webp"


# Not a dataclass, because importing that module slows the image converter's start.
class MediaProperties(NamedTuple):
    mime_type: str
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    blurhash: str | None = None
    waveform: list[int] | None = None
