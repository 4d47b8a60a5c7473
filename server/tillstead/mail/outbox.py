from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tillstead.core.clock import get_now
from tillstead.core.database import begin_transaction
from tillstead.mail.models import QueuedMail


def queue_mail(session: Session, mail: QueuedMail) -> None:
    """Queue `mail` in place of any unsent mail of its source, whose code is now obsolete."""
    cancel_mail(session, mail.source_id)
    session.add(mail)


def cancel_mail(session: Session, source_id: UUID) -> None:
    session.execute(delete(QueuedMail).where(QueuedMail.source_id == source_id))


def purge_expired_mail() -> None:
    with begin_transaction() as session:
        session.execute(delete(QueuedMail).where(QueuedMail.expires_at <= get_now()))
