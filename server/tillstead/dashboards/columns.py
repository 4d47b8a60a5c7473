"""The type of each key that a KPI, chart or report uses, and how it is totalled."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any, NamedTuple

from sqlalchemy import Label, func

from tillstead.core.money import HUNDRED, prorate_amount
from tillstead.core.pagination import Expression
from tillstead.reports.table import Cell, ValueType, format_cell

AGE_KEYS = ("days0To30", "days31To60", "days61To90", "daysOver90")
AGED_DEBT_KEYS = [f"{key}{side}" for side in ("Receivables", "Payables") for key in AGE_KEYS]
ADDITIVE_KEYS_BY_TYPE = {
    ValueType.MONEY: (
        *("grossRevenue", "discounts", "returns", "netRevenue", "cogs", "grossProfit"),
        *("previousRevenue", "revenueChange", "loss", "commission", "purchaseTotal"),
        *("inventoryValue", "cashIn", "cashOut", "receivables", "payables", "balance", "overdue"),
        *AGED_DEBT_KEYS,
    ),
    ValueType.INTEGER: (
        *("saleCount", "productCount", "customerCount", "purchaseCount", "supplierCount"),
        *("shiftCount", "clockedInCount", "flaggedCount"),
    ),
    ValueType.QUANTITY: ("quantitySold", "stockQuantity"),
    ValueType.HOURS: ("hoursWorked",),
}
ADDITIVE_TYPES = {
    key: value_type for value_type, keys in ADDITIVE_KEYS_BY_TYPE.items() for key in keys
}
VALUE_TYPES = {
    **ADDITIVE_TYPES,
    **dict.fromkeys(("name", "hour"), ValueType.TEXT),
    **dict.fromkeys(("type", "flag"), ValueType.CODE),
    **dict.fromkeys(("date", "lastSaleDate", "lastMovementDate"), ValueType.DATE),
    **dict.fromkeys(("averageSale", "cashBalance"), ValueType.MONEY),
    **dict.fromkeys(("grossMarginPercent", "sharePercent"), ValueType.PERCENT),
    **dict.fromkeys(("lowStockCount", "daysOfStock"), ValueType.INTEGER),
}


class Ratio(NamedTuple):
    numerator_key: str
    denominator_key: str
    scale: Decimal = Decimal(1)


RATIOS = {
    "averageSale": Ratio("netRevenue", "saleCount"),
    "grossMarginPercent": Ratio("grossProfit", "netRevenue", scale=HUNDRED),
}


def build_ratio(numerator: Expression, denominator: Expression) -> Expression:
    return func.round(numerator / func.nullif(denominator, 0), 2)


def add_ratios(values: Mapping[str, Any]) -> dict[str, Any]:
    """Return `values` with every ratio whose two operands are among them."""
    ratios = {
        key: prorate_amount(values[numerator_key], scale, values[denominator_key])
        if values[denominator_key]
        else None
        for key, (numerator_key, denominator_key, scale) in RATIOS.items()
        if numerator_key in values and denominator_key in values
    }
    return {**values, **ratios}


def label_columns(**expressions: Expression) -> list[Label[Any]]:
    return [expression.label(key) for key, expression in expressions.items()]


def label_sums(**expressions: Expression) -> list[Label[Any]]:
    return [func.sum(expression).label(key) for key, expression in expressions.items()]


def format_row(row: Mapping[str, object]) -> dict[str, Cell]:
    return {key: format_cell(value, VALUE_TYPES.get(key)) for key, value in row.items()}
