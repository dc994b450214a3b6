"""The call controller's loop. An advisory lock keeps further instances on standby."""

import signal
import time
from select import select as wait_for_io
from typing import Any
from uuid import UUID

import psycopg2
import structlog
from flask import Flask
from sqlalchemy import Connection, func, select, text
from sqlalchemy.exc import SQLAlchemyError

from linnet.calls.deadlines import enforce_deadlines, list_due_call_ids
from linnet.calls.pstn.bridge_queue import NOTIFICATION_CHANNEL
from linnet.calls.pstn.bridge_workers import BridgeWorkers
from linnet.calls.queries import list_bridge_ids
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
    workers = BridgeWorkers(app)
    while True:
        try:
            with engine.connect() as lock_connection:
                # Closing a detached connection ends its session and releases the lock.
                lock_connection.detach()
                _control_calls(app, lock_connection, workers)
        except (SQLAlchemyError, psycopg2.Error):
            logger.exception("call_controller_database_unavailable")
            time.sleep(POLL_INTERVAL_SECONDS)


def acquire_controller_lock(connection: Connection) -> bool:
    return bool(connection.scalar(select(func.pg_try_advisory_lock(ADVISORY_LOCK_KEY))))


def reconcile_calls() -> None:
    for call_id in list_due_call_ids():
        try:
            enforce_deadlines(call_id)
            commit_transaction()
        except Exception:
            # One failing call must not delay the deadlines of the others.
            logger.exception("call_reconciliation_failed", call_id=str(call_id))
            db.session.rollback()


def _control_calls(app: Flask, connection: Connection, workers: BridgeWorkers) -> None:
    while not acquire_controller_lock(connection):
        time.sleep(POLL_INTERVAL_SECONDS)
    connection.execute(text(f"LISTEN {NOTIFICATION_CHANNEL}"))
    while True:
        next_poll_time = time.monotonic() + POLL_INTERVAL_SECONDS
        # Raises if the connection, and the lock with it, has been lost.
        connection.execute(select(1))
        with app.app_context():
            reconcile_calls()
            for bridge_id in list_bridge_ids():
                workers.wake_worker(bridge_id)
        while (timeout_seconds := next_poll_time - time.monotonic()) > 0:
            for bridge_id in _wait_for_notifications(connection, timeout_seconds):
                workers.wake_worker(bridge_id)


def _wait_for_notifications(
    connection: Connection, timeout_seconds: float
) -> set[UUID]:
    driver_connection: Any = connection.connection.dbapi_connection
    if not driver_connection.notifies:
        wait_for_io([driver_connection], [], [], timeout_seconds)
        driver_connection.poll()
    bridge_ids = {
        UUID(notification.payload) for notification in driver_connection.notifies
    }
    driver_connection.notifies.clear()
    return bridge_ids
