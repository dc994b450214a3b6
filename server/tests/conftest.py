import flask_migrate
import hypothesis
import pytest

from dev.databases import create_database_if_absent, drop_database
from dev.gateways import create_fake_gateways
from linnet.app import create_app
from linnet.config import get_settings
from linnet.extensions import db, get_redis
from linnet.realtime.client_managers import LocalClientManager
from linnet.task_queue import celery
from tests.clients import HttpClient, SocketClient
from tests.settings import create_test_settings

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    settings = create_test_settings()
    settings.media_directory = tmp_path_factory.mktemp("media")
    drop_database(settings.sqlalchemy_url)
    create_database_if_absent(settings.sqlalchemy_url)
    app = create_app(
        settings, create_fake_gateways(), client_manager=LocalClientManager()
    )
    app.test_client_class = HttpClient
    celery.conf.task_always_eager = True
    app.extensions["mail"].suppress = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    """Runs each test in an app context, with empty PostgreSQL tables and Redis."""
    with app.app_context():
        get_redis().flushdb()
        yield
        db.session.rollback()
        SocketClient.disconnect_all()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def rate_limits(app_context, monkeypatch):
    """Enables the rate limits, which other tests run without."""
    monkeypatch.setattr(get_settings(), "rate_limits_enabled", True)
