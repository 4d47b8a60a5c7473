from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.audit.models import NOT_AUDITED
from tillstead.core.models import Base, Record
from tillstead.core.principal import Role


class AuthSession(Record):
    """The row behind a session token. Deleting it revokes the token."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]


class Invite(Record):
    """An unused invite. Accepting or revoking it deletes the row."""

    __tablename__ = "invites"
    __table_args__ = (Index(None, "business_id"),)

    code_hash: Mapped[str] = mapped_column(unique=True, info=NOT_AUDITED)
    email: Mapped[str | None] = mapped_column(info=NOT_AUDITED)
    role: Mapped[Role]
    pos_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The admin who received the current code.
    issued_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    """A member's latest reset code."""

    __tablename__ = "password_resets"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A digest of the action and its client address or account.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
