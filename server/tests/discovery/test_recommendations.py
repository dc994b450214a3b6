from uuid import uuid4

import pytest

from tests.factories.blocks import create_block
from tests.factories.friends import create_friend_request, create_friendship
from tests.factories.users import create_client, create_user


def create_friend_of(*users):
    friend = create_user()
    for user in users:
        create_friendship(user, friend)
    return friend


def list_recommendations(user, contacts=()):
    body = {"contactUserIds": [str(contact.id) for contact in contacts]}
    items = create_client(user).post("/recommendations", json=body).json["items"]
    return [
        (item["user"]["handle"], item["mutualFriendCount"], item["isContact"])
        for item in items
    ]


def test_candidates_are_ranked_and_state_their_reason():
    user = create_user()
    friends = [create_friend_of(user), create_friend_of(user)]
    weak_candidate = create_friend_of(friends[0])
    strong_candidate = create_friend_of(*friends)
    contact = create_user()

    assert list_recommendations(user, [contact]) == [
        (contact.handle, 0, True),
        (strong_candidate.handle, 2, False),
        (weak_candidate.handle, 1, False),
    ]


def test_contact_with_a_mutual_friend_is_listed_once():
    user = create_user()
    contact = create_friend_of(create_friend_of(user))

    assert list_recommendations(user, [contact, contact]) == [(contact.handle, 1, True)]


def test_pending_request_of_a_friend_recommends_nobody():
    user = create_user()

    create_friend_request(create_friend_of(user), create_user())

    assert list_recommendations(user) == []


@pytest.mark.parametrize(
    "create_relationship", [create_friendship, create_friend_request, create_block]
)
def test_existing_relationship_excludes_both_users(create_relationship):
    user = create_user()
    other_user = create_friend_of(create_friend_of(user))

    create_relationship(user, other_user)

    assert list_recommendations(user, [other_user]) == []
    assert list_recommendations(other_user, [user]) == []


def test_dismissal_affects_only_the_user_who_dismissed():
    user = create_user()
    candidate = create_friend_of(create_friend_of(user))

    create_client(user).delete(f"/recommendations/{candidate.id}")

    assert list_recommendations(user, [candidate]) == []
    assert list_recommendations(candidate) == [(user.handle, 1, False)]


def test_dismissing_an_unknown_user_is_not_found():
    assert (
        create_client(create_user()).delete(f"/recommendations/{uuid4()}").status_code
        == 404
    )
