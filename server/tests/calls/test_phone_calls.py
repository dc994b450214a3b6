from functools import partial

import pytest
from sqlalchemy import select

from dev import fake_carrier_gateway as fake_carrier
from linnet.calls.models import Bridge
from linnet.calls.pstn.gateway import CarrierError
from linnet.extensions import db
from tests.factories.calls import CallClient, create_active_call
from tests.factories.credit import list_entries
from tests.factories.rates import MOBILE_PHONE, create_rate

PURCHASE = ("purchase", 100)


def list_carrier_legs():
    states = db.session.scalars(select(Bridge.gateway_state))
    sessions = map(fake_carrier.FakeBridgeSession.model_validate_json, states)
    return [leg for session in sessions for leg in session.legs.values()]


def raise_error(error, *_args, **_kwargs):
    raise error


def test_number_is_dialed_once_with_the_payers_caller_id(payer, advance_time):
    call = payer.dial()
    payer.dial(call_id=call["id"])

    advance_time(1)

    assert (call["kind"], call["state"]) == ("pstn", "ringing")
    assert call["participants"] == [payer.user_id, MOBILE_PHONE]
    assert [leg.caller_phone for leg in list_carrier_legs()] == [payer.user.phone]


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        (fake_carrier.BUSY_PHONE, "busy"),
        (fake_carrier.UNANSWERED_PHONE, "unanswered"),
        (fake_carrier.FAILING_PHONE, "failed"),
    ],
)
def test_unanswered_call_costs_nothing(payer, advance_time, phone, expected):
    call_id = payer.dial(phone)["id"]

    advance_time(0, fake_carrier.RING_SECONDS, 45, 1)

    assert payer.get_call(call_id)["ownParticipant"]["state"] == expected
    assert list_entries(payer.user) == [PURCHASE]
    assert list_carrier_legs() == []


@pytest.mark.parametrize(
    ("phone", "expected"),
    [
        ("+6112", "invalid_phone"),
        ("+19005550100", "premium_number"),
        ("911", "emergency_number"),
        ("+442079460000", "rate_unavailable"),
    ],
)
def test_uncallable_number_is_refused(payer, phone, expected):
    assert payer.dial(phone)["error"]["code"] == expected


def test_call_without_a_minute_of_credit_is_refused(caller):
    create_rate()

    assert caller.dial()["error"]["code"] == "insufficient_credit"
    assert caller.http.get("/calls/current").json["items"] == []


def test_call_at_another_rate_than_the_one_shown_is_refused(payer):
    assert payer.dial(expectedPerMinuteCents=9)["error"]["code"] == "price_changed"


def test_call_canceled_before_the_controller_runs_is_never_dialed(payer, advance_time):
    payer.end(payer.dial()["id"])

    advance_time(1)

    assert list_carrier_legs() == []


def test_tones_reach_the_number_in_order(payer, phone_call_id, advance_time):
    payer.socket.emit("call:tone", {"callId": phone_call_id, "digit": "1"})
    payer.socket.emit("call:tone", {"callId": phone_call_id, "digit": "#"})

    advance_time(0)

    assert list_carrier_legs()[0].tones == "1#"


def test_offer_to_the_bridge_is_answered(payer, advance_time):
    call = payer.dial()
    address = {"callId": call["id"], "peerId": call["bridgeId"]}
    payer.socket.emit(
        "call:signal", address | {"signal": {"type": "offer", "sdp": "v=0"}}
    )

    advance_time(0)

    assert payer.socket.list_events("call:signal") == [
        address | {"signal": {"type": "answer", "sdp": "v=0"}}
    ]


def test_controller_crash_while_dialing_fails_the_call(
    payer, advance_time, monkeypatch
):
    call_id = payer.dial()["id"]
    monkeypatch.setattr(
        fake_carrier.FakeBridgeSession, "dial_number", partial(raise_error, SystemExit)
    )
    with pytest.raises(SystemExit):
        advance_time(0)

    advance_time(1)

    assert payer.get_state(call_id) == "failed"


def test_gateway_outage_charges_only_the_confirmed_time(
    payer, phone_call_id, advance_time, monkeypatch
):
    advance_time(59)
    monkeypatch.setattr(
        fake_carrier.FakeCarrierGateway,
        "open_session",
        partial(raise_error, CarrierError),
    )

    advance_time(20, 1)

    assert payer.get_state(phone_call_id) == "failed"
    assert list_entries(payer.user) == [PURCHASE, ("call", -10)]


def test_other_user_does_not_learn_an_added_number(payer, callee):
    call_id = create_active_call(payer, callee)

    call = payer.dial(call_id=call_id)

    assert callee.get_call(call_id)["bridgeId"] == call["bridgeId"]
    assert MOBILE_PHONE not in str(callee.socket.list_events("call:state"))


def test_number_counts_toward_the_participant_limit(payer, callee):
    call_id = create_active_call(payer, callee)
    payer.dial(call_id=call_id)

    assert callee.invite(CallClient(), call_id)["error"]["code"] == "call_full"


def test_leg_ends_when_its_payer_leaves(payer, callee, advance_time):
    call_id = create_active_call(callee, payer)
    payer.dial(call_id=call_id)
    advance_time(0, fake_carrier.RING_SECONDS, 30)

    payer.end(call_id)

    assert callee.get_state(call_id) == "ended"
    assert list_entries(payer.user) == [PURCHASE, ("call", -10)]
    assert list_entries(callee.user) == []


def test_users_return_to_the_mesh_when_the_number_hangs_up(payer, callee, advance_time):
    call_id = create_active_call(payer, callee)
    payer.dial(fake_carrier.HANG_UP_PHONE, call_id)

    advance_time(0, fake_carrier.RING_SECONDS, 14, 1)

    call = payer.get_call(call_id)
    assert (call["state"], call["bridgeId"], call["costCents"]) == ("active", None, 10)
