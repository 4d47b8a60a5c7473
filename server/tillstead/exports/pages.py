from typing import Any

from sqlalchemy import Label, func, literal, select
from sqlalchemy.orm import Session

from tillstead.core.errors import InvalidRequestError
from tillstead.core.pagination import decode_cursor, fetch_page
from tillstead.exports.schemas import ExportQuery, ExportTable
from tillstead.exports.source import ExportSource
from tillstead.reports.table import Column, build_table


def fetch_export_page(session: Session, source: ExportSource, filters: ExportQuery) -> ExportTable:
    row_count = None if filters.cursor else count_rows(session, source)
    labels: list[Label[Any]] = [
        column.expression.label(key) for key, column in source.columns.items()
    ]
    query = select(*labels).select_from(source.table).where(*source.conditions)
    if filters.cursor:
        # A comparison of sort keys from two tables uses no index, but a bound on the first does.
        value_types = [key.label(None).type.python_type for key in source.sort_keys]
        query = query.where(source.sort_keys[0] >= decode_cursor(filters.cursor, value_types)[0])
    rows, next_cursor = fetch_page(session, query, filters, source.sort_keys)

    columns = [Column(key=key, type=column.type) for key, column in source.columns.items()]
    cells = (dict(zip(source.columns, row, strict=False)) for row in rows)
    table = build_table(columns, cells, next_cursor=next_cursor)
    return ExportTable(**dict(table), row_count=row_count)


def count_rows(session: Session, source: ExportSource) -> int:
    """Count no further than the limit, so that a refusal takes no longer for a larger table."""
    limit = source.max_row_count
    rows = select(literal(1)).select_from(source.table).where(*source.conditions).limit(limit + 1)
    row_count = session.scalars(select(func.count()).select_from(rows.subquery())).one()
    if row_count > limit:
        message = f"the export has more than {limit} rows; narrow from, to or posId"
        raise InvalidRequestError("export_too_large", message, max_row_count=limit)
    return row_count
