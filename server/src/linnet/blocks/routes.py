from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.blocks import queries, service
from linnet.friends.profiles import get_user_profile
from linnet.friends.schemas import UserProfile
from linnet.http import validate_route
from linnet.schemas import Page, PageQuery
from linnet.users.queries import list_users
from linnet.users.schemas import PublicUser

blueprint = Blueprint("blocks", __name__)


@blueprint.get("/blocks")
@validate_route
def list_blocked_users(query: PageQuery) -> Page[PublicUser]:
    return list_users(queries.select_blocked_ids(get_current_user_id()), query.cursor)


@blueprint.put("/blocks/<uuid:user_id>")
@validate_route
def block_user(user_id: UUID) -> UserProfile:
    """Blocks the user, and removes any friendship or friend request with them."""
    service.block_user(blocker_id=get_current_user_id(), blocked_id=user_id)
    return get_user_profile(viewer_id=get_current_user_id(), user_id=user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@validate_route
def unblock_user(user_id: UUID) -> UserProfile:
    service.unblock_user(blocker_id=get_current_user_id(), blocked_id=user_id)
    return get_user_profile(viewer_id=get_current_user_id(), user_id=user_id)
