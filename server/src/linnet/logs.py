"""JSON logging. Each line that a request writes carries its request id."""

import logging
import uuid

import structlog
from flask import Response, g, has_app_context
from structlog.typing import EventDict, Processor

from linnet.log_redaction import redact_entry

# At the DEBUG level, these write task arguments and request URLs.
VERBOSE_LOGGER_NAMES = ("celery", "urllib3")


def configure_logging(log_level: str) -> None:
    structlog.configure(
        processors=[
            *_create_shared_processors(),
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(level=log_level, handlers=[handler])
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(max(logging.INFO, logging.root.level))


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=_create_shared_processors(),
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.format_exc_info,
            redact_entry,
            structlog.processors.JSONRenderer(),
        ],
    )


def add_request_id_header(response: Response) -> Response:
    response.headers["X-Request-Id"] = _get_request_id()
    return response


def _create_shared_processors() -> list[Processor]:
    return [
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _add_request_id,
    ]


def _get_request_id() -> str:
    """Returns the id of the current HTTP request, socket event or task."""
    request_id: str = g.setdefault("request_id", uuid.uuid4().hex)
    return request_id


def _add_request_id(_logger: object, _method_name: str, entry: EventDict) -> EventDict:
    if has_app_context():
        entry["request_id"] = _get_request_id()
    return entry
