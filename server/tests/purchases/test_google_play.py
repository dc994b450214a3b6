import json
from threading import Thread
from uuid import UUID

import pytest
from werkzeug.serving import make_server

from linnet.purchases.google_play_gateway import (
    AndroidPublisherGateway,
    GooglePlaySettings,
)
from linnet.purchases.tasks import (
    poll_google_play_refunds,
    retry_google_play_consumption,
)
from tests.factories.credit import list_entries
from tests.factories.google_play import (
    PACKAGE_NAME,
    FakeGooglePlayApi,
    format_service_account,
)
from tests.factories.users import create_client, create_user

TOKEN = "abcdefgh.AO-J1Ox_example"


@pytest.fixture
def api(replace_gateways, tmp_path):
    api = FakeGooglePlayApi()
    server = make_server("127.0.0.1", 0, api.app)
    api_url = f"http://127.0.0.1:{server.server_port}"
    account_path = tmp_path / "service-account.json"
    account_path.write_text(format_service_account(api_url))
    settings = GooglePlaySettings(
        google_play_package_name=PACKAGE_NAME,
        google_play_service_account_file=account_path,
        google_play_api_url=api_url,
    )
    replace_gateways(google_play=AndroidPublisherGateway(settings))
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield api
    server.shutdown()


@pytest.fixture
def user():
    return create_user()


@pytest.fixture
def purchase(api, user):
    api.purchases["credit_499", TOKEN] = {
        "purchaseState": 0,
        "consumptionState": 0,
        "obfuscatedExternalAccountId": str(user.id),
    }
    return api.purchases["credit_499", TOKEN]


def submit_receipt(user, **fields):
    receipt = json.dumps({"productId": "credit_499", "purchaseToken": TOKEN} | fields)
    return (
        create_client(user)
        .post("/purchases", json={"store": "google_play", "receipt": receipt})
        .json
    )


def test_purchase_is_credited_once_and_consumed(user, purchase):
    responses = [submit_receipt(user), submit_receipt(user)]

    assert responses == [{"balanceCents": 499}] * 2
    assert purchase["consumptionState"] == 1


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"purchaseState": 1}, "purchase_refunded"),
        ({"purchaseState": 2}, "purchase_pending"),
        ({"purchaseType": 0}, "invalid_receipt"),
        ({"obfuscatedExternalAccountId": None}, "invalid_receipt"),
        ({"obfuscatedExternalAccountId": str(UUID(int=1))}, "purchase_user_mismatch"),
    ],
)
def test_unacceptable_purchase_is_neither_credited_nor_consumed(
    user, purchase, fields, expected_code
):
    purchase.update(fields)

    assert submit_receipt(user)["error"]["code"] == expected_code
    assert (list_entries(user), purchase["consumptionState"]) == ([], 0)


@pytest.mark.usefixtures("purchase")
@pytest.mark.parametrize(
    "fields",
    [
        {"purchaseToken": "unknown"},
        {"purchaseToken": f"{TOKEN}?copy=2"},
        {"purchaseToken": f"x/../{TOKEN}"},
        {"productId": "credit_1999"},
    ],
)
def test_altered_receipt_is_refused(user, fields):
    assert submit_receipt(user, **fields)["error"]["code"] == "invalid_receipt"


def test_store_outage_is_not_reported_as_an_invalid_receipt(api, user):
    api.failing_methods = {"GET"}

    assert submit_receipt(user)["error"]["code"] == "store_unavailable"


def test_store_without_configuration_is_unavailable(user):
    assert submit_receipt(user)["error"]["code"] == "store_unavailable"


def test_failed_consumption_is_retried(api, user, purchase):
    api.failing_methods = {"POST"}
    submit_receipt(user)
    api.failing_methods = set()

    retry_google_play_consumption.delay()

    assert purchase["consumptionState"] == 1


@pytest.mark.usefixtures("purchase")
def test_voided_purchase_on_a_later_page_is_revoked_once(api, user):
    submit_receipt(user)
    api.voided_tokens = ["other-token", TOKEN]

    poll_google_play_refunds.delay()
    poll_google_play_refunds.delay()

    assert list_entries(user) == [("purchase", 499), ("refund", -499)]
