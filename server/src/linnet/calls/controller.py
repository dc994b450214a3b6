"""The call controller's loop. An advisory lock keeps further instances on standby."""

import signal
import time

import sqlalchemy as sa
import structlog
from flask import Flask

from linnet.calls.deadlines import enforce_deadlines, list_due_call_ids
from linnet.extensions import db
from linnet.transactions import commit_transaction

logger = structlog.get_logger()

ADVISORY_LOCK_KEY = int.from_bytes(b"calls")
POLL_INTERVAL_SECONDS = 1


def run_controller(app: Flask) -> None:
    """Runs until the process is signalled, which is safe at any point."""
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    with app.app_context():
        engine = db.engine.execution_options(isolation_level="AUTOCOMMIT")
    while True:
        try:
            with engine.connect() as lock_connection:
                # Closing a detached connection ends its session and releases the lock.
                lock_connection.detach()
                _poll_calls(app, lock_connection)
        except sa.exc.DBAPIError:
            logger.exception("call_controller_database_unavailable")
            time.sleep(POLL_INTERVAL_SECONDS)


def acquire_controller_lock(connection: sa.Connection) -> bool:
    """Returns whether `connection` holds the lock. Raises if the connection is lost."""
    return bool(
        connection.scalar(sa.select(sa.func.pg_try_advisory_lock(ADVISORY_LOCK_KEY)))
    )


def reconcile_calls() -> None:
    for call_id in list_due_call_ids():
        try:
            enforce_deadlines(call_id)
            commit_transaction()
        except Exception:
            # One failing call must not delay the deadlines of the others.
            logger.exception("call_reconciliation_failed", call_id=str(call_id))
            db.session.rollback()


def _poll_calls(app: Flask, lock_connection: sa.Connection) -> None:
    while True:
        if acquire_controller_lock(lock_connection):
            with app.app_context():
                reconcile_calls()
        time.sleep(POLL_INTERVAL_SECONDS)
