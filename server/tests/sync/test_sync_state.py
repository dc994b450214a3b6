from unittest.mock import ANY

from linnet.sync import service
from tests.factories.conversations import create_private_conversation
from tests.factories.friends import create_friend_request
from tests.factories.messages import build_receipt_payload, create_messages
from tests.factories.users import connect_socket, create_user


def test_state_has_the_revision_and_the_receipts_of_both_sides(
    client, conversation, user, peer
):
    create_messages(conversation, peer, 5)
    for reader, read_sequence in [(user, 1), (peer, 3)]:
        socket = connect_socket(reader)
        socket.emit("message:read", build_receipt_payload(conversation, read_sequence))
        socket.emit(
            "message:delivered", build_receipt_payload(conversation, read_sequence + 1)
        )

    assert client.get("/sync").json["items"] == [
        {
            "id": str(conversation.id),
            "revision": 5,
            "lastSequence": 5,
            "lastReadSequence": 1,
            "lastDeliveredSequence": 2,
            "readByAllSequence": 3,
            "deliveredToAllSequence": 4,
            "firstSharedSequence": 1,
            "firstVisibleSequence": 1,
            "settingsRevision": ANY,
            "pinnedAt": None,
            "muted": False,
            "archived": False,
        }
    ]


def test_state_omits_the_conversations_of_other_users(client):
    create_private_conversation(create_user(), create_user())

    assert client.get("/sync").json["items"] == []


def test_friend_request_changes_the_account_revision(client, user, peer):
    previous_revision = client.get("/sync").json["accountRevision"]

    create_friend_request(peer, user)

    assert client.get("/sync").json["accountRevision"] > previous_revision


def test_pages_list_every_state_once(client, user, monkeypatch):
    monkeypatch.setattr(service, "SYNC_PAGE_SIZE", 2)
    ids = [str(create_private_conversation(user, create_user()).id) for _ in range(3)]

    first_page = client.get("/sync").json
    last_page = client.get(f"/sync?cursor={first_page['nextCursor']}").json

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == sorted(
        ids
    )
    assert last_page["nextCursor"] is None
