from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Text, cast, exists, func, select, update
from sqlalchemy.orm import Session, aliased

from tillstead.catalog.models import Product
from tillstead.core.database import build_id_filter
from tillstead.core.errors import ConflictError
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.inventory.models import StockLevel
from tillstead.inventory.schemas import StockQuantities
from tillstead.pos.models import Warehouse

RECEIPT_UNIT_COST = func.round(
    StockLevel.receipt_value / func.nullif(StockLevel.receipt_quantity, 0), 2
)

PosLevel = aliased(StockLevel)
POS_QUANTITY = select(func.sum(PosLevel.quantity)).where(
    PosLevel.product_id == StockLevel.product_id, PosLevel.pos_id == StockLevel.pos_id
)
PosWarehouse = aliased(Warehouse)
# The first warehouse of a POS has position 0.
IS_ONLY_WAREHOUSE = ~exists().where(
    PosWarehouse.pos_id == StockLevel.pos_id, PosWarehouse.position > 0
)
# Stock is low when the level's POS, over all its warehouses, holds at most the reorder level.
# Such a POS has a level that is this low too, and an index finds those.
IS_LOW_STOCK = (
    StockLevel.is_at_reorder_level
    & Product.active
    & (IS_ONLY_WAREHOUSE | (POS_QUANTITY.scalar_subquery() <= Product.reorder_level))
)


def load_receipt_unit_costs(
    session: Session, warehouse_id: UUID | None, product_ids: Iterable[UUID]
) -> dict[UUID, Decimal]:
    """Return the rounded unit cost of the latest stock receipt, for the products that have one."""
    query = select(StockLevel.product_id, RECEIPT_UNIT_COST).where(
        StockLevel.warehouse_id == warehouse_id,
        build_id_filter(StockLevel.product_id, product_ids),
        StockLevel.receipt_quantity > 0,
    )
    return dict(session.execute(query).all())


def list_changed_quantities(
    session: Session, conditions: Sequence[ColumnElement[bool]], since: int
) -> StockQuantities:
    """Sum the levels that match `conditions`, for each product that has a changed one."""
    # Every transaction older than the snapshot's xmin has ended, so a request that passes it as
    # `since` misses no change. A later `since` comes from before a database restore.
    oldest_running_id = func.pg_snapshot_xmin(func.pg_current_snapshot())
    revision = session.scalars(select(cast(cast(oldest_running_id, Text), BigInteger))).one()
    changed_product_ids = select(StockLevel.product_id).where(
        *conditions, StockLevel.transaction_id >= (since if since <= revision else 0)
    )
    rows = session.execute(
        select(StockLevel.product_id, func.sum(StockLevel.quantity).label("quantity"))
        .where(*conditions, StockLevel.product_id.in_(changed_product_ids.correlate(None)))
        .group_by(StockLevel.product_id)
    )
    quantities = {row.product_id: row.quantity for row in rows}
    return StockQuantities(quantities=quantities, revision=revision)


def count_low_stock(
    session: Session, principal: Principal, *conditions: ColumnElement[bool]
) -> int:
    """Count a product once for each POS in which one of the matching levels is low."""
    low_stock = (
        select(StockLevel.pos_id, StockLevel.product_id)
        .join(Product, Product.id == StockLevel.product_id)
        .where(build_scope_filter(principal, Product), IS_LOW_STOCK, *conditions)
        .distinct()
    )
    return session.scalars(select(func.count()).select_from(low_stock.subquery())).one()


def apply_reorder_levels(session: Session, product_ids: Iterable[UUID]) -> None:
    """Update `is_at_reorder_level` after an edit. It requires the exclusive business lock."""
    is_at_reorder_level = (StockLevel.quantity <= Product.reorder_level).is_(True)
    session.connection().execute(
        update(StockLevel)
        .values(is_at_reorder_level=is_at_reorder_level)
        .where(
            StockLevel.product_id == Product.id,
            build_id_filter(Product.id, product_ids),
            StockLevel.is_at_reorder_level != is_at_reorder_level,
        )
    )


def has_stock_history(session: Session, product_id: UUID) -> bool:
    query = select(StockLevel.product_id).where(StockLevel.product_id == product_id)
    return session.scalars(select(query.exists())).one()


def require_no_stock(session: Session, warehouse_ids: Iterable[UUID]) -> None:
    product_count = session.scalar(
        select(func.count(StockLevel.product_id.distinct())).where(
            build_id_filter(StockLevel.warehouse_id, warehouse_ids), StockLevel.quantity != 0
        )
    )
    if product_count:
        message = f"cannot deactivate: {product_count} products have a non-zero quantity"
        raise ConflictError("holds_stock", message, field="active", count=product_count)
