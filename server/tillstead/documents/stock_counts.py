"""Compares counted quantities with the stock records, and posts the differences.

A store keeps trading during a count, so each quantity is compared with the stock at the time it
was counted. Posting the same count again finds no difference, which makes it safe to repeat.
"""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from tillstead.business.locking import lock_business
from tillstead.catalog.models import Product
from tillstead.core.clock import get_now
from tillstead.core.database import build_id_filter
from tillstead.core.errors import InvalidRequestError, NotFoundError
from tillstead.core.fields import MAX_QUANTITY
from tillstead.core.money import ZERO
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.documents.adjustments import post_adjustment
from tillstead.documents.enums import Direction, DocumentStatus, Reason
from tillstead.documents.models import Document
from tillstead.documents.schemas import LineContent
from tillstead.inventory.costing import CostedLevel, UnitCost
from tillstead.inventory.models import StockLevel, StockMovement
from tillstead.inventory.movements import lock_stock_levels
from tillstead.inventory.schemas import StockCount, StockCountComparison, StockCountLine
from tillstead.pos.models import Warehouse

# A cancelled document or another count corrects the records; it moves no goods.
IS_PHYSICAL_MOVEMENT = and_(
    Document.status == DocumentStatus.POSTED,
    Document.reason.is_distinct_from(Reason.COUNT),
    Document.reason.is_distinct_from(Reason.OPENING),
)


def load_levels(
    session: Session, warehouse: Warehouse, count: StockCount
) -> dict[UUID, CostedLevel]:
    """Return the level of each counted product. It is empty if the warehouse never held it."""
    is_level = and_(StockLevel.product_id == Product.id, StockLevel.warehouse_id == warehouse.id)
    rows = session.execute(
        select(Product.id, Product.cost, StockLevel.quantity, StockLevel.value)
        .add_columns(StockLevel.receipt_quantity, StockLevel.receipt_value)
        .outerjoin(StockLevel, is_level)
        .where(
            Product.business_id == warehouse.business_id,
            build_id_filter(Product.id, (line.product_id for line in count.lines)),
        )
    )
    return {
        row.id: CostedLevel(
            quantity=row.quantity or ZERO,
            value=row.value or ZERO,
            product_cost=row.cost,
            latest_receipt=(
                UnitCost(row.receipt_value, row.receipt_quantity) if row.receipt_quantity else None
            ),
        )
        for row in rows
    }


def sum_movements_since_count(
    session: Session, warehouse: Warehouse, count: StockCount
) -> defaultdict[UUID, Decimal]:
    now = get_now()
    count_times = {
        line.product_id: now - timedelta(milliseconds=line.elapsed_ms) for line in count.lines
    }
    movements = session.execute(
        select(StockMovement.product_id, StockMovement.quantity, StockMovement.created_at)
        .join(Document, Document.id == StockMovement.document_id)
        .where(
            StockMovement.pos_id == warehouse.pos_id,
            StockMovement.warehouse_id == warehouse.id,
            build_id_filter(StockMovement.product_id, count_times),
            StockMovement.created_at > min(count_times.values()),
            IS_PHYSICAL_MOVEMENT,
        )
    )
    quantities: defaultdict[UUID, Decimal] = defaultdict(Decimal)
    for movement in movements:
        if movement.created_at > count_times[movement.product_id]:
            quantities[movement.product_id] += movement.quantity
    return quantities


def compare_line(
    line: StockCountLine, level: CostedLevel, moved_quantity: Decimal
) -> StockCountComparison:
    expected_quantity = level.quantity - moved_quantity
    difference = line.quantity - expected_quantity
    is_opening = level.latest_receipt is None and difference > 0
    cost = level.current_cost
    if is_opening and line.unit_cost is not None:
        cost = UnitCost(line.unit_cost)
    return StockCountComparison(
        product_id=line.product_id,
        quantity=line.quantity,
        expected_quantity=expected_quantity,
        moved_quantity=moved_quantity,
        difference=difference,
        is_opening=is_opening,
        unit_cost=cost.calculate_value(Decimal(1)),
        value=cost.calculate_value(difference),
    )


def get_counted_warehouse(session: Session, principal: Principal, count: StockCount) -> Warehouse:
    return get_record(session, principal, Warehouse, count.warehouse_id, field="warehouseId")


def compare_stock_count(
    session: Session, warehouse: Warehouse, count: StockCount
) -> list[StockCountComparison]:
    levels = load_levels(session, warehouse, count)
    moved_quantities = sum_movements_since_count(session, warehouse, count)
    comparisons: dict[UUID, StockCountComparison] = {}
    for index, line in enumerate(count.lines):
        product_id, field = line.product_id, f"lines.{index}.productId"
        if product_id not in levels:
            raise NotFoundError("product", product_id, field)
        if product_id in comparisons:
            message = f"product_id={product_id} occurs more than once in lines"
            raise InvalidRequestError("validation_error", message, field=field)
        comparisons[product_id] = compare_line(
            line, levels[product_id], moved_quantities[product_id]
        )
    return list(comparisons.values())


def build_adjustment_line(comparison: StockCountComparison) -> LineContent:
    quantity = abs(comparison.difference)
    if quantity > MAX_QUANTITY:
        message = f"difference {quantity} for product_id={comparison.product_id} exceeds the limit"
        raise InvalidRequestError("amount_too_large", message)
    return LineContent(
        product_id=comparison.product_id,
        quantity=quantity,
        direction=Direction.IN if comparison.difference > 0 else Direction.OUT,
        unit_price=comparison.unit_cost if comparison.is_opening else None,
    )


def lock_differences(
    session: Session, warehouse: Warehouse, count: StockCount
) -> list[StockCountComparison]:
    """Lock the levels that differ from the count, and compare them again under that lock."""
    comparisons = compare_stock_count(session, warehouse, count)
    product_ids = {comparison.product_id for comparison in comparisons if comparison.difference}
    lock_stock_levels(session, [warehouse], product_ids)
    return [
        comparison
        for comparison in compare_stock_count(session, warehouse, count)
        if comparison.difference and comparison.product_id in product_ids
    ]


def post_stock_count(session: Session, principal: Principal, count: StockCount) -> Document | None:
    """Post the differences as one adjustment. Return None if there are none."""
    lock_business(session, principal.business_id, is_shared=True)
    warehouse = get_counted_warehouse(session, principal, count)
    differences = lock_differences(session, warehouse, count)
    if not differences:
        return None
    is_opening = all(comparison.is_opening for comparison in differences)
    reason = Reason.OPENING if is_opening else Reason.COUNT
    lines = [build_adjustment_line(comparison) for comparison in differences]
    return post_adjustment(session, principal, warehouse, reason, lines)
