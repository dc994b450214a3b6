from linnet.realtime import connections
from tests.factories.users import connect_socket, create_user


def test_batches_cover_every_connection(monkeypatch):
    monkeypatch.setattr(connections, "BATCH_SIZE", 2)
    for _ in range(3):
        connect_socket(create_user())

    first_batch, second_batch = connections.iterate_connection_batches()

    assert first_batch + second_batch == connections.list_local_connections()


def test_socket_that_closed_during_the_iteration_is_omitted(monkeypatch):
    monkeypatch.setattr(connections, "BATCH_SIZE", 1)
    sockets = [connect_socket(create_user()) for _ in range(2)]
    batches = connections.iterate_connection_batches()
    next(batches)

    sockets[1].disconnect()

    assert list(batches) == [[]]
