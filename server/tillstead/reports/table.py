"""The one shape of every report and export."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any

from pydantic import Field

from tillstead.core.money import format_money, format_percent, format_quantity
from tillstead.core.schemas import ResponseModel

Cell = str | int | bool | None


class ValueType(StrEnum):
    TEXT = "text"
    # A stable code, such as a document type or a status, which the app translates.
    CODE = "code"
    MONEY = "money"
    QUANTITY = "quantity"
    PERCENT = "percent"
    HOURS = "hours"
    INTEGER = "integer"
    BOOLEAN = "boolean"
    DATE = "date"
    DATETIME = "datetime"


class Column(ResponseModel):
    key: str
    type: ValueType
    label: str | None = Field(None, description="Set when the heading is data, such as a POS name.")


class Table(ResponseModel):
    columns: list[Column]
    rows: list[dict[str, Cell]] = Field(
        description="A row may hold keys beyond the columns, such as the id of its record."
    )
    totals: dict[str, Cell]
    next_cursor: str | None


def define_columns(**types_by_key: ValueType) -> list[Column]:
    return [Column(key=key, type=value_type) for key, value_type in types_by_key.items()]


def format_cell(value: object, value_type: ValueType | None) -> Cell:
    """Convert `value` to JSON. A Decimal without a `value_type` is formatted as money."""
    if value is None or isinstance(value, bool):
        return value
    if isinstance(value, date):
        return value.isoformat()
    if not isinstance(value, int | Decimal):
        return str(value)
    match value_type:
        case ValueType.QUANTITY:
            return format_quantity(Decimal(value))
        case ValueType.PERCENT:
            return format_percent(Decimal(value))
        case ValueType.INTEGER:
            return int(value)
        case None if isinstance(value, int):
            return value
        case _:
            return format_money(Decimal(value))


def build_table(
    columns: Sequence[Column],
    rows: Iterable[Mapping[Any, object]],
    totals: Mapping[Any, object] | None = None,
    next_cursor: str | None = None,
) -> Table:
    types_by_key = {column.key: column.type for column in columns}

    def format_row(row: Mapping[str, object]) -> dict[str, Cell]:
        return {key: format_cell(value, types_by_key.get(key)) for key, value in row.items()}

    return Table(
        columns=list(columns),
        rows=[format_row(row) for row in rows],
        totals=format_row(totals or {}),
        next_cursor=next_cursor,
    )
