"""Each connected socket holds a lease in Redis, and a user with a lease is online.

A user's key is a sorted set of leases, scored by expiry time. The leases of a killed
process are never released, so they expire unless their process renews them.
"""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from itertools import compress
from uuid import UUID

from linnet.clock import get_current_time
from linnet.extensions import get_redis
from linnet.realtime.connections import SocketConnection

RENEWAL_INTERVAL = timedelta(seconds=30)
LEASE_DURATION = timedelta(seconds=75)
# Encoding a pipeline does not yield, so a large one would delay other greenlets.
MAX_PIPELINE_LENGTH = 300


def renew_leases(connections: Iterable[SocketConnection]) -> None:
    now = get_current_time()
    expiry_timestamp = (now + LEASE_DURATION).timestamp()
    pipeline = get_redis().pipeline(transaction=False)
    for connection in connections:
        key = _format_key(connection.user_id)
        pipeline.zadd(key, {_format_lease(connection): expiry_timestamp})
        pipeline.zremrangebyscore(key, 0, now.timestamp())
        pipeline.expire(key, LEASE_DURATION)
    pipeline.execute()


def release_lease(connection: SocketConnection) -> None:
    get_redis().zrem(_format_key(connection.user_id), _format_lease(connection))


def filter_online_user_ids(user_ids: Sequence[UUID]) -> list[UUID]:
    timestamp = get_current_time().timestamp()
    pipeline = get_redis().pipeline(transaction=False)
    lease_counts: list[int] = []
    for user_id in user_ids:
        pipeline.zcount(_format_key(user_id), timestamp, "+inf")
        if len(pipeline) >= MAX_PIPELINE_LENGTH:
            lease_counts += pipeline.execute()
    lease_counts += pipeline.execute()
    return list(compress(user_ids, lease_counts))


def list_connected_device_session_ids(user_ids: Iterable[UUID]) -> set[UUID]:
    timestamp = get_current_time().timestamp()
    pipeline = get_redis().pipeline(transaction=False)
    for user_id in user_ids:
        pipeline.zrangebyscore(_format_key(user_id), timestamp, "+inf")
    return {
        UUID(lease.partition(":")[0])
        for leases in pipeline.execute()
        for lease in leases
    }


def _format_lease(connection: SocketConnection) -> str:
    return f"{connection.device_session_id}:{connection.socket_id}"


def _format_key(user_id: UUID) -> str:
    return f"presence:{user_id}"
