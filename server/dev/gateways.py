from dev.fake_app_store_gateway import FakeAppStoreGateway
from dev.fake_relay_gateway import FakeRelayGateway
from dev.fake_sms_gateway import FakeSmsGateway
from linnet.gateways import Gateways


def create_fake_gateways() -> Gateways:
    return Gateways(
        sms=FakeSmsGateway(),
        app_store=FakeAppStoreGateway(),
        google_play=None,
        relay=FakeRelayGateway(),
    )
