import time

from sqlalchemy import text

from linnet.extensions import db

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate):
    """Returns the first truthy result of `predicate`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(
                f"predicate is false after TIMEOUT_SECONDS={TIMEOUT_SECONDS}"
            )
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def wait_for_lock_waiter():
    """Returns once another transaction waits for a lock that the test holds."""
    statement = text(
        "SELECT count(*) FROM pg_locks"
        " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    wait_until(lambda: db.session.scalar(statement))
