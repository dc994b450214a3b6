"""The commit that ends a route, event or task, and the effects that must follow it."""

from collections.abc import Callable

import structlog
from flask import g
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from linnet.extensions import db

logger = structlog.get_logger()

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Schedules `callback` for the next commit_transaction. A rollback discards it."""
    g.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    # An operation that ran only autocommitted queries has created no session.
    if db.session.registry.has():
        db.session.commit()
    for callback in g.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The data is committed, so the caller must see success. Synchronization
            # and the reconciliation tasks recover a lost event or task.
            logger.exception("after_commit_callback_failed")


def begin_snapshot() -> None:
    """Commits, then starts a transaction whose statements all read one snapshot."""
    commit_transaction()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


@event.listens_for(Session, "after_soft_rollback")
def _discard_callbacks(_session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        g.pop(CALLBACKS_KEY, None)
