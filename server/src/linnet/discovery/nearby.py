from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, cast, func, select, true, update
from sqlalchemy.orm import aliased

from linnet.blocks.queries import build_block_condition
from linnet.clock import get_current_time
from linnet.discovery.cells import find_nearby_cells
from linnet.discovery.schemas import NearbyUser
from linnet.extensions import db
from linnet.users.models import IS_ACTIVE_USER, User
from linnet.users.queries import get_user
from linnet.users.schemas import PublicUser

LOCATION_LIFETIME = timedelta(hours=24)
MAX_NEARBY_USER_COUNT = 100


def update_location(user_id: UUID, geohash: str) -> None:
    """Stores nothing for a user who has not opted in, or is suspended."""
    db.session.execute(
        update(User)
        .where(User.id == user_id, User.nearby_visible, IS_ACTIVE_USER)
        .values(last_location=geohash, location_at=get_current_time())
    )


def erase_expired_locations() -> None:
    db.session.execute(
        update(User)
        .where(
            User.last_location.is_not(None),
            User.location_at <= get_current_time() - LOCATION_LIFETIME,
        )
        .values(last_location=None, location_at=None)
    )


def list_nearby_users(viewer_id: UUID) -> list[NearbyUser]:
    """Lists the nearest users, but only to a viewer whom they can see too."""
    viewer = get_user(viewer_id)
    if viewer.last_location is None or viewer.location_at is None:
        return []
    if viewer.location_at <= get_current_time() - LOCATION_LIFETIME:
        return []
    distances_km = find_nearby_cells(viewer.last_location)
    return [
        NearbyUser(
            user=PublicUser.model_validate(user),
            geohash=geohash,
            distance_km=0
            if geohash == viewer.last_location
            else max(1, round(distances_km[geohash])),
        )
        for user, geohash in db.session.execute(
            _select_users_in_cells(viewer_id, list(distances_km))
        )
    ]


def _select_users_in_cells(viewer_id: UUID, geohashes: list[str]) -> Select[User, str]:
    """Reads the cells in order and stops at the limit, so density does not add cost."""
    cells = (
        func.unnest(cast(geohashes, ARRAY(Text)))
        .table_valued("geohash", with_ordinality="rank")
        .render_derived()
    )
    cell_user = aliased(User)
    cell_users = (
        select(cell_user.id, cell_user.location_at)
        .where(
            cell_user.last_location == cells.c.geohash,
            cell_user.location_at > get_current_time() - LOCATION_LIFETIME,
            cell_user.id != viewer_id,
            ~build_block_condition(viewer_id, cell_user.id),
        )
        .order_by(cell_user.location_at.desc())
        .limit(MAX_NEARBY_USER_COUNT)
        .lateral()
    )
    return (
        select(User, cells.c.geohash)
        .select_from(cells)
        .join(cell_users, true())
        .join(User, User.id == cell_users.c.id)
        .order_by(cells.c.rank, cell_users.c.location_at.desc())
        .limit(MAX_NEARBY_USER_COUNT)
    )
