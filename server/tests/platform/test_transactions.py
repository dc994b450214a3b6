from unittest.mock import Mock

from sqlalchemy import select

from linnet.extensions import db
from linnet.transactions import commit_transaction, run_after_commit


def test_callback_runs_once_after_the_commit():
    callback = Mock()
    run_after_commit(callback)

    commit_transaction()
    commit_transaction()

    callback.assert_called_once()


def test_rollback_discards_the_callback():
    callback = Mock()
    db.session.execute(select(1))
    run_after_commit(callback)

    db.session.rollback()
    commit_transaction()

    callback.assert_not_called()


def test_failing_callback_does_not_stop_the_next():
    callback = Mock()
    run_after_commit(Mock(side_effect=ConnectionError))
    run_after_commit(callback)

    commit_transaction()

    callback.assert_called_once()
