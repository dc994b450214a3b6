"""Decorators for HTTP routes."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network
from types import NoneType
from typing import Any, TypeVar, get_type_hints

import spectree
from flask import Response, current_app, request
from flask_limiter.util import get_remote_address
from pydantic import ValidationError

from linnet.error_handling import convert_validation_error
from linnet.errors import ApiError, ErrorCode
from linnet.schemas import ErrorResponse, Schema
from linnet.transactions import commit_transaction

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

# One subscriber can use every address of such a network.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def _raise_validation_error(
    _request: object, _response: object, error: Exception | None, *_: object
) -> None:
    if isinstance(error, ValidationError):
        raise convert_validation_error(error)


api_spec = spectree.SpecTree(
    "flask",
    title="Linnet API",
    version="1",
    mode="strict",
    before=_raise_validation_error,
    validation_error_status=HTTPStatus.BAD_REQUEST.value,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent_name, name: name,
)


def validate_route(view: Callable[..., Schema | None]) -> Callable[..., Response]:
    """Validates and documents a view from its annotations, and commits after it returns.

    Parameters named `json`, `query` and `form` receive the validated input. The view
    returns a Schema (200) or None (204). Views that return files or HTML omit this.
    """
    type_hints = get_type_hints(view)

    @wraps(view)
    def run_view(**arguments: object) -> Schema | Response:
        result = view(**arguments)
        commit_transaction()
        return Response(status=HTTPStatus.NO_CONTENT) if result is None else result

    validated_view = api_spec.validate(resp=_describe_response(type_hints["return"]))(
        run_view
    )

    @wraps(validated_view)
    def handle_request(**path_arguments: object) -> Response:
        if "json" in type_hints:
            _require_json_body()
        if "form" in type_hints and request.mimetype != "multipart/form-data":
            raise ApiError(
                ErrorCode.INVALID_REQUEST, "Content-Type is not multipart/form-data"
            )
        response: Response = validated_view(**path_arguments)
        return response

    return handle_request


def allow_anonymous(view: ViewT) -> ViewT:
    """Exempts a view from the token check that precedes every other route."""
    view.__dict__["allows_anonymous"] = True
    return view


def is_anonymous_allowed(endpoint: str) -> bool:
    return hasattr(current_app.view_functions[endpoint], "allows_anonymous")


def get_client_address() -> str:
    """Returns the key of per-address rate limits: an IPv4 address or an IPv6 network."""
    try:
        address = IPv6Address(get_remote_address())
    except ValueError:
        return get_remote_address()
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def _describe_response(return_type: type[Any]) -> spectree.Response:
    if return_type is NoneType:
        return spectree.Response("HTTP_204")
    return spectree.Response(HTTP_200=return_type)


def _require_json_body() -> None:
    """Rejects a body that SpecTree would silently treat as an empty object."""
    try:
        body = request.get_json()
    except RecursionError:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, "JSON body exceeds the nesting limit"
        ) from None
    if not isinstance(body, dict):
        raise ApiError(ErrorCode.INVALID_REQUEST, "JSON body is not an object")
