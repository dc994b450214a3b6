import pytest
from sqlalchemy import select

from linnet.credit.queries import get_balance_cents
from linnet.extensions import db
from linnet.messages.models import Message
from tests.factories.auth import sign_in_with_code
from tests.factories.blocks import create_block
from tests.factories.calls import CallClient, create_active_call
from tests.factories.channels import (
    create_channel,
    create_follow,
    create_like,
    create_post,
)
from tests.factories.conversations import create_private_conversation
from tests.factories.credit import add_credit
from tests.factories.friends import create_friend_request, create_friendship
from tests.factories.groups import create_group
from tests.factories.messages import (
    build_message_payload,
    create_message,
    fetch_changed_messages,
    fetch_conversation,
)
from tests.factories.rates import MOBILE_PHONE, create_rate
from tests.factories.sms import send_sms
from tests.factories.users import connect_socket, create_client, create_user

PROFILE = {
    "phone": "+12025550142",
    "display_name": "Zora Quill",
    "handle": "zora_quill",
    "pin": "ZQ234567",
    "last_location": "u4pru",
}


@pytest.fixture
def user():
    return create_user(**PROFILE)


def delete_account(user):
    assert create_client(user).delete("/me").status_code == 204


def dump_database():
    return str(
        [
            db.session.execute(select(table)).mappings().all()
            for table in db.metadata.tables.values()
        ]
    )


def test_every_token_fails_and_every_socket_disconnects(user):
    client, socket = create_client(user), connect_socket(user)

    delete_account(user)

    assert client.get("/me").status_code == 401
    assert not socket.is_connected


def test_no_table_keeps_personal_data_and_the_ledger_keeps_its_sum(user):
    create_rate()
    add_credit(user, 100)
    send_sms(user, body="sms text")
    CallClient(user).dial()
    create_post(create_channel(user, slug="zora_news"), "post text")
    create_group(create_user(), [user])

    delete_account(user)

    dump = dump_database()
    values = [*PROFILE.values(), MOBILE_PHONE, "sms text", "post text", "zora_news"]
    assert [value for value in values if value in dump] == []
    assert get_balance_cents(user.id) == 90


@pytest.mark.parametrize(
    ("create_relationship", "path"),
    [
        (create_friendship, "/friends"),
        (create_friend_request, "/friend-requests/sent"),
        (create_block, "/blocks"),
    ],
)
def test_user_leaves_the_lists_of_others(user, create_relationship, path):
    other_user = create_user()
    create_relationship(other_user, user)
    socket = connect_socket(other_user)

    delete_account(user)

    assert create_client(other_user).get(path).json["items"] == []
    assert len(socket.list_events("account:changed")) == 1


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [
        ("GET", "/users/{id}", "not_found"),
        ("GET", "/users/by-pin/{pin}", "not_found"),
        ("GET", "/users/by-handle/{handle}", "not_found"),
        ("PUT", "/blocks/{id}", "not_found"),
        ("PUT", "/friends/{id}", "recipient_unavailable"),
    ],
)
def test_user_cannot_be_found_or_contacted(user, method, path, expected_code):
    delete_account(user)

    response = create_client(create_user()).open(
        path.format(id=user.id, **PROFILE), method=method
    )

    assert response.json["error"]["code"] == expected_code


def test_private_conversation_stays_readable_and_refuses_messages(user):
    peer = create_user()
    conversation = create_private_conversation(user, peer)
    create_message(conversation, user)

    delete_account(user)

    summary = fetch_conversation(conversation, peer)
    assert (summary["peers"], summary["revision"], summary["lastMessage"]["body"]) == (
        [],
        3,
        "hi",
    )
    acknowledgement = connect_socket(peer).emit(
        "message:send", build_message_payload(conversation)
    )
    assert acknowledgement["error"]["code"] == "recipient_unavailable"


def test_private_conversation_is_deleted_with_its_last_member(user):
    peer = create_user()
    create_message(create_private_conversation(user, peer), user)
    create_message(create_private_conversation(user, create_user()), user, body="kept")

    delete_account(peer)
    delete_account(user)

    assert db.session.scalars(select(Message.body)).all() == ["kept"]


def test_devices_refetch_every_message_that_names_the_user(user):
    member = create_user()
    group = create_group(member, [user])
    message = create_message(group, user)
    create_message(group, member, replyTo=str(message.id))
    cursor = create_message(group, member).revision

    delete_account(user)

    changes = fetch_changed_messages(group, member, cursor)
    assert sorted(change["sequence"] for change in changes) == [2, 3, 5]
    assert PROFILE["display_name"] not in str(changes)


def test_message_to_a_deleted_user_does_not_become_read(user):
    peer = create_user()
    conversation = create_private_conversation(user, peer)
    create_message(conversation, peer)

    delete_account(user)

    summary = fetch_conversation(conversation, peer)
    assert (summary["deliveredToAllSequence"], summary["readByAllSequence"]) == (0, 0)


def test_admin_role_passes_on_and_reactions_are_withdrawn(user):
    member = create_user()
    group = create_group(user, [member])
    message = create_message(group, member)
    create_client(user).put(f"/messages/{message.id}/reaction", json={"emoji": "👍"})

    delete_account(user)

    assert fetch_conversation(group, member)["role"] == "admin"
    changes = fetch_changed_messages(group, member, after_revision=3)
    reactions = {change["id"]: change["reactions"] for change in changes}
    assert reactions[str(message.id)] == []


def test_follower_and_like_counts_decrease(user):
    channel = create_channel()
    post = create_post(channel)
    create_follow(user, channel)
    create_follow(create_user(), channel)
    create_like(user, post)

    delete_account(user)

    client = create_client(create_user())
    assert client.get(f"/channels/{channel.id}").json["followerCount"] == 1
    assert client.get(f"/posts/{post.id}").json["likeCount"] == 0


def test_subscribers_learn_that_an_owned_channel_is_deleted(user):
    channel_id = str(create_channel(user).id)
    socket = connect_socket(create_user())
    socket.emit("channel:subscribe", {"channelIds": [channel_id]})

    delete_account(user)

    assert socket.list_events("channel:deleted") == [{"id": channel_id}]


def test_active_call_ends_and_stays_in_the_history_of_the_peer(user):
    peer = CallClient()
    call_id = create_active_call(peer, CallClient(user))

    delete_account(user)

    assert peer.get_state(call_id) == "ended"
    assert [call["id"] for call in peer.list_history()] == [call_id]


def test_signing_up_again_starts_an_empty_account(user):
    delete_account(user)

    new_user = sign_in_with_code(PROFILE["phone"]).json["user"]

    assert new_user["id"] != str(user.id)
    assert not new_user["isProfileComplete"]
