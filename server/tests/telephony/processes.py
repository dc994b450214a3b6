import socket
import subprocess
from contextlib import contextmanager

from tests.polling import wait_until


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(command, *, port, stdout=None):
    with subprocess.Popen(command, stdout=stdout) as process:
        try:
            wait_until(lambda: is_port_open(port))
            yield
        finally:
            process.kill()
