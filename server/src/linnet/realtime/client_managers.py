"""Socket.IO's client managers, which track rooms and deliver events to their sockets."""

from collections import deque
from collections.abc import Iterator
from threading import Lock
from urllib.parse import urlsplit

import pydantic_core
from socketio import Manager, RedisManager

from linnet.realtime.publishing import SESSION_REVOKED


class IndexedClientManager(Manager):
    """Indexes the rooms by socket.

    Manager scans every room of the process for each disconnection, so the time to
    disconnect all of its sockets would be quadratic.
    """

    def __init__(self) -> None:
        super().__init__()
        # The room None contains every socket.
        self._rooms_by_socket_id: dict[str, set[str | None]] = {}

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self._rooms_by_socket_id.setdefault(sid, set()).add(room)

    def basic_leave_room(self, sid: str, namespace: str, room: str | None) -> None:
        super().basic_leave_room(sid, namespace, room)
        self._rooms_by_socket_id.get(sid, set()).discard(room)

    def basic_disconnect(self, sid: str, namespace: str, **_options: object) -> None:
        for room in self._rooms_by_socket_id.pop(sid, set()):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_socket_ids in (self.pending_connect, self.pending_disconnect):
            if sid in pending_socket_ids.get(namespace, []):
                pending_socket_ids[namespace].remove(sid)


class LocalClientManager(IndexedClientManager):
    """Delivers events to this process's sockets, and disconnects revoked ones."""

    def emit(
        self,
        event: str,
        data: object,
        namespace: str,
        room: object = None,
        **options: object,
    ) -> None:
        super().emit(event, data, namespace, room=room, **options)
        if event == SESSION_REVOKED.name:
            for socket_id, _ in list(self.get_participants(namespace, room)):
                self.server.disconnect(socket_id, namespace, ignore_queue=True)


class RedisClientManager(RedisManager, LocalClientManager):
    """Forwards each event to the LocalClientManager of every web process."""

    def __init__(self, redis_url: str) -> None:
        RedisManager.__init__(
            self,
            redis_url,
            # Pub/sub ignores the database number, so the channel name carries it.
            channel=f"socketio{urlsplit(redis_url).path}",
            # One greenlet publishes at a time, so a pool would only add work.
            redis_options={"single_connection_client": True},
        )
        self._pending_messages: deque[object] = deque()
        self._publish_lock = Lock()

    def _publish(self, data: object) -> None:
        """Messages that arrive during one round trip to Redis share the next."""
        self._pending_messages.append(data)
        with self._publish_lock:
            message_count = len(self._pending_messages)
            batch = [self._pending_messages.popleft() for _ in range(message_count)]
            if batch:
                super()._publish(batch)

    def _listen(self) -> Iterator[object]:
        for encoded_batch in super()._listen():
            yield from pydantic_core.from_json(encoded_batch)
