from datetime import timedelta

import pytest

from linnet.channels.tasks import refresh_trending
from linnet.clock import get_current_time
from tests.factories.blocks import create_block
from tests.factories.channels import (
    create_channel,
    create_follower,
    create_like,
    create_post,
)
from tests.factories.users import create_client, create_user


def list_values(field_name, path, **query):
    response = create_client(create_user()).get(path, query_string=query)
    return [item[field_name] for item in response.json["items"]]


def test_trending_counts_each_user_once():
    one_user_channel = create_channel(slug="one_user")
    user = create_follower(one_user_channel)
    for _ in range(3):
        create_like(user, create_post(one_user_channel))
    two_user_channel = create_channel(slug="two_users")
    create_follower(two_user_channel)
    create_like(create_user(), create_post(two_user_channel))

    refresh_trending()

    assert list_values("slug", "/channels/trending") == ["two_users", "one_user"]


def test_trending_posts_are_ranked_by_likes_of_other_users():
    owner = create_user()
    channel = create_channel(owner)
    popular_post = create_post(channel, "Two likes")
    create_like(create_user(), popular_post)
    create_like(create_user(), popular_post)
    create_like(create_user(), create_post(channel, "One like"))
    create_like(owner, create_post(channel, "Own like"))

    refresh_trending()

    assert list_values("body", "/posts/trending") == ["Two likes", "One like"]


@pytest.mark.parametrize("path", ["/channels/trending", "/posts/trending"])
@pytest.mark.parametrize(("age_hours", "expected_count"), [(47, 1), (49, 0)])
def test_trending_covers_the_last_48_hours(
    path, age_hours, expected_count, time_machine
):
    channel = create_channel()
    create_like(create_follower(channel), create_post(channel))
    refresh_trending()
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    refresh_trending()

    assert len(list_values("id", path)) == expected_count


@pytest.mark.parametrize(
    "path", ["/channels/trending", "/posts/trending", "/channels/search?text=channel"]
)
def test_discovery_omits_channels_of_a_blocked_user(path):
    owner, viewer = create_user(), create_user()
    create_like(create_user(), create_post(create_channel(owner)))
    create_block(viewer, owner)
    refresh_trending()

    assert create_client(viewer).get(path).json["items"] == []


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Night Market", "MARK"),
        ("Bếp của Đức", "duc"),
        ("我今天已经汇款了", "汇款"),
        ("โอนเงินแล้ว", "เงิน"),
        ("کانال علی", "علي"),
    ],
)
def test_search_matches_part_of_a_name(name, text):
    create_channel(name=name)
    create_channel(name="Other")

    assert list_values("name", "/channels/search", text=text) == [name]


def test_search_ranks_an_exact_slug_before_larger_channels():
    create_channel(slug="small_news")
    create_follower(create_channel(slug="large_news"))
    create_channel(slug="news")

    assert list_values("slug", "/channels/search", text="News") == [
        "news",
        "large_news",
        "small_news",
    ]


def test_search_treats_wildcards_as_text():
    create_channel()

    assert list_values("slug", "/channels/search", text="%") == []
