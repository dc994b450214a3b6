from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from linnet.conversations.models import Conversation, Member
from linnet.extensions import db
from linnet.messages.models import Message, MessageKind
from linnet.messages.timeline import append_message
from tests.concurrency import commit_while_blocked, run_concurrently
from tests.factories.conversations import create_private_conversation
from tests.factories.groups import create_group
from tests.factories.messages import build_message_payload, create_message
from tests.factories.users import connect_socket, create_user


def test_concurrent_messages_get_consecutive_sequences(conversation, sender, recipient):
    sends = [
        partial(
            connect_socket(user).emit,
            "message:send",
            build_message_payload(conversation),
        )
        for user in [sender, recipient] * 5
    ]

    messages = run_concurrently(sends)

    assert sorted(message["sequence"] for message in messages) == list(range(1, 11))


def test_concurrent_retries_store_one_message(conversation, sender):
    payload = build_message_payload(conversation)
    sends = [
        partial(connect_socket(sender).emit, "message:send", payload) for _ in range(8)
    ]

    messages = run_concurrently(sends)

    assert [message["sequence"] for message in messages] == [1] * 8
    assert conversation.last_sequence == 1


def test_member_removed_while_waiting_for_the_lock_cannot_send(conversation, sender):
    socket = connect_socket(sender)
    payload = build_message_payload(conversation)
    db.session.execute(select(Conversation).with_for_update())
    db.session.execute(delete(Member).where(Member.user_id == sender.id))

    acknowledgement = commit_while_blocked(socket.emit, "message:send", payload)

    assert acknowledgement["error"]["code"] == "not_found"


def test_member_removed_while_a_send_waits_does_not_receive_it(sender, recipient):
    group = create_group(sender, [recipient])
    socket, recipient_socket = connect_socket(sender), connect_socket(recipient)
    payload = build_message_payload(group)
    db.session.execute(select(Conversation).with_for_update())
    db.session.execute(delete(Member).where(Member.user_id == recipient.id))

    acknowledgement = commit_while_blocked(socket.emit, "message:send", payload)

    assert acknowledgement["id"] == payload["id"]
    assert recipient_socket.list_events("message:new") == []


def test_concurrent_use_of_an_id_in_another_conversation_is_a_conflict(
    conversation, sender
):
    other_conversation = create_private_conversation(sender, create_user())
    socket = connect_socket(sender)
    payload = build_message_payload(conversation)
    append_message(
        Message(
            id=UUID(payload["id"]),
            conversation_id=other_conversation.id,
            sender_id=sender.id,
            kind=MessageKind.TEXT,
        )
    )

    acknowledgement = commit_while_blocked(socket.emit, "message:send", payload)

    assert acknowledgement["error"]["code"] == "message_id_conflict"
    assert create_message(conversation, sender).sequence == 1
