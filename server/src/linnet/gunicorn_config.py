"""Settings of the web process: `gunicorn -c python:linnet.gunicorn_config`."""

worker_class = "gevent"
worker_connections = 20_000
# Open sockets never finish by themselves, and their clients reconnect.
graceful_timeout = 3


def post_worker_init(_worker: object) -> None:
    # Imported here because gevent must patch the standard library first.
    from psycogreen.gevent import patch_psycopg

    # Unpatched, one query that waits for a lock would stall every greenlet.
    patch_psycopg()
