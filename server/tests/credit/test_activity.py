from unittest.mock import ANY

from tests.factories.credit import add_credit, create_funded_user
from tests.factories.rates import MOBILE_PHONE, create_rate
from tests.factories.sms import send_sms
from tests.factories.users import create_client, create_user


def test_new_user_has_no_credit_and_sees_no_other_users_entries():
    create_funded_user(100)
    client = create_client(create_user())

    assert client.get("/credit").json == {"balanceCents": 0, "usualPhone": None}
    assert client.get("/credit/entries").json["items"] == []


def test_sms_entry_states_its_destination_segments_and_rate():
    create_rate(sms_cents=7)
    user = create_funded_user(100)
    sms = send_sms(user, body="x" * 200)

    assert create_client(user).get("/credit/entries").json["items"][0] == {
        "id": ANY,
        "amountCents": -14,
        "reason": "sms",
        "refId": f"sms:{sms['id']}",
        "phone": MOBILE_PHONE,
        "rateCents": 7,
        "durationSeconds": None,
        "segments": 2,
        "createdAt": ANY,
    }


def test_usual_phone_is_the_most_frequent_destination():
    create_rate()
    user = create_funded_user(100)
    for phone in (MOBILE_PHONE, MOBILE_PHONE, "+61491570157"):
        send_sms(user, to=phone)

    assert create_client(user).get("/credit").json["usualPhone"] == MOBILE_PHONE


def test_entries_with_the_same_time_are_each_listed_once(monkeypatch, time_machine):
    monkeypatch.setattr("linnet.credit.routes.ENTRY_PAGE_SIZE", 2)
    time_machine.move_to("2030-01-01", tick=False)
    user = create_user()
    for credit_cents in (1, 2, 3):
        add_credit(user, credit_cents)
    client = create_client(user)

    first_page = client.get("/credit/entries").json
    last_page = client.get(f"/credit/entries?cursor={first_page['nextCursor']}").json

    entries = first_page["items"] + last_page["items"]
    assert sorted(entry["amountCents"] for entry in entries) == [1, 2, 3]
