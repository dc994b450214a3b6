import pytest
from sqlalchemy import bindparam, select, update
from sqlalchemy.exc import StatementError

from linnet.extensions import db
from linnet.prepared_queries import PreparedQuery
from linnet.users.models import Language, User
from tests.factories.users import create_user

SELECT_BY_NAME = select(User.id, User.language).where(
    User.display_name == bindparam("name")
)
RENAME_USERS = select(
    update(User).values(display_name=bindparam("name")).returning(User.id).cte()
)
NAME_QUERY = PreparedQuery("test_select_by_name", SELECT_BY_NAME)
RENAME_QUERY = PreparedQuery("test_rename", RENAME_USERS, SELECT_BY_NAME)


def test_columns_keep_their_python_types():
    user = create_user(display_name="Ana", language=Language.THAI)

    row = NAME_QUERY.run_in_transaction({"name": "Ana"}).one()

    assert row.id == user.id
    assert row.language is Language.THAI


def test_value_with_sql_syntax_stays_text():
    name = "'); SELECT 1; -- $1 %s :name \\"
    user = create_user(display_name=name)

    assert NAME_QUERY.run_in_transaction({"name": name}).scalar_one() == user.id


def test_missing_value_is_an_error():
    with pytest.raises(StatementError, match="required for bind parameter 'name'"):
        NAME_QUERY.run_in_transaction({})


def test_later_statement_sees_the_changes_of_an_earlier_one():
    user = create_user()

    assert RENAME_QUERY.run_in_transaction({"name": "Ana"}).scalar_one() == user.id


def test_query_in_a_transaction_is_rolled_back_with_the_session():
    user = create_user(display_name="Ben")

    RENAME_QUERY.run_in_transaction({"name": "Ana"})
    db.session.rollback()

    assert user.display_name == "Ben"


def test_query_with_autocommit_is_not_rolled_back_with_the_session():
    user = create_user(display_name="Ben")

    RENAME_QUERY.run_with_autocommit({"name": "Ana"})
    db.session.rollback()

    assert db.session.scalar(select(User.display_name).filter_by(id=user.id)) == "Ana"


def test_query_is_prepared_again_on_a_replaced_connection():
    user = create_user(display_name="Ana")
    NAME_QUERY.run_in_transaction({"name": "Ana"})

    db.session().invalidate()

    assert NAME_QUERY.run_in_transaction({"name": "Ana"}).scalar_one() == user.id
