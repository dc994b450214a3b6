"""JSON logging. Each line that a request writes carries its request id."""

import logging
import uuid

import structlog
from flask import Response, g, has_app_context
from structlog.typing import EventDict, Processor


def configure_logging(log_level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _add_request_id,
    ]
    structlog.configure(
        processors=[
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(level=log_level, handlers=[handler])


def add_request_id_header(response: Response) -> Response:
    response.headers["X-Request-Id"] = _get_request_id()
    return response


def _get_request_id() -> str:
    """Returns the id of the current HTTP request, socket event or task."""
    request_id: str = g.setdefault("request_id", uuid.uuid4().hex)
    return request_id


def _add_request_id(_logger: object, _method_name: str, entry: EventDict) -> EventDict:
    if has_app_context():
        entry["request_id"] = _get_request_id()
    return entry
