from uuid import UUID

from linnet.calls.coturn_gateway import CoturnGateway, CoturnSettings

SETTINGS = CoturnSettings(
    turn_urls="turn:relay.example.com,turns:relay.example.com:443",
    turn_secret="secret",
)


def test_credential_is_the_hmac_of_the_expiry_and_user_id(time_machine):
    time_machine.move_to(1_800_000_000, tick=False)

    configuration = CoturnGateway(SETTINGS).create_ice_configuration(UUID(int=1))

    (server,) = configuration.ice_servers
    assert server.urls == ["turn:relay.example.com", "turns:relay.example.com:443"]
    assert server.username == "1800003600:00000000-0000-0000-0000-000000000001"
    assert server.credential == "P2r5/PxdfwKcjwE7B6dC6mnOh9g="


def test_every_call_is_relayed():
    configuration = CoturnGateway(SETTINGS).create_ice_configuration(UUID(int=1))

    assert configuration.ice_transport_policy == "relay"
