import time
from io import RawIOBase
from typing import IO

# After sleep(0), gevent may not poll the other sockets for 5 ms. A timer makes it poll.
READ_DELAY_SECONDS = 0.0001


class CooperativeReader(RawIOBase):
    """Lets other greenlets run before each read.

    gevent switches only when a read would block, which never happens on a file or on
    a socket that fills faster than it is read.
    """

    def __init__(self, stream: IO[bytes]) -> None:
        self._stream = stream

    def read(self, size: int = -1) -> bytes:
        time.sleep(READ_DELAY_SECONDS)
        return self._stream.read(size)
