from functools import partial

import pytest

from dev.fake_sms_gateway import list_sent_texts
from linnet.credit.queries import get_balance_cents
from linnet.sms.segmentation import SmsEncoding
from tests.concurrency import run_concurrently
from tests.factories.credit import create_funded_user
from tests.factories.rates import MOBILE_PHONE, create_rate
from tests.factories.sms import build_sms_request, get_sms_status, send_sms
from tests.factories.users import connect_socket, create_client


def test_two_segments_cost_twice_the_rate(sender):
    sms = send_sms(sender, body="x" * 200)

    assert (sms["segments"], sms["costCents"], sms["status"]) == (2, 20, "queued")
    assert get_balance_cents(sender.id) == 80


def test_national_number_is_resolved_and_the_sender_is_the_users_number(
    sender, sms_gateway
):
    send_sms(sender, to="0491 570 156", region="au")

    [segment] = sms_gateway.segments
    assert (segment.sender, segment.recipient) == (sender.phone, MOBILE_PHONE)


def test_every_segment_has_the_encoding_of_the_whole_text(sender, sms_gateway):
    send_sms(sender, body="x" * 70 + "🐦")

    assert [segment.encoding for segment in sms_gateway.segments] == [
        SmsEncoding.UCS_2
    ] * 2


def test_sms_to_a_destination_with_free_calls_is_charged(sender):
    create_rate(free=True, sms_cents=10)

    assert send_sms(sender)["costCents"] == 10


def test_balance_update_reaches_every_device(sender):
    sockets = [connect_socket(sender), connect_socket(sender)]

    send_sms(sender)

    assert [socket.list_events("balance:update") for socket in sockets] == [
        [{"balanceCents": 90}]
    ] * 2


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"body": "x" * 1531}, "sms_too_long"),
        ({"body": " "}, "invalid_request"),
        ({"to": "+19005550143"}, "premium_number"),
        ({"to": "+12025550143"}, "rate_unavailable"),
        ({"expectedCostCents": 9}, "price_changed"),
    ],
)
def test_refused_sms_is_neither_charged_nor_sent(
    sender, sms_gateway, fields, expected_code
):
    assert send_sms(sender, **fields)["error"]["code"] == expected_code
    assert (get_balance_cents(sender.id), sms_gateway.segments) == (100, [])


def test_sms_past_the_balance_is_refused_and_not_stored(sender):
    create_rate(sms_cents=101)

    assert send_sms(sender)["error"]["code"] == "insufficient_credit"
    assert create_client(sender).get("/sms").json["items"] == []


def test_concurrent_retries_send_and_charge_once(sender, sms_gateway):
    create_rate(sms_cents=100)
    request = build_sms_request()

    responses = run_concurrently(
        [partial(create_client(sender).post, "/sms", json=request) for _ in range(4)]
    )

    assert [response.json["id"] for response in responses] == [request["id"]] * 4
    assert (get_balance_cents(sender.id), len(sms_gateway.segments)) == (0, 1)


def test_id_of_another_users_sms_is_refused(sender):
    sms = send_sms(sender)

    response = send_sms(create_funded_user(100), id=sms["id"])

    assert response["error"]["code"] == "message_id_conflict"


def test_id_of_a_deleted_accounts_sms_is_refused(sender, sms_gateway):
    sms = send_sms(sender)
    create_client(sender).delete("/me")

    response = send_sms(create_funded_user(100), id=sms["id"])

    assert response["error"]["code"] == "message_id_conflict"
    assert len(sms_gateway.segments) == 1


def test_fake_gateway_delivers_a_multipart_sms_as_one_text():
    create_rate()
    user = create_funded_user(100)

    sms = send_sms(user, body="x" * 200)

    assert list_sent_texts(MOBILE_PHONE) == ["x" * 200]
    assert get_sms_status(user, sms) == "delivered"
