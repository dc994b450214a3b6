from urllib.parse import urlsplit

from dev.config import DevSettings


def create_test_settings():
    """Returns the developer's settings with another database and Redis number."""
    settings = DevSettings()
    url = settings.sqlalchemy_url
    database_url = url.set(database=f"{url.database}_test")
    redis_url = urlsplit(settings.redis_url)
    redis_number = int(redis_url.path.lstrip("/") or 0) + 1
    return DevSettings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_url=redis_url._replace(path=f"/{redis_number}").geturl(),
    )
