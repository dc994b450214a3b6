"""Responses with stored content. The caller authorizes the reader."""

from uuid import UUID

from flask import Response, send_from_directory

from linnet.media.conversion_output import CONTENT_FILE_NAME, THUMBNAIL_FILE_NAME
from linnet.media.models import Media, MediaKind
from linnet.media.service import BINARY_MIME_TYPE
from linnet.media.storage import get_media_directory

DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-cache",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


def send_content(media: Media) -> Response:
    # The content of a file is not validated, so no browser may render it.
    is_file = media.kind is MediaKind.FILE
    response = send_from_directory(
        get_media_directory(media.key),
        CONTENT_FILE_NAME,
        mimetype=BINARY_MIME_TYPE if is_file else media.mime_type,
        as_attachment=is_file,
        download_name=media.file_name,
    )
    response.headers.update(DOWNLOAD_HEADERS)
    return response


def send_thumbnail(media_key: UUID) -> Response:
    response = send_from_directory(
        get_media_directory(media_key), THUMBNAIL_FILE_NAME, mimetype="image/webp"
    )
    response.headers.update(DOWNLOAD_HEADERS)
    return response
