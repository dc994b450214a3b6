from functools import partial
from uuid import uuid4

from tests.concurrency import run_concurrently
from tests.factories.blocks import create_block
from tests.factories.friends import (
    create_friend_request,
    create_friendship,
    get_relationships,
)
from tests.factories.users import connect_socket, create_client, create_user


def test_block_ends_the_friendship():
    blocker, blocked = create_user(), create_user()
    create_friendship(blocker, blocked)

    create_client(blocker).put(f"/blocks/{blocked.id}")

    assert get_relationships(blocker, blocked) == ("blocked", "none")


def test_block_is_not_announced():
    blocker, blocked = create_user(), create_user()
    socket = connect_socket(blocked)

    create_client(blocker).put(f"/blocks/{blocked.id}")

    assert socket.list_events("account:changed") == []
    assert create_client(blocked).get("/blocks").json["items"] == []


def test_repeated_block_is_listed_once():
    blocker, blocked = create_user(), create_user()
    create_block(blocker, blocked)
    client = create_client(blocker)

    response = client.put(f"/blocks/{blocked.id}")

    assert response.status_code == 200
    assert [item["id"] for item in client.get("/blocks").json["items"]] == [
        str(blocked.id)
    ]


def test_block_rejects_friend_requests_in_both_directions():
    blocker, blocked = create_user(), create_user()
    create_block(blocker, blocked)

    blocked_response = create_client(blocked).put(f"/friends/{blocker.id}")
    blocker_response = create_client(blocker).put(f"/friends/{blocked.id}")

    assert blocked_response.json["error"]["code"] == "recipient_unavailable"
    assert blocker_response.json["error"]["code"] == "recipient_unavailable"


def test_block_hides_both_users_from_pin_lookup():
    blocker, blocked = create_user(), create_user()

    create_block(blocker, blocked)

    assert create_client(blocked).get(f"/users/by-pin/{blocker.pin}").status_code == 404
    assert create_client(blocker).get(f"/users/by-pin/{blocked.pin}").status_code == 404


def test_acceptance_concurrent_with_a_block_leaves_no_friendship():
    blocker, blocked = create_user(), create_user()
    create_friend_request(blocker, blocked)

    run_concurrently(
        [
            partial(create_client(blocker).put, f"/blocks/{blocked.id}"),
            partial(create_client(blocked).put, f"/friends/{blocker.id}"),
        ]
    )

    assert get_relationships(blocker, blocked) == ("blocked", "none")


def test_unblocking_keeps_the_block_in_the_other_direction():
    user, other_user = create_user(), create_user()
    create_block(user, other_user)
    create_block(other_user, user)

    create_client(user).delete(f"/blocks/{other_user.id}")

    assert get_relationships(user, other_user) == ("none", "blocked")


def test_blocking_oneself_is_rejected():
    user = create_user()

    assert create_client(user).put(f"/blocks/{user.id}").status_code == 400


def test_blocking_an_unknown_user_is_not_found():
    assert create_client(create_user()).put(f"/blocks/{uuid4()}").status_code == 404


def test_block_hides_the_blocker_from_handle_lookup():
    blocker, blocked = create_user(), create_user()

    create_block(blocker, blocked)

    assert (
        create_client(blocked).get(f"/users/by-handle/{blocker.handle}").status_code
        == 404
    )
