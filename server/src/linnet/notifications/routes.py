from flask import Blueprint

from linnet.auth.authentication import get_current_device_session_id
from linnet.config import get_settings
from linnet.http import validate_route
from linnet.notifications import service
from linnet.notifications.schemas import PushRegistrationRequest, PushStatusResponse

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/push-status")
@validate_route
def get_push_status() -> PushStatusResponse:
    return PushStatusResponse(is_available=get_settings().push_webhook_url is not None)


@blueprint.put("/push-registration")
@validate_route
def register_push_token(json: PushRegistrationRequest) -> None:
    """Replaces the registration of the caller's device session."""
    service.register_push_token(get_current_device_session_id(), json)
