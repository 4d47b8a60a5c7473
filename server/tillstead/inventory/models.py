import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.core.models import (
    BusinessRow,
    CreationTime,
    MoneyColumn,
    QuantityColumn,
    SequenceKey,
)
from tillstead.core.totals import PeriodTotal, define_total_key

CURRENT_TRANSACTION_ID = text("pg_current_xact_id()::text::bigint")


class MovementKind(StrEnum):
    # Inbound from a purchase, adjustment, transfer or manufacturing: a stock receipt.
    RECEIPT = "receipt"
    # Outbound at the moving average.
    ISSUE = "issue"
    # A sale return (inbound) or purchase return (outbound), at the original document's value.
    RETURN = "return"
    CANCELLATION = "cancellation"
    REVALUATION = "revaluation"


class StockLevel(BusinessRow):
    __tablename__ = "stock_levels"
    __table_args__ = (
        Index(None, "business_id"),
        Index(None, "product_id", "pos_id"),
        Index(
            "ix_stock_levels_at_reorder_level",
            *("business_id", "product_id", "pos_id"),
            postgresql_where=text("is_at_reorder_level"),
        ),
    )

    warehouse_id: Mapped[UUID] = mapped_column(ForeignKey("warehouses.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"), index=True)
    quantity: Mapped[QuantityColumn] = mapped_column(server_default="0")
    value: Mapped[MoneyColumn] = mapped_column(server_default="0")
    # The latest uncancelled stock receipt, which sets the fallback cost. 0 when there is none.
    receipt_quantity: Mapped[QuantityColumn] = mapped_column(server_default="0")
    receipt_value: Mapped[MoneyColumn] = mapped_column(server_default="0")
    last_movement_date: Mapped[dt.date | None]
    # True while `quantity` is at most the product's reorder level. Only such a level can be low.
    is_at_reorder_level: Mapped[bool] = mapped_column(server_default="false")
    # The last transaction that changed the row, so that phones can fetch only what changed.
    transaction_id: Mapped[int] = mapped_column(BigInteger, server_default=CURRENT_TRANSACTION_ID)


class BusinessStockLevel(BusinessRow):
    """`StockLevel` over all warehouses. It has no scope, so only an admin's query may read it."""

    __tablename__ = "business_stock_levels"
    __table_args__ = (Index(None, "business_id"),)

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    quantity: Mapped[QuantityColumn]
    value: Mapped[MoneyColumn]
    last_movement_date: Mapped[dt.date]


class WarehouseTotal(PeriodTotal):
    """Sums of the values of stock movements."""

    __tablename__ = "warehouse_totals"
    key_columns = ("pos_id", "warehouse_id")
    amount_columns = ("value",)
    __table_args__ = (define_total_key(__tablename__, key_columns),)

    pos_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    value: Mapped[MoneyColumn]


class StockMovement(BusinessRow):
    """One immutable change to a stock level. Inbound is positive; `id` is the posting order."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        ForeignKeyConstraint(
            ["warehouse_id", "product_id"], ["stock_levels.warehouse_id", "stock_levels.product_id"]
        ),
        Index(None, "business_id", "id"),
        Index(None, "business_id", "date"),
        Index(None, "pos_id", "id"),
        Index(None, "product_id", "id"),
        Index(
            "ix_stock_movements_receipts",
            *("warehouse_id", "product_id", "id"),
            postgresql_where=text("kind = 'receipt'"),
        ),
    )

    id: Mapped[SequenceKey]
    pos_id: Mapped[UUID]
    warehouse_id: Mapped[UUID]
    product_id: Mapped[UUID]
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"), index=True)
    date: Mapped[dt.date]
    kind: Mapped[MovementKind]
    quantity: Mapped[QuantityColumn]
    value: Mapped[MoneyColumn]
    # The level's quantity after this movement.
    running_quantity: Mapped[QuantityColumn]
    created_at: Mapped[CreationTime]
