import subprocess
import sys
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support.accounts import NEW_BUSINESS, get_email, send_login
from tests.support.client import ApiClient, get_error, run_concurrently
from tests.support.factories import PASSWORD, generate_email
from tillstead.auth.rate_limits import normalize_address

ACCOUNT = {"email": "limited@example.com", "password": "correct horse", "displayName": "Sam Lee"}
BODIES_BY_GUEST_ROUTE = {
    "/auth/login": {"email": "unknown@example.com", "password": "wrong password"},
    "/auth/register": {**ACCOUNT, "business": NEW_BUSINESS},
    "/auth/invite/preview": {"code": "AAAA-BBBB-CCCC"},
    "/auth/invite/accept": {**ACCOUNT, "code": "AAAA-BBBB-CCCC"},
    "/auth/password-reset": {"email": "unknown@example.com"},
    "/auth/password-reset/confirm": {
        "email": "unknown@example.com",
        "code": "0000-0000",
        "password": "correct horse",
    },
}

FAILED_LOGINS_SCRIPT = """
import sys
import time_machine
from fastapi.testclient import TestClient
from tillstead.main import app

with time_machine.travel("2027-03-15T12:00:00+00:00"), TestClient(app) as http:
    for _ in range(3):
        http.post("/auth/login", json={"email": sys.argv[1], "password": "wrong password"})
"""


@pytest.fixture(autouse=True)
def account_limit(override_settings):
    override_settings(rate_limit_per_account=3)


def create_client_with_own_address(http):
    return ApiClient(TestClient(http.app, client=(uuid4().hex, 50000)))


def fail_logins(client, attempt_count):
    for _ in range(attempt_count):
        send_login(client, "wrong password")


def test_correct_password_is_refused_after_the_limit_of_failures(admin):
    fail_logins(admin, 3)

    assert get_error(send_login(admin)) == (429, "rate_limited", None)


def test_refusal_gives_the_remaining_time_of_the_window(admin, clock):
    fail_logins(admin, 3)
    clock.shift(timedelta(minutes=10))

    assert 240 < send_login(admin).json()["details"]["retryAfterSeconds"] <= 300


def test_login_succeeds_after_the_window(admin, clock):
    fail_logins(admin, 4)
    clock.shift(timedelta(minutes=15))

    assert send_login(admin).status_code == 200


def test_successful_login_resets_the_count(admin):
    fail_logins(admin, 2)
    send_login(admin)
    fail_logins(admin, 2)

    assert send_login(admin).status_code == 200


def test_limit_of_one_account_does_not_affect_another(admin, other_admin):
    fail_logins(admin, 4)

    assert send_login(other_admin).status_code == 200


def test_unknown_email_is_limited_like_an_account(anonymous):
    log_in = partial(anonymous.send, "POST", "/auth/login", email=generate_email())

    assert [log_in(password=PASSWORD).status_code for _ in range(4)] == [401, 401, 401, 429]


def test_concurrent_failures_do_not_exceed_the_limit(admin):
    responses = run_concurrently(*[partial(send_login, admin, "wrong password")] * 20)

    assert sorted(response.status_code for response in responses) == [401] * 3 + [429] * 17


def test_failures_in_another_process_count(admin):
    subprocess.run([sys.executable, "-c", FAILED_LOGINS_SCRIPT, get_email(admin)], check=True)

    assert send_login(admin).status_code == 429


def test_wrong_current_passwords_are_limited(admin):
    body = {"currentPassword": "wrong password", "newPassword": "correct horse"}

    statuses = [admin.send("POST", "/auth/password", **body).status_code for _ in range(4)]

    assert statuses == [422, 422, 422, 429]


@pytest.mark.parametrize("path", BODIES_BY_GUEST_ROUTE)
def test_guest_route_is_limited_per_address(http, override_settings, path):
    override_settings(rate_limit_per_address=2, rate_limit_per_account=100)
    client, other_client = (create_client_with_own_address(http) for _ in range(2))

    responses = [
        sender.send("POST", path, **BODIES_BY_GUEST_ROUTE[path])
        for sender in (client, client, client, other_client)
    ]

    assert [response.status_code == 429 for response in responses] == [False, False, True, False]


@pytest.mark.parametrize(
    ("address", "expected_key"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_normalize_address_groups_the_addresses_of_one_client(address, expected_key):
    assert normalize_address(address) == expected_key
