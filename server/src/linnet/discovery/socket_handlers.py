from linnet.discovery.nearby import update_location
from linnet.discovery.schemas import LocationUpdate
from linnet.rate_limits import LOCATION_UPDATES_PER_USER
from linnet.realtime.connections import SocketConnection
from linnet.realtime.handlers import handle_event


@handle_event("presence:location", rate_limit=LOCATION_UPDATES_PER_USER)
def handle_location_update(
    connection: SocketConnection, payload: LocationUpdate
) -> None:
    update_location(connection.user_id, payload.geohash)
