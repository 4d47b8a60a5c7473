"""Sorts, pages and totals a report's query. KPIs and charts read the same queries."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any, NamedTuple

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session

from tillstead.core.errors import InvalidRequestError
from tillstead.core.pagination import AnySelect, decode_cursor, encode_cursor
from tillstead.dashboards.columns import (
    ADDITIVE_TYPES,
    RATIOS,
    VALUE_TYPES,
    add_ratios,
    format_row,
    label_columns,
)
from tillstead.dashboards.schemas import ReportQuery, SortedTable
from tillstead.reports.table import Column

Values = dict[str, Any]


@dataclass(frozen=True)
class Report:
    """`query` has a unique `id`, and a column for each of `column_keys` that is not a ratio."""

    query: AnySelect
    column_keys: Sequence[str]
    sort_key: str
    is_descending: bool = True


class ReportResult(NamedTuple):
    """`totals` and `row_count` cover the whole report, whichever `rows` were loaded."""

    rows: list[Values]
    totals: Values
    row_count: int


def list_additive_keys(source: Subquery) -> list[str]:
    return [column.name for column in source.c if column.name in ADDITIVE_TYPES]


def load_report(
    session: Session, report: Report, *, limit: int | None = None, offset: int = 0
) -> ReportResult:
    source = report.query.subquery()
    values = add_ratios(dict(source.c.items()))
    totals = add_ratios({key: func.sum(source.c[key]).over() for key in list_additive_keys(source)})
    sort_value = func.lower(source.c.name) if report.sort_key == "name" else values[report.sort_key]
    ordering = sort_value.desc() if report.is_descending else sort_value.asc()
    query = (
        select(*label_columns(**values), func.count().over().label("row_count"))
        .add_columns(*(total.label(f"total_{key}") for key, total in totals.items()))
        .order_by(ordering.nulls_last(), values["id"])
    )
    rows = session.execute(query.limit(limit).offset(offset)).mappings().all()
    if not rows:
        return ReportResult([], {key: None if key in RATIOS else 0 for key in totals}, 0)
    return ReportResult(
        rows=[{key: row[key] for key in values} for row in rows],
        totals={key: rows[0][f"total_{key}"] for key in totals},
        row_count=rows[0]["row_count"],
    )


def load_totals(session: Session, report: Report) -> Values:
    source = report.query.subquery()
    sums = {key: func.coalesce(func.sum(source.c[key]), 0) for key in list_additive_keys(source)}
    return session.execute(select(*label_columns(**add_ratios(sums)))).one()._asdict()


def apply_sort(report: Report, filters: ReportQuery) -> Report:
    sort_key = filters.sort or report.sort_key
    if sort_key not in report.column_keys:
        message = f"sort={sort_key!r} is not one of {', '.join(report.column_keys)}"
        raise InvalidRequestError("validation_error", message, field="sort")
    is_descending = filters.direction == "desc" if filters.direction else report.is_descending
    return replace(report, sort_key=sort_key, is_descending=is_descending)


def build_report_table(session: Session, report: Report, filters: ReportQuery) -> SortedTable:
    report = apply_sort(report, filters)
    # Every page aggregates the whole range, so a keyset would save nothing over an offset.
    (offset,) = decode_cursor(filters.cursor, [int]) if filters.cursor else (0,)
    rows, totals, row_count = load_report(session, report, limit=filters.limit, offset=offset)
    next_offset = offset + len(rows)
    return SortedTable(
        columns=[Column(key=key, type=VALUE_TYPES[key]) for key in report.column_keys],
        rows=[format_row(row) for row in rows],
        totals=format_row({key: totals[key] for key in report.column_keys if key in totals}),
        next_cursor=encode_cursor([next_offset]) if next_offset < row_count else None,
        sort_key=report.sort_key,
        is_descending=report.is_descending,
    )
