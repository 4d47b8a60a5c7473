from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.contacts.models import ContactType
from tillstead.core.models import BusinessRow, MoneyColumn
from tillstead.core.totals import PeriodTotal, define_total_key


class CashTotal(PeriodTotal):
    """Sums of cash movements, net of cancellations.

    A document's cash movements in one POS are netted, so a bank deposit is neither in nor out.
    """

    __tablename__ = "cash_totals"
    key_columns = ("pos_id",)
    amount_columns = ("cash_in", "cash_out")
    __table_args__ = (define_total_key(__tablename__, key_columns),)

    pos_id: Mapped[UUID]
    cash_in: Mapped[MoneyColumn]
    cash_out: Mapped[MoneyColumn]


class ContactBalance(BusinessRow):
    """The sum of a contact's balance movements in one POS."""

    __tablename__ = "contact_balances"
    __table_args__ = (Index(None, "business_id", "pos_id", postgresql_where=text("balance <> 0")),)

    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id"), primary_key=True)
    pos_id: Mapped[UUID] = mapped_column(primary_key=True)
    contact_type: Mapped[ContactType]
    balance: Mapped[MoneyColumn]
