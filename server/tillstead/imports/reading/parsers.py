"""Converts the cells of one column to the values of a field type."""

import datetime as dt
import re
from collections.abc import Callable, Iterable, Mapping
from functools import partial

from tillstead.core.errors import InvalidRequestError
from tillstead.imports.importer import FieldType
from tillstead.imports.reading.cells import Cell
from tillstead.imports.reading.dates import interpret_date
from tillstead.imports.reading.numbers import interpret_money, interpret_quantity

# A spreadsheet replaces the digits after the 15th by zeros.
MAX_EXACT_NUMBER = 10**15
ROUNDED_IDENTIFIER = re.compile(r"\d[.,]\d+E\+\d+")
# Exports put an apostrophe before digits to stop a spreadsheet from reading them as a number.
TEXT_MARKER = re.compile(r"^'(?=[\d+])")

CellParser = Callable[[Cell], object]
# Returns a cell's value under each convention, such as a decimal comma, in which it is valid.
CellInterpreter = Callable[[Cell], Mapping[str, object]]


def create_parser(
    field_type: FieldType, cells: Iterable[Cell], *, currency: str, epoch: dt.datetime
) -> CellParser:
    """Return a function that parses any of `cells`, or raises the error of its row."""
    parse_value: CellParser
    match field_type:
        case FieldType.TEXT:
            parse_value = parse_text
        case FieldType.IDENTIFIER:
            parse_value = parse_identifier
        case FieldType.MONEY:
            interpret_amount = partial(interpret_money, currency=currency)
            parse_value = create_column_parser(cells, interpret_amount, "number")
        case FieldType.QUANTITY:
            parse_value = create_column_parser(cells, interpret_quantity, "number")
        case FieldType.DATE:
            parse_value = create_column_parser(cells, partial(interpret_date, epoch=epoch), "date")

    def parse_cell(cell: Cell) -> object:
        if cell.error_code:
            raise InvalidRequestError(cell.error_code, "the cell has no usable value")
        return parse_value(cell)

    return parse_cell


def parse_text(cell: Cell) -> str:
    if cell.date:
        raise InvalidRequestError("unexpected_date", "the cell holds a date, expected text")
    return cell.text


def parse_identifier(cell: Cell) -> str:
    is_too_long = cell.number is not None and cell.number >= MAX_EXACT_NUMBER
    is_rounded = "E+" in cell.number_format and cell.text.endswith("00000")
    if is_too_long or is_rounded or ROUNDED_IDENTIFIER.fullmatch(cell.text):
        raise InvalidRequestError("digits_lost", "the identifier was rounded as a number")
    return TEXT_MARKER.sub("", parse_text(cell))


def create_column_parser(
    cells: Iterable[Cell], interpret_cell: CellInterpreter, type_name: str
) -> CellParser:
    """An ambiguous cell takes the convention on which all the unambiguous `cells` agree."""
    interpretations = {cell: interpret_cell(cell) for cell in cells}
    conventions = {next(iter(values)) for values in interpretations.values() if len(values) == 1}

    def parse_cell(cell: Cell) -> object:
        values_by_convention = interpretations[cell]
        values = list(dict.fromkeys(values_by_convention.values()))
        if not values:
            raise InvalidRequestError(f"invalid_{type_name}", f"the value is not a {type_name}")
        if len(values) == 1:
            return values[0]
        if len(conventions) == 1:
            return values_by_convention[next(iter(conventions))]
        first, second = map(str, values)
        message = f"the value can mean {first} or {second}"
        raise InvalidRequestError(f"ambiguous_{type_name}", message, first=first, second=second)

    return parse_cell
