"""A Socket.IO client without threads: it reads only on request, and keeps frame order."""

import json
import socket

import websocket

TIMEOUT_SECONDS = 60
# A small receive buffer makes the server's writes block early.
RECEIVE_BUFFER_SIZE_BYTES = 65_536

PING_PACKET = "2"
PONG_PACKET = "3"
CONNECT_PREFIX = "40"
EVENT_PREFIX = "42"
ACKNOWLEDGEMENT_PREFIX = "43"


class RawSocket:
    def __init__(self, server_url, token):
        self.websocket = websocket.create_connection(
            f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket",
            timeout=TIMEOUT_SECONDS,
            sockopt=[(socket.SOL_SOCKET, socket.SO_RCVBUF, RECEIVE_BUFFER_SIZE_BYTES)],
            skip_utf8_validation=True,
        )
        self.websocket.send(CONNECT_PREFIX + json.dumps({"token": token}))
        self._receive_packet(CONNECT_PREFIX)

    def send_event(self, event_name, payload):
        """Requests an acknowledgement, and returns without waiting for it."""
        self.send_event_text(json.dumps([event_name, payload], ensure_ascii=False))

    def send_event_text(self, text):
        self.websocket.send(f"{EVENT_PREFIX}1{text}")

    def receive_acknowledgement(self):
        return json.loads(self._receive_packet(f"{ACKNOWLEDGEMENT_PREFIX}1"))[0]

    def receive_event(self, event_name):
        while True:
            name, payload = json.loads(self._receive_packet(EVENT_PREFIX))
            if name == event_name:
                return payload

    def _receive_packet(self, prefix):
        """Discards packets until one starts with `prefix`, and returns its remainder."""
        while not (packet := self.websocket.recv()).startswith(prefix):
            if packet == PING_PACKET:
                self.websocket.send(PONG_PACKET)
        return packet.removeprefix(prefix)
