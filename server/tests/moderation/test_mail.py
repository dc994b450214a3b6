import socket

import pytest

from dev.mail_server import list_received_mail, start_mail_server
from linnet.extensions import get_redis
from linnet.moderation.tasks import notify_operators
from tests.factories.moderation import create_message_report, create_operator


@pytest.fixture
def start_smtp(app, monkeypatch, request):
    """Points the app at a free port, and returns a function that starts serving it."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    monkeypatch.setattr(app.extensions["mail"], "port", port)
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    return lambda: request.addfinalizer(start_mail_server(get_redis(), port).stop)


def test_report_is_mailed_once_without_its_content(start_smtp):
    start_smtp()
    operator = create_operator()

    create_message_report(body="private text")
    notify_operators()

    [mail] = list_received_mail(get_redis())
    assert (mail["to"], mail["subject"]) == (operator.email, "New reports on Linnet: 1")
    assert "private text" not in mail["body"]


def test_reports_during_an_smtp_outage_are_mailed_afterwards(start_smtp):
    create_operator()
    create_message_report()
    create_message_report()
    start_smtp()

    notify_operators()

    [mail] = list_received_mail(get_redis())
    assert "Message, spam: 2" in mail["body"]
