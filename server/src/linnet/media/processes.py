"""Runs a child process without blocking other greenlets.

gevent's subprocess module forks, and a fork blocks the event loop for longer the more
memory the process has: about 40 ms at 800 MB. posix_spawn takes under 1 ms at any size.
"""

import os
import signal
import time
from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path
from subprocess import CalledProcessError
from tempfile import TemporaryFile

from gevent import get_hub, monkey

POLL_INTERVAL_SECONDS = 0.01
STDIN, STDOUT, STDERR = 0, 1, 2


def run_process(arguments: Sequence[str | Path], *, timeout_seconds: float) -> bytes:
    """Returns standard output. Raises CalledProcessError on a failure or a timeout."""
    if monkey.is_module_patched("os"):
        # gevent installs its handler only after a spawn, too late for a quick exit.
        get_hub().loop.install_sigchld()
    with TemporaryFile() as output:
        process_id = os.posix_spawnp(
            arguments[0],
            tuple(arguments),
            os.environ,
            file_actions=[
                (os.POSIX_SPAWN_OPEN, STDIN, os.devnull, os.O_RDONLY, 0),
                (os.POSIX_SPAWN_DUP2, output.fileno(), STDOUT),
                (os.POSIX_SPAWN_OPEN, STDERR, os.devnull, os.O_WRONLY, 0),
            ],
        )
        if exit_code := _wait_for_exit(process_id, timeout_seconds):
            raise CalledProcessError(exit_code, arguments)
        output.seek(0)
        return output.read()


def _wait_for_exit(process_id: int, timeout_seconds: float) -> int:
    """Returns the exit code, after killing the process if it exceeds `timeout_seconds`."""
    deadline = time.monotonic() + timeout_seconds
    while True:
        exited_id, status = os.waitpid(process_id, os.WNOHANG)
        if exited_id == process_id:
            return os.waitstatus_to_exitcode(status)
        if time.monotonic() > deadline:
            with suppress(ProcessLookupError):
                os.kill(process_id, signal.SIGKILL)
        time.sleep(POLL_INTERVAL_SECONDS)
