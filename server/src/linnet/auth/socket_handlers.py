from linnet.auth.device_sessions import authenticate_token, record_activity
from linnet.extensions import socketio
from linnet.rate_limits import CONNECTIONS_PER_USER, enforce_rate_limit
from linnet.realtime.connections import register_connection
from linnet.transactions import commit_transaction


def authenticate_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    # The lock delays a concurrent revocation until the socket has joined the room
    # that the revocation disconnects.
    device_session = authenticate_token(
        token if isinstance(token, str) else "", for_update=True
    )
    enforce_rate_limit(CONNECTIONS_PER_USER, device_session.user_id)
    record_activity(device_session)
    register_connection(
        user_id=device_session.user_id, device_session_id=device_session.id
    )
    commit_transaction()


socketio.on_event("connect", authenticate_socket)
