from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.accounts import create_invite
from tests.support.client import run_concurrently
from tests.support.smtp import extract_code, get_text
from tillstead.core.database import begin_transaction
from tillstead.mail.delivery import send_queued_mail
from tillstead.mail.models import QueuedMail
from tillstead.mail.outbox import purge_expired_mail


@pytest.fixture
def invite(admin, smtp_server):
    return create_invite(admin, "agent", email="sam@example.com")


def count_queued_mail(invite):
    with begin_transaction() as session:
        return session.scalar(select(func.count()).where(QueuedMail.source_id == invite["id"]))


def test_invite_mail_delivers_the_code_to_the_invited_address(invite, smtp_server):
    send_queued_mail()

    (message,) = smtp_server.messages
    assert message["From"] == "Tillstead <books@example.com>"
    assert message["To"].addresses[0].addr_spec == "sam@example.com"
    assert extract_code(message) == invite["code"]


def test_delivery_authenticates_with_the_configured_credentials(invite, smtp_server):
    send_queued_mail()

    assert smtp_server.credentials == ["mailer", "smtp-password"]


def test_business_name_stays_text_in_the_body(admin, smtp_server):
    name = "Café <b>{code}</b>\nBcc: other@example.com"
    admin.patch("/business", name=name)
    create_invite(admin, email="sam@example.com")

    send_queued_mail()

    (message,) = smtp_server.messages
    assert name in get_text(message)
    assert message["Bcc"] is None


def test_sent_mail_is_deleted(invite):
    send_queued_mail()

    assert count_queued_mail(invite) == 0


def test_concurrent_runs_send_a_mail_once(invite, smtp_server):
    run_concurrently(*[send_queued_mail] * 4)

    assert len(smtp_server.messages) == 1


@pytest.mark.parametrize("command", ["AUTH", "RCPT"])
def test_mail_is_retried_three_minutes_after_a_temporary_failure(
    invite, smtp_server, clock, monkeypatch, command
):
    with monkeypatch.context() as patch:
        patch.setitem(smtp_server.replies, command, "451 try again later")
        send_queued_mail()
    assert smtp_server.messages == []
    clock.shift(timedelta(minutes=3))

    send_queued_mail()

    assert len(smtp_server.messages) == 1


def test_mail_to_a_permanently_refused_recipient_is_deleted(invite, smtp_server):
    smtp_server.replies["RCPT"] = "550 no such user"

    send_queued_mail()

    assert count_queued_mail(invite) == 0


def test_refusal_is_logged_without_the_recipient(invite, smtp_server, caplog):
    smtp_server.replies["RCPT"] = "550 sam@example.com is unknown"

    send_queued_mail()

    assert "SMTP delivery failed" in caplog.text
    assert "sam@example.com" not in caplog.text


def test_credentials_are_not_sent_to_a_server_without_starttls(
    invite, smtp_server, override_settings
):
    override_settings(smtp_security="starttls")

    send_queued_mail()

    assert (smtp_server.credentials, smtp_server.messages) == (None, [])


def test_revoked_invite_is_not_mailed(admin, invite, smtp_server):
    admin.delete(f"/invites/{invite['id']}")

    send_queued_mail()

    assert smtp_server.messages == []


def test_renewed_invite_is_mailed_only_with_its_new_code(admin, invite, smtp_server):
    new_code = admin.post(f"/invites/{invite['id']}/renew")["code"]

    send_queued_mail()

    assert [extract_code(message) for message in smtp_server.messages] == [new_code]


def test_purge_deletes_a_mail_whose_code_has_expired(invite, clock):
    clock.shift(timedelta(days=7))

    purge_expired_mail()

    assert count_queued_mail(invite) == 0


def test_nothing_is_queued_without_smtp_settings(admin):
    invite = create_invite(admin, email="sam@example.com")

    assert (invite["isMailQueued"], count_queued_mail(invite)) == (False, 0)
