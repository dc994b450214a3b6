from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.friends import profiles, queries, service
from linnet.friends.schemas import UserProfile
from linnet.http import validate_route
from linnet.rate_limits import (
    FRIEND_REQUESTS_PER_USER,
    HANDLE_LOOKUPS_PER_USER,
    PIN_LOOKUPS_PER_USER,
    enforce_rate_limit,
)
from linnet.schemas import Page, PageQuery
from linnet.users.queries import list_users
from linnet.users.schemas import PublicUser

blueprint = Blueprint("friends", __name__)


@blueprint.get("/users/<uuid:user_id>")
@validate_route
def get_user_profile(user_id: UUID) -> UserProfile:
    return profiles.get_user_profile(viewer_id=get_current_user_id(), user_id=user_id)


@blueprint.get("/users/by-pin/<pin>")
@validate_route
def get_user_profile_by_pin(pin: str) -> UserProfile:
    enforce_rate_limit(PIN_LOOKUPS_PER_USER, get_current_user_id())
    return profiles.get_user_profile_by_pin(viewer_id=get_current_user_id(), pin=pin)


@blueprint.get("/users/by-handle/<handle>")
@validate_route
def get_user_profile_by_handle(handle: str) -> UserProfile:
    enforce_rate_limit(HANDLE_LOOKUPS_PER_USER, get_current_user_id())
    return profiles.get_user_profile_by_handle(
        viewer_id=get_current_user_id(), handle=handle
    )


@blueprint.get("/users/<uuid:user_id>/mutual-friends")
@validate_route
def list_mutual_friends(user_id: UUID, query: PageQuery) -> Page[PublicUser]:
    mutual_ids = queries.select_mutual_friend_ids(get_current_user_id(), user_id)
    return list_users(mutual_ids, query.cursor)


@blueprint.get("/friends")
@validate_route
def list_friends(query: PageQuery) -> Page[PublicUser]:
    return list_users(queries.select_friend_ids(get_current_user_id()), query.cursor)


@blueprint.get("/friend-requests/received")
@validate_route
def list_request_senders(query: PageQuery) -> Page[PublicUser]:
    sender_ids = queries.select_request_sender_ids(get_current_user_id())
    return list_users(sender_ids, query.cursor)


@blueprint.get("/friend-requests/sent")
@validate_route
def list_request_recipients(query: PageQuery) -> Page[PublicUser]:
    recipient_ids = queries.select_request_recipient_ids(get_current_user_id())
    return list_users(recipient_ids, query.cursor)


@blueprint.put("/friends/<uuid:user_id>")
@validate_route
def add_friend(user_id: UUID) -> UserProfile:
    """Sends a friend request, or accepts the one that this user sent."""
    enforce_rate_limit(FRIEND_REQUESTS_PER_USER, get_current_user_id())
    service.add_friend(user_id=get_current_user_id(), friend_id=user_id)
    return profiles.get_user_profile(viewer_id=get_current_user_id(), user_id=user_id)


@blueprint.delete("/friends/<uuid:user_id>")
@validate_route
def remove_friend(user_id: UUID) -> UserProfile:
    """Cancels a sent request, declines a received one, or ends a friendship."""
    service.remove_friend(user_id=get_current_user_id(), friend_id=user_id)
    return profiles.get_user_profile(viewer_id=get_current_user_id(), user_id=user_id)
