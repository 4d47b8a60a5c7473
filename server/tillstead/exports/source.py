"""What an export selects, and the expressions that several exports share."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, FromClause, select
from sqlalchemy.orm import InstrumentedAttribute

from tillstead.core.models import BusinessRow
from tillstead.core.pagination import Expression
from tillstead.reports.table import ValueType

# The phone builds a file in memory, so it could not use more rows.
MAX_EXPORT_ROW_COUNT = 100_000


class ExportColumn(NamedTuple):
    expression: Expression
    type: ValueType = ValueType.TEXT


ExportColumns = Mapping[str, ExportColumn]


@dataclass(frozen=True, kw_only=True)
class ExportSource:
    table: type[BusinessRow] | FromClause
    conditions: Sequence[ColumnElement[bool]]
    # Unique together. An index must serve the first.
    sort_keys: Sequence[Expression]
    columns: ExportColumns
    max_row_count: int = MAX_EXPORT_ROW_COUNT


def define_money(expression: Expression) -> ExportColumn:
    return ExportColumn(expression, ValueType.MONEY)


def define_code(expression: Expression) -> ExportColumn:
    return ExportColumn(expression, ValueType.CODE)


def define_lookup(
    attribute: InstrumentedAttribute[Any],
    record_id: Expression,
    *conditions: ColumnElement[bool],
    value_type: ValueType = ValueType.TEXT,
) -> ExportColumn:
    """Select `attribute` of a referenced record.

    A subquery runs only for the rows of the page, and a join could run for the whole date range.
    """
    model = attribute.class_
    query = select(attribute).where(model.id == record_id, *conditions).correlate_except(model)
    return ExportColumn(query.scalar_subquery(), value_type)
