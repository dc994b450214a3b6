import re

import pytest

from tests.factories.users import create_client, create_user


def test_setting_a_name_completes_the_profile():
    client = create_client(create_user(is_profile_complete=False))

    client.patch("/me", json={"displayName": "  Ana  Ribeiro ", "handle": "Ana_R"})

    user = client.get("/me").json
    assert (user["displayName"], user["handle"]) == ("Ana Ribeiro", "ana_r")
    assert user["isProfileComplete"] is True


def test_update_keeps_omitted_fields():
    client = create_client(create_user(is_profile_complete=False))
    original_user = client.get("/me").json

    response = client.patch("/me", json={"language": "zh-Hant", "nearbyVisible": True})

    assert response.json == original_user | {
        "language": "zh-Hant",
        "nearbyVisible": True,
    }


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": ""},
        {"displayName": "a" * 41},
        {"displayName": "\u200b"},
        {"displayName": "a\0"},
        {"displayName": "a\ud800"},
        {"handle": "_ana"},
        {"handle": "ana\ud800"},
        {"language": "de"},
    ],
)
def test_invalid_update_is_rejected(changes):
    response = create_client(create_user()).patch("/me", json=changes)

    assert response.json["error"]["code"] == "invalid_request"


def test_taken_handle_is_rejected_in_any_letter_case_and_changes_nothing():
    create_user(handle="ana")
    client = create_client(create_user(display_name="Sam"))

    response = client.patch("/me", json={"displayName": "Ana", "handle": "ANA"})

    assert response.json["error"]["code"] == "handle_taken"
    assert client.get("/me").json["displayName"] == "Sam"


def test_regenerated_pin_replaces_the_previous_one():
    client = create_client(create_user(pin="K7MQ4XTD"))

    pin = client.post("/me/pin").json["pin"]

    assert re.fullmatch("[2-9A-HJ-NP-Z]{8}", pin)
    assert client.get(f"/users/by-pin/{pin}").status_code == 200
    assert client.get("/users/by-pin/K7MQ4XTD").status_code == 404
