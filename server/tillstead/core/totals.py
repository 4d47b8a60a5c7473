"""Stored totals per day, month and quarter, so that a report reads few rows for any date range."""

import datetime as dt
from functools import cache
from typing import ClassVar

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    DateTime,
    FromClause,
    Index,
    Text,
    UniqueConstraint,
    any_,
    cast,
    false,
    func,
    literal,
    literal_column,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import Insert, array, insert
from sqlalchemy.orm import Mapped

from tillstead.core.bulk import BulkWrite, Rows, build_row_source
from tillstead.core.database import SQL_ZERO
from tillstead.core.models import BusinessRow, SequenceKey
from tillstead.core.periods import EARLIEST_DATE, LATEST_DATE, Period, split_date_range

PERIOD_KEY_COLUMNS = ("business_id", "period", "date")


class PeriodTotal(BusinessRow):
    """Sums of `amount_columns` per `key_columns`, for the period that starts on `date`.

    Every amount is stored once for each of `periods`, so a query must filter on `period` or use
    `build_period_filter`.
    """

    __abstract__ = True

    # Longest first.
    periods: ClassVar[tuple[Period, ...]] = (Period.MONTH, Period.DAY)
    key_columns: ClassVar[tuple[str, ...]]
    amount_columns: ClassVar[tuple[str, ...]]

    id: Mapped[SequenceKey]
    period: Mapped[Period]
    date: Mapped[dt.date]


def define_total_key(table_name: str, key_columns: tuple[str, ...]) -> UniqueConstraint:
    return UniqueConstraint(
        *PERIOD_KEY_COLUMNS,
        *key_columns,
        name=f"uq_{table_name}",
        postgresql_nulls_not_distinct=True,
    )


def define_period_index() -> Index:
    """PostgreSQL stores each repeated key once, so this scans far faster than the unique key."""
    return Index(None, *PERIOD_KEY_COLUMNS)


def build_increment_statement(model: type[PeriodTotal], increments: FromClause) -> Insert:
    """Add each row of `increments` (business_id, date, keys, amounts) to each of its periods."""
    # With constants in place of parameters, PostgreSQL plans the statement only once.
    period_names = array([literal_column(f"'{period}'", Text) for period in model.periods])
    periods = func.unnest(period_names).table_valued("period").render_derived("periods")
    start_date = cast(func.date_trunc(periods.c.period, cast(increments.c.date, DateTime)), Date)
    keys = [increments.c.business_id, periods.c.period, start_date]
    keys += [increments.c[name] for name in model.key_columns]
    sums = [func.coalesce(func.sum(increments.c[name]), SQL_ZERO) for name in model.amount_columns]
    # Lock rows in key order to prevent deadlocks.
    rows = (
        select(*keys, *sums).join_from(increments, periods, true()).group_by(*keys).order_by(*keys)
    )

    key_names = (*PERIOD_KEY_COLUMNS, *model.key_columns)
    statement = insert(model).from_select((*key_names, *model.amount_columns), rows)
    totals = {
        name: getattr(model, name) + statement.excluded[name] for name in model.amount_columns
    }
    return statement.on_conflict_do_update(index_elements=key_names, set_=totals)


@cache
def build_row_increment_statement(model: type[PeriodTotal]) -> Insert:
    names = ("business_id", "date", *model.key_columns, *model.amount_columns)
    return build_increment_statement(model, build_row_source(model, names))


def build_increments(model: type[PeriodTotal], rows: Rows) -> BulkWrite:
    """Add each row to the totals of its business_id, date and keys. An absent amount is 0."""
    return BulkWrite(model.__tablename__, build_row_increment_statement(model), rows)


def build_period_filter(
    model: type[PeriodTotal], start_date: dt.date | None, end_date: dt.date | None
) -> ColumnElement[bool]:
    """Cover the inclusive range once, with the fewest periods. None leaves that end open."""
    ranges = split_date_range(start_date or EARLIEST_DATE, end_date or LATEST_DATE, model.periods)
    conditions = [
        (model.period == period) & model.date.between(first_date, last_date)
        for period, first_date, last_date in ranges
    ]
    return or_(false(), *conditions)


def build_period_lookup(
    model: type[PeriodTotal], start_date: dt.date, end_date: dt.date
) -> ColumnElement[bool]:
    """Like `build_period_filter`, for a query that also fixes the key columns.

    It names each period, so that the unique index leads straight to each row.
    """
    conditions = [
        (model.period == period_range.period)
        & (model.date == any_(literal(period_range.list_period_starts(), ARRAY(Date))))
        for period_range in split_date_range(start_date, end_date, model.periods)
    ]
    return or_(*conditions)
