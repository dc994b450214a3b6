import os

from dev.fake_app_store_gateway import FakeAppStoreGateway
from dev.fake_carrier_gateway import FakeCarrierGateway
from dev.fake_relay_gateway import FakeRelayGateway
from dev.fake_sms_gateway import FakeSmsGateway
from linnet.calls.coturn_gateway import CoturnGateway, CoturnSettings
from linnet.calls.pstn.janus_gateway import JanusGateway, JanusSettings
from linnet.gateways import Gateways


def create_fake_gateways() -> Gateways:
    return Gateways(
        sms=FakeSmsGateway(),
        app_store=FakeAppStoreGateway(),
        google_play=None,
        # The telephony tests set these variables.
        relay=(
            CoturnGateway(CoturnSettings())
            if os.environ.get("TURN_URLS")
            else FakeRelayGateway()
        ),
        carrier=(
            JanusGateway(JanusSettings())
            if os.environ.get("JANUS_URL")
            else FakeCarrierGateway()
        ),
    )
