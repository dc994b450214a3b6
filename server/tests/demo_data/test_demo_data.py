import phonenumbers

from dev.demo_data import load_demo_data
from dev.demo_data.users import AUTOMATED_PROFILE, TEST_LOGIN_PROFILES
from linnet.users.queries import find_user_by_phone
from tests.factories.users import create_client, create_user

PROFILES = [*TEST_LOGIN_PROFILES, AUTOMATED_PROFILE]


def test_repeated_loading_changes_nothing():
    load_demo_data()
    client = create_client(find_user_by_phone(TEST_LOGIN_PROFILES[0].phone))
    conversations = client.get("/conversations").json["items"]

    load_demo_data()

    assert {conversation["type"] for conversation in conversations} == {
        "private",
        "group",
    }
    assert client.get("/conversations").json["items"] == conversations


def test_every_demo_user_is_found_by_pin():
    load_demo_data()
    client = create_client(create_user())

    handles = [
        client.get(f"/users/by-pin/{profile.pin}").json["handle"]
        for profile in PROFILES
    ]

    assert handles == [profile.handle for profile in PROFILES]


def test_every_demo_phone_number_is_valid():
    numbers = [phonenumbers.parse(profile.phone) for profile in PROFILES]

    assert all(map(phonenumbers.is_valid_number, numbers))
