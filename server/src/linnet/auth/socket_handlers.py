from datetime import timedelta

from linnet.auth.device_sessions import (
    authenticate_token,
    filter_valid_device_session_ids,
    record_activity,
)
from linnet.rate_limits import CONNECTIONS_PER_USER, enforce_rate_limit
from linnet.realtime.connections import (
    SocketConnection,
    disconnect_local_socket,
    iterate_connection_batches,
    register_connection,
)
from linnet.realtime.periodic_jobs import register_periodic_job
from linnet.transactions import commit_transaction


def authenticate_socket(socket_id: str, auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    # The lock delays a concurrent revocation until the socket has joined the room
    # that the revocation disconnects.
    device_session = authenticate_token(
        token if isinstance(token, str) else "", for_update=True
    )
    enforce_rate_limit(CONNECTIONS_PER_USER, device_session.user_id)
    record_activity(device_session)
    register_connection(
        SocketConnection(socket_id, device_session.user_id, device_session.id)
    )


def disconnect_invalid_sockets() -> None:
    """Covers expired device sessions, and revocations whose event Redis lost."""
    for batch in iterate_connection_batches():
        valid_ids = filter_valid_device_session_ids(
            {connection.device_session_id for connection in batch}
        )
        commit_transaction()
        for connection in batch:
            if connection.device_session_id not in valid_ids:
                disconnect_local_socket(connection)


register_periodic_job(disconnect_invalid_sockets, timedelta(seconds=30))
