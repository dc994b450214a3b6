from typing import Literal, Protocol
from uuid import UUID

from linnet.schemas import Schema


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class IceConfiguration(Schema):
    ice_servers: list[IceServer]
    ice_transport_policy: Literal["all", "relay"]


class RelayGateway(Protocol):
    def create_ice_configuration(self, user_id: UUID) -> IceConfiguration:
        """Returns the configuration of the user's peer connections, without any I/O."""
