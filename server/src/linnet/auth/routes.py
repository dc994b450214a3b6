from uuid import UUID

from flask import Blueprint

from linnet.auth import service
from linnet.auth.authentication import (
    authenticate_request,
    get_current_device_session_id,
    get_current_user_id,
)
from linnet.auth.device_sessions import (
    list_device_sessions,
    revoke_device_session,
    revoke_own_device_session,
)
from linnet.auth.schemas import (
    DeviceSessionResponse,
    SendCodeRequest,
    SendCodeResponse,
    VerifyCodeRequest,
    VerifyCodeResponse,
)
from linnet.auth.sign_in_codes import RESEND_INTERVAL
from linnet.errors import ApiError
from linnet.http import allow_anonymous, get_client_address, validate_route
from linnet.rate_limits import (
    CODE_ATTEMPTS_PER_ADDRESS,
    CODES_PER_ADDRESS,
    enforce_rate_limit,
)
from linnet.schemas import Page
from linnet.transactions import commit_transaction

blueprint = Blueprint("auth", __name__)
blueprint.before_app_request(authenticate_request)


@blueprint.post("/auth/code")
@allow_anonymous
@validate_route
def send_code(json: SendCodeRequest) -> SendCodeResponse:
    """Sends a one-time sign-in code by SMS."""
    enforce_rate_limit(CODES_PER_ADDRESS, get_client_address())
    service.send_code(phone_input=json.phone, language=json.language)
    return SendCodeResponse(resend_after_seconds=RESEND_INTERVAL.seconds)


@blueprint.post("/auth/verify")
@allow_anonymous
@validate_route
def verify_code(json: VerifyCodeRequest) -> VerifyCodeResponse:
    """Exchanges a sign-in code for the token of a new device session."""
    enforce_rate_limit(CODE_ATTEMPTS_PER_ADDRESS, get_client_address())
    try:
        return service.verify_code(json)
    except ApiError:
        # A rollback would discard the failure count.
        commit_transaction()
        raise


@blueprint.delete("/auth/session")
@validate_route
def delete_session() -> None:
    """Signs this device out: revokes its token and disconnects its sockets."""
    revoke_device_session(get_current_device_session_id())


@blueprint.get("/auth/sessions")
@validate_route
def list_sessions() -> Page[DeviceSessionResponse]:
    """Lists the user's signed-in devices."""
    items = list_device_sessions(
        user_id=get_current_user_id(), current_id=get_current_device_session_id()
    )
    return Page[DeviceSessionResponse](items=items)


@blueprint.delete("/auth/sessions/<uuid:device_session_id>")
@validate_route
def revoke_session(device_session_id: UUID) -> None:
    """Signs one of the user's devices out."""
    revoke_own_device_session(device_session_id, user_id=get_current_user_id())
