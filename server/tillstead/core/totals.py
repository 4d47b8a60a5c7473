"""Stored totals per day and per month, so that a report reads few rows for any date range."""

import datetime as dt
from collections.abc import Iterable, Mapping
from enum import StrEnum
from functools import cache
from typing import Any, ClassVar

from sqlalchemy import ColumnElement, and_, or_
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Mapped, Session

from tillstead.core.models import BusinessRow, SequenceKey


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


@cache
def build_increment_statement(model: type[PeriodTotal]) -> Insert:
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=["business_id", "period", "date", *model.key_columns],
        set_={
            name: getattr(model, name) + statement.excluded[name] for name in model.amount_columns
        },
    )


def increment_totals(
    session: Session, model: type[PeriodTotal], increments: Iterable[Mapping[str, Any]]
) -> None:
    """Add each increment (business_id, date, key and amount columns) to its day and month."""
    key_names = ("business_id", *model.key_columns)
    rows = [
        {"period": period, "date": date}
        | {name: increment[name] for name in key_names}
        | {name: increment.get(name, 0) for name in model.amount_columns}
        for increment in increments
        for period, date in (
            (Period.DAY, increment["date"]),
            (Period.MONTH, increment["date"].replace(day=1)),
        )
    ]
    # Lock rows in key order to prevent deadlocks.
    rows.sort(key=lambda row: [str(row[name]) for name in ("period", "date", *model.key_columns)])
    if rows:
        session.connection().execute(build_increment_statement(model), rows)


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
