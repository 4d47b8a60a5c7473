"""Calendar periods."""

import datetime as dt
from collections.abc import Sequence
from enum import StrEnum
from typing import NamedTuple

ONE_DAY = dt.timedelta(days=1)
# The ends of an open range. They are the first and the last day of every kind of period.
EARLIEST_DATE = dt.date(1000, 1, 1)
LATEST_DATE = dt.date(2999, 12, 31)


class Period(StrEnum):
    DAY = "day"
    MONTH = "month"
    QUARTER = "quarter"


MAX_DAY_COUNTS = {Period.DAY: 1, Period.MONTH: 31, Period.QUARTER: 92}


class PeriodRange(NamedTuple):
    """Consecutive whole periods. Both dates are inclusive."""

    period: Period
    start_date: dt.date
    end_date: dt.date

    def list_period_starts(self) -> list[dt.date]:
        starts = [self.start_date]
        while (next_start := get_next_period_start(self.period, starts[-1])) <= self.end_date:
            starts.append(next_start)
        return starts


def get_period_start(period: Period, date: dt.date) -> dt.date:
    match period:
        case Period.DAY:
            return date
        case Period.MONTH:
            return date.replace(day=1)
        case Period.QUARTER:
            return date.replace(month=date.month - (date.month - 1) % 3, day=1)


def get_next_period_start(period: Period, date: dt.date) -> dt.date:
    start_date = get_period_start(period, date)
    return get_period_start(period, start_date + MAX_DAY_COUNTS[period] * ONE_DAY)


def split_date_range(
    start_date: dt.date, end_date: dt.date, periods: Sequence[Period]
) -> list[PeriodRange]:
    """Split an inclusive range into whole periods. `periods` runs from the longest to DAY."""
    if start_date > end_date:
        return []
    period, *shorter_periods = periods
    first_date = get_next_period_start(period, start_date - ONE_DAY)
    last_date = get_period_start(period, end_date + ONE_DAY) - ONE_DAY
    if first_date > last_date:
        return split_date_range(start_date, end_date, shorter_periods)
    return [
        *split_date_range(start_date, first_date - ONE_DAY, shorter_periods),
        PeriodRange(period, first_date, last_date),
        *split_date_range(last_date + ONE_DAY, end_date, shorter_periods),
    ]
