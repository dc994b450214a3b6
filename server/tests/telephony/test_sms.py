import re

import pytest

from tests.factories.auth import post_code_request, verify_code
from tests.factories.credit import create_funded_user, list_entries
from tests.factories.rates import MOBILE_PHONE, create_rate
from tests.factories.sms import get_sms_status, send_sms
from tests.polling import wait_until


@pytest.fixture
def sender():
    create_rate(sms_cents=10)
    return create_funded_user(100)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("x" * 152 + "€ [Déjà vu] @ £5 & 100% " + "y" * 140, id="gsm"),
        pytest.param("سأتصل بك هذا المساء. " * 7 + "مع السلامة", id="arabic"),
        pytest.param("🐦" * 67, id="emoji"),
    ],
)
def test_multipart_text_arrives_intact_in_the_charged_segments(
    sender, list_received_segments, body
):
    sms = send_sms(sender, body=body)

    wait_until(lambda: get_sms_status(sender, sms) == "delivered")
    segments = sorted(list_received_segments(), key=lambda segment: segment["header"])
    reference = segments[0]["header"][2]
    assert [segment["header"] for segment in segments] == [
        [0, 3, reference, 3, position] for position in (1, 2, 3)
    ]
    assert "".join(segment["text"] for segment in segments) == body
    assert list_entries(sender) == [("purchase", 100), ("sms", -30)]


def test_full_single_segment_comes_from_the_senders_number(
    sender, list_received_segments
):
    sms = send_sms(sender, body="x" * 160)

    wait_until(lambda: get_sms_status(sender, sms) == "delivered")
    assert list_received_segments() == [
        {
            "sender": sender.phone.removeprefix("+"),
            "recipient": MOBILE_PHONE.removeprefix("+"),
            "header": None,
            "text": "x" * 160,
        }
    ]


@pytest.mark.parametrize("failure_keyword", ["REJECT", "UNDELIVERABLE"])
def test_failed_second_segment_refunds_the_sms(sender, failure_keyword):
    sms = send_sms(sender, body="x" * 160 + failure_keyword)

    wait_until(lambda: get_sms_status(sender, sms) == "failed")
    assert list_entries(sender) == [("purchase", 100), ("sms", -20), ("refund", 20)]


def test_sign_in_code_that_the_carrier_receives_is_accepted(list_received_segments):
    post_code_request(language="ar")

    [segment] = wait_until(list_received_segments)
    assert segment["sender"] == "Linnet"
    assert (
        verify_code(re.search("[0-9]{6}", segment["text"]).group()).status_code == 200
    )
