from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete, func, select

from linnet.conversations.models import Conversation, Member
from linnet.extensions import db
from linnet.messages.models import Message
from tests.factories.blocks import create_block
from tests.factories.conversations import create_private_conversation
from tests.factories.groups import create_group
from tests.factories.messages import build_message_payload, create_message
from tests.factories.users import connect_socket, create_client, create_user
from tests.query_counts import count_queries


def count_messages():
    return db.session.scalar(select(func.count(Message.id)))


def test_acknowledgement_is_the_stored_message(conversation, sender):
    payload = build_message_payload(conversation)

    message = connect_socket(sender).emit("message:send", payload)

    expected = {**payload, "senderId": str(sender.id), "sequence": 1, "revision": 1}
    assert message.items() >= expected.items()


def test_message_reaches_every_device_of_both_members(conversation, sender, recipient):
    sockets = [connect_socket(user) for user in (sender, sender, recipient, recipient)]

    message = sockets[0].emit("message:send", build_message_payload(conversation))

    assert [socket.list_events("message:new") for socket in sockets] == [[message]] * 4


def test_message_does_not_reach_a_non_member(conversation, sender):
    socket = connect_socket(create_user())

    create_message(conversation, sender)

    assert socket.list_events("message:new") == []


def test_retry_after_a_lost_acknowledgement_stores_and_publishes_once(
    conversation, sender, recipient
):
    sender_socket, recipient_socket = connect_socket(sender), connect_socket(recipient)
    payload = build_message_payload(conversation)
    message = sender_socket.emit("message:send", payload)

    acknowledgement = sender_socket.emit("message:send", {**payload, "body": "changed"})

    assert acknowledgement == message
    assert count_messages() == 1
    assert recipient_socket.list_events("message:new") == [message]


def test_retry_and_rejection_leave_no_gap(conversation, sender):
    socket = connect_socket(sender)
    payload = build_message_payload(conversation)
    socket.emit("message:send", payload)
    socket.emit("message:send", payload)
    connect_socket(create_user()).emit(
        "message:send", build_message_payload(conversation)
    )

    message = socket.emit("message:send", build_message_payload(conversation))

    assert (message["sequence"], message["revision"]) == (2, 2)


def test_retry_is_acknowledged_after_the_recipient_blocks(
    conversation, sender, recipient
):
    socket = connect_socket(sender)
    payload = build_message_payload(conversation)
    message = socket.emit("message:send", payload)
    create_block(recipient, sender)

    assert socket.emit("message:send", payload) == message


def test_id_of_another_sender_is_rejected_without_the_body(
    conversation, sender, recipient
):
    message = create_message(conversation, sender, body="door code")
    payload = build_message_payload(conversation, id=str(message.id))

    acknowledgement = connect_socket(recipient).emit("message:send", payload)

    assert acknowledgement["error"]["code"] == "message_id_conflict"
    assert "door code" not in str(acknowledgement)


def test_id_from_another_conversation_is_rejected(conversation, sender):
    message = create_message(create_private_conversation(sender, create_user()), sender)
    payload = build_message_payload(conversation, id=str(message.id))

    acknowledgement = connect_socket(sender).emit("message:send", payload)

    assert acknowledgement["error"]["code"] == "message_id_conflict"


def test_non_member_cannot_send(conversation):
    socket = connect_socket(create_user())

    acknowledgement = socket.emit("message:send", build_message_payload(conversation))

    assert acknowledgement["error"]["code"] == "not_found"
    assert count_messages() == 0


def test_unknown_conversation_is_not_found(conversation, sender):
    payload = build_message_payload(conversation, conversationId=str(uuid4()))

    acknowledgement = connect_socket(sender).emit("message:send", payload)

    assert acknowledgement["error"]["code"] == "not_found"


def test_block_rejects_messages_in_both_directions(conversation, sender, recipient):
    create_block(recipient, sender)

    acknowledgements = [
        connect_socket(user).emit("message:send", build_message_payload(conversation))
        for user in (sender, recipient)
    ]

    assert [item["error"]["code"] for item in acknowledgements] == [
        "recipient_unavailable"
    ] * 2
    assert count_messages() == 0


def test_block_of_a_third_user_has_no_effect(conversation, sender):
    create_block(sender, create_user())

    assert create_message(conversation, sender).sequence == 1


def test_private_conversation_without_its_peer_rejects_messages(
    conversation, sender, recipient
):
    db.session.execute(delete(Member).where(Member.user_id == recipient.id))
    db.session.commit()

    acknowledgement = connect_socket(sender).emit(
        "message:send", build_message_payload(conversation)
    )

    assert acknowledgement["error"]["code"] == "recipient_unavailable"


@pytest.mark.parametrize(
    "fields",
    [
        {"body": None},
        {"body": " \n\u200b"},
        {"body": "a\0b"},
        {"body": "x" * 8001},
        {"body": 5},
        {"kind": "unknown"},
        {"kind": "system"},
        {"kind": "image"},
        {"mediaKey": str(uuid4())},
        {"effect": "robot"},
        {"id": "1"},
        {"conversationId": None},
    ],
)
def test_invalid_payload_gets_a_coded_error(conversation, sender, fields):
    payload = build_message_payload(conversation, **fields)

    acknowledgement = connect_socket(sender).emit("message:send", payload)

    assert acknowledgement["error"]["code"] == "invalid_request"


@pytest.mark.parametrize(
    "body",
    ["😀" * 8000, "می\u200cبینم", "<b>%s</b> %(id)s '; -- \\", "one\n\ntwo"],
    ids=["maximum_length", "zero_width_non_joiner", "markup", "line_breaks"],
)
def test_body_is_stored_unchanged(conversation, sender, body):
    connect_socket(sender).emit(
        "message:send", build_message_payload(conversation, body=body)
    )

    assert db.session.scalar(select(Message.body)) == body


def test_creation_time_never_decreases_when_server_clocks_differ(
    conversation, sender, recipient
):
    question = create_message(conversation, sender)

    with time_machine.travel(question.created_at - timedelta(minutes=7)):
        answer = create_message(conversation, recipient)

    assert answer.created_at >= question.created_at


def test_send_takes_one_round_trip(conversation, sender):
    socket = connect_socket(sender)
    payload = build_message_payload(conversation)

    assert count_queries(lambda: socket.emit("message:send", payload)) == 1


def test_send_changes_only_the_counters_of_the_conversation(conversation, sender):
    statement = select(Conversation.__table__)
    previous = db.session.execute(statement).mappings().one()

    create_message(conversation, sender)

    current = db.session.execute(statement).mappings().one()
    changed_names = {name for name in current if current[name] != previous[name]}
    assert changed_names == {"last_sequence", "revision", "last_message_at"}


def test_resend_after_removal_returns_the_message_without_later_reactions():
    admin, member = create_user(), create_user()
    group = create_group(admin, [member])
    message = create_message(group, member)
    admin_client = create_client(admin)
    admin_client.delete(f"/conversations/{group.id}/members/{member.id}")
    admin_client.put(f"/messages/{message.id}/reaction", json={"emoji": "👍"})

    resent = create_message(group, member, id=str(message.id))

    assert resent == message.model_copy(update={"revision": resent.revision})
