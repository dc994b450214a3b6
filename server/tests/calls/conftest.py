import pytest

from tests.factories.calls import CallClient


@pytest.fixture
def caller():
    return CallClient()


@pytest.fixture
def callee():
    return CallClient()


@pytest.fixture
def third_party():
    return CallClient()
