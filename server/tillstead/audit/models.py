from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.core.models import Record

# Column `info` for secrets and coordinates, which must never enter the audit log.
NOT_AUDITED = {"is_audited": False}


class AuditEvent(Record):
    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "business_id", "created_at", "sequence"),
        Index(None, "business_id", "entity", "created_at"),
        Index(None, "member_id", "created_at"),
        Index(None, "entity_id"),
    )

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    # NULL when a background job made the change.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    action: Mapped[str]
    entity: Mapped[str]
    entity_id: Mapped[UUID]
    before: Mapped[dict[str, Any] | None]
    after: Mapped[dict[str, Any] | None]
