import pytest

from linnet.gateways import get_gateways
from tests.factories.credit import create_funded_user
from tests.factories.rates import create_rate


class RecordingSmsGateway:
    """Sends no delivery reports, and raises `errors` in order."""

    def __init__(self):
        self.segments = []
        self.errors = []

    def send_segment(self, segment):
        self.segments.append(segment)
        if self.errors:
            raise self.errors.pop(0)


@pytest.fixture
def sms_gateway(app_context, monkeypatch):
    gateway = RecordingSmsGateway()
    monkeypatch.setattr(get_gateways().sms, "send_segment", gateway.send_segment)
    return gateway


@pytest.fixture
def sender(sms_gateway):
    """A user with 100 cents, for whom a segment costs 10."""
    create_rate(sms_cents=10)
    return create_funded_user(100)
