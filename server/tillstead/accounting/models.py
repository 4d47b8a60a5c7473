import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillstead.audit.models import NOT_AUDITED
from tillstead.core.models import BusinessRow, MoneyColumn, Record, SequenceKey
from tillstead.core.money import sum_amounts
from tillstead.core.search import define_trigram_index
from tillstead.core.totals import PeriodTotal, define_period_index, define_total_key
from tillstead.members.models import Member
from tillstead.pos.models import Pos


class AccountClass(StrEnum):
    ASSET = "asset"
    LIABILITY = "liability"
    EQUITY = "equity"
    INCOME = "income"
    EXPENSE = "expense"


class CashFlowCategory(StrEnum):
    OPERATING = "operating"
    INVESTING = "investing"
    FINANCING = "financing"


class AccountKey(StrEnum):
    """The stable key by which posting finds an account, whatever its code and name."""

    CASH = "cash"
    BANK = "bank"
    RECEIVABLE = "receivable"
    INVENTORY = "inventory"
    CLEARING = "clearing"
    PAYABLE = "payable"
    TAX_PAYABLE = "tax_payable"
    WAGES_PAYABLE = "wages_payable"
    OWNER_CAPITAL = "owner_capital"
    OPENING_EQUITY = "opening_equity"
    RETAINED_EARNINGS = "retained_earnings"
    SALES_REVENUE = "sales_revenue"
    SALES_RETURNS = "sales_returns"
    SALES_DISCOUNTS = "sales_discounts"
    COGS = "cogs"
    INVENTORY_ADJUSTMENTS = "inventory_adjustments"
    WAGES = "wages"
    COMMISSIONS = "commissions"
    PURCHASED_SERVICES = "purchased_services"
    WRITE_OFFS = "write_offs"


CONTROL_ACCOUNT_KEYS = frozenset(
    {
        AccountKey.RECEIVABLE,
        AccountKey.INVENTORY,
        AccountKey.CLEARING,
        AccountKey.PAYABLE,
        AccountKey.WAGES_PAYABLE,
    }
)


class EntrySource(StrEnum):
    """What a journal entry records. A reversal has the source of the entry that it reverses."""

    SALE = "sale"
    SALE_RETURN = "sale_return"
    PURCHASE = "purchase"
    PURCHASE_RETURN = "purchase_return"
    TRANSFER = "transfer"
    ADJUSTMENT = "adjustment"
    CUSTOMER_PAYMENT = "customer_payment"
    SUPPLIER_PAYMENT = "supplier_payment"
    BALANCE_ADJUSTMENT = "balance_adjustment"
    CASH_ADJUSTMENT = "cash_adjustment"
    OPENING_CASH = "opening_cash"
    COMPENSATION = "compensation"
    REVALUATION = "revaluation"
    OPENING = "opening"
    MANUAL = "manual"


class Account(Record):
    __tablename__ = "accounts"
    __table_args__ = (
        UniqueConstraint("business_id", "code"),
        UniqueConstraint("business_id", "key"),
    )

    code: Mapped[str]
    name: Mapped[str]
    account_class: Mapped[AccountClass]
    key: Mapped[AccountKey | None]
    is_cash: Mapped[bool]
    cash_flow_category: Mapped[CashFlowCategory]
    active: Mapped[bool] = mapped_column(default=True)

    @property
    def is_control(self) -> bool:
        return self.key in CONTROL_ACCOUNT_KEYS

    @property
    def normal_sign(self) -> int:
        """1 if a debit increases the account's balance, -1 if a credit does."""
        return 1 if self.account_class in (AccountClass.ASSET, AccountClass.EXPENSE) else -1


class JournalEntry(Record):
    __tablename__ = "journal_entries"
    __table_args__ = (
        Index(None, "business_id", "date", "sequence"),
        Index(None, "business_id", "source", "date", "sequence"),
        Index(None, "pos_id", "date", "sequence"),
        define_trigram_index("memo"),
    )

    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), info=NOT_AUDITED)
    # NULL for a head-office entry.
    pos_id: Mapped[UUID | None] = mapped_column(ForeignKey("pos_units.id"))
    date: Mapped[dt.date]
    source: Mapped[EntrySource]
    memo: Mapped[str]
    source_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"), index=True)
    reversed_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("journal_entries.id"), unique=True
    )
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))

    lines: Mapped[list["JournalLine"]] = relationship(order_by="JournalLine.id", viewonly=True)
    reversal: Mapped["JournalEntry | None"] = relationship(viewonly=True)
    pos: Mapped[Pos | None] = relationship(viewonly=True)
    creator: Mapped[Member | None] = relationship(viewonly=True)

    @property
    def total(self) -> Decimal:
        return sum_amounts(line.debit for line in self.lines)


class JournalLine(BusinessRow):
    __tablename__ = "journal_lines"
    __table_args__ = (
        CheckConstraint("least(debit, credit) = 0 AND greatest(debit, credit) > 0", "one_side"),
        Index(None, "account_id", "date", "id"),
    )

    id: Mapped[SequenceKey]
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("journal_entries.id"), index=True)
    # pos_id and date repeat the entry's, so that an account's ledger is one index scan.
    pos_id: Mapped[UUID | None]
    date: Mapped[dt.date]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    debit: Mapped[MoneyColumn]
    credit: Mapped[MoneyColumn]

    account: Mapped[Account] = relationship(viewonly=True)


class AccountTotal(PeriodTotal):
    """Sums of journal lines. Statements read these instead of the lines."""

    __tablename__ = "account_totals"
    key_columns = ("pos_id", "account_id", "source", "is_reversal")
    amount_columns = ("debit", "credit")
    __table_args__ = (
        UniqueConstraint(
            *("business_id", "period", "date", *key_columns),
            name="uq_account_totals_key",
            postgresql_nulls_not_distinct=True,
        ),
        define_period_index(),
        Index(None, "account_id", "period", "date"),
    )

    pos_id: Mapped[UUID | None] = mapped_column(ForeignKey("pos_units.id"))
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    source: Mapped[EntrySource]
    is_reversal: Mapped[bool]
    debit: Mapped[MoneyColumn]
    credit: Mapped[MoneyColumn]


class ManualFlowTotal(PeriodTotal):
    """Net credits of the non-cash lines of the manual entries that have a cash line."""

    __tablename__ = "manual_flow_totals"
    key_columns = ("pos_id", "account_id")
    amount_columns = ("inflow",)
    __table_args__ = (define_total_key(__tablename__, key_columns),)

    pos_id: Mapped[UUID | None]
    account_id: Mapped[UUID]
    inflow: Mapped[MoneyColumn]
