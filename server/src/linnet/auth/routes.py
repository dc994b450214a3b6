from flask import Blueprint
from flask_limiter.util import get_remote_address

from linnet.auth import service
from linnet.auth.authentication import (
    authenticate_request,
    get_current_device_session_id,
)
from linnet.auth.device_sessions import revoke_device_session
from linnet.auth.schemas import (
    SendCodeRequest,
    SendCodeResponse,
    VerifyCodeRequest,
    VerifyCodeResponse,
)
from linnet.auth.sign_in_codes import RESEND_INTERVAL
from linnet.errors import ApiError
from linnet.http import allow_anonymous, validate_route
from linnet.rate_limits import (
    CODE_ATTEMPTS_PER_ADDRESS,
    CODES_PER_ADDRESS,
    enforce_rate_limit,
)
from linnet.transactions import commit_transaction

blueprint = Blueprint("auth", __name__)
blueprint.before_app_request(authenticate_request)


@blueprint.post("/auth/code")
@allow_anonymous
@validate_route
def send_code(json: SendCodeRequest) -> SendCodeResponse:
    """Sends a one-time sign-in code by SMS."""
    enforce_rate_limit(CODES_PER_ADDRESS, get_remote_address())
    service.send_code(phone_input=json.phone, language=json.language)
    return SendCodeResponse(resend_after_seconds=RESEND_INTERVAL.seconds)


@blueprint.post("/auth/verify")
@allow_anonymous
@validate_route
def verify_code(json: VerifyCodeRequest) -> VerifyCodeResponse:
    """Exchanges a sign-in code for the token of a new device session."""
    enforce_rate_limit(CODE_ATTEMPTS_PER_ADDRESS, get_remote_address())
    try:
        return service.verify_code(
            phone_input=json.phone, code=json.code, language=json.language
        )
    except ApiError:
        # A rollback would discard the failure count.
        commit_transaction()
        raise


@blueprint.delete("/auth/session")
@validate_route
def delete_session() -> None:
    """Signs this device out: revokes its token and disconnects its sockets."""
    revoke_device_session(get_current_device_session_id())
