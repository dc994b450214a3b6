"""Runs a real web process, for the tests and benchmarks that a test client cannot serve."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from dev.api_client import ApiClient
from dev.config import REPOSITORY_DIRECTORY
from linnet.config import Settings


@contextmanager
def run_web_process(settings: Settings) -> Iterator[str]:
    """Yields the URL of one gunicorn worker on a free loopback port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [
                *(sys.executable, "-m", "gunicorn", "dev.wsgi:app"),
                "--config=python:linnet.gunicorn_config",
                f"--bind=fd://{listener.fileno()}",
                "--workers=1",
                "--log-level=warning",
            ],
            cwd=REPOSITORY_DIRECTORY / "server",
            env={
                **os.environ,
                "DATABASE_URL": settings.database_url,
                "REDIS_URL": settings.redis_url,
            },
            pass_fds=[listener.fileno()],
        )
    try:
        # The request waits in the listener's backlog until the worker has started.
        ApiClient(server_url).send_request("GET", "/health")
        yield server_url
    finally:
        process.terminate()
        process.wait()
