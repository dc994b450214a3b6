from pathlib import Path
from urllib.parse import urlsplit

from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from linnet.config import Settings

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
MAIL_PORT_OFFSET = 25


class DevSettings(Settings):
    """Local defaults, overridden by the repository's .env and by the environment."""

    model_config = SettingsConfigDict(
        env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore"
    )

    database_url: str = "postgresql:///linnet"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: SecretStr = SecretStr("development-secret-key-not-for-production")
    rate_limits_enabled: bool = False
    daily_spending_limit_cents: int | None = None
    daily_free_minute_limit: int | None = None
    log_level: str = "WARNING"
    server_port: int = 8000
    mail_server: str = "127.0.0.1"
    console_requires_https: bool = False
    media_directory: Path = REPOSITORY_DIRECTORY / "server/instance/media"

    def model_post_init(self, _context: object) -> None:
        # Tests and benchmarks have their own database, and so their own files.
        self.media_directory /= str(self.sqlalchemy_url.database)
        self.console_url = f"http://localhost:{self.server_port}/console"
        if "mail_port" not in self.model_fields_set:
            self.mail_port = self.server_port + MAIL_PORT_OFFSET


def create_isolated_settings(*, database_suffix: str, redis_offset: int) -> DevSettings:
    """Returns the developer's settings with another database and Redis number."""
    settings = DevSettings()
    url = settings.sqlalchemy_url
    database_url = url.set(database=f"{url.database}_{database_suffix}")
    redis_url = urlsplit(settings.redis_url)
    redis_number = int(redis_url.path.lstrip("/") or 0) + redis_offset
    return DevSettings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=redis_url._replace(path=f"/{redis_number}").geturl(),
    )
