"""Users around central London, where the browser preview is located."""

from sqlalchemy import update

from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.transactions import commit_transaction
from linnet.users.models import User

GEOHASHES_BY_HANDLE = {
    "sofia": "gcpuv",
    "minh": "gcpvn",
    "priya": "gcpvn",
    "robin": "gcpug",
    "jiwoo": "gcpux",
    "noor": "gcpv4",
    "mateo": "gcpus",
}


def refresh_demo_locations() -> None:
    """Runs at every start, because a location expires after a day."""
    for handle, geohash in GEOHASHES_BY_HANDLE.items():
        db.session.execute(
            update(User)
            .filter_by(handle=handle)
            .values(
                nearby_visible=True,
                last_location=geohash,
                location_at=get_current_time(),
            )
        )
    commit_transaction()
