import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.contacts.models import ContactType
from tillstead.core.models import BusinessRow, CreationTime, MoneyColumn, SequenceKey


class TenderMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"


class CashMovement(BusinessRow):
    """One immutable change to a POS's cash or bank amount. Money in is positive."""

    __tablename__ = "cash_movements"
    __table_args__ = (
        CheckConstraint("num_nonnulls(document_id, compensation_entry_id) = 1", "one_source"),
        Index(None, "business_id", "date"),
        Index(None, "pos_id", "date"),
    )

    id: Mapped[SequenceKey]
    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    date: Mapped[dt.date]
    method: Mapped[TenderMethod]
    amount: Mapped[MoneyColumn]
    # True for the negated copy, on the original date, that a cancellation writes.
    is_reversal: Mapped[bool]
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"), index=True)
    compensation_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("compensation_entries.id")
    )
    created_at: Mapped[CreationTime]


class BalanceMovement(BusinessRow):
    """One immutable change to a contact's balance in one POS. More debt is positive."""

    __tablename__ = "balance_movements"
    __table_args__ = (
        Index(None, "contact_id", "date", "id"),
        Index(None, "business_id", "date"),
    )

    id: Mapped[SequenceKey]
    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id"))
    contact_type: Mapped[ContactType]
    date: Mapped[dt.date]
    amount: Mapped[MoneyColumn]
    is_reversal: Mapped[bool]
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), index=True)
    created_at: Mapped[CreationTime]
