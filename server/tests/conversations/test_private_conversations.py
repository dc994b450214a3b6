from functools import partial
from uuid import uuid4

import pytest

from linnet.rate_limits import CONVERSATIONS_PER_USER
from tests.concurrency import run_concurrently
from tests.factories.blocks import create_block
from tests.factories.conversations import create_private_conversation
from tests.factories.rate_limits import exhaust_rate_limit
from tests.factories.users import create_client, create_user


def post_conversation(client, *member_ids):
    return client.post(
        "/conversations", json={"type": "private", "memberIds": member_ids}
    )


def test_new_conversation_is_empty_and_names_the_peer():
    peer = create_user()

    conversation = post_conversation(create_client(create_user()), peer.id).json

    expected = {
        "type": "private",
        "revision": 0,
        "memberCount": 2,
        "lastMessage": None,
        "unreadCount": 0,
    }
    assert conversation.items() >= expected.items()
    assert [user["id"] for user in conversation["peers"]] == [str(peer.id)]


def test_concurrent_requests_from_both_users_create_one_conversation():
    user, peer = create_user(), create_user()
    requests = [
        partial(post_conversation, create_client(creator), member.id)
        for creator, member in [(user, peer), (peer, user)] * 4
    ]

    responses = run_concurrently(requests)

    assert len({response.json["id"] for response in responses}) == 1


def test_conversation_with_oneself_is_rejected():
    user = create_user()

    response = post_conversation(create_client(user), user.id)

    assert response.json["error"]["code"] == "invalid_request"


@pytest.mark.parametrize("member_count", [0, 2])
def test_private_conversation_needs_exactly_one_peer(member_count):
    member_ids = [create_user().id for _ in range(member_count)]

    response = post_conversation(create_client(create_user()), *member_ids)

    assert response.json["error"]["code"] == "invalid_request"


def test_blocker_and_unknown_user_are_equally_unavailable():
    user, blocker = create_user(), create_user()
    create_block(blocker, user)
    client = create_client(user)

    responses = [
        post_conversation(client, peer_id) for peer_id in (blocker.id, uuid4())
    ]

    assert [response.json["error"]["code"] for response in responses] == [
        "recipient_unavailable"
    ] * 2


def test_existing_conversation_opens_after_a_block():
    user, blocker = create_user(), create_user()
    conversation = create_private_conversation(user, blocker)
    create_block(blocker, user)

    response = post_conversation(create_client(user), blocker.id)

    assert response.json["id"] == str(conversation.id)


@pytest.mark.usefixtures("rate_limits")
def test_rate_limit_applies_only_to_new_conversations():
    user, peer = create_user(), create_user()
    create_private_conversation(user, peer)
    exhaust_rate_limit(CONVERSATIONS_PER_USER, user.id)
    client = create_client(user)

    responses = [
        post_conversation(client, peer_id) for peer_id in (peer.id, create_user().id)
    ]

    assert [response.status_code for response in responses] == [200, 429]
