from linnet.messages.queries import list_changes
from linnet.sync import service
from tests.factories.messages import build_message_payload, create_messages
from tests.factories.users import connect_socket


def fetch_changes(client, conversation, **query):
    return client.get(
        f"/conversations/{conversation.id}/changes", query_string=query
    ).json


def list_revisions(page):
    return [message["revision"] for message in page["items"]]


def test_changes_follow_the_cursor_in_revision_order(client, conversation, peer):
    create_messages(conversation, peer, 4)

    page = fetch_changes(client, conversation, afterRevision=2)

    assert (list_revisions(page), page["revision"], page["nextCursor"]) == (
        [3, 4],
        4,
        None,
    )


def test_cursor_of_a_partial_page_is_its_last_revision(client, conversation, peer):
    create_messages(conversation, peer, 3)

    page = fetch_changes(client, conversation, afterRevision=0, limit=2)

    assert (list_revisions(page), page["revision"], page["nextCursor"]) == (
        [1, 2],
        2,
        "2",
    )


def test_current_cursor_returns_no_changes(client, conversation, peer):
    create_messages(conversation, peer, 2)

    page = fetch_changes(client, conversation, afterRevision=2)

    assert (page["items"], page["revision"]) == ([], 2)


def test_message_committed_during_a_request_is_left_for_the_next(
    client, conversation, peer, monkeypatch
):
    create_messages(conversation, peer, 5)
    socket = connect_socket(peer)
    payload = build_message_payload(conversation)

    def send_then_list_changes(**arguments):
        socket.emit("message:send", payload)
        return list_changes(**arguments)

    monkeypatch.setattr(service, "list_changes", send_then_list_changes)

    first_page = fetch_changes(client, conversation, afterRevision=0)
    next_page = fetch_changes(
        client, conversation, afterRevision=first_page["revision"]
    )

    assert (list_revisions(first_page), list_revisions(next_page)) == (
        [1, 2, 3, 4, 5],
        [6],
    )
