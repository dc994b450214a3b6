import time
from io import RawIOBase
from typing import IO


class CooperativeReader(RawIOBase):
    """Lets other greenlets run before each read.

    gevent switches only when a read would block, which never happens on a file or on
    a socket that fills faster than it is read.
    """

    def __init__(self, stream: IO[bytes]) -> None:
        self._stream = stream

    def read(self, size: int = -1) -> bytes:
        time.sleep(0)
        return self._stream.read(size)
