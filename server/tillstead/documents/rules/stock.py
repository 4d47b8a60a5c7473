"""Documents that only move stock. A line's total is the stock value that it moves."""

from decimal import Decimal

from tillstead.accounting.entries import PendingEntry, credit_account, debit_account
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.core.errors import InvalidRequestError
from tillstead.core.money import ZERO, allocate_amount, round_money, sum_amounts
from tillstead.documents.enums import Direction, PriceSource, Reason
from tillstead.documents.models import Document, DocumentLine
from tillstead.documents.rules.base import DocumentRules, build_entry, build_transfer_entries
from tillstead.inventory.costing import UnitCost
from tillstead.inventory.movements import LockedLevels


def assign_line_cost(line: DocumentLine, cost: Decimal, *, total: Decimal) -> None:
    line.total_cost = cost
    line.subtotal = line.total = total
    if line.price_source is not PriceSource.MANUAL:
        line.unit_price = round_money(cost / line.quantity)


class TransferRules(DocumentRules):
    code = "T"
    required_fields = ("destination_warehouse_id", "lines")
    optional_fields = ("warehouse_id", "destination_pos_id")

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        for line in document.lines:
            cost = levels[document.warehouse_id, line.product_id].issue_stock(line.quantity)
            destination = levels[document.destination_warehouse_id, line.product_id]
            destination.receive_stock(line.quantity, cost)
            assign_line_cost(line, cost, total=cost)

    def build_entries(self, document: Document) -> list[PendingEntry]:
        source_lines = [credit_account(AccountKey.INVENTORY, document.total)]
        destination_lines = [debit_account(AccountKey.INVENTORY, document.total)]
        return build_transfer_entries(
            document, EntrySource.TRANSFER, source_lines, destination_lines
        )


class AdjustmentRules(DocumentRules):
    code = "A"
    required_fields = ("reason", "lines")
    optional_fields = ("warehouse_id",)
    required_line_fields = ("product_id", "direction")
    optional_line_fields = ("unit_price",)
    reasons = (Reason.OPENING, Reason.COUNT, Reason.DAMAGE, Reason.OTHER)

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        for line in document.lines:
            level = levels[document.warehouse_id, line.product_id]
            is_first_count = document.reason is Reason.COUNT and level.latest_receipt is None
            line.is_opening = document.reason is Reason.OPENING or is_first_count
            if line.direction is Direction.OUT:
                cost = level.issue_stock(line.quantity)
                line.price_source = PriceSource.COST
                assign_line_cost(line, cost, total=-cost)
            else:
                is_manual = line.price_source is PriceSource.MANUAL
                unit_cost = UnitCost(line.unit_price) if is_manual else level.current_cost
                cost = unit_cost.calculate_value(line.quantity)
                level.receive_stock(line.quantity, cost)
                assign_line_cost(line, cost, total=cost)

    def build_entries(self, document: Document) -> list[PendingEntry]:
        opening_amount = sum_amounts(line.total for line in document.lines if line.is_opening)
        lines = [
            debit_account(AccountKey.INVENTORY, document.total),
            credit_account(AccountKey.OPENING_EQUITY, opening_amount),
            credit_account(AccountKey.INVENTORY_ADJUSTMENTS, document.total - opening_amount),
        ]
        return [build_entry(document, EntrySource.ADJUSTMENT, lines)]


class ManufacturingRules(DocumentRules):
    """Inputs have direction `out` and outputs `in`. Inventory keeps its value: no entry."""

    code = "M"
    required_fields = ("lines",)
    optional_fields = ("warehouse_id", "destination_warehouse_id")
    required_line_fields = ("product_id", "direction")

    def validate_posting(self, document: Document) -> None:
        if {line.direction for line in document.lines} != set(Direction):
            message = "lines needs at least one line with direction=out and one with direction=in"
            raise InvalidRequestError("input_and_output_required", message, field="lines")
        if document.destination_pos_id not in (None, document.pos_id):
            message = f"destinationWarehouseId must belong to pos_id={document.pos_id}"
            raise InvalidRequestError("pos_mismatch", message, field="destinationWarehouseId")

    def move_stock(self, document: Document, levels: LockedLevels) -> None:
        inputs = [line for line in document.lines if line.direction is Direction.OUT]
        outputs = [line for line in document.lines if line.direction is Direction.IN]
        for line in inputs:
            cost = levels[document.warehouse_id, line.product_id].issue_stock(line.quantity)
            assign_line_cost(line, cost, total=ZERO)

        weights = [line.quantity * line.product.base_price for line in outputs]
        if not all(weights):
            weights = [line.quantity for line in outputs]
        costs = allocate_amount(sum_amounts(line.total_cost for line in inputs), weights)
        output_warehouse_id = document.destination_warehouse_id or document.warehouse_id
        for line, cost in zip(outputs, costs, strict=True):
            levels[output_warehouse_id, line.product_id].receive_stock(line.quantity, cost)
            assign_line_cost(line, cost, total=cost)
