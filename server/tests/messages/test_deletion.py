from datetime import timedelta

import pytest
import time_machine

from tests.factories.groups import create_group
from tests.factories.messages import (
    build_message_payload,
    create_message,
    fetch_changed_messages,
    fetch_conversation,
    fetch_history,
)
from tests.factories.users import connect_socket, create_client


def delete_message(user, message_id, scope):
    return create_client(user).delete(f"/messages/{message_id}?scope={scope}").json


def test_delete_for_all_clears_body_quote_and_reactions(
    conversation, sender, recipient
):
    original = create_message(conversation, recipient)
    message = create_message(conversation, sender, replyTo=str(original.id))
    create_client(recipient).put(
        f"/messages/{message.id}/reaction", json={"emoji": "👍"}
    )

    delete_message(sender, message.id, "all")

    expected = {
        "deletedForAll": True,
        "body": None,
        "replyTo": None,
        "quote": None,
        "reactions": [],
    }
    tombstone = fetch_history(conversation, recipient)[0]
    assert {name: tombstone[name] for name in expected} == expected


def test_deleting_the_only_unread_message_resets_the_unread_count(
    conversation, sender, recipient
):
    message = create_message(conversation, sender)

    delete_message(sender, message.id, "all")

    summary = fetch_conversation(conversation, recipient)
    assert (summary["unreadCount"], summary["lastMessage"]["body"]) == (0, None)


def test_recipient_cannot_delete_for_all(conversation, sender, recipient):
    message = create_message(conversation, sender)

    assert delete_message(recipient, message.id, "all")["error"]["code"] == "forbidden"


def test_after_24_hours_only_an_admin_can_delete_for_all(sender, recipient):
    message = create_message(create_group(admin=recipient, members=[sender]), sender)

    with time_machine.travel(message.created_at + timedelta(hours=25)):
        sender_result = delete_message(sender, message.id, "all")
        admin_result = delete_message(recipient, message.id, "all")

    assert sender_result["error"]["code"] == "edit_window_expired"
    assert admin_result["deletedForAll"]


def test_system_message_cannot_be_deleted_for_all(sender, recipient):
    [message] = fetch_history(create_group(sender, [recipient]), sender)

    assert delete_message(sender, message["id"], "all")["error"]["code"] == "forbidden"


def test_delete_for_me_reaches_only_the_devices_of_its_owner(
    conversation, sender, recipient
):
    message = create_message(conversation, sender)
    sender_socket, recipient_socket = connect_socket(sender), connect_socket(recipient)

    tombstone = delete_message(recipient, message.id, "me")

    assert (tombstone["deletedForMe"], tombstone["body"]) == (True, None)
    assert recipient_socket.list_events("message:updated") == [tombstone]
    assert fetch_changed_messages(conversation, recipient) == [tombstone]
    assert sender_socket.list_events("message:updated") == []
    assert fetch_changed_messages(conversation, sender, after_revision=1) == []


def test_hidden_message_leaves_history_preview_and_unread_count(
    conversation, sender, recipient
):
    create_message(conversation, sender, body="first")

    delete_message(recipient, create_message(conversation, sender).id, "me")

    summary = fetch_conversation(conversation, recipient)
    assert (summary["unreadCount"], summary["lastMessage"]["body"]) == (1, "first")
    assert len(fetch_history(conversation, recipient)) == 1


def test_later_edit_does_not_restore_a_hidden_message(conversation, sender, recipient):
    message = create_message(conversation, sender)
    tombstone = delete_message(recipient, message.id, "me")
    socket = connect_socket(recipient)

    create_client(sender).patch(f"/messages/{message.id}", json={"body": "edited"})

    assert socket.list_events("message:updated") == []
    assert fetch_changed_messages(conversation, recipient) == [tombstone]


def test_delete_for_me_is_idempotent(conversation, sender):
    message = create_message(conversation, sender)
    tombstone = delete_message(sender, message.id, "me")

    assert delete_message(sender, message.id, "me") == tombstone


@pytest.mark.parametrize("scope", ["me", "all"])
def test_retried_send_does_not_restore_a_deleted_message(conversation, sender, scope):
    socket, payload = connect_socket(sender), build_message_payload(conversation)
    socket.emit("message:send", payload)
    tombstone = delete_message(sender, payload["id"], scope)

    assert socket.emit("message:send", payload) == tombstone
