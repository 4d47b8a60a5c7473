from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, column, func
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column, relationship

from tillstead.audit.models import NOT_AUDITED
from tillstead.core.models import MoneyColumn, PercentColumn, QuantityColumn, Record
from tillstead.core.search import define_search_text, define_trigram_index


class ProductKind(StrEnum):
    GOOD = "good"
    SERVICE = "service"
    MATERIAL = "material"


class PriceScope(StrEnum):
    """In order of precedence."""

    AGENT = "agent"
    CUSTOMER = "customer"
    POS = "pos"


class TaxRate(Record):
    __tablename__ = "tax_rates"
    __table_args__ = (Index(None, "business_id"),)

    name: Mapped[str]
    percent: Mapped[PercentColumn]
    active: Mapped[bool] = mapped_column(default=True)


class Product(Record):
    __tablename__ = "products"
    __table_args__ = (
        Index("ix_products_name", "business_id", func.lower(column("name")), "id"),
        define_trigram_index("search_text"),
        Index("uq_products_sku", "business_id", func.lower(column("sku")), unique=True),
        Index("uq_products_barcode", "business_id", "barcode", unique=True),
    )

    name: Mapped[str]
    sku: Mapped[str | None]
    barcode: Mapped[str | None]
    category: Mapped[str | None]
    # NULL for a product that is sold by the piece.
    unit: Mapped[str | None]
    kind: Mapped[ProductKind]
    base_price: Mapped[MoneyColumn]
    cost: Mapped[MoneyColumn]
    tax_rate_id: Mapped[UUID | None] = mapped_column(ForeignKey("tax_rates.id"))
    reorder_level: Mapped[QuantityColumn | None]
    active: Mapped[bool] = mapped_column(default=True)
    search_text: Mapped[str] = mapped_column(
        define_search_text("name", "sku", "barcode"), deferred=True, info=NOT_AUDITED
    )

    tax_rate: Mapped[TaxRate | None] = relationship()


def define_scope_reference(scope: PriceScope, target: str) -> MappedColumn[UUID | None]:
    """Define a generated column that gives `scope_id` a foreign key for one scope."""
    expression = Computed(f"CASE WHEN scope = '{scope}' THEN scope_id END", persisted=True)
    return mapped_column(ForeignKey(target), expression, index=True, info=NOT_AUDITED)


class PriceOverride(Record):
    __tablename__ = "price_overrides"
    __table_args__ = (
        UniqueConstraint("scope_id", "product_id", "valid_from", name="uq_price_overrides_start"),
        Index(None, "business_id"),
    )

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    scope: Mapped[PriceScope]
    scope_id: Mapped[UUID]
    price: Mapped[MoneyColumn]
    valid_from: Mapped[date]
    scope_agent_id: Mapped[UUID | None] = define_scope_reference(PriceScope.AGENT, "members.id")
    scope_customer_id: Mapped[UUID | None] = define_scope_reference(
        PriceScope.CUSTOMER, "contacts.id"
    )
    scope_pos_id: Mapped[UUID | None] = define_scope_reference(PriceScope.POS, "pos_units.id")
