"""Queries for the busiest paths, which PostgreSQL plans once for each connection.

psycopg2 sends each statement as text, and planning a short one takes longer than running
it. These use SQL's PREPARE and EXECUTE instead, and return rows rather than ORM objects.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import BindParameter, Connection, Result, Row, Select, bindparam, text
from sqlalchemy.dialects.postgresql import psycopg2

from linnet.extensions import db

AUTOCOMMIT_BIND_KEY = "autocommit"
# Renders parameters as $1, $2 and so on.
PREPARE_DIALECT = psycopg2.dialect(paramstyle="numeric_dollar")  # type: ignore[no-untyped-call]

ResultRow = Row[*tuple[Any, ...]]
# psycopg2 reads all rows at once, so a result outlives its connection.
QueryResult = Result[*tuple[Any, ...]]


class PreparedQuery:
    """Runs `statements` in one round trip, and returns the rows of the last.

    Each statement has its own snapshot, so it sees what was committed while an earlier
    one waited for a lock.
    """

    def __init__(self, name: str, *statements: Select[*tuple[Any, ...]]) -> None:
        self._prepare_commands: dict[str, str] = {}
        execute_commands: list[str] = []
        parameters: list[BindParameter[Any]] = []
        for index, statement in enumerate(statements):
            statement_name = f"{name}_{index}"
            compiled = statement.compile(dialect=PREPARE_DIALECT)
            keys = compiled.positiontup or []
            placeholders = ", ".join(f":{key}" for key in keys)
            self._prepare_commands[statement_name] = (
                f"PREPARE {statement_name} AS {compiled}"
            )
            execute_commands.append(f"EXECUTE {statement_name}({placeholders})")
            parameters += [_copy_parameter(key, compiled.binds[key]) for key in keys]
        column_types = {
            key: column.type for key, column in statements[-1].selected_columns.items()
        }
        self._execute_command = (
            text("; ".join(execute_commands))
            .bindparams(*parameters)
            .columns(**column_types)
        )

    def run_in_transaction(self, values: Mapping[str, object]) -> QueryResult:
        return self._run_on_connection(db.session.connection(), values)

    def run_with_autocommit(self, values: Mapping[str, object]) -> QueryResult:
        """Runs as a transaction of its own, with no round trips for BEGIN and COMMIT.

        It uses another connection than `db.session`, so it does not see the session's
        uncommitted rows, and would wait for the session's locks.
        """
        with db.engines[AUTOCOMMIT_BIND_KEY].connect() as connection:
            return self._run_on_connection(connection, values)

    def _run_on_connection(
        self, connection: Connection, values: Mapping[str, object]
    ) -> QueryResult:
        # `info` lasts as long as the PostgreSQL connection, as a prepared statement does.
        prepared_names = connection.info.setdefault("prepared_names", set())
        for statement_name, command in self._prepare_commands.items():
            if statement_name not in prepared_names:
                connection.exec_driver_sql(command)
                prepared_names.add(statement_name)
        return connection.execute(self._execute_command, values)


def _copy_parameter(key: str, parameter: BindParameter[Any]) -> BindParameter[Any]:
    return bindparam(
        key,
        parameter.value,
        type_=parameter.type,
        required=parameter.required,
        callable_=parameter.callable,
    )
