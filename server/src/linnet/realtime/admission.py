"""Limits concurrent handshakes.

After a restart, thousands would otherwise queue for the database pool ahead of the
connected users' requests, which would time out and be retried.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Semaphore

from linnet.errors import ApiError, ErrorCode

MAX_CONCURRENT_HANDSHAKE_COUNT = 8
# Shorter than the 45 s after which Engine.IO closes a socket whose pong is unread.
ADMISSION_TIMEOUT_SECONDS = 35

_handshake_semaphore = Semaphore(MAX_CONCURRENT_HANDSHAKE_COUNT)


@contextmanager
def admit_handshake() -> Iterator[None]:
    if not _handshake_semaphore.acquire(timeout=ADMISSION_TIMEOUT_SECONDS):
        raise ApiError(
            ErrorCode.SERVER_BUSY,
            f"The handshake waited ADMISSION_TIMEOUT_SECONDS={ADMISSION_TIMEOUT_SECONDS}",
        )
    try:
        yield
    finally:
        _handshake_semaphore.release()
