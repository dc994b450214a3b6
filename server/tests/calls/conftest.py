import pytest

from dev.fake_carrier_gateway import RING_SECONDS
from linnet.calls.controller import reconcile_calls
from linnet.calls.deadlines import record_heartbeat
from linnet.calls.pstn.bridge_reconciler import BridgeReconciler
from linnet.calls.queries import list_bridge_ids
from linnet.clock import get_current_time
from linnet.extensions import db
from tests.factories.calls import CallClient
from tests.factories.credit import create_funded_user
from tests.factories.rates import create_rate


@pytest.fixture
def caller():
    return CallClient()


@pytest.fixture
def callee():
    return CallClient()


@pytest.fixture
def third_party():
    return CallClient()


@pytest.fixture
def balance_cents():
    return 100


@pytest.fixture
def payer(balance_cents):
    create_rate()
    return CallClient(create_funded_user(balance_cents))


@pytest.fixture
def advance_time(time_machine):
    """After each step, runs the heartbeat and a newly started controller."""
    time_machine.move_to(get_current_time(), tick=False)

    def advance_time(*steps_seconds):
        for seconds in steps_seconds:
            time_machine.shift(seconds)
            record_heartbeat()
            reconcile_calls()
            for bridge_id in list_bridge_ids():
                BridgeReconciler(bridge_id, on_change=lambda: None).reconcile_bridge()
            db.session.commit()

    return advance_time


@pytest.fixture
def phone_call_id(payer, advance_time):
    """A call from the payer to a number that has just answered."""
    call_id = payer.dial()["id"]
    advance_time(0, RING_SECONDS)
    return call_id
