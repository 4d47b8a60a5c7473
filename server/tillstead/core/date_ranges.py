import datetime as dt
from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from tillstead.core.clock import get_day_start
from tillstead.core.fields import DateInput
from tillstead.core.schemas import RequestModel


class DateRangeQuery(RequestModel):
    """Both dates are inclusive, and either may be omitted."""

    start_date: Annotated[DateInput | None, Field(alias="from")] = None
    end_date: Annotated[DateInput | None, Field(alias="to")] = None


def build_date_filter(
    column: SQLColumnExpression[dt.date], filters: DateRangeQuery
) -> ColumnElement[bool]:
    conditions = []
    if filters.start_date:
        conditions.append(column >= filters.start_date)
    if filters.end_date:
        conditions.append(column <= filters.end_date)
    return and_(true(), *conditions)


def build_instant_filter(
    column: SQLColumnExpression[dt.datetime],
    start_date: dt.date | None,
    end_date: dt.date | None,
    time_zone: str,
) -> ColumnElement[bool]:
    """Match the instants that fall within the inclusive date range in `time_zone`."""
    conditions = []
    if start_date:
        conditions.append(column >= get_day_start(start_date, time_zone))
    if end_date:
        conditions.append(column < get_day_start(end_date + dt.timedelta(days=1), time_zone))
    return and_(true(), *conditions)
