from functools import partial

import pytest

from linnet.conversations.models import Conversation
from linnet.extensions import db
from tests.concurrency import run_concurrently
from tests.factories.blocks import create_block
from tests.factories.conversations import create_private_conversation
from tests.factories.groups import add_new_member, create_friends, create_group
from tests.factories.messages import (
    build_message_payload,
    build_receipt_payload,
    create_message,
    fetch_conversation,
    fetch_history,
)
from tests.factories.users import connect_socket, create_client


def post_member(client, group_id, user_id):
    return client.post(
        f"/conversations/{group_id}/members", json={"userIds": [user_id]}
    )


def delete_member(group, caller, user):
    return create_client(caller).delete(f"/conversations/{group.id}/members/{user.id}")


def test_new_member_reads_from_the_moment_of_joining(group, admin):
    create_message(group, admin)

    user = add_new_member(group, admin)

    [message] = fetch_history(group, user)
    assert message["systemEvent"]["type"] == "members_added"
    assert [added["id"] for added in message["systemEvent"]["users"]] == [str(user.id)]


def test_new_member_does_not_revert_the_read_status(group, admin, member):
    create_message(group, admin)
    connect_socket(member).emit("message:read", build_receipt_payload(group, 2))

    add_new_member(group, admin)

    summary = fetch_conversation(group, admin)
    assert (summary["firstSharedSequence"], summary["readByAllSequence"]) == (1, 2)


def test_receipts_of_a_new_member_exclude_messages_sent_alone(group, admin, member):
    delete_member(group, member, member)
    message = create_message(group, admin)

    add_new_member(group, admin)

    summary = fetch_conversation(group, admin)
    assert summary["firstSharedSequence"] == message.sequence + 1


def test_adding_an_existing_member_changes_nothing(group, admin, member):
    conversation = post_member(create_client(admin), group.id, member.id).json

    assert (conversation["memberCount"], conversation["revision"]) == (2, 1)


def test_concurrent_additions_never_exceed_256_members(admin):
    friends = create_friends(admin, 259)
    group = create_group(admin, friends[:253])
    additions = [
        partial(post_member, create_client(admin), group.id, friend.id)
        for friend in friends[253:]
    ]

    responses = run_concurrently(additions)

    assert (
        sorted(response.status_code for response in responses) == [200] * 2 + [409] * 4
    )
    assert fetch_conversation(group, admin)["memberCount"] == 256


def test_reading_by_all_256_members_causes_linear_deliveries(admin):
    members = create_friends(admin, 255)
    group = create_group(admin, members)
    sender_socket = connect_socket(admin)
    reader_sockets = [connect_socket(member) for member in members]
    receipt = build_receipt_payload(group, create_message(group, admin).sequence)

    for socket in reader_sockets:
        socket.emit("message:read", receipt)

    assert len(sender_socket.list_events("message:status")) == 255
    assert {len(socket.list_events("message:status")) for socket in reader_sockets} == {
        1
    }
    assert fetch_conversation(group, admin)["readByAllSequence"] == 2


def test_removed_member_receives_only_the_request_to_refetch(group, admin, member):
    message = create_message(group, member)
    admin_socket, member_socket = connect_socket(admin), connect_socket(member)

    delete_member(group, admin, member)
    admin_socket.emit("conversation:typing", {"conversationId": str(group.id)})
    admin_socket.emit("message:send", build_message_payload(group))
    admin_socket.emit("message:read", build_receipt_payload(group, 4))
    create_client(admin).put(f"/messages/{message.id}/reaction", json={"emoji": "👍"})

    event_names = [
        "message:new",
        "message:updated",
        "message:status",
        "conversation:typing",
    ]
    assert [member_socket.list_events(name) for name in event_names] == [[]] * 4
    assert member_socket.list_events("conversation:changed") == [
        {"conversationId": str(group.id)}
    ]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/conversations/{group}", None),
        ("GET", "/conversations/{group}/members", None),
        ("GET", "/conversations/{group}/messages", None),
        ("GET", "/conversations/{group}/changes", None),
        ("GET", "/conversations/{group}/media?category=files", None),
        ("PATCH", "/conversations/{group}", {"title": "x"}),
        ("PATCH", "/conversations/{group}/settings", {"muted": True}),
        ("DELETE", "/conversations/{group}", None),
        ("PATCH", "/messages/{message}", {"body": "x"}),
        ("PUT", "/messages/{message}/reaction", {"emoji": "👍"}),
        ("DELETE", "/messages/{message}/reaction", None),
        ("DELETE", "/messages/{message}?scope=all", None),
        ("DELETE", "/messages/{message}?scope=me", None),
    ],
)
def test_removed_member_is_refused_by_every_route(
    group, admin, member, method, path, body
):
    message = create_message(group, member)
    delete_member(group, admin, member)

    response = create_client(member).open(
        path.format(group=group.id, message=message.id), method=method, json=body
    )

    assert response.json["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    "event_name",
    ["message:send", "message:delivered", "message:read", "conversation:typing"],
)
def test_removed_member_is_refused_by_every_event(group, admin, member, event_name):
    delete_member(group, admin, member)

    acknowledgement = connect_socket(member).emit(
        event_name, build_message_payload(group, sequence=1)
    )

    assert acknowledgement["error"]["code"] == "not_found"


def test_rejoining_raises_the_counters_and_hides_the_absence(group, admin, member):
    previous = fetch_conversation(group, member)
    delete_member(group, admin, member)
    create_message(group, admin)

    post_member(create_client(admin), group.id, member.id)

    conversation = fetch_conversation(group, member)
    assert conversation["firstVisibleSequence"] == 4
    assert conversation["settingsRevision"] > previous["settingsRevision"]


def test_block_does_not_affect_a_shared_group(group, admin, member):
    create_block(admin, member)

    create_message(group, member, body="still here")

    assert fetch_history(group, admin)[0]["body"] == "still here"


def test_only_remaining_member_can_send(group, admin, member):
    delete_member(group, member, member)

    assert create_message(group, admin).sequence == 3


def test_group_is_deleted_when_its_last_member_leaves(group, admin, member):
    group_id = group.id
    create_message(group, admin, replyTo=str(create_message(group, member).id))
    delete_member(group, member, member)

    delete_member(group, admin, admin)

    assert db.session.get(Conversation, group_id) is None


def test_private_conversation_cannot_be_left(admin, member):
    response = delete_member(create_private_conversation(admin, member), admin, admin)

    assert response.json["error"]["code"] == "forbidden"
