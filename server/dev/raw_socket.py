"""A Socket.IO client for tests and benchmarks that reads only on request.

python-socketio's client starts a thread for each event, which reorders events and
costs as much CPU time as the server spends on them.
"""

import json
import socket

import websocket
from socketio.packet import ACK, CONNECT, CONNECT_ERROR, EVENT, Packet

from dev.api_client import TIMEOUT_SECONDS, JsonObject

# A small receive buffer makes the server's writes block early.
RECEIVE_BUFFER_SIZE_BYTES = 65_536
# Engine.IO's ping interval plus its ping timeout.
RECEIVE_TIMEOUT_SECONDS = 45

ENGINE_IO_PING = "2"
ENGINE_IO_PONG = "3"
ENGINE_IO_MESSAGE = "4"


class RawSocket:
    def __init__(
        self,
        server_url: str,
        token: str,
        *,
        upgrade_timeout_seconds: float = TIMEOUT_SECONDS,
    ) -> None:
        self.websocket = websocket.create_connection(
            f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket",
            timeout=upgrade_timeout_seconds,
            sockopt=[(socket.SOL_SOCKET, socket.SO_RCVBUF, RECEIVE_BUFFER_SIZE_BYTES)],
            skip_utf8_validation=True,
        )
        self.websocket.settimeout(RECEIVE_TIMEOUT_SECONDS)
        self.websocket.send(
            f"{ENGINE_IO_MESSAGE}{CONNECT}{json.dumps({'token': token})}"
        )
        self._wait_for_packet(CONNECT)

    def close(self) -> None:
        self.websocket.close(timeout=0)

    def send_event(self, event_name: str, payload: JsonObject) -> None:
        """Requests an acknowledgement, and returns without waiting for it."""
        self.send_event_text(json.dumps([event_name, payload], ensure_ascii=False))

    def send_event_text(self, text: str) -> None:
        packet_id = 1
        self.websocket.send(f"{ENGINE_IO_MESSAGE}{EVENT}{packet_id}{text}")

    def receive_acknowledgement(self) -> JsonObject:
        return dict(self._wait_for_packet(ACK).data[0])

    def receive_event(self, event_name: str) -> JsonObject:
        while True:
            name, payload = self._wait_for_packet(EVENT).data
            if name == event_name:
                return dict(payload)

    def receive_packet(self) -> Packet | None:
        """Reads one frame. Returns None for an Engine.IO control packet."""
        frame = str(self.websocket.recv())
        if frame == ENGINE_IO_PING:
            self.websocket.send(ENGINE_IO_PONG)
        if not frame.startswith(ENGINE_IO_MESSAGE):
            return None
        packet = Packet(encoded_packet=frame.removeprefix(ENGINE_IO_MESSAGE))
        if packet.packet_type == CONNECT_ERROR:
            self.close()
            raise ConnectionRefusedError(f"Handshake refused: {packet.data}")
        return packet

    def _wait_for_packet(self, packet_type: int) -> Packet:
        """Discards the packets of other types."""
        while True:
            packet = self.receive_packet()
            if packet is not None and packet.packet_type == packet_type:
                return packet
