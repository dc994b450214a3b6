"""The identity behind the current HTTP request."""

from uuid import UUID

from flask import g, request

from linnet.auth.device_sessions import authenticate_token
from linnet.http import is_anonymous_allowed
from linnet.rate_limits import REQUESTS_PER_USER, enforce_rate_limit


def authenticate_request() -> None:
    # Flask itself answers OPTIONS and unmatched URLs, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_anonymous_allowed(request.endpoint):
        return
    token = request.authorization.token if request.authorization else None
    device_session = authenticate_token(token or "")
    enforce_rate_limit(REQUESTS_PER_USER, device_session.user_id)
    g.user_id = device_session.user_id
    g.device_session_id = device_session.id


def get_current_user_id() -> UUID:
    user_id: UUID = g.user_id
    return user_id


def get_current_device_session_id() -> UUID:
    device_session_id: UUID = g.device_session_id
    return device_session_id
