from functools import partial

import pytest

from linnet.conversations.queries import require_member
from tests.concurrency import run_concurrently
from tests.factories.messages import (
    build_receipt_payload,
    create_message,
    create_messages,
)
from tests.factories.users import connect_socket, create_user


def get_sequences(receipt):
    return receipt["lastDeliveredSequence"], receipt["lastReadSequence"]


def test_sender_is_notified_of_delivery_and_then_of_reading(
    conversation, sender, recipient
):
    create_message(conversation, sender)
    sender_socket, recipient_socket = connect_socket(sender), connect_socket(recipient)

    recipient_socket.emit("message:delivered", build_receipt_payload(conversation, 1))
    recipient_socket.emit("message:read", build_receipt_payload(conversation, 1))

    receipts = sender_socket.list_events("message:status")
    assert [get_sequences(receipt) for receipt in receipts] == [(1, 0), (1, 1)]
    assert {receipt["userId"] for receipt in receipts} == {str(recipient.id)}


def test_read_receipt_implies_delivery(conversation, sender, recipient):
    create_messages(conversation, sender, 3)

    receipt = connect_socket(recipient).emit(
        "message:read", build_receipt_payload(conversation, 2)
    )

    assert get_sequences(receipt) == (2, 2)


def test_receipt_reaches_the_other_devices_of_the_reader(
    conversation, sender, recipient
):
    create_message(conversation, sender)
    other_socket = connect_socket(recipient)

    receipt = connect_socket(recipient).emit(
        "message:read", build_receipt_payload(conversation, 1)
    )

    assert other_socket.list_events("message:status") == [receipt]


def test_receipt_skips_members_whose_messages_it_does_not_cover(
    conversation, sender, recipient
):
    create_message(conversation, sender)
    recipient_socket = connect_socket(recipient)

    connect_socket(sender).emit("message:read", build_receipt_payload(conversation, 1))

    assert recipient_socket.list_events("message:status") == []


@pytest.mark.parametrize("event_name", ["message:delivered", "message:read"])
def test_stale_receipt_changes_and_publishes_nothing(
    conversation, sender, recipient, event_name
):
    create_messages(conversation, sender, 3)
    recipient_socket = connect_socket(recipient)
    recipient_socket.emit("message:read", build_receipt_payload(conversation, 3))
    sender_socket = connect_socket(sender)

    receipt = recipient_socket.emit(event_name, build_receipt_payload(conversation, 1))

    assert get_sequences(receipt) == (3, 3)
    assert sender_socket.list_events("message:status") == []


def test_receipt_does_not_cover_future_messages(conversation, sender, recipient):
    create_message(conversation, sender)

    receipt = connect_socket(recipient).emit(
        "message:read", build_receipt_payload(conversation, 99)
    )

    assert get_sequences(receipt) == (1, 1)


def test_receipt_does_not_change_the_revision(conversation, sender, recipient):
    create_message(conversation, sender)

    connect_socket(recipient).emit(
        "message:read", build_receipt_payload(conversation, 1)
    )

    assert conversation.revision == 1


def test_concurrent_receipts_keep_the_highest_sequence(conversation, sender, recipient):
    create_messages(conversation, sender, 8)

    run_concurrently(
        [
            partial(
                connect_socket(recipient).emit,
                "message:read",
                build_receipt_payload(conversation, sequence),
            )
            for sequence in range(8, 0, -1)
        ]
    )

    member = require_member(conversation_id=conversation.id, user_id=recipient.id)
    assert (member.last_delivered_sequence, member.last_read_sequence) == (8, 8)


@pytest.mark.parametrize("event_name", ["message:delivered", "message:read"])
def test_non_member_cannot_send_a_receipt(conversation, event_name):
    acknowledgement = connect_socket(create_user()).emit(
        event_name, build_receipt_payload(conversation, 1)
    )

    assert acknowledgement["error"]["code"] == "not_found"


@pytest.mark.parametrize("sequence", [-1, 2**63, 1.5, "latest", None])
def test_invalid_sequence_gets_a_coded_error(conversation, recipient, sequence):
    acknowledgement = connect_socket(recipient).emit(
        "message:read", build_receipt_payload(conversation, sequence)
    )

    assert acknowledgement["error"]["code"] == "invalid_request"
