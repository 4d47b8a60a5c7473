from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tillstead.core.bulk import BulkWrite, Rows, build_row_source
from tillstead.inventory.models import BusinessStockLevel

COLUMN_NAMES = ("business_id", "product_id", "last_movement_date", "quantity", "value")
MOVEMENT = build_row_source(BusinessStockLevel, COLUMN_NAMES).columns
GROUP_KEYS = (MOVEMENT.business_id, MOVEMENT.product_id, MOVEMENT.last_movement_date)
INSERT_LEVELS = insert(BusinessStockLevel).from_select(
    COLUMN_NAMES,
    select(*GROUP_KEYS, func.sum(MOVEMENT.quantity), func.sum(MOVEMENT.value))
    .group_by(*GROUP_KEYS)
    # Lock rows in product_id order to prevent deadlocks.
    .order_by(MOVEMENT.product_id),
)
INCREMENT_LEVELS = INSERT_LEVELS.on_conflict_do_update(
    index_elements=["product_id"],
    set_={
        "quantity": BusinessStockLevel.quantity + INSERT_LEVELS.excluded.quantity,
        "value": BusinessStockLevel.value + INSERT_LEVELS.excluded.value,
        "last_movement_date": func.greatest(
            BusinessStockLevel.last_movement_date, INSERT_LEVELS.excluded.last_movement_date
        ),
    },
)


def build_business_level_increments(movement_rows: Rows) -> BulkWrite:
    """Add the stock movements of one document to their products' `BusinessStockLevel`."""
    rows = [{**row, "last_movement_date": row["date"]} for row in movement_rows]
    return BulkWrite(BusinessStockLevel.__tablename__, INCREMENT_LEVELS, rows)
