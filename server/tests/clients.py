"""HTTP and Socket.IO test clients whose requests have their own database session."""

from contextvars import Context

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from linnet.extensions import db, socketio


def run_outside_app_context(function, *args, **kwargs):
    """Flask would otherwise share the test's `g` and db.session with the request."""
    result = Context().run(function, *args, **kwargs)
    if has_app_context():
        db.session.expire_all()
    return result


class HttpClient(FlaskClient):
    def open(self, *args, **kwargs):
        return run_outside_app_context(super().open, *args, **kwargs)


class SocketClient:
    instances = []

    def __init__(self, auth):
        self._client = run_outside_app_context(
            socketio.test_client, current_app._get_current_object(), auth=auth
        )
        self.instances.append(self)

    @classmethod
    def disconnect_all(cls):
        while cls.instances:
            cls.instances.pop().disconnect()

    @property
    def is_connected(self):
        return self._client.is_connected()

    def emit(self, event_name, *payloads):
        """Returns the acknowledgement."""
        return run_outside_app_context(
            self._client.emit, event_name, *payloads, callback=True
        )

    def list_events(self, event_name):
        """Returns the payload of every `event_name` received so far."""
        return [
            event["args"][0]
            for event in self._client.queue
            if event["name"] == event_name
        ]

    def disconnect(self):
        if self.is_connected:
            run_outside_app_context(self._client.disconnect)
