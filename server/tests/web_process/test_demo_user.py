import pytest

from dev.api_client import ApiClient
from dev.demo_user.responder import Responder
from tests.factories.conversations import create_private_conversation
from tests.factories.messages import build_message_payload, create_message
from tests.factories.users import create_token, create_user
from tests.polling import wait_until


@pytest.fixture
def demo_user():
    return create_user()


@pytest.fixture
def demo_client(server_url, demo_user):
    client = ApiClient(server_url, create_token(demo_user))
    Responder(client, str(demo_user.id), delay_seconds=0).register_handlers()
    yield client
    client.socket.disconnect()


def test_demo_user_reads_and_answers_a_message(
    demo_user, demo_client, connect_raw_socket, monkeypatch
):
    # It would answer the same message again, in a thread that outlives the test.
    monkeypatch.setattr(Responder, "process_missed_events", lambda _responder: None)
    user = create_user()
    conversation = create_private_conversation(user, demo_user)
    socket = connect_raw_socket(user)
    demo_client.connect_socket()

    socket.send_event("message:send", build_message_payload(conversation))

    wait_until(lambda: socket.receive_event("message:status")["lastReadSequence"] == 1)
    assert socket.receive_event("message:new")["senderId"] == str(demo_user.id)


def test_demo_user_answers_a_message_sent_before_it_connected(
    demo_user, demo_client, connect_raw_socket
):
    user = create_user()
    create_message(create_private_conversation(user, demo_user), user)
    socket = connect_raw_socket(user)

    demo_client.connect_socket()

    assert socket.receive_event("message:new")["senderId"] == str(demo_user.id)


def test_demo_user_accepts_a_friend_request(demo_user, demo_client, server_url):
    client = ApiClient(server_url, create_token(create_user()))
    demo_client.connect_socket()

    client.send_request("PUT", f"/friends/{demo_user.id}")

    friends = wait_until(lambda: client.list_items("/friends"))
    assert [friend["id"] for friend in friends] == [str(demo_user.id)]
