from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.discovery import nearby, recommendations
from linnet.discovery.schemas import NearbyUser, Recommendation, RecommendationsRequest
from linnet.http import validate_route
from linnet.schemas import Page

blueprint = Blueprint("discovery", __name__)


@blueprint.get("/nearby")
@validate_route
def list_nearby_users() -> Page[NearbyUser]:
    """Lists the nearest users. It is empty unless the caller shares a location."""
    return Page[NearbyUser](items=nearby.list_nearby_users(get_current_user_id()))


@blueprint.post("/recommendations")
@validate_route
def list_recommendations(json: RecommendationsRequest) -> Page[Recommendation]:
    """Changes nothing; it is a POST because the ids do not fit in a URL."""
    return Page[Recommendation](
        items=recommendations.list_recommendations(
            get_current_user_id(), set(json.contact_user_ids)
        )
    )


@blueprint.delete("/recommendations/<uuid:user_id>")
@validate_route
def dismiss_recommendation(user_id: UUID) -> None:
    recommendations.dismiss_recommendation(
        user_id=get_current_user_id(), dismissed_id=user_id
    )
