from datetime import timedelta

import pytest
import time_machine

from tests.factories.blocks import create_block
from tests.factories.groups import create_group
from tests.factories.messages import create_message
from tests.factories.users import connect_socket, create_client


def patch_message(user, message, body="edited"):
    return create_client(user).patch(f"/messages/{message.id}", json={"body": body})


def test_edit_keeps_the_sequence_and_is_published(conversation, sender, recipient):
    message = create_message(conversation, sender)
    socket = connect_socket(recipient)

    edited = patch_message(sender, message).json

    assert (edited["body"], edited["sequence"], edited["revision"]) == ("edited", 1, 2)
    assert edited["editedAt"] is not None
    assert socket.list_events("message:updated") == [edited]


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, 200), (1, 403)])
def test_edit_window_is_24_hours(conversation, sender, extra_seconds, expected_status):
    message = create_message(conversation, sender)
    age = timedelta(hours=24, seconds=extra_seconds)

    with time_machine.travel(message.created_at + age, tick=False):
        response = patch_message(sender, message)

    assert response.status_code == expected_status


def test_admin_cannot_edit_the_message_of_a_member(sender, recipient):
    message = create_message(create_group(recipient, [sender]), sender)

    assert patch_message(recipient, message).json["error"]["code"] == "forbidden"


def test_deleted_message_cannot_be_edited(conversation, sender):
    message = create_message(conversation, sender)
    create_client(sender).delete(f"/messages/{message.id}?scope=all")

    assert patch_message(sender, message).json["error"]["code"] == "not_found"


def test_blocked_sender_cannot_edit(conversation, sender, recipient):
    message = create_message(conversation, sender)
    create_block(recipient, sender)

    assert (
        patch_message(sender, message).json["error"]["code"] == "recipient_unavailable"
    )


def test_blank_body_is_rejected(conversation, sender):
    response = patch_message(sender, create_message(conversation, sender), body=" ")

    assert response.json["error"]["code"] == "invalid_request"
