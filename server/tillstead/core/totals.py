"""Stored totals per day and per month, so that a report reads few rows for any date range."""

import datetime as dt
from collections.abc import Iterable, Mapping
from enum import StrEnum
from functools import cache
from typing import Any, ClassVar

from sqlalchemy import ColumnElement, UniqueConstraint, and_, or_
from sqlalchemy.dialects.postgresql import Insert
from sqlalchemy.orm import Mapped, Session

from tillstead.core.bulk import build_insert, execute_with_rows
from tillstead.core.models import BusinessRow, SequenceKey

PERIOD_KEY_COLUMNS = ("business_id", "period", "date")


class Period(StrEnum):
    DAY = "day"
    MONTH = "month"


class PeriodTotal(BusinessRow):
    """Sums of `amount_columns` per `key_columns`, for the period that starts on `date`.

    Every amount is stored twice, in its day row and in its month row, so a query must filter on
    `period` or use `build_period_filter`.
    """

    __abstract__ = True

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


@cache
def build_increment_statement(model: type[PeriodTotal]) -> Insert:
    key_names = (*PERIOD_KEY_COLUMNS, *model.key_columns)
    statement = build_insert(model, (*key_names, *model.amount_columns))
    sums = {name: getattr(model, name) + statement.excluded[name] for name in model.amount_columns}
    return statement.on_conflict_do_update(index_elements=key_names, set_=sums)


def increment_totals(
    session: Session, model: type[PeriodTotal], increments: Iterable[Mapping[str, Any]]
) -> None:
    """Add each increment (business_id, date, key and amount columns) to its day and month."""
    amounts_by_key: dict[tuple[Any, ...], dict[str, Any]] = {}
    for increment in increments:
        date, key_values = increment["date"], [increment[name] for name in model.key_columns]
        for period, start_date in ((Period.DAY, date), (Period.MONTH, date.replace(day=1))):
            key = (increment["business_id"], period, start_date, *key_values)
            amounts = amounts_by_key.setdefault(key, dict.fromkeys(model.amount_columns, 0))
            for name in amounts:
                amounts[name] += increment.get(name, 0)

    key_names = (*PERIOD_KEY_COLUMNS, *model.key_columns)
    # Lock rows in key order, NULL first, to prevent deadlocks.
    keys = sorted(amounts_by_key, key=lambda key: [(value is not None, value) for value in key])
    rows = [dict(zip(key_names, key, strict=True)) | amounts_by_key[key] for key in keys]
    execute_with_rows(session, build_increment_statement(model), rows)


def build_period_filter(
    model: type[PeriodTotal], start_date: dt.date | None, end_date: dt.date
) -> ColumnElement[bool]:
    """Cover the inclusive range once: month rows for its whole months, day rows for the rest.

    A `start_date` of None covers everything up to `end_date`.
    """
    is_day, is_month = model.period == Period.DAY, model.period == Period.MONTH
    months_end = (end_date + dt.timedelta(days=1)).replace(day=1)
    trailing_days = and_(is_day, model.date.between(months_end, end_date))
    if start_date is None:
        return or_(and_(is_month, model.date < months_end), trailing_days)

    months_start = start_date if start_date.day == 1 else get_next_month_start(start_date)
    if months_start >= months_end:
        return and_(is_day, model.date.between(start_date, end_date))
    return or_(
        and_(is_day, model.date >= start_date, model.date < months_start),
        and_(is_month, model.date >= months_start, model.date < months_end),
        trailing_days,
    )


def get_next_month_start(date: dt.date) -> dt.date:
    return (date.replace(day=1) + dt.timedelta(days=31)).replace(day=1)
