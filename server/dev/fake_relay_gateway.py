from uuid import UUID

from linnet.calls.relay_gateway import IceConfiguration


class FakeRelayGateway:
    """Has no relay: peers on one machine or local network connect directly."""

    def create_ice_configuration(self, user_id: UUID) -> IceConfiguration:
        return IceConfiguration(ice_servers=[], ice_transport_policy="all")
