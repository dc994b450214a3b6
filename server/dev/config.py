from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from linnet.config import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]


class DevSettings(Settings):
    """Local defaults, overridden by the repository's .env and by the environment."""

    model_config = SettingsConfigDict(
        env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore"
    )

    database_url: str = "postgresql:///linnet"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    rate_limits_enabled: bool = False
    log_level: str = "WARNING"
    server_port: int = 8000
