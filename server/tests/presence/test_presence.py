from datetime import timedelta
from unittest.mock import Mock

import time_machine
from redis import RedisError

from linnet.clock import get_current_time
from linnet.presence import leases
from linnet.presence.socket_handlers import renew_local_leases
from tests.factories.blocks import create_block
from tests.factories.friends import create_friend_request
from tests.factories.groups import create_friends
from tests.factories.users import connect_socket, create_client, create_user


def list_online_ids(user):
    return create_client(user).get("/presence").json["onlineUserIds"]


def test_friend_is_notified_of_connection_and_disconnection():
    user = create_user()
    [friend] = create_friends(user, 1)
    socket = connect_socket(user)

    connect_socket(friend).disconnect()

    assert socket.list_events("presence:changed") == [
        {"userId": str(friend.id), "isOnline": is_online} for is_online in (True, False)
    ]
    assert list_online_ids(user) == []


def test_user_stays_online_while_another_device_is_connected():
    user = create_user()
    [friend] = create_friends(user, 1)
    socket = connect_socket(user)
    connect_socket(friend)

    connect_socket(friend).disconnect()

    assert socket.list_events("presence:changed")[-1]["isOnline"]
    assert list_online_ids(user) == [str(friend.id)]


def test_only_friends_see_presence():
    user, request_recipient = create_user(), create_user()
    [blocker] = create_friends(user, 1)
    create_block(blocker, user)
    create_friend_request(user, request_recipient)
    socket = connect_socket(user)

    connect_socket(request_recipient)
    connect_socket(blocker)

    assert socket.list_events("presence:changed") == []
    assert list_online_ids(user) == []


def test_presence_expires_unless_its_process_renews_it():
    user = create_user()
    [friend] = create_friends(user, 1)
    connect_socket(friend)

    with time_machine.travel(
        get_current_time() + leases.LEASE_DURATION + timedelta(seconds=1)
    ):
        ids_before_renewal = list_online_ids(user)
        renew_local_leases()
        ids_after_renewal = list_online_ids(user)

    assert (ids_before_renewal, ids_after_renewal) == ([], [str(friend.id)])


def test_socket_connects_while_redis_is_down(monkeypatch):
    monkeypatch.setattr(leases, "get_redis", Mock(side_effect=RedisError))

    assert connect_socket(create_user()).is_connected
