from datetime import timedelta
from functools import partial

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from flask import current_app

from dev.fake_app_store_gateway import create_fake_receipt
from linnet.credit.queries import get_balance_cents
from linnet.purchases.app_store_gateway import AppStoreSettings, StoreKitGateway
from tests.concurrency import run_concurrently
from tests.factories.app_store import (
    BUNDLE_ID,
    UNRELATED_OID,
    create_leaf_signer,
    create_receipt,
    create_signer,
    sign_payload,
)
from tests.factories.credit import list_entries
from tests.factories.rates import create_rate
from tests.factories.sms import send_sms
from tests.factories.users import create_client, create_user

ROOT = create_signer()
SIGNER = create_leaf_signer(ROOT)
UNTRUSTED_SIGNER = create_leaf_signer(create_signer())
INVALID_SIGNERS = {
    "other root": UNTRUSTED_SIGNER,
    "other key": SIGNER._replace(private_key=UNTRUSTED_SIGNER.private_key),
    "other leaf": UNTRUSTED_SIGNER._replace(
        chain=[UNTRUSTED_SIGNER.chain[0], *SIGNER.chain[1:]]
    ),
    "other intermediate": UNTRUSTED_SIGNER._replace(
        chain=[*UNTRUSTED_SIGNER.chain[:2], *ROOT.chain]
    ),
    "no chain": SIGNER._replace(chain=[]),
    "leaf without extension": create_leaf_signer(ROOT, leaf_oid=UNRELATED_OID),
    "intermediate without extension": create_leaf_signer(
        ROOT, intermediate_oid=UNRELATED_OID
    ),
}


@pytest.fixture(autouse=True)
def production_gateway(replace_gateways, tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(ROOT.chain[0].public_bytes(Encoding.DER))
    settings = AppStoreSettings(
        app_store_bundle_id=BUNDLE_ID, app_store_root_certificate_file=certificate_path
    )
    replace_gateways(app_store=StoreKitGateway(settings))


@pytest.fixture
def user():
    return create_user()


def submit_receipt(user, receipt):
    return (
        create_client(user)
        .post("/purchases", json={"store": "app_store", "receipt": receipt})
        .json
    )


def send_notification(notification_type, receipt, minute=0, signer=SIGNER):
    payload = {
        "notificationType": notification_type,
        "data": {"signedTransactionInfo": receipt},
    }
    return current_app.test_client().post(
        "/purchases/app-store-notifications",
        json={
            "signedPayload": sign_payload(signer, payload, timedelta(minutes=minute))
        },
    )


def test_credit_comes_from_the_pack_and_the_quantity(user):
    receipt = create_receipt(SIGNER, user, quantity=2, price=1)

    assert submit_receipt(user, receipt) == {"balanceCents": 1998}


def test_receipt_submitted_three_times_is_credited_once(user):
    body = {"store": "app_store", "receipt": create_receipt(SIGNER, user)}
    requests = [
        partial(create_client(user).post, "/purchases", json=body) for _ in range(3)
    ]

    responses = [*run_concurrently(requests[:2]), requests[2]()]

    assert [response.json for response in responses] == [{"balanceCents": 999}] * 3
    assert list_entries(user) == [("purchase", 999)]


@pytest.mark.parametrize("signer_name", INVALID_SIGNERS)
def test_forged_receipt_is_refused(user, signer_name):
    receipt = create_receipt(INVALID_SIGNERS[signer_name], user)

    assert submit_receipt(user, receipt)["error"]["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"bundleId": "com.example.other"}, "invalid_receipt"),
        ({"environment": "Sandbox"}, "invalid_receipt"),
        ({"productId": "credit_99999"}, "invalid_receipt"),
        ({"quantity": 0}, "invalid_receipt"),
        ({"appAccountToken": None}, "invalid_receipt"),
        ({"signedDate": 1_000_000_000_000}, "invalid_receipt"),
        ({"revocationDate": 1_800_000_000_000}, "purchase_refunded"),
    ],
)
def test_signed_but_unacceptable_receipt_is_refused(user, fields, expected_code):
    receipt = create_receipt(SIGNER, user, **fields)

    assert submit_receipt(user, receipt)["error"]["code"] == expected_code


@pytest.mark.parametrize("receipt", ["", "a.b.c", "é\0"])
def test_malformed_receipt_is_refused(user, receipt):
    assert submit_receipt(user, receipt)["error"]["code"] == "invalid_receipt"


def test_receipt_of_the_dev_store_is_refused(user):
    receipt = create_fake_receipt(user_id=user.id, pack_id="credit_999")

    assert submit_receipt(user, receipt)["error"]["code"] == "invalid_receipt"


def test_receipt_of_another_user_is_refused_and_stays_redeemable(user):
    receipt = create_receipt(SIGNER, user)

    assert (
        submit_receipt(create_user(), receipt)["error"]["code"]
        == "purchase_user_mismatch"
    )
    assert submit_receipt(user, receipt) == {"balanceCents": 999}


def test_receipt_that_was_refunded_before_its_upload_is_refused(user):
    receipt = create_receipt(SIGNER, user)

    send_notification("REFUND", receipt)

    assert submit_receipt(user, receipt)["error"]["code"] == "purchase_refunded"


def test_refund_of_spent_credit_leaves_a_negative_balance(user):
    create_rate(sms_cents=10)
    receipt = create_receipt(SIGNER, user)
    submit_receipt(user, receipt)
    send_sms(user)

    send_notification("REFUND", receipt)

    assert get_balance_cents(user.id) == -10
    assert send_sms(user)["error"]["code"] == "insufficient_credit"


@pytest.mark.parametrize(
    ("notifications", "expected_cents"),
    [
        ([("REFUND", 1), ("REFUND", 1), ("REFUND", 2)], 0),
        ([("REFUND", 1), ("REFUND_REVERSED", 2), ("REFUND_REVERSED", 3)], 999),
        ([("REFUND_REVERSED", 2), ("REFUND", 1)], 999),
        ([("REFUND", 1), ("REFUND_REVERSED", 2), ("REFUND", 3)], 0),
        ([("CONSUMPTION_REQUEST", 1)], 999),
    ],
)
def test_newest_notification_decides_the_balance(user, notifications, expected_cents):
    receipt = create_receipt(SIGNER, user)
    submit_receipt(user, receipt)

    responses = [
        send_notification(notification_type, receipt, minute)
        for notification_type, minute in notifications
    ]

    assert {response.status_code for response in responses} == {200}
    assert get_balance_cents(user.id) == expected_cents


def test_forged_notification_is_refused(user):
    receipt = create_receipt(SIGNER, user)
    submit_receipt(user, receipt)

    response = send_notification("REFUND", receipt, signer=UNTRUSTED_SIGNER)

    assert (response.status_code, get_balance_cents(user.id)) == (400, 999)
