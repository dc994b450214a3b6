from datetime import timedelta
from unittest.mock import patch

import pytest
from celery.exceptions import OperationalError

from dev.fake_sms_gateway import list_sent_texts
from linnet.auth.tasks import send_sign_in_sms
from linnet.rate_limits import (
    CODE_ATTEMPTS_PER_ADDRESS,
    CODES_PER_ADDRESS,
    CODES_PER_PHONE,
)
from tests.factories.auth import PHONE, post_code_request, request_code, verify_code
from tests.factories.rate_limits import exhaust_rate_limit

pytestmark = pytest.mark.usefixtures("rate_limits")


def test_resend_within_a_minute_is_refused_and_keeps_the_code():
    code = request_code()

    response = post_code_request("+1 202 555 0143")

    assert response.json["error"]["code"] == "code_already_sent"
    assert 0 < int(response.headers["Retry-After"]) <= 60
    assert len(list_sent_texts(PHONE)) == 1
    assert verify_code(code).status_code == 200


def test_broker_outage_is_reported_and_does_not_start_the_resend_interval():
    with patch.object(send_sign_in_sms, "apply_async", side_effect=OperationalError):
        response = post_code_request()

    assert response.json["error"]["code"] == "server_busy"
    assert post_code_request().status_code == 200


def test_resend_after_a_minute_is_accepted(time_machine):
    request_code()
    time_machine.move_to(timedelta(seconds=60))

    assert post_code_request().status_code == 200


def test_second_device_gets_a_code_as_soon_as_the_first_has_signed_in():
    verify_code(request_code())

    assert post_code_request().status_code == 200


def test_request_past_the_limit_of_the_number_keeps_the_last_code(time_machine):
    code = request_code()
    exhaust_rate_limit(CODES_PER_PHONE, PHONE)
    time_machine.move_to(timedelta(seconds=60))

    assert post_code_request().json["error"]["code"] == "rate_limited"
    assert verify_code(code).status_code == 200


def test_code_requests_are_limited_per_address():
    exhaust_rate_limit(CODES_PER_ADDRESS, "127.0.0.1")

    assert post_code_request().json["error"]["code"] == "rate_limited"


@pytest.mark.parametrize(
    ("address", "expected_status"),
    [("2001:db8::ffff", 429), ("2001:db8:0:1::1", 200), ("::ffff:192.0.2.1", 429)],
)
def test_ipv6_addresses_of_one_subscriber_share_a_limit(
    anonymous_client, address, expected_status
):
    exhaust_rate_limit(CODES_PER_ADDRESS, "2001:db8::/64")
    exhaust_rate_limit(CODES_PER_ADDRESS, "192.0.2.1")

    response = anonymous_client.post(
        "/auth/code", json={"phone": PHONE}, environ_base={"REMOTE_ADDR": address}
    )

    assert response.status_code == expected_status


def test_code_attempts_are_limited_per_address():
    exhaust_rate_limit(CODE_ATTEMPTS_PER_ADDRESS, "127.0.0.1")

    assert verify_code(request_code()).json["error"]["code"] == "rate_limited"
