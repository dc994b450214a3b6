from uuid import uuid4

import pytest

from linnet.conversations import routes
from tests.factories.conversations import create_private_conversation
from tests.factories.messages import (
    build_receipt_payload,
    create_message,
    create_messages,
)
from tests.factories.users import connect_socket, create_client, create_user
from tests.query_counts import count_queries

CONVERSATION_PATH_SUFFIXES = ["", "/members", "/messages", "/changes"]


def list_ids(response):
    return [item["id"] for item in response.json["items"]]


def test_summary_counts_only_the_unread_messages_of_others():
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)
    create_messages(conversation, peer, 3)
    create_message(conversation, user)
    connect_socket(user).emit("message:read", build_receipt_payload(conversation, 1))

    response = create_client(user).get(f"/conversations/{conversation.id}")

    assert response.json["unreadCount"] == 2


def test_each_summary_has_its_own_peer_last_message_and_unread_count():
    user = create_user()
    for name, earlier_count in [("Ana", 0), ("Kenji", 2)]:
        peer = create_user(display_name=name)
        conversation = create_private_conversation(user, peer)
        create_messages(conversation, peer, earlier_count)
        create_message(conversation, peer, body=f"from {name}")

    items = create_client(user).get("/conversations").json["items"]

    assert {
        (
            item["peers"][0]["displayName"],
            item["lastMessage"]["body"],
            item["unreadCount"],
        )
        for item in items
    } == {("Ana", "from Ana", 1), ("Kenji", "from Kenji", 3)}


def test_pages_list_every_conversation_once(monkeypatch):
    monkeypatch.setattr(routes, "CONVERSATION_PAGE_SIZE", 2)
    user = create_user()
    ids = [str(create_private_conversation(user, create_user()).id) for _ in range(4)]
    client = create_client(user)

    first_page = client.get("/conversations")
    last_page = client.get(f"/conversations?cursor={first_page.json['nextCursor']}")

    assert list_ids(first_page) + list_ids(last_page) == sorted(ids)
    assert last_page.json["nextCursor"] is None


def test_ids_select_only_among_the_conversations_of_the_caller():
    user = create_user()
    requested = create_private_conversation(user, create_user())
    create_private_conversation(user, create_user())
    unrelated = create_private_conversation(create_user(), create_user())

    response = create_client(user).get(
        f"/conversations?ids={requested.id},{unrelated.id}"
    )

    assert list_ids(response) == [str(requested.id)]


@pytest.mark.parametrize(
    "query",
    ["cursor=1", "ids=", "ids=1,2", f"ids={','.join([str(uuid4())] * 101)}"],
    ids=["cursor", "empty_ids", "malformed_ids", "too_many_ids"],
)
def test_invalid_list_query_gets_a_coded_error(query):
    response = create_client(create_user()).get(f"/conversations?{query}")

    assert response.json["error"]["code"] == "invalid_request"


def test_members_carry_their_receipts():
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)
    create_message(conversation, user)
    connect_socket(peer).emit("message:read", build_receipt_payload(conversation, 1))

    members = (
        create_client(user)
        .get(f"/conversations/{conversation.id}/members")
        .json["items"]
    )

    assert {member["user"]["id"]: member["lastReadSequence"] for member in members} == {
        str(user.id): 0,
        str(peer.id): 1,
    }


@pytest.mark.parametrize("suffix", CONVERSATION_PATH_SUFFIXES)
def test_non_member_cannot_read_a_conversation(suffix):
    conversation = create_private_conversation(create_user(), create_user())

    response = create_client(create_user()).get(
        f"/conversations/{conversation.id}{suffix}"
    )

    assert (response.status_code, response.json["error"]["code"]) == (404, "not_found")


@pytest.mark.parametrize("suffix", CONVERSATION_PATH_SUFFIXES)
def test_response_omits_the_phone_and_pin_of_the_peer(suffix):
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)

    response = create_client(user).get(f"/conversations/{conversation.id}{suffix}")

    assert str(peer.id) in response.text
    assert peer.phone not in response.text
    assert peer.pin not in response.text


@pytest.mark.parametrize("path", ["/conversations", "/sync"])
def test_query_count_does_not_grow_with_conversations(path):
    user = create_user()
    client = create_client(user)
    create_message(create_private_conversation(user, create_user()), user)
    expected_count = count_queries(lambda: client.get(path))
    for _ in range(5):
        create_message(create_private_conversation(user, create_user()), user)

    assert count_queries(lambda: client.get(path)) == expected_count
