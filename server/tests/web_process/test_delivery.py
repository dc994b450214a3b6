import struct

import pytest
from sqlalchemy import select
from websocket import ABNF, STATUS_MESSAGE_TOO_BIG

from linnet.conversations.models import Conversation
from linnet.extensions import db
from linnet.realtime.server import MAX_FRAME_SIZE_BYTES
from tests.factories.conversations import create_private_conversation
from tests.factories.messages import build_message_payload
from tests.factories.users import create_user
from tests.polling import wait_for_lock_waiter


def send_messages(socket, conversation, bodies):
    """Sends every message before reading the first acknowledgement."""
    for body in bodies:
        socket.send_event(
            "message:send", build_message_payload(conversation, body=body)
        )
    return [socket.receive_acknowledgement() for _ in bodies]


def receive_bodies(socket, message_count):
    return [socket.receive_event("message:new")["body"] for _ in range(message_count)]


def test_pipelined_messages_are_stored_in_sending_order(connect_raw_socket):
    sender = create_user()
    conversation = create_private_conversation(sender, create_user())
    bodies = [str(sequence) for sequence in range(1, 101)]

    messages = send_messages(connect_raw_socket(sender), conversation, bodies)

    assert [(str(message["sequence"]), message["body"]) for message in messages] == [
        (body, body) for body in bodies
    ]


def test_messages_reach_a_socket_of_another_process_in_order(
    connect_raw_socket, second_server_url
):
    sender, recipient = create_user(), create_user()
    conversation = create_private_conversation(sender, recipient)
    recipient_socket = connect_raw_socket(recipient, second_server_url)
    bodies = [str(index) for index in range(20)]

    send_messages(connect_raw_socket(sender), conversation, bodies)

    assert receive_bodies(recipient_socket, len(bodies)) == bodies


def test_slow_reader_receives_every_frame_intact(connect_raw_socket):
    sender, recipient = create_user(), create_user()
    conversation = create_private_conversation(sender, recipient)
    recipient_socket = connect_raw_socket(recipient)
    # 6.4 MB in total, which exceeds the kernel's socket buffers.
    bodies = [f"{index:03}" + "😀" * 7997 for index in range(200)]

    send_messages(connect_raw_socket(sender), conversation, bodies)

    assert receive_bodies(recipient_socket, len(bodies)) == bodies


def test_locked_conversation_does_not_delay_another(connect_raw_socket):
    sender = create_user()
    locked, unlocked = (
        create_private_conversation(sender, create_user()) for _ in range(2)
    )
    waiting_socket, other_socket = (
        connect_raw_socket(sender),
        connect_raw_socket(sender),
    )
    db.session.execute(select(Conversation).filter_by(id=locked.id).with_for_update())
    waiting_socket.send_event("message:send", build_message_payload(locked))
    wait_for_lock_waiter()

    send_messages(other_socket, unlocked, ["hi"])
    db.session.commit()

    # A stalled process would have resumed only after the lock timeout failed this send.
    assert waiting_socket.receive_acknowledgement()["sequence"] == 1


def test_oversized_body_gets_a_coded_error(connect_raw_socket):
    sender = create_user()
    conversation = create_private_conversation(sender, create_user())

    [acknowledgement] = send_messages(
        connect_raw_socket(sender), conversation, ["x" * 500_000]
    )

    assert acknowledgement["error"]["code"] == "invalid_request"


def test_oversized_frame_closes_the_socket_before_it_is_complete(connect_raw_socket):
    websocket = connect_raw_socket(create_user()).websocket
    # The header of a masked text frame of 50 MB, with a zero masking key.
    header = struct.pack("!BBQI", 0x81, 0xFF, 50_000_000, 0)

    websocket.sock.sendall(header + b"x" * (MAX_FRAME_SIZE_BYTES + 1))

    frame = websocket.recv_frame()
    assert frame.opcode == ABNF.OPCODE_CLOSE
    assert int.from_bytes(frame.data[:2]) == STATUS_MESSAGE_TOO_BIG


@pytest.mark.parametrize(
    "text",
    [
        '["message:send",{',
        '["message:send"]',
        '["message:send",{"body":"\\ud800"}]',
        '["unknown",{}]',
    ],
)
def test_malformed_event_gets_a_coded_error(connect_raw_socket, text):
    socket = connect_raw_socket(create_user())

    socket.send_event_text(text)

    assert socket.receive_acknowledgement()["error"]["code"] == "invalid_request"
