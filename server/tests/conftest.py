"""Tests commit for real. Each registers a business of its own, which isolates it from the rest."""

import pytest
import time_machine
from fastapi.testclient import TestClient

from tests.support.client import ApiClient
from tests.support.database import configure_test_environment, create_migrated_database
from tests.support.factories import register_business


def pytest_configure():
    configure_test_environment()


@pytest.fixture(scope="session")
def http():
    # The application reads its settings on import, which must follow pytest_configure.
    from tillstead.main import app

    with create_migrated_database(), TestClient(app) as client:
        yield client


@pytest.fixture(autouse=True)
def clock():
    """Start each test on Monday 2027-03-15 at 12:00 UTC. `move_to` and `shift` change the time."""
    with time_machine.travel("2027-03-15T12:00:00+00:00") as traveller:
        yield traveller


@pytest.fixture
def anonymous(http):
    return ApiClient(http)


@pytest.fixture
def admin(http):
    return register_business(http)


@pytest.fixture
def other_admin(http):
    return register_business(http)
