"""Tests commit for real. Each registers a business of its own, which isolates it from the rest."""

import pytest
import time_machine
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import delete

from tests.support.client import ApiClient
from tests.support.database import configure_test_environment, create_migrated_database
from tests.support.factories import create_member, create_pos, create_product, register_business
from tests.support.smtp import run_smtp_server
from tillstead.core.database import begin_transaction
from tillstead.core.settings import get_settings
from tillstead.mail.models import QueuedMail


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


@pytest.fixture
def manager(admin):
    return create_member(admin, "manager")


@pytest.fixture
def other_manager(admin):
    """The manager of a second POS."""
    return create_member(admin, "manager", [create_pos(admin)["id"]])


@pytest.fixture
def agent(admin):
    return create_member(admin, "agent")


@pytest.fixture
def service(admin):
    return create_product(admin, "Delivery", kind="service")


@pytest.fixture
def override_settings(monkeypatch):
    def assign_settings(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return assign_settings


@pytest.fixture
def smtp_server(http, override_settings):
    """Configure mail delivery to a fake server. The outbox is shared, so it is emptied first."""
    with begin_transaction() as session:
        session.execute(delete(QueuedMail))
    with run_smtp_server() as server:
        host, port = server.server_address
        override_settings(
            smtp_host=host,
            smtp_port=port,
            smtp_security="none",
            smtp_username="mailer",
            smtp_password=SecretStr("smtp-password"),
            smtp_from="books@example.com",
        )
        yield server
