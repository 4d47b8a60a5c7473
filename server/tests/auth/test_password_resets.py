from datetime import timedelta
from functools import partial

import pytest

from tests.support.accounts import NEW_PASSWORD, get_email, get_session_status, send_login
from tests.support.client import ApiClient, get_error, run_concurrently
from tests.support.factories import PASSWORD, create_member, generate_email
from tests.support.smtp import extract_code
from tillstead.mail.delivery import send_queued_mail

INVALID_CODE = (422, "invalid_reset_code", "code")


def request_code(client, smtp_server):
    client.post("/auth/password-reset", email=get_email(client))
    send_queued_mail()
    return extract_code(smtp_server.messages[-1])


def send_confirmation(client, code, **fields):
    body = {"email": get_email(client), "code": code, "password": NEW_PASSWORD, **fields}
    return ApiClient(client.http).send("POST", "/auth/password-reset/confirm", **body)


@pytest.fixture
def code(admin, smtp_server):
    return request_code(admin, smtp_server)


def test_reset_replaces_the_password(admin, code):
    send_confirmation(admin, code)

    assert send_login(admin, NEW_PASSWORD).status_code == 200
    assert send_login(admin, PASSWORD).status_code == 401


def test_reset_replaces_all_sessions_with_a_new_one(admin, code):
    new_session = ApiClient(admin.http, send_confirmation(admin, code).json())

    assert (get_session_status(admin), get_session_status(new_session)) == (401, 200)


def test_reset_lifts_the_login_limit(admin, code, override_settings):
    override_settings(rate_limit_per_account=1)
    send_login(admin, "wrong password")

    send_confirmation(admin, code)

    assert send_login(admin, NEW_PASSWORD).status_code == 200


def test_one_of_three_concurrent_uses_of_a_code_succeeds(admin, code):
    responses = run_concurrently(*[partial(send_confirmation, admin, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(14, 200), (15, 422)])
def test_code_expires_after_fifteen_minutes(admin, code, clock, minute_count, expected_status):
    clock.shift(timedelta(minutes=minute_count))

    assert send_confirmation(admin, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(admin, code, failure_count, expected_status):
    for _ in range(failure_count):
        send_confirmation(admin, "1")

    assert send_confirmation(admin, code).status_code == expected_status


def test_new_request_revokes_the_earlier_code(admin, code, smtp_server):
    request_code(admin, smtp_server)

    assert get_error(send_confirmation(admin, code)) == INVALID_CODE


def test_password_change_revokes_the_code(admin, code):
    admin.post("/auth/password", currentPassword=PASSWORD, newPassword="battery staple")

    assert get_error(send_confirmation(admin, code)) == INVALID_CODE


def test_code_is_refused_for_another_account(other_admin, code):
    assert get_error(send_confirmation(other_admin, code)) == INVALID_CODE


def test_request_replies_alike_to_known_and_unknown_emails(admin, anonymous, smtp_server):
    replies = [
        anonymous.post("/auth/password-reset", email=email)
        for email in (get_email(admin), generate_email())
    ]

    assert replies == [{"isMailConfigured": True}] * 2


def test_confirmation_replies_alike_to_known_and_unknown_emails(admin, code):
    known = send_confirmation(admin, "1")
    unknown = send_confirmation(admin, "1", email=generate_email())

    assert (unknown.status_code, unknown.text) == (known.status_code, known.text)


def test_inactive_member_gets_no_mail(admin, anonymous, smtp_server):
    employee = create_member(admin, "employee")
    admin.delete(f"/members/{employee.member_id}")

    anonymous.post("/auth/password-reset", email=get_email(employee))
    send_queued_mail()

    assert smtp_server.messages == []


def test_request_reports_that_mail_is_not_configured(admin):
    assert admin.post("/auth/password-reset", email=get_email(admin)) == {"isMailConfigured": False}
