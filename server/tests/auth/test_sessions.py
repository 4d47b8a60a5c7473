from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select

from tests.support.accounts import get_email, get_session_status, open_second_session, send_login
from tests.support.client import ApiClient, get_error
from tests.support.factories import PASSWORD, create_member, generate_email
from tillstead.auth import passwords
from tillstead.auth.expiry import purge_expired_auth_rows
from tillstead.auth.models import AuthSession
from tillstead.core.database import begin_transaction

INVALID_TOKEN = (401, "invalid_token", None)
OTHER_KEY = jwt.Key.load("0123456789abcdef" * 4, "HS256")


def test_login_returns_a_token_for_the_member(admin):
    session = open_second_session(admin).get("/auth/session")

    assert session["member"]["id"] == admin.member_id


def test_login_ignores_the_case_of_the_email(admin, anonymous):
    login = anonymous.post("/auth/login", email=get_email(admin).upper(), password=PASSWORD)

    assert login["member"]["id"] == admin.member_id


def test_login_is_refused_for_a_wrong_password(admin):
    assert get_error(send_login(admin, "wrong password")) == (401, "invalid_credentials", None)


def test_login_replies_alike_to_an_unknown_email_and_a_wrong_password(admin, anonymous):
    unknown = anonymous.send("POST", "/auth/login", email=generate_email(), password=PASSWORD)
    known = send_login(admin, "wrong password")

    assert (unknown.status_code, unknown.text) == (known.status_code, known.text)


def test_login_runs_bcrypt_at_the_configured_cost_for_an_unknown_email(anonymous, monkeypatch):
    checked_hashes = []
    monkeypatch.setattr(passwords.bcrypt, "checkpw", lambda _, value: checked_hashes.append(value))

    anonymous.send("POST", "/auth/login", email=generate_email(), password=PASSWORD)

    assert [value[:7] for value in checked_hashes] == [b"$2b$04$"]


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(PASSWORD, "member_inactive"), ("wrong password", "invalid_credentials")],
    ids=["correct", "wrong"],
)
def test_login_reveals_a_deactivation_only_with_the_password(admin, password, expected_code):
    employee = create_member(admin, "employee")
    admin.delete(f"/members/{employee.member_id}")

    assert get_error(send_login(employee, password)) == (401, expected_code, None)


def test_logout_revokes_only_its_own_token(admin):
    second_session = open_second_session(admin)

    admin.post("/auth/logout")

    assert (get_session_status(admin), get_session_status(second_session)) == (401, 200)


def test_request_without_a_token_is_refused(anonymous):
    assert get_error(anonymous.send("GET", "/auth/session")) == INVALID_TOKEN


@pytest.mark.parametrize(("key", "algorithm"), [(OTHER_KEY, "HS256"), (None, "none")])
def test_token_without_the_signature_of_the_server_is_refused(admin, key, algorithm):
    claims = jwt.decode(admin.login["token"], options={"verify_signature": False})
    client = ApiClient(admin.http, {"token": jwt.encode(claims, key, algorithm)})

    assert get_error(client.send("GET", "/auth/session")) == INVALID_TOKEN


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_ninety_days(admin, clock, day_count, expected_status):
    clock.shift(timedelta(days=day_count))

    assert get_session_status(admin) == expected_status


def test_purge_deletes_only_expired_sessions(admin, clock):
    clock.shift(timedelta(days=91))
    open_second_session(admin)

    purge_expired_auth_rows()

    with begin_transaction() as session:
        query = select(AuthSession.expires_at).filter_by(member_id=admin.member_id)
        assert [str(expiry.date()) for expiry in session.scalars(query)] == ["2027-09-12"]
