from functools import partial
from random import Random

import pytest

from dev.fake_app_store_gateway import create_fake_receipt
from linnet.credit.queries import get_balance_cents
from linnet.gateways import get_gateways
from tests.concurrency import run_concurrently
from tests.factories.credit import create_funded_user
from tests.factories.rates import create_rate
from tests.factories.sms import build_report_url, build_sms_request
from tests.factories.users import connect_socket, create_client

INITIAL_CENTS = 900
PACK_CENTS = 499
SMS_CENTS = 300
ROUND_COUNT = 3
# Each SMS has its outcome as its text. A round costs more than the user can have.
ROUND_OUTCOMES = ["delivered", "failed"] * 4


def build_purchase_requests(user):
    body = {
        "store": "app_store",
        "receipt": create_fake_receipt(user_id=user.id, pack_id="credit_499"),
    }
    return [
        partial(create_client(user).post, "/purchases", json=body) for _ in range(2)
    ]


def build_send_requests(user):
    bodies = [build_sms_request(body=outcome) for outcome in ROUND_OUTCOMES]
    return [partial(create_client(user).post, "/sms", json=body) for body in bodies * 2]


def build_report_requests(app, segments):
    return [
        partial(app.test_client().get, build_report_url(segment.report_token, status))
        for segment in segments
        for status in ("sent", segment.text)
    ]


@pytest.mark.parametrize("seed", [1, 2])
def test_concurrent_purchases_sends_and_reports_keep_the_balance_exact(
    app, monkeypatch, seed
):
    random = Random(seed)
    segments = []
    monkeypatch.setattr(get_gateways().sms, "send_segment", segments.append)
    create_rate(sms_cents=SMS_CENTS)
    user = create_funded_user(INITIAL_CENTS)
    socket = connect_socket(user)

    responses = []
    for _ in range(ROUND_COUNT):
        requests = (
            build_purchase_requests(user)
            + build_send_requests(user)
            + build_report_requests(app, segments)
        )
        random.shuffle(requests)
        responses += run_concurrently(requests)
    responses += run_concurrently(build_report_requests(app, segments))

    delivered_count = [segment.text for segment in segments].count("delivered")
    assert {response.status_code for response in responses} == {200, 402}
    assert len({segment.report_token for segment in segments}) == len(segments)
    assert (
        min(event["balanceCents"] for event in socket.list_events("balance:update"))
        >= 0
    )
    assert (
        get_balance_cents(user.id)
        == INITIAL_CENTS + ROUND_COUNT * PACK_CENTS - delivered_count * SMS_CENTS
    )
