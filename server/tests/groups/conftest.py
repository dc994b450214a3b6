import pytest

from tests.factories.groups import create_group
from tests.factories.users import create_user


@pytest.fixture
def admin():
    return create_user()


@pytest.fixture
def member():
    return create_user()


@pytest.fixture
def group(admin, member):
    return create_group(admin, [member])
