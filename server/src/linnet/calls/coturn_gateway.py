"""Time-limited credentials for a coturn server that runs with `use-auth-secret`."""

import base64
import hmac
from datetime import timedelta
from uuid import UUID

from pydantic import Field, SecretStr

from linnet.calls.relay_gateway import IceConfiguration, IceServer
from linnet.clock import get_current_time
from linnet.config import EnvironmentSettings

# An established call outlives its credential, and every call event carries a new one.
CREDENTIAL_LIFETIME = timedelta(hours=1)


class CoturnSettings(EnvironmentSettings):
    # Comma-separated turn: and turns: URLs.
    turn_urls: str = Field(pattern=r"^turns?:[^\s,]+(,turns?:[^\s,]+)*$")
    turn_secret: SecretStr


class CoturnGateway:
    def __init__(self, settings: CoturnSettings) -> None:
        self._urls = settings.turn_urls.split(",")
        self._secret = settings.turn_secret.get_secret_value().encode()

    def create_ice_configuration(self, user_id: UUID) -> IceConfiguration:
        expires_at = get_current_time() + CREDENTIAL_LIFETIME
        username = f"{int(expires_at.timestamp())}:{user_id}"
        signature = hmac.digest(self._secret, username.encode(), "sha1")
        server = IceServer(
            urls=self._urls,
            username=username,
            credential=base64.b64encode(signature).decode(),
        )
        # With only relay candidates, no user learns another's IP address.
        return IceConfiguration(ice_servers=[server], ice_transport_policy="relay")
