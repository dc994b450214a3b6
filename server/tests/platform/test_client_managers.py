import pytest

from linnet.realtime.client_managers import IndexedClientManager

NAMESPACE = "/"


@pytest.fixture
def manager(app):
    manager = IndexedClientManager()
    manager.set_server(app.extensions["socketio"].server)
    return manager


def connect_to_room(manager, transport_id, room):
    socket_id = manager.connect(transport_id, NAMESPACE)
    manager.enter_room(socket_id, NAMESPACE, room)
    return socket_id


def test_disconnection_of_the_last_socket_leaves_no_room(manager):
    socket_id = connect_to_room(manager, "first", "room")

    manager.disconnect(socket_id, NAMESPACE)

    assert manager.rooms == {}


def test_disconnection_keeps_the_other_sockets_of_a_room(manager):
    first_id = connect_to_room(manager, "first", "room")
    second_id = connect_to_room(manager, "second", "room")

    manager.disconnect(first_id, NAMESPACE)

    assert list(manager.get_participants(NAMESPACE, "room")) == [(second_id, "second")]


def test_refused_socket_is_no_longer_pending(manager):
    socket_id = manager.pre_connect("first", NAMESPACE)

    manager.disconnect(socket_id, NAMESPACE)

    assert socket_id not in manager.pending_connect[NAMESPACE]


def test_disconnected_socket_is_no_longer_pending(manager):
    socket_id = connect_to_room(manager, "first", "room")
    manager.pre_disconnect(socket_id, NAMESPACE)

    manager.disconnect(socket_id, NAMESPACE)

    assert not manager.is_pre_disconnected(socket_id, NAMESPACE)
