"""The position of a post in a list that is ordered by (created_at, id)."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

TIME_FORMAT = "%Y%m%dT%H%M%S.%f"


def format_post_cursor(created_at: datetime, post_id: UUID) -> str:
    return f"{created_at.astimezone(UTC).strftime(TIME_FORMAT)}_{post_id}"


def parse_post_cursor(cursor: str) -> tuple[datetime, UUID]:
    time_text, _, post_id = cursor.partition("_")
    return datetime.strptime(time_text, TIME_FORMAT).replace(tzinfo=UTC), UUID(post_id)


def _validate_post_cursor(cursor: str) -> str:
    parse_post_cursor(cursor)
    return cursor


PostCursor = Annotated[
    str, StringConstraints(max_length=64), AfterValidator(_validate_post_cursor)
]
