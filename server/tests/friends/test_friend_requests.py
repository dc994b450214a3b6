from functools import partial
from uuid import uuid4

import pytest

from linnet.rate_limits import FRIEND_REQUESTS_PER_USER
from tests.concurrency import run_concurrently
from tests.factories.friends import (
    create_friend_request,
    create_friendship,
    get_relationships,
)
from tests.factories.rate_limits import exhaust_rate_limit
from tests.factories.users import connect_socket, create_client, create_user


def test_request_is_pending_for_both_users():
    sender, recipient = create_user(), create_user()

    create_client(sender).put(f"/friends/{recipient.id}")

    assert get_relationships(sender, recipient) == ("request_sent", "request_received")


def test_repeated_request_stays_pending_and_notifies_once():
    sender, recipient = create_user(), create_user()
    socket = connect_socket(recipient)
    create_friend_request(sender, recipient)

    response = create_client(sender).put(f"/friends/{recipient.id}")

    assert response.json["relationship"] == "request_sent"
    assert socket.list_events("account:changed") == [{"accountRevision": 1}]


def test_accepting_a_request_creates_a_friendship():
    sender, recipient = create_user(), create_user()
    create_friend_request(sender, recipient)

    create_client(recipient).put(f"/friends/{sender.id}")

    assert get_relationships(sender, recipient) == ("friend", "friend")


def test_concurrent_crossed_requests_create_a_friendship():
    user, other_user = create_user(), create_user()

    run_concurrently(
        [
            partial(create_client(user).put, f"/friends/{other_user.id}"),
            partial(create_client(other_user).put, f"/friends/{user.id}"),
        ]
    )

    assert get_relationships(user, other_user) == ("friend", "friend")


def test_sender_cancels_a_request():
    sender, recipient = create_user(), create_user()
    create_friend_request(sender, recipient)

    create_client(sender).delete(f"/friends/{recipient.id}")

    assert get_relationships(sender, recipient) == ("none", "none")


def test_recipient_declines_a_request():
    sender, recipient = create_user(), create_user()
    create_friend_request(sender, recipient)

    create_client(recipient).delete(f"/friends/{sender.id}")

    assert get_relationships(sender, recipient) == ("none", "none")


def test_removing_a_friend_updates_both_accounts():
    user, friend = create_user(), create_user()
    create_friendship(user, friend)
    socket = connect_socket(friend)

    create_client(user).delete(f"/friends/{friend.id}")

    assert get_relationships(user, friend) == ("none", "none")
    assert socket.list_events("account:changed") == [{"accountRevision": 3}]


def test_request_to_oneself_is_rejected():
    user = create_user()

    response = create_client(user).put(f"/friends/{user.id}")

    assert response.json["error"]["code"] == "invalid_request"


def test_request_to_an_unknown_user_is_rejected():
    response = create_client(create_user()).put(f"/friends/{uuid4()}")

    assert response.json["error"]["code"] == "recipient_unavailable"


def test_request_past_the_friend_limit_is_rejected(monkeypatch):
    monkeypatch.setattr("linnet.friends.service.MAX_FRIENDSHIP_COUNT", 1)
    user = create_user()
    create_friendship(user, create_user())

    response = create_client(user).put(f"/friends/{create_user().id}")

    assert response.json["error"]["code"] == "friend_limit_reached"


@pytest.mark.usefixtures("rate_limits")
def test_requests_are_rate_limited():
    user = create_user()
    exhaust_rate_limit(FRIEND_REQUESTS_PER_USER, user.id)

    assert create_client(user).put(f"/friends/{create_user().id}").status_code == 429
