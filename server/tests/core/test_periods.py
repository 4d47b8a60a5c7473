import datetime as dt
from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st

from tillstead.core.fields import MAX_DATE, MIN_DATE
from tillstead.core.periods import ONE_DAY, Period, PeriodRange, split_date_range

PERIODS = (Period.QUARTER, Period.MONTH, Period.DAY)


def describe_split(start_date, end_date):
    ranges = split_date_range(*map(dt.date.fromisoformat, (start_date, end_date)), PERIODS)
    return [tuple(map(str, period_range)) for period_range in ranges]


def test_range_takes_the_longest_periods_that_fit():
    assert describe_split("2026-02-27", "2026-11-02") == [
        ("day", "2026-02-27", "2026-02-28"),
        ("month", "2026-03-01", "2026-03-31"),
        ("quarter", "2026-04-01", "2026-09-30"),
        ("month", "2026-10-01", "2026-10-31"),
        ("day", "2026-11-01", "2026-11-02"),
    ]


def test_range_without_a_whole_month_takes_only_days():
    assert describe_split("2026-03-02", "2026-04-29") == [("day", "2026-03-02", "2026-04-29")]


def test_february_of_a_leap_year_is_not_whole_on_the_28th():
    assert describe_split("2024-02-01", "2024-02-28") == [("day", "2024-02-01", "2024-02-28")]


@settings(derandomize=True, deadline=None)
@given(st.lists(st.dates(MIN_DATE, MAX_DATE), min_size=2, max_size=2).map(sorted))
def test_ranges_cover_each_day_once(dates):
    ranges = split_date_range(*dates, PERIODS)

    assert [ranges[0].start_date, ranges[-1].end_date] == dates
    assert all(first.end_date + ONE_DAY == second.start_date for first, second in pairwise(ranges))


def test_range_lists_the_start_of_each_period():
    quarters = PeriodRange(Period.QUARTER, dt.date(2026, 10, 1), dt.date(2027, 3, 31))

    assert quarters.list_period_starts() == [dt.date(2026, 10, 1), dt.date(2027, 1, 1)]
