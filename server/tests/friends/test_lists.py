import pytest

from tests.factories.friends import create_friend_request, create_friendship
from tests.factories.groups import create_friends
from tests.factories.users import create_client, create_user
from tests.query_counts import count_queries


@pytest.mark.parametrize(
    ("path", "expected_handle"),
    [
        ("/friends", "friend"),
        ("/friend-requests/received", "sender"),
        ("/friend-requests/sent", "recipient"),
    ],
)
def test_list_contains_only_its_own_users_and_their_public_fields(
    path, expected_handle
):
    user = create_user()
    create_friendship(user, create_user(handle="friend"))
    create_friend_request(create_user(handle="sender"), user)
    create_friend_request(user, create_user(handle="recipient"))

    [item] = create_client(user).get(path).json["items"]

    assert item["handle"] == expected_handle
    assert item.keys() == {"id", "displayName", "handle", "avatarUrl"}


def test_pages_contain_each_friend_once(monkeypatch):
    monkeypatch.setattr("linnet.users.queries.USER_PAGE_SIZE", 2)
    user = create_user()
    friends = create_friends(user, friend_count=3)
    client = create_client(user)

    first_page = client.get("/friends").json
    last_page = client.get(f"/friends?cursor={first_page['nextCursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted(str(friend.id) for friend in friends)
    assert last_page["nextCursor"] is None


def test_malformed_cursor_is_rejected():
    response = create_client(create_user()).get("/friends?cursor=1")

    assert response.json["error"]["code"] == "invalid_request"


def test_query_count_does_not_grow_with_the_friend_count():
    user = create_user()
    create_friends(user, friend_count=5)
    client = create_client(user)

    assert count_queries(lambda: client.get("/friends")) == 2
