from linnet.presence.leases import RENEWAL_INTERVAL, renew_leases
from linnet.presence.service import record_connection, record_disconnection
from linnet.realtime.connections import (
    iterate_connection_batches,
    socket_connected,
    socket_disconnected,
)
from linnet.realtime.periodic_jobs import register_periodic_job


def renew_local_leases() -> None:
    for batch in iterate_connection_batches():
        renew_leases(batch)


socket_connected.connect(record_connection)
socket_disconnected.connect(record_disconnection)
register_periodic_job(renew_local_leases, RENEWAL_INTERVAL)
