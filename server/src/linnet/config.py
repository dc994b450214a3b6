"""Settings of every server process."""

from pathlib import Path

from flask import current_app
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class EnvironmentSettings(BaseSettings):
    """Each field reads the environment variable of its name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    # Every web and worker process needs the same directory.
    media_directory: Path = Path("/var/lib/linnet/media")
    database_pool_size: int = 10
    # Number of reverse proxies whose X-Forwarded-* headers are trusted.
    trusted_proxy_count: int = 0
    rate_limits_enabled: bool = True
    sign_in_sms_sender: str = "Linnet"
    # For each user, in any 24 hours.
    daily_spending_limit_cents: int | None = 5000
    daily_free_minute_limit: int | None = 120
    # The operator's relay to APNs and FCM.
    push_webhook_url: SecretStr | None = None
    log_level: str = "INFO"
    # The SMTP server that tells operators of new reports.
    mail_server: str = "localhost"
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_sender: str = "linnet@localhost"
    # The link in that mail, such as https://linnet.example/console.
    console_url: str | None = None
    console_requires_https: bool = True
    # Download links on the public channel page.
    app_store_url: str | None = None
    play_store_url: str | None = None
    # Published under /.well-known, so that https channel links open the app.
    apple_team_id: str | None = None
    android_certificate_fingerprint: str | None = None

    @property
    def sqlalchemy_url(self) -> URL:
        # SQLAlchemy maps the plain postgresql:// scheme to psycopg 3.
        return make_url(self.database_url).set(drivername="postgresql+psycopg2")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
