from uuid import uuid4

import pytest

from linnet.rate_limits import PIN_LOOKUPS_PER_USER
from tests.factories.friends import create_friend_request, create_friendship
from tests.factories.rate_limits import exhaust_rate_limit
from tests.factories.users import create_client, create_user


@pytest.mark.parametrize(
    "typed_pin", ["K7MQ4XTD", "k7mq-4xtd", "K٧MQ ۴XTD", "Ｋ７ＭＱ４ＸＴＤ"]
)
def test_pin_lookup_returns_only_the_public_profile(typed_pin):
    user = create_user(pin="K7MQ4XTD", display_name="Ana", handle="ana")

    response = create_client(create_user()).get(f"/users/by-pin/{typed_pin}")

    assert response.json == {
        "id": str(user.id),
        "displayName": "Ana",
        "handle": "ana",
        "avatarUrl": None,
        "relationship": "none",
        "mutualFriendCount": 0,
    }


@pytest.mark.parametrize("typed_pin", ["K7MQ4XTD", "K7", "%25", "%00"])
def test_unknown_pin_is_not_found(typed_pin):
    assert (
        create_client(create_user()).get(f"/users/by-pin/{typed_pin}").status_code
        == 404
    )


def test_unknown_user_is_not_found():
    assert create_client(create_user()).get(f"/users/{uuid4()}").status_code == 404


def test_own_profile_has_the_self_relationship():
    user = create_user()

    assert create_client(user).get(f"/users/{user.id}").json["relationship"] == "self"


def test_mutual_friend_count_excludes_pending_requests():
    viewer, user, mutual_friend, other_friend = (create_user() for _ in range(4))
    create_friendship(viewer, mutual_friend)
    create_friendship(user, mutual_friend)
    create_friendship(viewer, other_friend)
    create_friend_request(user, other_friend)

    assert create_client(viewer).get(f"/users/{user.id}").json["mutualFriendCount"] == 1


@pytest.mark.usefixtures("rate_limits")
def test_pin_lookups_are_rate_limited():
    user = create_user()
    exhaust_rate_limit(PIN_LOOKUPS_PER_USER, user.id)

    assert create_client(user).get(f"/users/by-pin/{user.pin}").status_code == 429


@pytest.mark.parametrize(
    ("typed_handle", "expected_status"),
    [("Ana_Li", 200), ("ana", 404), ("ana%25", 404), ("%00", 404)],
)
def test_handle_lookup_matches_only_the_whole_handle(typed_handle, expected_status):
    create_user(handle="ana_li")

    assert (
        create_client(create_user()).get(f"/users/by-handle/{typed_handle}").status_code
        == expected_status
    )


def test_mutual_friend_list_omits_the_other_users_own_friends():
    viewer, user, mutual_friend = create_user(), create_user(), create_user()
    create_friendship(viewer, mutual_friend)
    create_friendship(user, mutual_friend)
    create_friendship(user, create_user())

    [item] = create_client(viewer).get(f"/users/{user.id}/mutual-friends").json["items"]

    assert item["id"] == str(mutual_friend.id)
