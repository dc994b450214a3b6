"""Converts any exception to the error envelope of the wire contract."""

import structlog
from flask import Response, jsonify, request
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from linnet.errors import ApiError, ErrorCode
from linnet.schemas import ErrorDetail, ErrorResponse

logger = structlog.get_logger()

MAX_REPORTED_FIELD_COUNT = 5
ERROR_CODE_BY_HTTP_STATUS: dict[int | None, ErrorCode] = {
    401: ErrorCode.UNAUTHORIZED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}


def convert_validation_error(error: ValidationError) -> ApiError:
    """Names the invalid fields and omits their values, which may be private."""
    descriptions = [
        f"{'.'.join(map(str, detail['loc'])) or 'payload'}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    ]
    return ApiError(ErrorCode.INVALID_REQUEST, "; ".join(descriptions))


def build_error_response(exception: Exception) -> ErrorResponse:
    return ErrorResponse(
        error=ErrorDetail.model_validate(_convert_exception(exception))
    )


def handle_http_exception(exception: Exception) -> Response:
    body = build_error_response(exception)
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = body.error.code.http_status
    if body.error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.error.retry_after_seconds)
    return response


def _convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestEntityTooLarge):
        return ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"The body exceeds max_size_bytes={request.max_content_length}",
            max_size_bytes=request.max_content_length,
        )
    if isinstance(exception, HTTPException):
        code = ERROR_CODE_BY_HTTP_STATUS.get(exception.code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, exception.description or exception.name)
    # OperationalError covers lock timeouts, deadlocks and lost connections.
    if isinstance(exception, OperationalError | PoolTimeoutError | RedisError):
        logger.warning("data_store_unavailable", exc_info=exception)
        return ApiError(
            ErrorCode.SERVER_BUSY,
            "A data store is busy or unreachable",
            retry_after_seconds=1,
        )
    logger.error("unhandled_exception", exc_info=exception)
    return ApiError(ErrorCode.INTERNAL_ERROR, "Unhandled exception")
