"""Interprets numbers under both conventions: a decimal point and a decimal comma."""

import re
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple
from unicodedata import category, normalize

from tillstead.imports.reading.cells import Cell
from tillstead.imports.reading.text import normalize_keyword, parse_keywords

MAX_NUMBER_LENGTH = 60
ASCII_PUNCTUATION = str.maketrans("\N{MINUS SIGN}\N{EN DASH}\N{RIGHT SINGLE QUOTATION MARK}", "--'")
NUMBER_PARTS = re.compile(
    r"(?P<prefix>\D*?)"
    # The point of an abbreviation such as "Rs.50" is not a decimal point.
    r"(?P<digits>(?:(?<![^\W\d])[.,])?\d(?:[\d.,' ]*\d)?(?:[eE][+-]?\d\d?)?)"
    r"(?:[.,]-+)?(?P<suffix>\D*)"
)
# Digit groups have 3 digits, or 2 in the Indian system.
DIGITS_BY_DECIMAL_SEPARATOR = {
    ".": re.compile(r"(\d*|[1-9]\d{0,2}([,' ]\d{3})+|[1-9]\d?(,\d\d)+,\d{3})(\.\d+)?([eE].+)?"),
    ",": re.compile(r"(\d*|[1-9]\d{0,2}([.' ]\d{3})+(?![eE]))(,\d+)?([eE].+)?"),
}
SIGNS_BY_MARKS = {"": 1, "+": 1, "-": -1, "()": -1}
SIGN_MARKS = re.compile(r"[-+()]")
CURRENCY_ABBREVIATIONS = parse_keywords("kr, zł, Kč, Ft, lei, Fr, Rs, Rp, RM, R, KSh")


class NumberText(NamedTuple):
    sign: int
    digits: str
    # The currency or unit beside the digits.
    unit: str


def split_number(text: str) -> NumberText | None:
    if len(text) > MAX_NUMBER_LENGTH:
        return None
    match = NUMBER_PARTS.fullmatch(normalize("NFKC", text).translate(ASCII_PUNCTUATION))
    if match is None:
        return None
    affixes = match["prefix"] + match["suffix"]
    sign = SIGNS_BY_MARKS.get("".join(SIGN_MARKS.findall(affixes)))
    if sign is None:
        return None
    return NumberText(sign, match["digits"], SIGN_MARKS.sub("", affixes).strip(" '"))


def is_currency_sign(text: str) -> bool:
    """Match "$", and also "US$"."""
    return re.fullmatch(r"[A-Z]{0,2}\W", text) is not None and category(text[-1]) == "Sc"


def is_currency(unit: str, currency: str) -> bool:
    words = {currency.casefold(), *CURRENCY_ABBREVIATIONS}
    return is_currency_sign(unit) or normalize_keyword(unit) in words


def interpret_money(cell: Cell, currency: str) -> dict[str, Decimal]:
    if cell.number is not None:
        return interpret_stored_number(cell.number, cell.number_format, decimal_places=2)
    number = split_number(cell.text)
    if number is None or (number.unit and not is_currency(number.unit, currency)):
        return {}
    return interpret_digits(number)


def interpret_quantity(cell: Cell) -> dict[str, Decimal]:
    """Any unit is accepted here. Only the row's product shows whether it is the right one."""
    if cell.number is not None:
        return interpret_stored_number(cell.number, cell.number_format, decimal_places=3)
    number = split_number(cell.text)
    return interpret_digits(number) if number else {}


def interpret_stored_number(
    number: Decimal, number_format: str, decimal_places: int
) -> dict[str, Decimal]:
    """Round excess decimal places, such as a formula's, only if the cell's format hides them."""
    shown_places = len(re.findall(r"[0#?]", number_format.partition(".")[2]))
    is_fixed_format = "0" in number_format and "E" not in number_format
    if is_fixed_format and shown_places <= decimal_places and number != int(number):
        number = number.quantize(Decimal(10) ** -decimal_places, ROUND_HALF_UP)
    return dict.fromkeys(DIGITS_BY_DECIMAL_SEPARATOR, number)


def interpret_digits(number: NumberText) -> dict[str, Decimal]:
    values = {}
    for separator, pattern in DIGITS_BY_DECIMAL_SEPARATOR.items():
        if pattern.fullmatch(number.digits):
            ungrouped_digits = re.sub(rf"[^\deE+\-{separator}]", "", number.digits)
            values[separator] = number.sign * Decimal(ungrouped_digits.replace(separator, "."))
    return values
