"""Moving-average costing of one stock level, in memory."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple

from tillstead.core.money import ZERO, prorate_amount, sum_amounts
from tillstead.inventory.models import MovementKind


class UnitCost(NamedTuple):
    """A value per quantity. The ratio is kept unrounded, so that a valuation rounds once."""

    value: Decimal
    quantity: Decimal = Decimal(1)

    def calculate_value(self, quantity: Decimal) -> Decimal:
        return prorate_amount(self.value, quantity, self.quantity)


class PendingMovement(NamedTuple):
    kind: MovementKind
    quantity: Decimal
    value: Decimal
    running_quantity: Decimal


@dataclass(kw_only=True)
class CostedLevel:
    """A stock level and the movements that the current document has made on it."""

    quantity: Decimal
    value: Decimal
    product_cost: Decimal
    latest_receipt: UnitCost | None
    # Loaded for a cancellation or purchase return, whose average must stay within their range.
    receipt_costs: list[UnitCost] = field(default_factory=list)
    movements: list[PendingMovement] = field(default_factory=list)

    @property
    def fallback_cost(self) -> UnitCost:
        return self.latest_receipt or UnitCost(self.product_cost)

    @property
    def current_cost(self) -> UnitCost:
        return UnitCost(self.value, self.quantity) if self.quantity > 0 else self.fallback_cost

    @property
    def revaluation(self) -> Decimal:
        """The change in value that the revaluations among `movements` made."""
        return sum_amounts(
            movement.value
            for movement in self.movements
            if movement.kind is MovementKind.REVALUATION
        )

    def issue_stock(self, quantity: Decimal) -> Decimal:
        """Take `quantity` out at the moving average and return its value."""
        covered_quantity = min(quantity, max(self.quantity, ZERO))
        value = self.current_cost.calculate_value(covered_quantity)
        value += self.fallback_cost.calculate_value(quantity - covered_quantity)
        self.apply_movements(MovementKind.ISSUE, [(-quantity, -value)])
        return value

    def receive_stock(self, quantity: Decimal, value: Decimal) -> None:
        self.latest_receipt = UnitCost(value, quantity)
        self.apply_movements(MovementKind.RECEIPT, [(quantity, value)])

    def apply_movements(
        self, kind: MovementKind, changes: Sequence[tuple[Decimal, Decimal]]
    ) -> None:
        """Apply signed (quantity, value) changes, then revalue the level if it needs it."""
        is_inbound_on_negative = self.quantity < 0 and any(quantity > 0 for quantity, _ in changes)
        for quantity, value in changes:
            self.append_movement(kind, quantity, value)
        if is_inbound_on_negative or not self.is_value_consistent():
            difference = self.fallback_cost.calculate_value(self.quantity) - self.value
            if difference:
                self.append_movement(MovementKind.REVALUATION, ZERO, difference)

    def is_value_consistent(self) -> bool:
        if self.value and self.value * self.quantity <= 0:
            return False
        values = [cost.calculate_value(self.quantity) for cost in self.receipt_costs]
        return not values or min(values) <= self.value <= max(values)

    def append_movement(self, kind: MovementKind, quantity: Decimal, value: Decimal) -> None:
        self.quantity += quantity
        self.value += value
        self.movements.append(PendingMovement(kind, quantity, value, self.quantity))
