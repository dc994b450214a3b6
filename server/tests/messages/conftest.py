import pytest

from tests.factories.conversations import create_private_conversation
from tests.factories.users import create_user


@pytest.fixture
def sender():
    return create_user()


@pytest.fixture
def recipient():
    return create_user()


@pytest.fixture
def conversation(sender, recipient):
    return create_private_conversation(sender, recipient)
