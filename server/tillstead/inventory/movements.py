"""Locks stock levels for a document, checks them, and stores the movements made on them."""

import datetime as dt
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, false, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillstead.catalog.models import Product
from tillstead.core.database import build_id_filter, insert_rows
from tillstead.core.errors import InactiveRecordError
from tillstead.inventory.costing import CostedLevel, UnitCost
from tillstead.inventory.models import StockLevel, StockMovement
from tillstead.pos.models import Warehouse

# DO UPDATE locks an existing row even when its WHERE clause is false, so one statement creates
# the missing levels and locks all of them in the order given.
LOCK_LEVEL = insert(StockLevel).on_conflict_do_update(
    index_elements=["warehouse_id", "product_id"], set_={"quantity": 0}, where=false()
)
UPDATE_LEVEL = update(StockLevel).where(
    StockLevel.warehouse_id == bindparam("level_warehouse_id"),
    StockLevel.product_id == bindparam("level_product_id"),
)


@dataclass(kw_only=True)
class LockedLevel(CostedLevel):
    warehouse: Warehouse
    product_id: UUID
    product_name: str


# Keyed by (warehouse_id, product_id).
LockedLevels = dict[tuple[UUID | None, UUID], LockedLevel]


def lock_stock_levels(
    session: Session, warehouses: Collection[Warehouse], product_ids: Collection[UUID]
) -> LockedLevels:
    """Lock the level of each product in each warehouse until the transaction ends."""
    if not product_ids:
        return {}
    for warehouse in warehouses:
        require_active_warehouse(warehouse)
    warehouses_by_id = {warehouse.id: warehouse for warehouse in warehouses}
    # Lock rows in (warehouse_id, product_id) order to prevent deadlocks.
    key_rows = [
        {
            "business_id": warehouse.business_id,
            "pos_id": warehouse.pos_id,
            "warehouse_id": warehouse_id,
            "product_id": product_id,
        }
        for warehouse_id, warehouse in sorted(warehouses_by_id.items())
        for product_id in sorted(product_ids)
    ]
    connection = session.connection()
    connection.execute(LOCK_LEVEL, key_rows)
    rows = connection.execute(
        select(StockLevel.__table__, Product.name, Product.cost)
        .join(Product, Product.id == StockLevel.product_id)
        .where(
            build_id_filter(StockLevel.warehouse_id, warehouses_by_id),
            build_id_filter(StockLevel.product_id, product_ids),
        )
    )
    levels: LockedLevels = {}
    for row in rows:
        receipt = UnitCost(row.receipt_value, row.receipt_quantity)
        levels[row.warehouse_id, row.product_id] = LockedLevel(
            warehouse=warehouses_by_id[row.warehouse_id],
            product_id=row.product_id,
            product_name=row.name,
            product_cost=row.cost,
            quantity=row.quantity,
            value=row.value,
            latest_receipt=receipt if receipt.quantity else None,
        )
    return levels


def require_active_warehouse(warehouse: Warehouse, field: str | None = None) -> None:
    if not warehouse.pos.active:
        raise InactiveRecordError("pos", warehouse.pos.name, field)
    if not warehouse.active:
        raise InactiveRecordError("warehouse", warehouse.name, field)


def write_stock_movements(
    session: Session, levels: LockedLevels, *, document_id: UUID, date: dt.date
) -> None:
    if not levels:
        return
    level_rows = [
        {
            "level_warehouse_id": level.warehouse.id,
            "level_product_id": level.product_id,
            "quantity": level.quantity,
            "value": level.value,
            "receipt_quantity": level.latest_receipt.quantity if level.latest_receipt else 0,
            "receipt_value": level.latest_receipt.value if level.latest_receipt else 0,
        }
        for level in levels.values()
    ]
    movement_rows = [
        {
            "business_id": level.warehouse.business_id,
            "pos_id": level.warehouse.pos_id,
            "warehouse_id": level.warehouse.id,
            "product_id": level.product_id,
            "document_id": document_id,
            "date": date,
            **movement._asdict(),
        }
        for level in levels.values()
        for movement in level.movements
    ]
    session.connection().execute(UPDATE_LEVEL, level_rows)
    insert_rows(session, StockMovement, movement_rows)
