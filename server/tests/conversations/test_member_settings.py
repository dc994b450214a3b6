from tests.factories.conversations import create_private_conversation
from tests.factories.messages import (
    create_message,
    create_messages,
    fetch_conversation,
    fetch_history,
)
from tests.factories.users import connect_socket, create_client, create_user


def patch_settings(conversation, user, **settings):
    return (
        create_client(user)
        .patch(f"/conversations/{conversation.id}/settings", json=settings)
        .json
    )


def clear_history(conversation, user, **query):
    return (
        create_client(user)
        .delete(f"/conversations/{conversation.id}", query_string=query)
        .json
    )


def test_update_keeps_omitted_settings_and_raises_the_settings_revision():
    user = create_user()
    conversation = create_private_conversation(user, create_user())
    previous = patch_settings(conversation, user, pinned=True, muted=True)

    patch_settings(conversation, user, archived=True)

    [state] = create_client(user).get("/sync").json["items"]
    assert (bool(state["pinnedAt"]), state["muted"], state["archived"]) == (
        True,
        True,
        True,
    )
    assert state["settingsRevision"] > previous["settingsRevision"]


def test_settings_and_clearing_are_invisible_to_the_peer():
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)
    create_message(conversation, peer)
    expected = fetch_conversation(conversation, peer)
    user_socket, peer_socket = connect_socket(user), connect_socket(peer)

    patch_settings(conversation, user, muted=True)
    clear_history(conversation, user)

    assert fetch_conversation(conversation, peer) == expected
    assert peer_socket.list_events("conversation:changed") == []
    assert len(user_socket.list_events("conversation:changed")) == 2


def test_clearing_empties_unpins_and_unarchives_the_conversation():
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)
    create_message(conversation, peer)
    patch_settings(conversation, user, pinned=True, archived=True)

    summary = clear_history(conversation, user)

    expected = {
        "lastMessage": None,
        "unreadCount": 0,
        "pinnedAt": None,
        "archived": False,
    }
    assert summary.items() >= expected.items()


def test_clearing_keeps_messages_that_the_user_has_not_seen():
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)
    create_messages(conversation, peer, 3)

    clear_history(conversation, user, throughSequence=2)

    assert [message["sequence"] for message in fetch_history(conversation, user)] == [3]


def test_clearing_neither_hides_future_messages_nor_restores_cleared_ones():
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)
    create_message(conversation, peer)

    clear_history(conversation, user, throughSequence=99)
    summary = clear_history(conversation, user, throughSequence=0)

    assert summary["firstVisibleSequence"] == 2
