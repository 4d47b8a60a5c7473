"""Locks stock levels for a document, checks them, and stores the movements made on them."""

import datetime as dt
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, false, func, select
from sqlalchemy.orm import Session

from tillstead.catalog.models import Product
from tillstead.core.bulk import BulkWrite, build_insert, build_inserts, execute_writes
from tillstead.core.database import build_id_parameter_filter
from tillstead.core.errors import InactiveRecordError
from tillstead.core.money import require_amounts_in_range
from tillstead.core.totals import build_increments
from tillstead.inventory.business_levels import build_business_level_increments
from tillstead.inventory.costing import CostedLevel, UnitCost
from tillstead.inventory.models import StockLevel, StockMovement, WarehouseTotal
from tillstead.pos.models import Warehouse

LEVEL_KEY_COLUMNS = ("business_id", "pos_id", "warehouse_id", "product_id")
LEVEL_STATE_COLUMNS = (
    "quantity",
    "value",
    "receipt_quantity",
    "receipt_value",
    "is_at_reorder_level",
)

# DO UPDATE locks an existing row even when its WHERE clause is false, so one statement creates
# the missing levels and locks all of them in the order given.
LOCK_LEVELS = build_insert(StockLevel, LEVEL_KEY_COLUMNS).on_conflict_do_update(
    "pk_stock_levels", set_={"quantity": StockLevel.quantity}, where=false()
)
LEVEL_QUERY = (
    select(StockLevel.product_id, StockLevel.quantity, StockLevel.value)
    .add_columns(StockLevel.receipt_quantity, StockLevel.receipt_value)
    .add_columns(Product.name, Product.cost, Product.reorder_level)
    .join(Product, Product.id == StockLevel.product_id)
    .where(
        StockLevel.warehouse_id == bindparam("warehouse_id"),
        build_id_parameter_filter(StockLevel.product_id, "product_ids"),
    )
)
INSERT_LEVELS = build_insert(
    StockLevel, (*LEVEL_KEY_COLUMNS, *LEVEL_STATE_COLUMNS, "last_movement_date")
)
NEW_LEVEL = INSERT_LEVELS.excluded
STORE_LEVELS = INSERT_LEVELS.on_conflict_do_update(
    "pk_stock_levels",
    set_={
        **{name: NEW_LEVEL[name] for name in (*LEVEL_STATE_COLUMNS, "transaction_id")},
        "last_movement_date": func.greatest(
            StockLevel.last_movement_date, NEW_LEVEL.last_movement_date
        ),
    },
)


@dataclass(kw_only=True)
class LockedLevel(CostedLevel):
    warehouse: Warehouse
    product_id: UUID
    product_name: str
    reorder_level: Decimal | None

    @property
    def is_at_reorder_level(self) -> bool:
        return self.reorder_level is not None and self.quantity <= self.reorder_level


# Keyed by (warehouse_id, product_id).
LockedLevels = dict[tuple[UUID | None, UUID], LockedLevel]


def build_level_key(warehouse: Warehouse, product_id: UUID) -> dict[str, UUID]:
    values = (warehouse.business_id, warehouse.pos_id, warehouse.id, product_id)
    return dict(zip(LEVEL_KEY_COLUMNS, values, strict=True))


def lock_stock_levels(
    session: Session, warehouses: Collection[Warehouse], product_ids: Collection[UUID]
) -> LockedLevels:
    """Lock the level of each product in each warehouse until the transaction ends."""
    if not product_ids:
        return {}
    for warehouse in warehouses:
        require_active_warehouse(warehouse)
    # Lock rows in (warehouse_id, product_id) order to prevent deadlocks.
    sorted_warehouses = sorted(warehouses, key=lambda warehouse: warehouse.id)
    key_rows = [
        build_level_key(warehouse, product_id)
        for warehouse in sorted_warehouses
        for product_id in sorted(product_ids)
    ]
    execute_writes(session, BulkWrite(StockLevel.__tablename__, LOCK_LEVELS, key_rows))
    return {
        (warehouse.id, level.product_id): level
        for warehouse in sorted_warehouses
        for level in load_locked_levels(session, warehouse, product_ids)
    }


def load_locked_levels(
    session: Session, warehouse: Warehouse, product_ids: Collection[UUID]
) -> Iterator[LockedLevel]:
    parameters = {"warehouse_id": warehouse.id, "product_ids": list(product_ids)}
    for row in session.connection().execute(LEVEL_QUERY, parameters).all():
        receipt = UnitCost(row.receipt_value, row.receipt_quantity)
        yield LockedLevel(
            warehouse=warehouse,
            product_id=row.product_id,
            product_name=row.name,
            product_cost=row.cost,
            reorder_level=row.reorder_level,
            quantity=row.quantity,
            value=row.value,
            latest_receipt=receipt if receipt.quantity else None,
        )


def require_active_warehouse(warehouse: Warehouse, field: str | None = None) -> None:
    if not warehouse.pos.active:
        raise InactiveRecordError("pos", warehouse.pos.name, field)
    if not warehouse.active:
        raise InactiveRecordError("warehouse", warehouse.name, field)


def build_stock_writes(
    levels: LockedLevels, *, document_id: UUID, date: dt.date
) -> list[BulkWrite]:
    level_rows = [
        {
            **build_level_key(level.warehouse, level.product_id),
            "quantity": level.quantity,
            "value": level.value,
            "last_movement_date": date,
            "is_at_reorder_level": level.is_at_reorder_level,
            "receipt_quantity": level.latest_receipt.quantity if level.latest_receipt else 0,
            "receipt_value": level.latest_receipt.value if level.latest_receipt else 0,
        }
        for level in levels.values()
    ]
    movement_rows = [
        {
            **build_level_key(level.warehouse, level.product_id),
            **movement._asdict(),
            "document_id": document_id,
            "date": date,
        }
        for level in levels.values()
        for movement in level.movements
    ]
    require_amounts_in_range(
        movement.value for level in levels.values() for movement in level.movements
    )
    return [
        BulkWrite(StockLevel.__tablename__, STORE_LEVELS, level_rows),
        *build_inserts(StockMovement, movement_rows),
        build_business_level_increments(movement_rows),
        build_increments(WarehouseTotal, movement_rows),
    ]
