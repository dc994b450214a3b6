from contextlib import suppress
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from linnet.config import get_settings
from linnet.credit import reservations
from linnet.credit.queries import get_balance_cents
from linnet.errors import ApiError, ErrorCode
from linnet.transactions import commit_transaction
from tests.concurrency import run_concurrently
from tests.factories.credit import add_credit, create_funded_user, list_entries
from tests.factories.rates import MOBILE_PHONE, create_rate
from tests.factories.sms import build_sms_request, send_sms
from tests.factories.users import create_client, create_user


def reserve_minutes(user_id, minute_count, rate_cents=10):
    participant_id = uuid4()
    reservations.open_reservation(
        participant_id=participant_id,
        user_id=user_id,
        phone=MOBILE_PHONE,
        rate_cents=rate_cents,
    )
    reservations.extend_reservation(participant_id, minute_count)
    commit_transaction()
    return participant_id


def settle_call(participant_id, duration_seconds):
    cost_cents = reservations.settle_reservation(participant_id, duration_seconds)
    commit_transaction()
    return cost_cents


def expect_error(code):
    return pytest.raises(ApiError, check=lambda error: error.code is code)


@pytest.mark.parametrize(
    ("duration_seconds", "expected_cents"),
    [(0, 0), (0.2, 10), (60, 10), (61, 20), (125, 20)],
)
def test_started_minutes_are_charged_up_to_the_reservation(
    duration_seconds, expected_cents
):
    user = create_funded_user(25)

    settle_call(reserve_minutes(user.id, 2), duration_seconds)

    assert get_balance_cents(user.id) == 25 - expected_cents


def test_repeated_settlement_charges_once():
    user = create_funded_user(100)
    participant_id = reserve_minutes(user.id, 3)

    costs_cents = [settle_call(participant_id, 61), settle_call(participant_id, 170)]

    assert costs_cents == [20, 20]
    assert list_entries(user) == [("purchase", 100), ("call", -20)]


def test_settlement_releases_the_unused_minutes():
    user = create_funded_user(30)

    settle_call(reserve_minutes(user.id, 3), 5)

    assert reservations.count_reservable_minutes(user.id, rate_cents=10) == 2


def test_extension_past_the_balance_is_refused():
    participant_id = reserve_minutes(create_funded_user(25).id, 2)

    with expect_error(ErrorCode.INSUFFICIENT_CREDIT):
        reservations.extend_reservation(participant_id, 3)


def test_purchase_during_a_call_allows_an_extension():
    user = create_funded_user(25)
    participant_id = reserve_minutes(user.id, 2)

    add_credit(user, 5)
    reservations.extend_reservation(participant_id, 3)

    assert settle_call(participant_id, 180) == 30


def test_only_one_of_a_concurrent_call_and_sms_gets_the_last_credit(app):
    create_rate(sms_cents=10)
    user = create_funded_user(10)

    def start_call(user_id):
        with app.app_context(), suppress(ApiError):
            return reserve_minutes(user_id, 1)

    participant_id, sms_response = run_concurrently(
        [
            partial(start_call, user.id),
            partial(create_client(user).post, "/sms", json=build_sms_request()),
        ]
    )

    assert (participant_id is not None) != (sms_response.status_code == 200)


def test_free_call_is_allowed_with_a_negative_balance():
    user = create_funded_user(-499)

    assert settle_call(reserve_minutes(user.id, 5, rate_cents=0), 300) == 0


def test_free_minute_limit_counts_used_and_reserved_minutes(monkeypatch):
    monkeypatch.setattr(get_settings(), "daily_free_minute_limit", 3)
    user = create_user()
    settle_call(reserve_minutes(user.id, 2, rate_cents=0), 61)
    participant_id = reserve_minutes(user.id, 1, rate_cents=0)

    with expect_error(ErrorCode.DAILY_FREE_LIMIT_REACHED):
        reservations.extend_reservation(participant_id, 2)


def test_spending_limit_counts_charges_and_reservations(monkeypatch):
    monkeypatch.setattr(get_settings(), "daily_spending_limit_cents", 25)
    create_rate(sms_cents=10)
    user = create_funded_user(100)
    send_sms(user)
    reserve_minutes(user.id, 1)

    assert send_sms(user)["error"]["code"] == "daily_spending_limit_reached"


def test_spending_limit_ignores_charges_older_than_a_day(monkeypatch, time_machine):
    monkeypatch.setattr(get_settings(), "daily_spending_limit_cents", 20)
    user = create_funded_user(100)
    settle_call(reserve_minutes(user.id, 2), 120)

    time_machine.move_to(timedelta(hours=24))

    assert reservations.count_reservable_minutes(user.id, rate_cents=10) == 2
