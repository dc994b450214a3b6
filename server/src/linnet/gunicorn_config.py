"""Settings of the web process: `gunicorn -c python:linnet.gunicorn_config`."""

import gc
from typing import TYPE_CHECKING

if TYPE_CHECKING:
    from gunicorn.workers.base import Worker

worker_class = "gevent"
worker_connections = 20_000
# In a longer queue, a connection would be accepted after its client has timed out.
backlog = 256
# Open sockets never finish by themselves, and their clients reconnect.
graceful_timeout = 3
# Its default path is shared by every gunicorn of the same system user.
control_socket_disable = True


def post_worker_init(worker: "Worker") -> None:
    # Imported here because gevent must patch the standard library first.
    import gevent
    from gevent.server import StreamServer
    from psycogreen.gevent import patch_psycopg

    from linnet.realtime.periodic_jobs import start_periodic_jobs

    # Unpatched, one query that waits for a lock would stall every greenlet.
    patch_psycopg()
    # By default each loop iteration accepts 100 connections. After a restart, that
    # starves the requests in progress until their clients time out and retry.
    StreamServer.max_accept = 1
    # A debugging aid that would copy a stack trace for each greenlet of each socket.
    gevent.config.track_greenlet_tree = False
    # A collection pauses every socket, and a full one takes 0.1 ms for each. Exempt the
    # loaded code, and run a full collection only about once in 1,000.
    gc.freeze()
    gc.set_threshold(2_000, 3, 200)
    start_periodic_jobs(worker.wsgi)
