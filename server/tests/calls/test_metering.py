"""The payer has 100 cents, and the number costs 10 cents a minute."""

import pytest

from dev.fake_carrier_gateway import RING_SECONDS, FakeBridgeSession
from linnet.calls.pstn.bridge_reconciler import BridgeReconciler
from linnet.calls.queries import list_bridge_ids
from linnet.config import get_settings
from linnet.credit.queries import get_balance_cents
from tests.concurrency import run_concurrently
from tests.factories.credit import add_credit, list_entries
from tests.factories.rates import create_rate
from tests.factories.sms import build_sms_request


def get_leg(client, call_id):
    return client.http.get(f"/calls/{call_id}").json["peers"][0]["phoneLeg"]


@pytest.mark.parametrize(("seconds", "expected_cents"), [(1, 10), (60, 10), (61, 20)])
def test_each_started_minute_is_charged_once(
    payer, phone_call_id, advance_time, seconds, expected_cents
):
    advance_time(seconds)

    calls = [payer.end(phone_call_id), payer.end(phone_call_id)]

    assert [call["costCents"] for call in calls] == [expected_cents] * 2
    assert list_entries(payer.user) == [("purchase", 100), ("call", -expected_cents)]


def test_rate_change_does_not_affect_a_running_call(payer, phone_call_id, advance_time):
    create_rate(per_minute_cents=40)
    advance_time(61)

    assert payer.end(phone_call_id)["costCents"] == 20


@pytest.mark.parametrize("balance_cents", [25])
@pytest.mark.parametrize("steps", [(119, 1), (500,)], ids=["on time", "late"])
def test_call_ends_when_credit_is_exhausted(payer, phone_call_id, advance_time, steps):
    advance_time(*steps)

    leg = get_leg(payer, phone_call_id)
    assert payer.get_state(phone_call_id) == "ended"
    assert (leg["durationSeconds"], leg["cutoffCode"]) == (120, "insufficient_credit")
    assert get_balance_cents(payer.user.id) == 5


@pytest.mark.parametrize("balance_cents", [10])
def test_top_up_in_the_last_second_extends_the_call(payer, phone_call_id, advance_time):
    advance_time(59)

    add_credit(payer.user, 20)
    advance_time(1)

    assert payer.get_state(phone_call_id) == "active"
    assert get_leg(payer, phone_call_id)["maxDurationSeconds"] == 180


@pytest.mark.parametrize("balance_cents", [10])
def test_concurrent_call_and_sms_cannot_spend_the_same_credit(payer):
    http = payer.http
    request = build_sms_request()

    results = run_concurrently(
        [payer.dial, lambda: http.post("/sms", json=request).json]
    )

    codes = {result.get("error", {}).get("code") for result in results}
    assert codes == {None, "insufficient_credit"}


def test_time_without_a_controller_is_not_charged(
    payer, phone_call_id, advance_time, time_machine
):
    advance_time(58)

    time_machine.shift(30)

    assert payer.end(phone_call_id)["costCents"] == 10


def test_leg_ends_when_the_payer_stays_disconnected(payer, phone_call_id, advance_time):
    payer.socket.disconnect()

    advance_time(31, 1)

    assert payer.list_history()[0]["state"] == "failed"
    assert get_balance_cents(payer.user.id) == 90


@pytest.mark.parametrize(
    ("is_held", "expected"), [(False, ("failed", 10)), (True, ("on_hold", 20))]
)
def test_lost_audio_ends_the_call_and_is_not_charged_unless_held(
    payer, phone_call_id, time_machine, monkeypatch, is_held, expected
):
    reconciler = BridgeReconciler(list_bridge_ids()[0], on_change=lambda: None)
    payer.hold(phone_call_id, is_held)
    monkeypatch.setattr(FakeBridgeSession, "has_lost_audio", lambda *_: True)
    time_machine.shift(50)
    reconciler.reconcile_bridge()

    time_machine.shift(32)
    reconciler.reconcile_bridge()

    call = payer.http.get(f"/calls/{phone_call_id}").json
    assert (call["state"], call["costCents"]) == expected


def test_free_call_works_without_credit_until_the_daily_limit(
    caller, advance_time, monkeypatch
):
    monkeypatch.setattr(get_settings(), "daily_free_minute_limit", 2)
    create_rate(free=True)
    call_id = caller.dial()["id"]

    advance_time(0, RING_SECONDS, 120)

    assert get_leg(caller, call_id)["cutoffCode"] == "daily_free_limit_reached"
    assert caller.dial()["error"]["code"] == "daily_free_limit_reached"
    assert get_balance_cents(caller.user.id) == 0


def test_call_ends_at_the_daily_spending_limit(
    payer, phone_call_id, advance_time, monkeypatch
):
    monkeypatch.setattr(get_settings(), "daily_spending_limit_cents", 10)

    advance_time(60)

    assert get_leg(payer, phone_call_id)["cutoffCode"] == "daily_spending_limit_reached"
    assert get_balance_cents(payer.user.id) == 90
