"""Creates and drops the PostgreSQL databases of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Connection, NullPool, create_engine, text


def create_database_if_absent(url: URL) -> None:
    with _connect_to_server(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            connection.exec_driver_sql(
                f"CREATE DATABASE {_quote_name(connection, url)}"
                " ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(url: URL) -> None:
    with _connect_to_server(url) as connection:
        connection.exec_driver_sql(
            f"DROP DATABASE IF EXISTS {_quote_name(connection, url)} WITH (FORCE)"
        )


@contextmanager
def _connect_to_server(url: URL) -> Iterator[Connection]:
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        yield connection


def _quote_name(connection: Connection, url: URL) -> str:
    return connection.dialect.identifier_preparer.quote(str(url.database))
