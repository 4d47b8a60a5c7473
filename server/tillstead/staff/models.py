import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.balances.models import TenderMethod
from tillstead.core.models import MoneyColumn, Record


class CompensationType(StrEnum):
    EARNED = "earned"
    COMMISSION = "commission"
    PAID = "paid"
    ADVANCE = "advance"


PAYOUT_TYPES = (CompensationType.PAID, CompensationType.ADVANCE)


class CompensationEntry(Record):
    """An immutable change to what a member is owed. A correction has a negative `amount`."""

    __tablename__ = "compensation_entries"
    __table_args__ = (Index(None, "member_id", "date"), Index(None, "business_id", "date"))

    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    type: Mapped[CompensationType]
    amount: Mapped[MoneyColumn]
    date: Mapped[dt.date]
    # Set for a payout only.
    method: Mapped[TenderMethod | None]
    note: Mapped[str | None]
    source_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"), index=True)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
