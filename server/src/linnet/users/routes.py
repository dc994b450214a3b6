from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.http import validate_route
from linnet.users import handles, queries, service
from linnet.users.schemas import (
    CurrentUser,
    HandleAvailability,
    HandleAvailabilityQuery,
    HandleSuggestion,
    HandleSuggestionQuery,
    UpdateUserRequest,
)

blueprint = Blueprint("users", __name__)


@blueprint.get("/me")
@validate_route
def get_current_user() -> CurrentUser:
    return CurrentUser.model_validate(queries.get_user(get_current_user_id()))


@blueprint.patch("/me")
@validate_route
def update_current_user(json: UpdateUserRequest) -> CurrentUser:
    return CurrentUser.model_validate(service.update_user(get_current_user_id(), json))


@blueprint.post("/me/pin")
@validate_route
def regenerate_pin() -> CurrentUser:
    return CurrentUser.model_validate(service.regenerate_pin(get_current_user_id()))


@blueprint.get("/handles/suggestion")
@validate_route
def suggest_handle(query: HandleSuggestionQuery) -> HandleSuggestion:
    handle = handles.suggest_handle(query.display_name, get_current_user_id())
    return HandleSuggestion(handle=handle)


@blueprint.get("/handles/availability")
@validate_route
def get_handle_availability(query: HandleAvailabilityQuery) -> HandleAvailability:
    is_available = handles.is_handle_available(query.handle, get_current_user_id())
    return HandleAvailability(is_available=is_available)
