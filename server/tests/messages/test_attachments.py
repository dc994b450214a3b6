import pytest

from tests.factories.conversations import create_private_conversation
from tests.factories.groups import add_new_member, create_group
from tests.factories.media import create_media
from tests.factories.messages import (
    build_message_payload,
    create_message,
    fetch_history,
)
from tests.factories.users import connect_socket, create_client, create_user


def create_media_message(conversation, sender, kind="image"):
    media = create_media(sender, kind=kind)
    return create_message(
        conversation, sender, kind=kind, mediaKey=str(media.key), body=None
    )


def can_download(user, media_key):
    return create_client(user).head(f"/media/{media_key}").status_code == 200


def test_attachment_is_readable_only_by_members(conversation, sender, recipient):
    create_media_message(conversation, sender)

    [message] = fetch_history(conversation, recipient)

    assert (message["mediaSize"], message["media"]["mimeType"]) == (7, "image/jpeg")
    assert can_download(recipient, message["mediaKey"])
    assert not can_download(create_user(), message["mediaKey"])


def test_recipient_can_forward_an_attachment(conversation, sender, recipient):
    media_key = create_media_message(conversation, sender).media_key
    third_user = create_user()

    create_message(
        create_private_conversation(recipient, third_user),
        recipient,
        kind="image",
        mediaKey=str(media_key),
        isForwarded=True,
    )

    assert can_download(third_user, media_key)


def test_unreadable_media_cannot_be_attached(conversation, sender):
    payload = build_message_payload(
        conversation, kind="image", mediaKey=str(create_media(create_user()).key)
    )

    assert (
        connect_socket(sender).emit("message:send", payload)["error"]["code"]
        == "not_found"
    )


def test_media_must_have_the_kind_of_the_message(conversation, sender):
    payload = build_message_payload(
        conversation, kind="video", mediaKey=str(create_media(sender).key)
    )

    assert (
        connect_socket(sender).emit("message:send", payload)["error"]["code"]
        == "invalid_media"
    )


def test_delete_for_all_revokes_access(conversation, sender, recipient):
    message = create_media_message(conversation, sender)

    tombstone = create_client(sender).delete(f"/messages/{message.id}?scope=all").json

    assert tombstone["media"] is None
    assert not can_download(recipient, message.media_key)


def test_later_and_removed_members_have_no_access(sender, recipient):
    group = create_group(sender, [recipient])
    message = create_media_message(group, sender)

    new_member = add_new_member(group, sender)
    create_client(sender).delete(f"/conversations/{group.id}/members/{recipient.id}")

    assert not can_download(new_member, message.media_key)
    assert not can_download(recipient, message.media_key)


@pytest.mark.parametrize(
    ("query", "expected_kinds"),
    [
        ("category=visual", ["video", "image"]),
        ("category=visual&beforeSequence=2", ["image"]),
        ("category=files", ["file"]),
    ],
)
def test_shared_media_lists_one_category(conversation, sender, query, expected_kinds):
    for kind in ("image", "video", "file", "voice"):
        create_media_message(conversation, sender, kind)

    page = (
        create_client(sender)
        .get(f"/conversations/{conversation.id}/media?{query}")
        .json
    )

    assert [message["kind"] for message in page["items"]] == expected_kinds


def test_group_photo_is_readable_only_by_members(sender, recipient):
    group, media = create_group(sender, [recipient]), create_media(sender)

    updated = (
        create_client(sender)
        .patch(f"/conversations/{group.id}", json={"avatarKey": media.key})
        .json
    )

    assert updated["avatarUrl"] == f"/media/{media.key}"
    assert updated["lastMessage"]["systemEvent"]["type"] == "photo_changed"
    assert can_download(recipient, media.key)
    assert not can_download(create_user(), media.key)
