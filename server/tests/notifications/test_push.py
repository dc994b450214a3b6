from unittest.mock import Mock

import pytest
from pydantic import SecretStr

from linnet.config import get_settings
from linnet.moderation.enforcement import suspend_user
from linnet.notifications import tasks
from linnet.notifications.texts import TEXTS
from linnet.users.models import Language
from tests.factories.calls import CallClient
from tests.factories.channels import create_channel, create_follower, create_post
from tests.factories.conversations import create_private_conversation
from tests.factories.groups import create_group
from tests.factories.messages import build_receipt_payload, create_message
from tests.factories.users import (
    connect_socket,
    create_client,
    create_token,
    create_user,
)


@pytest.fixture(autouse=True)
def webhook(app_context, monkeypatch):
    post = Mock()
    monkeypatch.setattr("requests.post", post)
    monkeypatch.setattr(
        get_settings(), "push_webhook_url", SecretStr("https://relay.test")
    )
    return post


def register_device(user, push_token="device-token", *, session_token=None, **fields):
    client = create_client(user, token=session_token)
    body = {
        "platform": "ios",
        "token": push_token,
        "disabledCategories": [],
        "showsPreviews": True,
    }
    assert client.put("/push-registration", json=body | fields).status_code == 204
    return client


def list_pushes(webhook, field=None):
    items = [
        item for call in webhook.call_args_list for item in call.kwargs["json"]["items"]
    ]
    return [item[field] for item in items] if field else items


@pytest.fixture
def sender():
    return create_user(display_name="Ana")


@pytest.fixture
def recipient():
    return create_user(handle="sam", language=Language.SPANISH)


@pytest.fixture
def conversation(sender, recipient):
    return create_private_conversation(sender, recipient)


def test_message_is_pushed_to_the_recipient_only(
    webhook, conversation, sender, recipient
):
    register_device(recipient)
    register_device(sender, "sender-token")

    create_message(conversation, sender, body="hi")

    assert list_pushes(webhook) == [
        {
            "platform": "ios",
            "token": "device-token",
            "category": "messages",
            "path": f"/conversations/{conversation.id}",
            "title": "Ana",
            "body": "hi",
        }
    ]


def test_suspended_user_gets_no_push(webhook, conversation, sender, recipient):
    register_device(recipient)
    suspend_user(recipient.id)

    create_message(conversation, sender)

    assert list_pushes(webhook) == []


def test_no_task_is_scheduled_without_a_webhook(monkeypatch, conversation, sender):
    monkeypatch.setattr(get_settings(), "push_webhook_url", None)
    monkeypatch.setattr(tasks, "send_message_push", Mock())

    create_message(conversation, sender)

    tasks.send_message_push.assert_not_called()
    assert create_client(sender).get("/push-status").json == {"isAvailable": False}


@pytest.mark.parametrize(
    ("receipt_event", "expected_tokens"),
    [("message:delivered", ["closed-token"]), ("message:read", [])],
)
def test_receipt_of_a_connected_device_limits_the_push(
    webhook, conversation, sender, recipient, receipt_event, expected_tokens
):
    message = create_message(conversation, sender)
    session_token = create_token(recipient)
    register_device(recipient, "connected-token", session_token=session_token)
    register_device(recipient, "closed-token")
    socket = connect_socket(recipient, token=session_token)
    socket.emit(receipt_event, build_receipt_payload(conversation, 1))

    tasks.push_message(message.id)

    assert list_pushes(webhook, "token") == expected_tokens


def test_message_is_pushed_when_an_open_socket_confirms_nothing(
    webhook, conversation, sender, recipient
):
    session_token = create_token(recipient)
    register_device(recipient, session_token=session_token)
    connect_socket(recipient, token=session_token)

    create_message(conversation, sender)

    assert len(list_pushes(webhook)) == 1


def test_muted_group_pushes_only_mentions(webhook, sender, recipient):
    group = create_group(sender, [recipient])
    register_device(recipient).patch(
        f"/conversations/{group.id}/settings", json={"muted": True}
    )

    create_message(group, sender, body="ask @samuel")
    create_message(group, sender, body="ask @Sam")

    assert list_pushes(webhook, "body") == ["Ana: ask @Sam"]


@pytest.mark.parametrize(
    ("preferences", "expected_bodies"),
    [
        ({"showsPreviews": False}, ["Mensaje nuevo"]),
        ({"disabledCategories": ["messages"]}, []),
    ],
)
def test_push_follows_the_preferences(
    webhook, conversation, sender, recipient, preferences, expected_bodies
):
    register_device(recipient, **preferences)

    create_message(conversation, sender)

    assert list_pushes(webhook, "body") == expected_bodies


def test_signed_out_device_gets_no_push(webhook, conversation, sender, recipient):
    register_device(recipient).delete("/auth/session")

    create_message(conversation, sender)

    assert list_pushes(webhook) == []


def test_token_belongs_to_the_account_that_registered_it_last(
    webhook, conversation, sender, recipient
):
    register_device(recipient)
    register_device(create_user())

    create_message(conversation, sender)

    assert list_pushes(webhook) == []


def test_failed_request_is_retried(webhook, conversation, sender, recipient):
    register_device(recipient)
    webhook.side_effect = [Mock(ok=False), Mock(ok=True)]

    create_message(conversation, sender)

    assert webhook.call_count == 2


def test_call_is_pushed(webhook, sender, recipient):
    register_device(recipient)

    CallClient(sender).invite(CallClient(recipient))

    assert list_pushes(webhook, "body") == ["Llamada entrante"]


def test_friend_request_is_pushed_but_not_its_acceptance(webhook, sender, recipient):
    sender_client = register_device(sender, "sender-token")
    recipient_client = register_device(recipient)

    sender_client.put(f"/friends/{recipient.id}")
    recipient_client.put(f"/friends/{sender.id}")

    assert list_pushes(webhook, "path") == [f"/users/{sender.id}"]


def test_post_is_pushed_to_every_batch_of_followers(webhook, monkeypatch):
    monkeypatch.setattr(tasks, "FOLLOWER_BATCH_SIZE", 2)
    channel = create_channel()
    for push_token in "abc":
        register_device(create_follower(channel), push_token)

    create_post(channel)

    assert sorted(list_pushes(webhook, "token")) == ["a", "b", "c"]


def test_every_language_has_texts():
    assert set(TEXTS) == set(Language)
