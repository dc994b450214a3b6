"""Online status, which only friends see."""

from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from redis import RedisError
from sqlalchemy import bindparam

from linnet.friends.queries import select_friend_ids
from linnet.prepared_queries import PreparedQuery
from linnet.presence.leases import filter_online_user_ids, release_lease, renew_leases
from linnet.presence.schemas import PresenceChange
from linnet.realtime.connections import SocketConnection
from linnet.realtime.publishing import declare_event, publish_event

PRESENCE_CHANGED = declare_event("presence:changed", PresenceChange)

FRIEND_IDS_QUERY = PreparedQuery(
    "select_friend_ids", select_friend_ids(bindparam("user_id"))
)


def list_online_friend_ids(user_id: UUID) -> list[UUID]:
    return filter_online_user_ids(_list_friend_ids(user_id))


def record_connection(connection: SocketConnection) -> None:
    # Sockets must connect while Redis is down. The next renewal creates the lease.
    with suppress(RedisError):
        renew_leases([connection])
        _publish_presence(connection.user_id, is_online=True)


def record_disconnection(connection: SocketConnection) -> None:
    with suppress(RedisError):
        release_lease(connection)
        if not filter_online_user_ids([connection.user_id]):
            _publish_presence(connection.user_id, is_online=False)


def _publish_presence(user_id: UUID, *, is_online: bool) -> None:
    change = PresenceChange(user_id=user_id, is_online=is_online)
    publish_event(PRESENCE_CHANGED, change, _list_friend_ids(user_id))


def _list_friend_ids(user_id: UUID) -> Sequence[UUID]:
    return FRIEND_IDS_QUERY.run_in_transaction({"user_id": user_id}).scalars().all()
