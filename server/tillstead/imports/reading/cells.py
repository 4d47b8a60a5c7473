import datetime as dt
import math
import re
from decimal import Decimal
from typing import NamedTuple

from openpyxl.utils.escape import unescape

from tillstead.imports.reading.text import clean_text, format_number

# Above the limit of any field, so that a truncated text is still refused as too long.
MAX_TEXT_LENGTH = 600
ERROR_VALUE = re.compile(r"#(N/A|NAME\?|(DIV/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!)")
# Quoted text, escaped and padding characters, colours and locales.
FORMAT_LITERALS = re.compile(r'"[^"]*"|[\\_*].|\[[^]]*]')
ZERO_PADDING_FORMAT = re.compile(r"[0\s()+-]+")


class Cell(NamedTuple):
    """A non-empty cell. `number` or `date` is set when the workbook stores it with that type."""

    text: str
    number: Decimal | None = None
    date: dt.date | None = None
    # The number format for a positive value, without its literals.
    number_format: str = ""
    # The row error that results from importing the cell.
    error_code: str | None = None
    column_span: int = 1


UNCALCULATED_FORMULA = Cell("=", error_code="uncalculated_formula")


def convert_cell(value: object, number_format: str | None) -> Cell | None:
    """Convert an openpyxl value. Return None if the cell looks empty."""
    if isinstance(value, dt.date):
        date = value.date() if isinstance(value, dt.datetime) else value
        return Cell(date.isoformat(), date=date)
    if isinstance(value, dt.time | dt.timedelta):
        return Cell(str(value), error_code="unexpected_date")
    if isinstance(value, int | float) and not isinstance(value, bool):
        return convert_number(value, FORMAT_LITERALS.sub("", number_format or "").split(";")[0])
    text = clean_text(unescape(str(value).lstrip()[:MAX_TEXT_LENGTH]))
    if ERROR_VALUE.fullmatch(text):
        return Cell(text, error_code="formula_error")
    return Cell(text) if text else None


def convert_number(value: float, number_format: str) -> Cell:
    if isinstance(value, int):
        number = Decimal(value)
    elif math.isfinite(value):
        # Spreadsheets show 15 significant digits. The rest is floating-point error.
        number = Decimal(f"{round(value, 9):.15g}")
    else:
        return Cell("#NUM!", error_code="formula_error")
    if "%" in number_format:
        return Cell(f"{format_number(number * 100)}%")
    text = format_number(number)
    if ZERO_PADDING_FORMAT.fullmatch(number_format):
        text = text.zfill(number_format.count("0"))
    return Cell(text, number=number, number_format=number_format)
