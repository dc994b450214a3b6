import pytest

from linnet.config import get_settings
from tests.factories.users import create_client, create_user


@pytest.fixture(autouse=True)
def media_directory(app_context, monkeypatch, tmp_path):
    directory = tmp_path / "media"
    monkeypatch.setattr(get_settings(), "media_directory", directory)
    return directory


@pytest.fixture
def user():
    return create_user()


@pytest.fixture
def client(user):
    return create_client(user)
