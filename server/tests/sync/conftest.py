import pytest

from tests.factories.conversations import create_private_conversation
from tests.factories.users import create_client, create_user


@pytest.fixture
def user():
    return create_user()


@pytest.fixture
def peer():
    return create_user()


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def conversation(user, peer):
    return create_private_conversation(user, peer)
