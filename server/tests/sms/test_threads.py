from tests.factories.rates import MOBILE_PHONE
from tests.factories.sms import send_sms
from tests.factories.users import create_client, create_user

OTHER_PHONE = "+61491570157"


def list_bodies(page):
    return [record["body"] for record in page["items"]]


def test_threads_list_the_latest_sms_to_each_number(sender):
    send_sms(sender, body="first")
    send_sms(sender, body="second", to=OTHER_PHONE)
    send_sms(sender, body="third")

    assert list_bodies(create_client(sender).get("/sms/threads").json) == [
        "third",
        "second",
    ]


def test_thread_is_paged_newest_first(sender, monkeypatch):
    monkeypatch.setattr("linnet.sms.queries.RECORD_PAGE_SIZE", 2)
    for body in ("first", "second", "third"):
        send_sms(sender, body=body)
    send_sms(sender, to=OTHER_PHONE)
    client = create_client(sender)

    first_page = client.get("/sms", query_string={"to": MOBILE_PHONE}).json
    last_page = client.get(
        "/sms", query_string={"to": MOBILE_PHONE, "cursor": first_page["nextCursor"]}
    ).json

    assert (list_bodies(first_page), list_bodies(last_page)) == (
        ["third", "second"],
        ["first"],
    )


def test_another_user_cannot_read_an_sms(sender):
    sms = send_sms(sender)
    client = create_client(create_user())

    assert client.get(f"/sms/{sms['id']}").status_code == 404
    assert client.get("/sms").json["items"] == []
    assert client.get("/sms/threads").json["items"] == []
