from linnet.gateways import Gateways


def create_fake_gateways() -> Gateways:
    return Gateways()
