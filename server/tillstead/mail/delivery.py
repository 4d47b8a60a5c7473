import asyncio
import logging
from datetime import timedelta

from aiosmtplib import SMTPException, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from sqlalchemy import delete, select

from tillstead.core.clock import get_now
from tillstead.core.database import begin_transaction
from tillstead.core.settings import get_settings
from tillstead.mail.models import QueuedMail

SMTP_COMMAND_TIMEOUT_SECONDS = 10
# Exceeds the longest SMTP exchange, so a mail is never retried while it is still being sent.
RETRY_DELAY = timedelta(minutes=3)
MIN_PERMANENT_FAILURE_CODE = 500

logger = logging.getLogger(__name__)


def build_connection_config() -> ConnectionConfig:
    settings = get_settings()
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.smtp_from,
        MAIL_FROM_NAME="Tillstead",
        TIMEOUT=SMTP_COMMAND_TIMEOUT_SECONDS,
    )


def send_mail(mail: QueuedMail) -> None:
    message = MessageSchema(
        recipients=[mail.recipient], subject=mail.subject, body=mail.body, subtype=MessageType.plain
    )
    asyncio.run(FastMail(build_connection_config()).send_message(message))


def claim_next_mail() -> QueuedMail | None:
    """Return the oldest due mail and commit its retry time, which hides it from other runs."""
    now = get_now()
    query = (
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= now, QueuedMail.expires_at > now)
        .order_by(QueuedMail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with begin_transaction() as session:
        mail = session.scalar(query)
        if mail is not None:
            mail.next_attempt_at = now + RETRY_DELAY
        return mail


def is_recipient_rejected(error: SMTPException) -> bool:
    refusals = error.recipients if isinstance(error, SMTPRecipientsRefused) else []
    return any(refusal.code >= MIN_PERMANENT_FAILURE_CODE for refusal in refusals)


def send_queued_mail() -> None:
    """Send and delete each due mail. Any failure but a rejected recipient is retried."""
    if not get_settings().is_mail_configured:
        return
    while mail := claim_next_mail():
        try:
            send_mail(mail)
        except ConnectionErrors as error:
            # Each remaining mail would wait for the same timeout.
            logger.warning("SMTP connection failed for mail_id=%s: %s", mail.id, error)
            return
        except SMTPException as error:
            # The error's text can contain the recipient.
            logger.warning("SMTP delivery failed for mail_id=%s: %s", mail.id, type(error).__name__)
            if not is_recipient_rejected(error):
                continue
        with begin_transaction() as session:
            session.execute(delete(QueuedMail).where(QueuedMail.id == mail.id))
