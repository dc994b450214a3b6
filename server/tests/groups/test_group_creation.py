from uuid import uuid4

import pytest

from tests.factories.blocks import create_block
from tests.factories.groups import create_friends
from tests.factories.messages import fetch_conversation
from tests.factories.users import connect_socket, create_client, create_user


def post_group(creator, member_ids, title="Sunday lunch"):
    return create_client(creator).post(
        "/conversations",
        json={"type": "group", "title": title, "memberIds": member_ids},
    )


def test_creator_is_admin_and_peers_are_the_first_four_members(admin):
    member_ids = [str(friend.id) for friend in create_friends(admin, 6)]

    group = post_group(admin, member_ids).json

    assert (group["title"], group["role"], group["memberCount"]) == (
        "Sunday lunch",
        "admin",
        7,
    )
    assert [peer["id"] for peer in group["peers"]] == member_ids[:4]


def test_members_learn_of_the_group_from_a_system_message(admin):
    [friend] = create_friends(admin, 1)
    socket = connect_socket(friend)

    post_group(admin, [friend.id])

    [message] = socket.list_events("message:new")
    assert message["systemEvent"] == {
        "type": "group_created",
        "users": [],
        "title": "Sunday lunch",
    }


def test_system_message_is_not_unread(group, member):
    assert fetch_conversation(group, member)["unreadCount"] == 0


def test_repeated_and_own_ids_are_ignored(admin):
    [friend] = create_friends(admin, 1)

    group = post_group(admin, [friend.id, admin.id, friend.id]).json

    assert group["memberCount"] == 2


def test_non_friend_blocker_and_unknown_user_get_the_same_error(admin):
    [blocker] = create_friends(admin, 1)
    create_block(blocker, admin)

    responses = [
        post_group(admin, [user_id])
        for user_id in (create_user().id, blocker.id, uuid4())
    ]

    assert {response.json["error"]["code"] for response in responses} == {"not_friends"}
    assert create_client(admin).get("/conversations").json["items"] == []


def test_member_limit_includes_the_creator(admin):
    response = post_group(admin, [uuid4() for _ in range(256)])

    assert response.json["error"]["code"] == "group_full"


@pytest.mark.parametrize("title", [None, " ", "x" * 81])
def test_invalid_title_is_rejected(admin, title):
    [friend] = create_friends(admin, 1)

    assert (
        post_group(admin, [friend.id], title).json["error"]["code"] == "invalid_request"
    )


def test_repeated_rename_adds_one_system_message(group, admin, member):
    client = create_client(admin)

    client.patch(f"/conversations/{group.id}", json={"title": "Picnic"})
    client.patch(f"/conversations/{group.id}", json={"title": "Picnic"})

    conversation = fetch_conversation(group, member)
    assert (conversation["title"], conversation["lastSequence"]) == ("Picnic", 2)
    assert conversation["lastMessage"]["systemEvent"]["title"] == "Picnic"
