"""Interprets dates under both conventions: day first and month first."""

import datetime as dt
import re
from unicodedata import normalize

from tillstead.imports.reading.cells import Cell

CONVENTIONS = ("day_first", "month_first")
MONTH_NAMES = (
    *("january", "february", "march", "april", "may", "june", "july"),
    *("august", "september", "october", "november", "december"),
)
MONTHS_BY_NAME = {
    spelling: month
    for month, name in enumerate(MONTH_NAMES, 1)
    for spelling in (name, name[:3], name[:4])
}
SERIAL_NUMBER = re.compile(r"(\d{5})(\.\d+)?")
COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
SEPARATED_DATE = re.compile(
    r"(\w{1,9})[\s./,-]+(\w{1,9})[\s./,-]+(\d{1,4})\.?(?:[t\s,]+\d\d?:\d\d.*)?"
)
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b")
# A two-digit year from this one on is in the 20th century.
CENTURY_PIVOT = 70


def interpret_date(cell: Cell, epoch: dt.datetime) -> dict[str, dt.date]:
    dates = zip(CONVENTIONS, list_dates(cell, epoch), strict=True)
    return {convention: date for convention, date in dates if date}


def list_dates(cell: Cell, epoch: dt.datetime) -> tuple[dt.date | None, dt.date | None]:
    """Return the cell's date under each of `CONVENTIONS`, or None where it has none."""
    if cell.date:
        return cell.date, cell.date
    text = ORDINAL_SUFFIX.sub("", normalize("NFKC", cell.text).lower())
    if match := SERIAL_NUMBER.fullmatch(text):
        serial_date = epoch.date() + dt.timedelta(days=int(match[1]))
        return serial_date, serial_date
    match = COMPACT_DATE.fullmatch(text) or SEPARATED_DATE.fullmatch(text)
    if match is None:
        return None, None

    first, second, third = match.groups()
    if first in MONTHS_BY_NAME:
        date = build_date(year=third, month=first, day=second)
    elif len(first) == 4:
        date = build_date(year=first, month=second, day=third)
    elif second in MONTHS_BY_NAME:
        date = build_date(year=third, month=second, day=first)
    else:
        return (
            build_date(year=third, month=second, day=first),
            build_date(year=third, month=first, day=second),
        )
    return date, date


def build_date(*, year: str, month: str, day: str) -> dt.date | None:
    if len(year) == 2:
        year = f"19{year}" if int(year) >= CENTURY_PIVOT else f"20{year}"
    if len(year) != 4:
        return None
    try:
        return dt.date(int(year), MONTHS_BY_NAME.get(month) or int(month), int(day))
    except ValueError:
        return None
