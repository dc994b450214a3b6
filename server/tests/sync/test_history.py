import pytest

from linnet.conversations.queries import require_member
from linnet.extensions import db
from tests.factories.messages import create_message, create_messages
from tests.query_counts import count_queries


def list_sequences(page):
    return [message["sequence"] for message in page["items"]]


def test_history_starts_with_the_newest_messages(client, conversation, peer):
    create_messages(conversation, peer, 3)

    page = client.get(f"/conversations/{conversation.id}/messages?limit=2").json

    assert list_sequences(page) == [3, 2]
    assert page["conversation"]["revision"] == 3


def test_new_message_does_not_shift_the_next_page(client, conversation, peer):
    create_messages(conversation, peer, 4)
    path = f"/conversations/{conversation.id}/messages?limit=2"
    cursor = client.get(path).json["nextCursor"]
    create_message(conversation, peer)

    page = client.get(f"{path}&beforeSequence={cursor}").json

    assert (list_sequences(page), page["nextCursor"]) == ([2, 1], None)


@pytest.mark.parametrize("resource", ["messages", "changes"])
def test_fetched_message_equals_the_published_message(
    client, conversation, peer, resource
):
    message = create_message(conversation, peer)

    page = client.get(f"/conversations/{conversation.id}/{resource}").json

    assert page["items"] == [message.model_dump(mode="json")]


@pytest.mark.parametrize("resource", ["messages", "changes"])
def test_messages_before_the_first_visible_sequence_are_hidden(
    client, conversation, user, peer, resource
):
    create_messages(conversation, peer, 3)
    require_member(
        conversation_id=conversation.id, user_id=user.id
    ).first_visible_sequence = 3
    db.session.commit()

    page = client.get(f"/conversations/{conversation.id}/{resource}").json

    assert list_sequences(page) == [3]
    assert page["conversation"]["unreadCount"] == 1


@pytest.mark.parametrize("resource", ["messages", "changes"])
def test_query_count_does_not_grow_with_messages(client, conversation, peer, resource):
    path = f"/conversations/{conversation.id}/{resource}"
    create_message(conversation, peer)
    expected_count = count_queries(lambda: client.get(path))
    create_messages(conversation, peer, 10)

    assert count_queries(lambda: client.get(path)) == expected_count


@pytest.mark.parametrize(
    "query",
    [
        "messages?limit=0",
        "messages?limit=201",
        "messages?beforeSequence=x",
        "changes?afterRevision=-1",
        f"changes?afterRevision={2**63}",
    ],
)
def test_invalid_query_gets_a_coded_error(client, conversation, query):
    response = client.get(f"/conversations/{conversation.id}/{query}")

    assert response.json["error"]["code"] == "invalid_request"
