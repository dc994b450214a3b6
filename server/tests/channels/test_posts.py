from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from linnet.clock import get_current_time
from tests.concurrency import run_concurrently
from tests.factories.channels import (
    create_channel,
    create_follow,
    create_follower,
    create_post,
)
from tests.factories.users import connect_socket, create_client, create_user
from tests.query_counts import count_queries


@pytest.fixture
def owner():
    return create_user()


@pytest.fixture
def channel(owner):
    return create_channel(owner)


def request_post(client, channel, **fields):
    body = {"id": str(uuid4()), "body": "Hello"} | fields
    return client.post(f"/channels/{channel.id}/posts", json=body)


def subscribe_socket(channel):
    socket = connect_socket(create_user())
    socket.emit("channel:subscribe", {"channelIds": [str(channel.id)]})
    return socket


def list_bodies(client, path):
    page = client.get(path).json
    bodies = [post["body"] for post in page["items"]]
    while page["nextCursor"]:
        page = client.get(f"{path}?cursor={page['nextCursor']}").json
        bodies += [post["body"] for post in page["items"]]
    return bodies


def test_feed_merges_followed_and_owned_channels_newest_first(owner, channel):
    followed_channel = create_channel()
    create_follow(owner, followed_channel)
    create_post(followed_channel, "First")
    create_post(channel, "Second")
    create_post(create_channel(), "Unrelated")
    create_post(followed_channel, "Third")

    assert list_bodies(create_client(owner), "/feed") == ["Third", "Second", "First"]


def test_feed_pages_are_complete_with_more_channels_than_a_page(owner, monkeypatch):
    monkeypatch.setattr("linnet.channels.post_queries.POST_PAGE_SIZE", 2)
    channels = [create_channel(owner) for _ in range(5)]
    posts = [
        create_post(channels[channel_index], str(index))
        for index, channel_index in enumerate([0, 1, 1, 1, 1, 2, 3, 4, 0, 2, 3])
    ]

    assert list_bodies(create_client(owner), "/feed") == [
        post.body for post in reversed(posts)
    ]


def test_feed_pages_keep_posts_that_share_a_timestamp(owner, monkeypatch, time_machine):
    monkeypatch.setattr("linnet.channels.post_queries.POST_PAGE_SIZE", 2)
    channels = [create_channel(owner) for _ in range(5)]
    time_machine.move_to(get_current_time() + timedelta(minutes=1), tick=False)
    bodies = [create_post(channel, channel.name).body for channel in channels]

    assert sorted(list_bodies(create_client(owner), "/feed")) == sorted(bodies)


def test_posts_keep_their_order_when_the_clock_moves_backward(
    owner, channel, time_machine
):
    create_post(channel, "First")
    time_machine.move_to(get_current_time() - timedelta(minutes=7))

    create_post(channel, "Second")

    assert list_bodies(create_client(owner), f"/channels/{channel.id}/posts") == [
        "Second",
        "First",
    ]


def test_muted_channel_leaves_the_feed(channel):
    client = create_client(create_follower(channel))
    create_post(channel)

    client.patch(f"/channels/{channel.id}/follow", json={"isMuted": True})

    assert list_bodies(client, "/feed") == []


@pytest.mark.parametrize("cursor", ["x", "20270101T000000.0_x", "9" * 100])
def test_malformed_cursor_is_refused(owner, cursor):
    response = create_client(owner).get(f"/feed?cursor={cursor}")

    assert response.json["error"]["code"] == "invalid_request"


@pytest.mark.parametrize("body", ["", " \n", "x" * 8001], ids=len)
def test_empty_or_oversized_post_is_refused(owner, channel, body):
    response = request_post(create_client(owner), channel, body=body)

    assert response.json["error"]["code"] == "invalid_request"


def test_repeated_post_id_creates_one_post_and_one_event(owner, channel):
    socket = subscribe_socket(channel)
    post_id = str(uuid4())

    responses = run_concurrently(
        [
            partial(request_post, create_client(owner), channel, id=post_id)
            for _ in range(3)
        ]
    )

    assert [response.json["id"] for response in responses] == [post_id] * 3
    assert socket.list_events("post:new") == [responses[0].json]


def test_post_id_of_another_channel_is_refused(owner, channel):
    other_post = create_post(create_channel())

    response = request_post(create_client(owner), channel, id=str(other_post.id))

    assert response.json["error"]["code"] == "invalid_request"


def test_follower_cannot_post(channel):
    response = request_post(create_client(create_follower(channel)), channel)

    assert response.json["error"]["code"] == "forbidden"


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_follower_cannot_change_a_post(channel, method):
    client = create_client(create_follower(channel))

    response = client.open(
        f"/posts/{create_post(channel).id}", method=method, json={"body": "X"}
    )

    assert response.json["error"]["code"] == "forbidden"


def test_edit_and_deletion_reach_subscribers(owner, channel):
    post = create_post(channel)
    socket = subscribe_socket(channel)
    client = create_client(owner)

    client.put(f"/posts/{post.id}", json={"body": "Edited"})
    client.delete(f"/posts/{post.id}")

    [edited_post] = socket.list_events("post:edited")
    [deletion] = socket.list_events("post:deleted")
    assert edited_post["body"] == "Edited"
    assert edited_post["editedAt"] is not None
    assert deletion["id"] == str(post.id)


def test_new_subscription_replaces_the_previous_one(channel):
    socket = subscribe_socket(channel)
    socket.emit("channel:subscribe", {"channelIds": []})

    create_post(channel)

    assert socket.list_events("post:new") == []


def test_query_count_of_a_post_does_not_grow_with_followers(owner, channel):
    client = create_client(owner)
    expected_count = count_queries(lambda: request_post(client, channel))
    for _ in range(3):
        create_follower(channel)

    assert count_queries(lambda: request_post(client, channel)) == expected_count
