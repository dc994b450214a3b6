from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.http import validate_route
from linnet.presence.schemas import PresenceResponse
from linnet.presence.service import list_online_friend_ids

blueprint = Blueprint("presence", __name__)


@blueprint.get("/presence")
@validate_route
def get_presence() -> PresenceResponse:
    """Lists the caller's friends who have a connected device."""
    return PresenceResponse(
        online_user_ids=list_online_friend_ids(get_current_user_id())
    )
