from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillstead.core.bulk import Rows, build_row_source, execute_with_rows
from tillstead.inventory.models import BusinessStockLevel, StockMovement

MOVEMENT = build_row_source(
    StockMovement, ("business_id", "product_id", "date", "quantity", "value")
).columns
GROUP_KEYS = (MOVEMENT.business_id, MOVEMENT.product_id, MOVEMENT.date)
INSERT_LEVELS = insert(BusinessStockLevel).from_select(
    ("business_id", "product_id", "last_movement_date", "quantity", "value"),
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


def increment_business_levels(session: Session, movement_rows: Rows) -> None:
    """Add the stock movements of one document to their products' `BusinessStockLevel`."""
    execute_with_rows(session, INCREMENT_LEVELS, movement_rows)
