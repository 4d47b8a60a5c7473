"""Sorts, pages and totals a report's query. KPIs and charts read the same queries."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any, NamedTuple

from sqlalchemy import Subquery, func, select
from sqlalchemy.orm import Session

from tillstead.core.errors import InvalidRequestError
from tillstead.core.pagination import AnySelect, Expression, decode_cursor, encode_cursor
from tillstead.dashboards.columns import (
    ADDITIVE_TYPES,
    RATIOS,
    VALUE_TYPES,
    add_ratios,
    build_ratio,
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


def build_sort_value(source: Subquery, sort_key: str) -> Expression:
    if sort_key == "name":
        return func.lower(source.c.name)
    if sort_key in RATIOS:
        numerator_key, denominator_key, scale = RATIOS[sort_key]
        return build_ratio(source.c[numerator_key] * scale, source.c[denominator_key])
    return source.c[sort_key]


def select_sorted_rows(report: Report, source: Subquery) -> AnySelect:
    sort_value = build_sort_value(source, report.sort_key)
    ordering = sort_value.desc() if report.is_descending else sort_value.asc()
    return select(source).order_by(ordering.nulls_last(), source.c.id)


def load_rows(session: Session, report: Report, *, limit: int | None = None) -> list[Values]:
    query = select_sorted_rows(report, report.query.subquery()).limit(limit)
    return [add_ratios(row._asdict()) for row in session.execute(query)]


def load_report(
    session: Session, report: Report, *, limit: int | None = None, offset: int = 0
) -> ReportResult:
    source = report.query.subquery()
    keys, total_keys = source.c.keys(), list_additive_keys(source)
    query = select_sorted_rows(report, source).add_columns(
        func.count().over().label("row_count"),
        *(func.sum(source.c[key]).over().label(f"total_{key}") for key in total_keys),
    )
    rows = session.execute(query.limit(limit).offset(offset)).mappings().all()
    if not rows:
        return ReportResult([], add_ratios(dict.fromkeys(total_keys, 0)), 0)
    return ReportResult(
        rows=[add_ratios({key: row[key] for key in keys}) for row in rows],
        totals=add_ratios({key: rows[0][f"total_{key}"] for key in total_keys}),
        row_count=rows[0]["row_count"],
    )


def load_totals(session: Session, query: AnySelect) -> Values:
    source = query.subquery()
    sums = {key: func.coalesce(func.sum(source.c[key]), 0) for key in list_additive_keys(source)}
    return add_ratios(session.execute(select(*label_columns(**sums))).one()._asdict())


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
