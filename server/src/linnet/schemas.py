"""Base classes and envelopes of every HTTP and Socket.IO payload."""

from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from linnet.errors import ErrorCode

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class PageQuery(Schema):
    """Continues a list after the item whose id is `cursor`."""

    cursor: UUID | None = None


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None

    @classmethod
    def model_parametrized_name(cls, params: tuple[Any, ...]) -> str:
        """Returns a name without brackets, which OpenAPI component names forbid."""
        return f"{params[0].__name__.removesuffix('Response')}Page"


class EmptyResponse(Schema):
    pass


class ErrorDetail(Schema):
    code: ErrorCode
    message: str
    retry_after_seconds: int | None = None
    max_size_bytes: int | None = None


class ErrorResponse(Schema):
    error: ErrorDetail
