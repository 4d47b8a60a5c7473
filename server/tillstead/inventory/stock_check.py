from uuid import UUID

from tillstead.core.errors import ConflictError
from tillstead.core.fields import Quantity
from tillstead.core.money import ZERO, format_quantity, sum_amounts
from tillstead.core.principal import Principal
from tillstead.core.schemas import ResponseModel
from tillstead.inventory.movements import LockedLevel, LockedLevels


class Shortage(ResponseModel):
    """Outside the principal's scope, `warehouse_name` is the POS name and the stock is omitted."""

    product_id: UUID
    product_name: str
    warehouse_id: UUID | None
    warehouse_name: str
    requested_quantity: Quantity
    available_quantity: Quantity | None


def find_shortage(principal: Principal, level: LockedLevel) -> Shortage | None:
    quantities = [movement.quantity for movement in level.movements]
    available_quantity = level.quantity - sum_amounts(quantities)
    requested_quantity = sum_amounts(-quantity for quantity in quantities if quantity < 0)
    warehouse = level.warehouse
    if warehouse.pos.allow_negative_stock or requested_quantity <= max(available_quantity, ZERO):
        return None
    is_in_scope = warehouse.pos_id in principal.pos_ids
    return Shortage(
        product_id=level.product_id,
        product_name=level.product_name,
        warehouse_id=warehouse.id if is_in_scope else None,
        warehouse_name=warehouse.name if is_in_scope else warehouse.pos.name,
        requested_quantity=requested_quantity,
        available_quantity=available_quantity if is_in_scope else None,
    )


def require_sufficient_stock(principal: Principal, levels: LockedLevels) -> None:
    """Compare each level's summed outbound movements with the stock that it had before them."""
    shortages = [
        shortage for level in levels.values() if (shortage := find_shortage(principal, level))
    ]
    if shortages:
        message = "; ".join(
            f"quantity {format_quantity(shortage.requested_quantity)} exceeds the available "
            f"quantity for product_id={shortage.product_id}"
            for shortage in shortages
        )
        details = [shortage.model_dump(mode="json", by_alias=True) for shortage in shortages]
        raise ConflictError("insufficient_stock", message, shortages=details)
