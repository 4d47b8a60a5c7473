from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tillstead.core.clock import get_now
from tillstead.core.models import Base, SequenceKey


class QueuedMail(Base):
    """An unsent mail. Its body holds a code, so the row is deleted once it is sent or expired."""

    __tablename__ = "mail_outbox"

    id: Mapped[SequenceKey]
    # The record whose code the body holds.
    source_id: Mapped[UUID] = mapped_column(index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]
