from tests.factories.blocks import create_block
from tests.factories.conversations import create_private_conversation
from tests.factories.users import connect_socket, create_user


def test_typing_reaches_only_the_other_members():
    user, peer = create_user(), create_user()
    conversation = create_private_conversation(user, peer)
    user_socket, peer_socket = connect_socket(user), connect_socket(peer)

    user_socket.emit("conversation:typing", {"conversationId": str(conversation.id)})

    [event] = peer_socket.list_events("conversation:typing")
    assert event["user"]["id"] == str(user.id)
    assert user_socket.list_events("conversation:typing") == []


def test_typing_does_not_reach_a_blocker():
    user, blocker = create_user(), create_user()
    conversation = create_private_conversation(user, blocker)
    create_block(blocker, user)
    blocker_socket = connect_socket(blocker)

    connect_socket(user).emit(
        "conversation:typing", {"conversationId": str(conversation.id)}
    )

    assert blocker_socket.list_events("conversation:typing") == []
