from linnet.realtime.publishing import ServerEvent, publish_event
from linnet.schemas import EmptyResponse
from linnet.transactions import commit_transaction
from tests.factories.users import connect_socket, create_user

TEST_EVENT = ServerEvent("test:event")


def test_event_reaches_every_device_of_the_user():
    user = create_user()
    sockets = [connect_socket(user), connect_socket(user)]

    publish_event(TEST_EVENT, EmptyResponse(), [user.id])
    commit_transaction()

    assert [socket.list_events("test:event") for socket in sockets] == [[{}], [{}]]


def test_event_is_not_sent_before_the_commit():
    user = create_user()
    socket = connect_socket(user)

    publish_event(TEST_EVENT, EmptyResponse(), [user.id])

    assert socket.list_events("test:event") == []


def test_event_without_recipients_is_not_broadcast():
    socket = connect_socket(create_user())

    publish_event(TEST_EVENT, EmptyResponse(), [])
    commit_transaction()

    assert socket.list_events("test:event") == []
