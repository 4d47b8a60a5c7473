from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.core.models import Record


class AuthSession(Record):
    """The row behind a session token. Deleting it revokes the token."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]
