import mimetypes
from collections.abc import Callable
from functools import partial
from pathlib import Path
from subprocess import SubprocessError
from typing import IO
from uuid import UUID

import structlog

from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.media.audio_conversion import convert_voice_note
from linnet.media.conversion_output import CONTENT_FILE_NAME, MediaProperties
from linnet.media.cooperative_reader import CooperativeReader
from linnet.media.file_names import EXTENSION_BY_MIME_TYPE, sanitize_file_name
from linnet.media.models import Media, MediaKind
from linnet.media.programs import run_image_converter
from linnet.media.sticker_conversion import convert_sticker
from linnet.media.storage import create_staging_directory, store_media_directory
from linnet.media.video_conversion import convert_video

logger = structlog.get_logger()

MAX_FILE_SIZE_BYTES = 100 * 1024 * 1024
COPY_CHUNK_SIZE_BYTES = 1024 * 1024
BINARY_MIME_TYPE = "application/octet-stream"
CONVERTERS: dict[MediaKind, Callable[[Path, Path], MediaProperties]] = {
    MediaKind.IMAGE: partial(run_image_converter, "photo"),
    MediaKind.ANIMATION: partial(run_image_converter, "animation"),
    MediaKind.STICKER: convert_sticker,
    MediaKind.VIDEO: convert_video,
    MediaKind.VOICE: convert_voice_note,
}


def create_media(
    file: IO[bytes], *, kind: MediaKind, uploader_id: UUID | None, file_name: str = ""
) -> Media:
    """Validates, converts and stores `file`. Without `uploader_id` the media is public.

    Only MediaKind.FILE keeps `file_name`, because a photo's name can reveal its origin.
    """
    with create_staging_directory() as staging_directory:
        source_path = staging_directory / "source"
        output_directory = staging_directory / "output"
        output_directory.mkdir()
        content_path = output_directory / CONTENT_FILE_NAME
        _write_file(file, source_path)

        if kind is MediaKind.FILE:
            source_path.rename(content_path)
            stored_name = sanitize_file_name(file_name)
            extension = Path(stored_name).suffix.lower()
            properties = MediaProperties(
                mimetypes.types_map.get(extension, BINARY_MIME_TYPE)
            )
        else:
            properties = _convert_file(kind, source_path, output_directory)
            stored_name = kind + EXTENSION_BY_MIME_TYPE[properties.mime_type]

        media = Media(
            uploader_id=uploader_id,
            is_public=uploader_id is None,
            kind=kind,
            file_name=stored_name,
            size_bytes=content_path.stat().st_size,
            **properties._asdict(),
        )
        db.session.add(media)
        db.session.flush()
        store_media_directory(media.key, output_directory)
    return media


def require_allowed_size(size_bytes: int) -> None:
    if size_bytes > MAX_FILE_SIZE_BYTES:
        raise ApiError(
            ErrorCode.FILE_TOO_LARGE,
            f"file exceeds MAX_FILE_SIZE_BYTES={MAX_FILE_SIZE_BYTES}",
        )


def _write_file(file: IO[bytes], path: Path) -> None:
    reader = CooperativeReader(file)
    with path.open("wb") as output:
        while chunk := reader.read(COPY_CHUNK_SIZE_BYTES):
            output.write(chunk)
            require_allowed_size(output.tell())
        if output.tell() == 0:
            raise ApiError(ErrorCode.INVALID_MEDIA, "file is empty")


def _convert_file(
    kind: MediaKind, source_path: Path, output_directory: Path
) -> MediaProperties:
    try:
        return CONVERTERS[kind](source_path, output_directory)
    except SubprocessError as error:
        logger.info("media_conversion_failed", kind=kind, error=str(error))
        raise ApiError(
            ErrorCode.INVALID_MEDIA, f"file cannot be decoded as kind={kind}"
        ) from error
