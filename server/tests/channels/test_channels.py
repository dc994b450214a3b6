from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.factories.blocks import create_block
from tests.factories.channels import (
    create_channel,
    create_follow,
    create_follower,
    create_like,
    create_post,
)
from tests.factories.users import create_client, create_user
from tests.query_counts import count_queries


def request_channel(client, **fields):
    return client.post("/channels", json={"name": "News", "slug": "news"} | fields)


def test_slug_may_contain_underscores_and_is_stored_in_lower_case():
    response = request_channel(create_client(create_user()), slug="My_News")

    assert response.json["slug"] == "my_news"
    assert response.json["followerCount"] == 0


@pytest.mark.parametrize(
    "fields",
    [
        {"slug": "_news"},
        {"slug": "news_"},
        {"slug": "ab"},
        {"slug": "a" * 33},
        {"slug": "my-news"},
        {"name": "\u200b"},
        {"name": "x" * 81},
        {"description": "x" * 501},
        {"description": "a\0b"},
    ],
)
def test_invalid_field_is_refused(fields):
    response = request_channel(create_client(create_user()), **fields)

    assert response.json["error"]["code"] == "invalid_request"


def test_slug_is_unique_regardless_of_case():
    create_channel(slug="news")
    client = create_client(create_user())

    response = request_channel(client, slug="NEWS")

    assert response.json["error"]["code"] == "slug_taken"
    assert client.get("/channels").json["items"] == []


def test_simultaneous_claims_of_a_slug_leave_one_owner():
    clients = [create_client(create_user()) for _ in range(5)]

    responses = run_concurrently(
        [partial(request_channel, client) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 4


def test_old_slug_keeps_resolving_and_cannot_be_claimed():
    owner = create_user()
    channel = create_channel(owner, slug="old_name")
    client = create_client(create_user())

    create_client(owner).patch(f"/channels/{channel.id}", json={"slug": "new_name"})

    assert client.get("/channels/by-slug/Old_Name").json["slug"] == "new_name"
    assert request_channel(client, slug="old_name").status_code == 409


def test_channel_can_return_to_its_old_slug():
    owner = create_user()
    channel = create_channel(owner, slug="old_name")
    client = create_client(owner)
    client.patch(f"/channels/{channel.id}", json={"slug": "new_name"})

    response = client.patch(f"/channels/{channel.id}", json={"slug": "old_name"})

    assert response.json["slug"] == "old_name"


def test_slug_is_available_only_to_its_own_channel():
    channel = create_channel(slug="news")
    client = create_client(create_user())
    path = "/channels/slug-availability?slug=news"

    assert client.get(path).json == {"isAvailable": False}
    assert client.get(f"{path}&channelId={channel.id}").json == {"isAvailable": True}


def test_blank_description_clears_it():
    owner = create_user()
    channel = create_channel(owner, description="About")

    response = create_client(owner).patch(
        f"/channels/{channel.id}", json={"description": " "}
    )

    assert response.json["description"] == ""


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_owner_changes_a_channel(method):
    channel = create_channel()
    client = create_client(create_follower(channel))

    response = client.open(f"/channels/{channel.id}", method=method, json={"name": "X"})

    assert response.json["error"]["code"] == "forbidden"


def test_deletion_removes_the_channel_and_its_posts_for_followers():
    owner = create_user()
    channel = create_channel(owner)
    follower = create_follower(channel)
    create_like(follower, create_post(channel))
    client = create_client(follower)

    create_client(owner).delete(f"/channels/{channel.id}")

    assert client.get(f"/channels/{channel.id}").status_code == 404
    assert client.get("/feed").json["items"] == []


def test_pages_contain_each_followed_and_owned_channel_once(monkeypatch):
    monkeypatch.setattr("linnet.channels.queries.CHANNEL_PAGE_SIZE", 1)
    user = create_follower(create_channel(slug="followed"))
    create_channel(user, slug="owned")
    create_channel(slug="unrelated")
    client = create_client(user)

    first_page = client.get("/channels").json
    last_page = client.get(f"/channels?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + last_page["items"]
    assert sorted(item["slug"] for item in items) == ["followed", "owned"]
    assert last_page["nextCursor"] is None


def test_owned_channels_are_hidden_from_a_blocked_user():
    owner, viewer, blocked_user = create_user(), create_user(), create_user()
    create_channel(owner)
    create_block(owner, blocked_user)
    path = f"/users/{owner.id}/channels"

    assert len(create_client(viewer).get(path).json["items"]) == 1
    assert create_client(blocked_user).get(path).json["items"] == []


@pytest.mark.parametrize("path", ["/channels", "/feed", "/channels/search?text=chan"])
def test_query_count_does_not_grow_with_the_channels(path):
    channels = [create_channel() for _ in range(4)]
    user = create_user()
    client = create_client(user)
    expected_count = count_queries(lambda: client.get(path))
    for channel in channels:
        create_follow(user, channel)
        create_like(user, create_post(channel))

    assert count_queries(lambda: client.get(path)) == expected_count
