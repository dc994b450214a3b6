from uuid import uuid4

from tests.factories.conversations import create_private_conversation
from tests.factories.groups import add_new_member, create_group
from tests.factories.messages import (
    build_message_payload,
    create_message,
    fetch_changed_messages,
    fetch_history,
)
from tests.factories.users import connect_socket, create_client, create_user


def send_reply(conversation, user, original_id):
    payload = build_message_payload(conversation, replyTo=str(original_id))
    return connect_socket(user).emit("message:send", payload)


def test_reply_quotes_the_beginning_of_the_original(conversation, sender, recipient):
    original = create_message(conversation, sender, body="x" * 300)

    quote = send_reply(conversation, recipient, original.id)["quote"]

    assert (quote["sequence"], quote["sender"]["id"], quote["body"]) == (
        1,
        str(sender.id),
        "x" * 200,
    )


def test_original_must_belong_to_the_conversation(conversation, sender):
    other_message = create_message(
        create_private_conversation(sender, create_user()), sender
    )

    replies = [
        send_reply(conversation, sender, original_id)
        for original_id in (other_message.id, uuid4())
    ]

    assert [reply["error"]["code"] for reply in replies] == ["invalid_request"] * 2


def test_new_member_cannot_quote_an_earlier_message(sender, recipient):
    group = create_group(sender, [recipient])
    original = create_message(group, sender)

    reply = send_reply(group, add_new_member(group, sender), original.id)

    assert reply["error"]["code"] == "invalid_request"


def test_quote_of_an_earlier_message_is_withheld_from_a_new_member(sender, recipient):
    group = create_group(sender, [recipient])
    original = create_message(group, sender, body="door 4411")
    new_member = add_new_member(group, sender)
    sender_socket, new_member_socket = (
        connect_socket(sender),
        connect_socket(new_member),
    )

    send_reply(group, recipient, original.id)

    assert sender_socket.list_events("message:new")[0]["quote"]["body"] == "door 4411"
    assert new_member_socket.list_events("message:new")[0]["quote"] is None
    assert (
        "door 4411"
        not in create_client(new_member).get(f"/conversations/{group.id}/messages").text
    )


def test_reply_to_a_deleted_message_does_not_contain_its_text(
    conversation, sender, recipient
):
    original = create_message(conversation, sender, body="door 4411")
    create_client(sender).delete(f"/messages/{original.id}?scope=all")

    reply = send_reply(conversation, recipient, original.id)

    assert reply["quote"]["deletedForAll"]
    responses = [
        reply,
        fetch_history(conversation, recipient),
        fetch_changed_messages(conversation, recipient),
    ]
    assert "door 4411" not in str(responses)


def test_deleting_the_original_changes_each_reply_at_its_own_revision(
    conversation, sender, recipient
):
    original = create_message(conversation, sender, body="door 4411")
    send_reply(conversation, recipient, original.id)
    send_reply(conversation, recipient, original.id)

    create_client(sender).delete(f"/messages/{original.id}?scope=all")

    changes = fetch_changed_messages(conversation, recipient, after_revision=3)
    assert [change["revision"] for change in changes] == [4, 5, 6]
    assert "door 4411" not in str(changes)


def test_editing_the_original_changes_its_quote(conversation, sender, recipient):
    original = create_message(conversation, sender, body="at seven")
    send_reply(conversation, recipient, original.id)

    create_client(sender).patch(f"/messages/{original.id}", json={"body": "at eight"})

    reply, _ = fetch_changed_messages(conversation, recipient, after_revision=2)
    assert reply["quote"]["body"] == "at eight"


def test_retried_reply_is_acknowledged_after_its_sender_has_left(sender, recipient):
    group = create_group(recipient, [sender])
    original = create_message(group, recipient)
    socket = connect_socket(sender)
    payload = build_message_payload(group, replyTo=str(original.id))
    reply = socket.emit("message:send", payload)
    create_client(sender).delete(f"/conversations/{group.id}/members/{sender.id}")

    assert socket.emit("message:send", payload) == {**reply, "quote": None}
