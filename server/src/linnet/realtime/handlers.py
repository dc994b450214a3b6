"""Events from the client. Every event is acknowledged, with a result or a coded error."""

from collections.abc import Callable
from types import NoneType
from typing import Any, TypeVar, get_type_hints

from flask import Flask
from pydantic import ValidationError

from linnet.error_handling import build_error_response, convert_validation_error
from linnet.errors import ApiError, ErrorCode
from linnet.rate_limits import EVENTS_PER_USER, RateLimit, enforce_rate_limit
from linnet.realtime.connections import SocketConnection, get_connection
from linnet.schemas import EmptyResponse, Schema
from linnet.transactions import commit_transaction

Handler = Callable[[SocketConnection, Any], Schema | None]
HandlerT = TypeVar("HandlerT", bound=Handler)


client_event_schemas: dict[str, type[Schema]] = {}
acknowledgement_schemas: dict[str, type[Schema]] = {}
_handlers_by_event_name: dict[str, Handler] = {}


def handle_event(
    name: str, *, rate_limit: RateLimit = EVENTS_PER_USER
) -> Callable[[HandlerT], HandlerT]:
    """Registers `handler(connection, payload)` for the event `name`.

    The annotation of `payload` validates the event. The transaction commits when the
    handler returns, and its result is the acknowledgement.
    """

    def register_handler(handler: HandlerT) -> HandlerT:
        type_hints = get_type_hints(handler)
        client_event_schemas[name] = type_hints["payload"]
        acknowledgement_schemas[name] = (
            EmptyResponse if type_hints["return"] is NoneType else type_hints["return"]
        )

        def run_handler(connection: SocketConnection, data: object) -> Schema | None:
            enforce_rate_limit(rate_limit, connection.user_id)
            result = handler(connection, _parse_payload(type_hints["payload"], data))
            commit_transaction()
            return result

        _handlers_by_event_name[name] = run_handler
        return handler

    return register_handler


def dispatch_event(
    app: Flask, name: str, socket_id: str, data: object = None, *_: object
) -> dict[str, Any]:
    """Returns the acknowledgement.

    Handlers get only an app context. Flask-SocketIO's own dispatch would also match the
    URL and open the session cookie again for every event.
    """
    with app.app_context():
        try:
            handler = _handlers_by_event_name.get(name, _reject_unknown_event)
            result = handler(get_connection(socket_id), data)
        except Exception as exception:
            result = build_error_response(exception)
        return {} if result is None else result.model_dump(mode="json")


def _reject_unknown_event(_connection: SocketConnection, _data: object) -> None:
    raise ApiError(ErrorCode.INVALID_REQUEST, "Unknown event name or malformed JSON")


def _parse_payload(schema: type[Schema], data: object) -> Schema:
    try:
        return schema.model_validate(data)
    except ValidationError as error:
        raise convert_validation_error(error) from None
