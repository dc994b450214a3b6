from http import HTTPStatus
from typing import IO, cast
from uuid import UUID

from flask import Blueprint, Response, request
from werkzeug.exceptions import RequestedRangeNotSatisfiable

from linnet.auth.authentication import get_current_user_id
from linnet.error_handling import handle_http_exception
from linnet.http import validate_route
from linnet.media import service
from linnet.media.access import get_readable_media
from linnet.media.cooperative_reader import CooperativeReader
from linnet.media.downloads import send_content, send_thumbnail
from linnet.media.models import MediaKind
from linnet.media.schemas import MediaResponse, UploadMediaForm
from linnet.rate_limits import UPLOADED_MEGABYTES_PER_USER, enforce_rate_limit
from linnet.transactions import commit_transaction

BYTES_PER_MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def prepare_upload() -> None:
    """Applies the limits before the body is read."""
    if request.method != "POST":
        return
    request.max_content_length = service.MAX_FILE_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES
    body_size_bytes = request.content_length or service.MAX_FILE_SIZE_BYTES
    service.require_allowed_size(body_size_bytes - MULTIPART_OVERHEAD_BYTES)
    enforce_rate_limit(
        UPLOADED_MEGABYTES_PER_USER,
        get_current_user_id(),
        cost=1 + body_size_bytes // BYTES_PER_MEGABYTE,
    )
    request.stream = cast(IO[bytes], CooperativeReader(request.stream))
    # A slow upload must not hold the connection that authentication took from the pool.
    commit_transaction()


@blueprint.post("/media")
@validate_route
def upload_media(form: UploadMediaForm) -> MediaResponse:
    media = service.create_media(
        form.file.stream,
        kind=MediaKind(form.kind),
        uploader_id=get_current_user_id(),
        file_name=form.file_name or form.file.filename or "",
    )
    return MediaResponse.model_validate(media)


@blueprint.get("/media/<uuid:media_key>")
def download_media(media_key: UUID) -> Response:
    media = get_readable_media(media_key, user_id=get_current_user_id())
    return send_content(media)


@blueprint.get("/media/<uuid:media_key>/thumbnail")
def download_thumbnail(media_key: UUID) -> Response:
    media = get_readable_media(media_key, user_id=get_current_user_id())
    return send_thumbnail(media.key)


@blueprint.errorhandler(RequestedRangeNotSatisfiable)
def handle_invalid_range(error: RequestedRangeNotSatisfiable) -> Response:
    response = handle_http_exception(error)
    response.status_code = HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE
    response.headers["Content-Range"] = f"bytes */{error.length}"
    return response
