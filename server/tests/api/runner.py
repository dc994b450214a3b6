"""Sends examples, and rolls each one back so that all of them see the same dataset."""

from contextlib import contextmanager
from io import BytesIO
from unittest.mock import patch
from urllib.parse import quote, urlencode

from flask import current_app

from linnet.config import get_settings
from linnet.extensions import db
from linnet.prepared_queries import PreparedQuery


class ExampleRunner:
    def __init__(self, data, connection):
        self._data = data
        self._connection = connection
        self._client = current_app.test_client(use_cookies=False)

    def run_example(self, name, example):
        """Returns None on success, and otherwise the error code or the HTTP status."""
        with self.isolate_changes(example):
            return self.send_example(name, example)

    @contextmanager
    def isolate_changes(self, example):
        device = example.device or self._data.device
        if not device.socket.is_connected:
            device.connect()
        with self._connection.begin_nested() as savepoint:
            yield
            savepoint.rollback()

    def send_example(self, name, example):
        device = example.device or self._data.device
        if " " not in name:
            acknowledgement = device.socket.emit(name, example.body)
            if not isinstance(acknowledgement, dict):
                return "no_acknowledgement"
            return acknowledgement.get("error", {}).get("code")

        with self._send_request(*name.split(), example, device.token) as response:
            if response.status_code < 400:
                return None
            return (
                response.json["error"]["code"]
                if response.is_json
                else response.status_code
            )

    def _send_request(self, method, path_template, example, token):
        path_values = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in example.path.items()
        }
        content = {} if example.body is None else {"json": example.body}
        if example.form:
            content["data"] = {
                name: (BytesIO(value), "upload")
                if isinstance(value, bytes)
                else str(value)
                for name, value in example.form.items()
            }
        return self._client.open(
            path_template.format(**path_values),
            method=method,
            query_string=urlencode(example.query, errors="surrogatepass"),
            headers={
                "Authorization": f"Bearer {token}",
                "Cookie": self._data.console_cookie,
            },
            **content,
        )


@contextmanager
def open_runner(data):
    """Binds every session to one transaction, in which a commit is a savepoint."""
    db.session.remove()
    with (
        db.engine.connect() as connection,
        patch.dict(db.engines, {None: connection}),
        patch.dict(
            db.session.session_factory.kw, join_transaction_mode="create_savepoint"
        ),
        patch.object(
            PreparedQuery, "run_with_autocommit", PreparedQuery.run_in_transaction
        ),
        # The isolation level cannot change inside a transaction.
        patch.object(connection, "execution_options", return_value=connection),
        patch.multiple(
            get_settings(),
            apple_team_id="TEAM",
            android_certificate_fingerprint="AA:BB",
        ),
    ):
        connection.begin()
        yield ExampleRunner(data, connection)
        db.session.remove()
