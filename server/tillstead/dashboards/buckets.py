"""Divides a date range into the periods of a time chart."""

import datetime as dt

from tillstead.core.periods import Period, get_next_period_start
from tillstead.dashboards.schemas import Interval

HOURS_PER_DAY = 24
MAX_DAY_COUNTS = {Interval.HOUR: 1, Interval.DAY: 62, Interval.WEEK: 183}


def choose_interval(start_date: dt.date, end_date: dt.date) -> Interval:
    day_count = (end_date - start_date).days + 1
    for interval, max_day_count in MAX_DAY_COUNTS.items():
        if day_count <= max_day_count:
            return interval
    return Interval.MONTH


def get_next_bucket_start(date: dt.date, interval: Interval) -> dt.date:
    if interval is Interval.MONTH:
        return get_next_period_start(Period.MONTH, date)
    return date + dt.timedelta(days=7 - date.weekday() if interval is Interval.WEEK else 1)


def list_bucket_starts(start_date: dt.date, end_date: dt.date, interval: Interval) -> list[dt.date]:
    """Return the first date of each bucket. Weeks start on Monday; the range clips both ends."""
    if interval is Interval.HOUR:
        return [start_date] * HOURS_PER_DAY
    starts = [start_date]
    while (next_start := get_next_bucket_start(starts[-1], interval)) <= end_date:
        starts.append(next_start)
    return starts
