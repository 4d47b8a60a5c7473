import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tillstead.accounting.models import Account
from tillstead.audit.models import NOT_AUDITED
from tillstead.balances.models import TenderMethod
from tillstead.catalog.models import Product, ProductKind
from tillstead.contacts.models import Contact
from tillstead.core.models import Base, MoneyColumn, PercentColumn, QuantityColumn, Record, UuidKey
from tillstead.core.money import ZERO, sum_amounts
from tillstead.documents.enums import Direction, DocumentStatus, DocumentType, PriceSource, Reason
from tillstead.members.models import Member
from tillstead.pos.models import Pos, Warehouse


class DocumentLine(Base):
    """A line keeps its own product name, price, tax rate and cost, whatever the catalog becomes."""

    __tablename__ = "document_lines"

    id: Mapped[UuidKey]
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), index=True)
    position: Mapped[int]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    product_name: Mapped[str]
    product_kind: Mapped[ProductKind]
    unit: Mapped[str | None]
    quantity: Mapped[QuantityColumn]
    direction: Mapped[Direction | None]
    original_line_id: Mapped[UUID | None] = mapped_column(ForeignKey("document_lines.id"))
    unit_price: Mapped[MoneyColumn]
    price_source: Mapped[PriceSource]
    discount_percent: Mapped[PercentColumn]
    tax_rate_id: Mapped[UUID | None] = mapped_column(ForeignKey("tax_rates.id"))
    tax_percent: Mapped[PercentColumn]
    is_tax_manual: Mapped[bool]
    subtotal: Mapped[MoneyColumn]
    discount: Mapped[MoneyColumn]
    tax: Mapped[MoneyColumn]
    total: Mapped[MoneyColumn]
    total_cost: Mapped[MoneyColumn]
    # True for an adjustment line that is booked against Opening balance equity.
    is_opening: Mapped[bool] = mapped_column(default=False)

    product: Mapped[Product] = relationship(viewonly=True)

    __table_args__ = (
        Index(None, "product_id", "document_id"),
        Index(None, "original_line_id", postgresql_where=text("original_line_id IS NOT NULL")),
    )

    @property
    def net_amount(self) -> Decimal:
        return self.subtotal - self.discount


class Tender(Base):
    __tablename__ = "tenders"

    id: Mapped[UuidKey]
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), index=True)
    position: Mapped[int]
    method: Mapped[TenderMethod]
    amount: Mapped[MoneyColumn]
    received_amount: Mapped[MoneyColumn | None]


class Document(Record):
    __tablename__ = "documents"
    __table_args__ = (
        UniqueConstraint("pos_id", "type", "sequence_number"),
        CheckConstraint("(status = 'draft') = (sequence_number IS NULL)", "numbered_when_posted"),
        Index(None, "business_id", "date", "recorded_at", "id"),
        Index(None, "pos_id", "date", "recorded_at", "id"),
        Index(None, "business_id", "type", "date"),
        Index(None, "business_id", "status", "date", postgresql_where=text("status <> 'posted'")),
        Index(None, "business_id", "sequence_number"),
        Index(None, "contact_id", "date"),
        Index(None, "agent_id", "date", "recorded_at", "id"),
        Index(None, "original_document_id"),
    )

    type: Mapped[DocumentType]
    status: Mapped[DocumentStatus]
    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    number: Mapped[str | None]
    sequence_number: Mapped[int | None] = mapped_column(info=NOT_AUDITED)
    version: Mapped[int] = mapped_column(info=NOT_AUDITED)
    # Of the last saved request, so that a repeated save is recognized.
    content_hash: Mapped[str] = mapped_column(info=NOT_AUDITED)
    date: Mapped[dt.date]
    # False when the request gave no date: a held draft then takes the day on which it is posted.
    is_date_manual: Mapped[bool] = mapped_column(info=NOT_AUDITED)
    note: Mapped[str | None]
    reason: Mapped[Reason | None]
    direction: Mapped[Direction | None]

    warehouse_id: Mapped[UUID | None] = mapped_column(ForeignKey("warehouses.id"))
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"))
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    original_document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"))
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id"))
    destination_pos_id: Mapped[UUID | None] = mapped_column(ForeignKey("pos_units.id"))
    destination_warehouse_id: Mapped[UUID | None] = mapped_column(ForeignKey("warehouses.id"))
    destination_method: Mapped[TenderMethod | None]

    amount: Mapped[MoneyColumn | None]
    fixed_discount: Mapped[MoneyColumn]
    prices_include_tax: Mapped[bool]
    subtotal: Mapped[MoneyColumn]
    discount: Mapped[MoneyColumn]
    tax: Mapped[MoneyColumn]
    total: Mapped[MoneyColumn]
    total_cost: Mapped[MoneyColumn]
    commission_percent: Mapped[PercentColumn] = mapped_column(default=ZERO)
    # What the agent earns on a sale, or gives back on a sale return.
    commission: Mapped[MoneyColumn] = mapped_column(default=ZERO)

    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # When it was last saved or posted. Lists order one day's documents by it.
    recorded_at: Mapped[dt.datetime] = mapped_column(info=NOT_AUDITED)
    posted_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    posted_at: Mapped[dt.datetime | None]
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    cancelled_at: Mapped[dt.datetime | None]
    cancellation_note: Mapped[str | None]

    lines: Mapped[list[DocumentLine]] = relationship(
        cascade="all, delete-orphan", order_by=DocumentLine.position
    )
    tenders: Mapped[list[Tender]] = relationship(
        cascade="all, delete-orphan", order_by=Tender.position
    )
    # These are view-only: assign the id column to change one. A new document is in no session and
    # cannot load them, so `resolve_document` assigns each.
    pos: Mapped[Pos] = relationship(foreign_keys=pos_id, viewonly=True)
    warehouse: Mapped[Warehouse | None] = relationship(foreign_keys=warehouse_id, viewonly=True)
    contact: Mapped[Contact | None] = relationship(viewonly=True)
    agent: Mapped[Member | None] = relationship(foreign_keys=agent_id, viewonly=True)
    original_document: Mapped["Document | None"] = relationship(
        remote_side="Document.id", viewonly=True
    )
    account: Mapped[Account | None] = relationship(viewonly=True)
    destination_pos: Mapped[Pos | None] = relationship(
        foreign_keys=destination_pos_id, viewonly=True
    )
    destination_warehouse: Mapped[Warehouse | None] = relationship(
        foreign_keys=destination_warehouse_id, viewonly=True
    )

    @property
    def net_amount(self) -> Decimal:
        return self.subtotal - self.discount

    @property
    def tender_total(self) -> Decimal:
        return sum_amounts(tender.amount for tender in self.tenders)

    @property
    def unpaid_amount(self) -> Decimal:
        return self.total - self.tender_total

    @property
    def warehouses(self) -> set[Warehouse]:
        return {
            warehouse for warehouse in (self.warehouse, self.destination_warehouse) if warehouse
        }

    @property
    def stock_lines(self) -> list[DocumentLine]:
        return [line for line in self.lines if line.product_kind is not ProductKind.SERVICE]


class DocumentCounter(Base):
    __tablename__ = "document_counters"

    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"), primary_key=True)
    type: Mapped[DocumentType] = mapped_column(primary_key=True)
    last_number: Mapped[int]
