from flask import Blueprint
from sqlalchemy import select

from linnet.extensions import db, get_redis
from linnet.http import allow_anonymous, validate_route
from linnet.schemas import EmptyResponse

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@validate_route
def check_health() -> EmptyResponse:
    """Responds with 200 when PostgreSQL and Redis respond."""
    get_redis().ping()
    db.session.execute(select(1))
    return EmptyResponse()
