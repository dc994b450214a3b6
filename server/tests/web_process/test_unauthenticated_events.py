"""Generated from the event table. The test client cannot emit without a handshake."""

import json
from contextlib import closing

import websocket

from linnet.realtime.handlers import client_event_schemas

INVALID_HANDSHAKE = '40{"token":"invalid"}'
REFUSAL_PREFIX = '44{"message":"unauthorized"'


def test_no_event_is_handled_after_a_refused_handshake(server_url):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    with closing(websocket.create_connection(url, timeout=60)) as connection:
        connection.recv()
        connection.send(INVALID_HANDSHAKE)
        for event_name in client_event_schemas:
            connection.send(f"421{json.dumps([event_name, {}])}")
        connection.send(INVALID_HANDSHAKE)

        responses = [connection.recv(), connection.recv()]

    # Every handler acknowledges, in order, so its response would precede the second refusal.
    assert "message:send" in client_event_schemas
    assert all(response.startswith(REFUSAL_PREFIX) for response in responses)
