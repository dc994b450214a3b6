from datetime import timedelta

import pygeohash
import pytest

from linnet.discovery.tasks import erase_expired_locations
from linnet.extensions import db
from tests.factories.blocks import create_block
from tests.factories.users import connect_socket, create_client, create_user
from tests.query_counts import count_queries

LONDON = (51.5, -0.12)


def create_located_user(coordinates=LONDON, nearby_visible=True):
    user = create_user(nearby_visible=nearby_visible)
    connect_socket(user).emit(
        "presence:location", {"geohash": pygeohash.encode(*coordinates, precision=5)}
    )
    return user


def list_nearby(viewer):
    items = create_client(viewer).get("/nearby").json["items"]
    return [(item["user"]["handle"], item["distanceKm"]) for item in items]


def test_users_within_25_km_are_listed_nearest_first():
    create_located_user((51.8, -0.12))
    distant_user = create_located_user((51.7, -0.12))
    same_cell_user = create_located_user()

    assert list_nearby(create_located_user()) == [
        (same_cell_user.handle, 0),
        (distant_user.handle, 24),
    ]


@pytest.mark.parametrize(
    ("viewer_coordinates", "user_coordinates", "expected_km"),
    [
        pytest.param((0.01, 32.5), (-0.01, 32.5), 5, id="equator"),
        pytest.param((-16.8, 179.99), (-16.8, -179.99), 5, id="180th meridian"),
        pytest.param((51.48, -0.01), (51.48, 0.01), 3, id="prime meridian"),
        pytest.param((78.22, 15.6), (78.22, 16.5), 21, id="arctic"),
        pytest.param((-89.99, 0), (-89.99, 0), 0, id="pole"),
    ],
)
def test_search_is_correct_at_the_edges_of_the_grid(
    viewer_coordinates, user_coordinates, expected_km
):
    user = create_located_user(user_coordinates)

    assert list_nearby(create_located_user(viewer_coordinates)) == [
        (user.handle, expected_km)
    ]


def test_limit_keeps_the_nearest_users(monkeypatch):
    monkeypatch.setattr("linnet.discovery.nearby.MAX_NEARBY_USER_COUNT", 1)
    nearest_user = create_located_user()
    create_located_user((51.4, -0.12))

    assert list_nearby(create_located_user()) == [(nearest_user.handle, 0)]


def test_user_who_has_not_opted_in_neither_sees_nor_is_seen():
    hidden_user, visible_user = (
        create_located_user(nearby_visible=False),
        create_located_user(),
    )

    assert list_nearby(hidden_user) == list_nearby(visible_user) == []


def test_opting_out_erases_the_location():
    user = create_located_user()

    create_client(user).patch("/me", json={"nearbyVisible": False})

    assert (user.last_location, user.location_at) == (None, None)
    assert list_nearby(create_located_user()) == []


def test_block_hides_both_users():
    blocker, blocked = create_located_user(), create_located_user()

    create_block(blocker, blocked)

    assert list_nearby(blocker) == list_nearby(blocked) == []


def test_user_with_a_day_old_location_neither_sees_nor_is_seen(time_machine):
    stale_user = create_located_user()
    time_machine.move_to(timedelta(hours=24))

    assert list_nearby(create_located_user()) == list_nearby(stale_user) == []


def test_periodic_task_erases_only_expired_locations(time_machine):
    stale_user = create_located_user()
    time_machine.move_to(timedelta(hours=24))
    current_user = create_located_user()

    erase_expired_locations.delay()

    db.session.expire_all()
    assert (stale_user.last_location, current_user.last_location) == (None, "gcpuv")


@pytest.mark.parametrize(
    "payload",
    [
        {"geohash": "gcpu"},
        {"geohash": "gcpuvp"},
        {"geohash": "gcpua"},
        {"geohash": "gcpuv\n"},
        {"geohash": 12345},
        {"geohash": "gcpuv", "latitude": 51.5, "longitude": -0.12},
    ],
)
def test_anything_but_a_five_character_geohash_is_refused(payload):
    acknowledgement = connect_socket(create_user(nearby_visible=True)).emit(
        "presence:location", payload
    )

    assert acknowledgement["error"]["code"] == "invalid_request"


def test_query_count_does_not_grow_with_the_user_count():
    viewer, *_ = [create_located_user() for _ in range(5)]
    client = create_client(viewer)

    assert count_queries(lambda: client.get("/nearby")) == 3
