import traceback
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tests.support.client import ApiClient, get_error
from tests.support.database import disconnect_test_database
from tests.support.factories import update_member
from tillstead.business import settings as business_settings
from tillstead.business.locking import lock_business
from tillstead.core import database
from tillstead.members.models import Member
from tillstead.staff.models import AttendanceRecord


@pytest.fixture
def short_statement_timeout(admin, override_settings, monkeypatch):
    override_settings(statement_timeout_ms=500)
    engine = database.get_engine.__wrapped__()
    monkeypatch.setattr(database, "get_engine", lambda: engine)
    yield
    engine.dispose()


def format_failure(statement):
    """Return the traceback that a process would log for the failing `statement`."""
    with pytest.raises(IntegrityError) as error, database.begin_transaction() as session:
        session.execute(statement)
    return "".join(traceback.format_exception(error.value))


@pytest.mark.parametrize("path", ["/health", "/business"])
def test_request_returns_503_while_the_database_is_unreachable(admin, path):
    with disconnect_test_database():
        response = admin.send("GET", path)

    assert get_error(response) == (503, "database_unavailable", None)


def test_first_request_after_a_database_outage_succeeds(admin):
    with disconnect_test_database():
        admin.send("PATCH", "/business", name="Unsaved name")

    assert admin.get("/business")["name"] == "Harbor Provisions"


def test_statement_timeout_has_its_own_code(admin, short_statement_timeout):
    with database.begin_transaction() as session:
        lock_business(session, UUID(admin.business_id), is_shared=False)
        response = admin.send("PATCH", "/business", name="Quay Stores")

    assert get_error(response) == (503, "statement_timeout", None)


def test_unexpected_exception_returns_the_error_shape_without_its_text(admin, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("internal state")

    monkeypatch.setattr(business_settings, "update_business", raise_error)
    client = ApiClient(TestClient(admin.http.app, raise_server_exceptions=False), admin.login)

    response = client.send("PATCH", "/business", name="Quay Stores")

    assert get_error(response) == (500, "server_error", None)
    assert "internal state" not in response.text


def test_unknown_route_returns_the_error_shape(anonymous):
    assert get_error(anonymous.send("GET", "/unknown")) == (404, "not_found", None)


@pytest.mark.parametrize("password", ["hunter2", "hunter2" * 20, ["hunter2"]])
def test_validation_error_omits_the_password(anonymous, password):
    response = anonymous.send("POST", "/auth/register", password=password)

    assert response.status_code == 422
    assert "hunter2" not in response.text


def test_validation_error_omits_the_coordinates(admin):
    response = admin.send("POST", "/attendance/clock-in", latitude=52.5163, longitude=213.3777)

    assert get_error(response) == (422, "validation_error", "longitude")
    assert "5163" not in response.text
    assert "3777" not in response.text


def test_validation_error_lists_at_most_fifty_fields(admin):
    response = admin.send("PATCH", "/business", **{f"field{index}": 1 for index in range(1000)})

    assert len(response.json()["details"]["errors"]) == 50


def test_database_error_text_omits_the_password_hash_of_the_row(admin):
    text = format_failure(update(Member).filter_by(id=admin.member_id).values(display_name=None))

    assert "violates not-null constraint" in text
    assert "$2b$" not in text


def test_database_error_text_omits_the_coordinates_of_the_row(admin):
    update_member(admin, admin, trackLocation=True)
    record = admin.post("/attendance/clock-in", latitude=52.5163, longitude=13.3777)

    text = format_failure(update(AttendanceRecord).filter_by(id=record["id"]).values(date=None))

    assert "52.5163" not in text
