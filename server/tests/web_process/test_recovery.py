from sqlalchemy import text

from linnet.extensions import db
from tests.factories.conversations import create_private_conversation
from tests.factories.messages import build_message_payload
from tests.factories.users import create_user


def terminate_web_connections():
    """Closes the test database's other connections, as a restart of PostgreSQL does."""
    for engine in db.engines.values():
        engine.dispose()
    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )
    )


def test_one_retryable_error_replaces_every_lost_connection(connect_raw_socket):
    sender = create_user()
    conversation = create_private_conversation(sender, create_user())
    sockets = [connect_raw_socket(sender) for _ in range(5)]
    # Concurrent sends fill the pool.
    for socket in sockets:
        socket.send_event("message:send", build_message_payload(conversation))
    for socket in sockets:
        socket.receive_acknowledgement()
    terminate_web_connections()

    payload = build_message_payload(conversation)
    sockets[0].send_event("message:send", payload)
    sockets[0].send_event("message:send", payload)

    attempt, retry = (sockets[0].receive_acknowledgement() for _ in range(2))
    assert retry["sequence"] == 6
    # A periodic job may have met the error first.
    assert attempt == retry or attempt["error"]["code"] == "server_busy"
