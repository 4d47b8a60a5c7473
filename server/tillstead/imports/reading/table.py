"""Reads the rows below the header, and parses the cells of their mapped columns."""

import re
from collections import Counter
from collections.abc import Sequence

from openpyxl.utils import column_index_from_string

from tillstead.core.errors import AppError, InvalidRequestError
from tillstead.imports.importer import Importer, ImportField, get_api_name
from tillstead.imports.reading.mapping import find_heading_rank
from tillstead.imports.reading.numbers import is_currency_sign
from tillstead.imports.reading.parsers import create_parser
from tillstead.imports.reading.workbook import Sheet, SheetRow
from tillstead.imports.rows import ImportRow
from tillstead.imports.schemas import SheetLayout, SkipReason

MAX_ROW_COUNT = 5000
# What people and programs write in place of an empty cell.
EMPTY_PLACEHOLDERS = frozenset({"-", "--", "\N{EN DASH}", "\N{EM DASH}", "n/a", "N/A", "NULL"})
TOTAL_LABEL = re.compile(r"(grand |sub-?)?totals?( for .+)?:?|sum:?", re.IGNORECASE)
AMOUNT_TEXT = re.compile(r"\W*\d[\d\s.,]*[.,]\d\d\W*")
UNIT_LABEL = re.compile(r"USD|EUR|GBP|%|\(\D+\)|\[\D+]")

# Each mapped field with its column number.
MappedFields = Sequence[tuple[ImportField, int]]


class LayoutError(InvalidRequestError):
    """A refusal that carries the layout, so that the client can offer another sheet or mapping."""

    def __init__(self, code: str, message: str, layout: SheetLayout, **details: object) -> None:
        super().__init__(code, message, layout=layout.model_dump(by_alias=True), **details)


def read_table(
    sheet: Sheet, layout: SheetLayout, importer: Importer, currency: str
) -> list[ImportRow]:
    mapped_fields = [
        (field, column_index_from_string(letter))
        for field in importer.fields
        if (letter := layout.mapping.get(get_api_name(field.key)))
    ]
    if sheet.leading_rows:
        require_mapped_groups(layout)
    rows = read_rows(sheet, layout, mapped_fields)
    data_rows = [row for row in rows if not row.skip_reason]
    if not data_rows:
        raise LayoutError("no_data_rows", f"sheet {sheet.name!r} has no data rows", layout)

    for field, _ in mapped_fields:
        filled_rows = [row for row in data_rows if field.key in row.cells]
        cells = {row.cells[field.key] for row in filled_rows}
        parse_cell = create_parser(field.type, cells, currency=currency, epoch=sheet.epoch)
        for row in filled_rows:
            try:
                row.values[field.key] = parse_cell(row.cells[field.key])
            except AppError as error:
                row.add_error(field.key, error)
    return rows


def require_mapped_groups(layout: SheetLayout) -> None:
    for group in layout.required_groups:
        if layout.mapping.keys().isdisjoint(group):
            message = f"sheet {layout.sheet!r} has no column for {' or '.join(group)}"
            raise LayoutError("missing_required_column", message, layout, fields=group)


def read_rows(sheet: Sheet, layout: SheetLayout, mapped_fields: MappedFields) -> list[ImportRow]:
    rows = []
    row_counts: Counter[SkipReason | None] = Counter()
    for sheet_row in sheet.iterate_rows():
        if sheet_row.number <= layout.header_row:
            continue
        cells = {
            field.key: cell
            for field, column_number in mapped_fields
            if (cell := sheet_row.cells.get(column_number)) and cell.text not in EMPTY_PLACEHOLDERS
        }
        row = ImportRow(sheet_row.number, cells)
        if label := find_non_data_label(sheet_row, mapped_fields):
            row.skip_reason = SkipReason.NOT_DATA
            row.values["name"] = label
        rows.append(row)
        row_counts[row.skip_reason] += 1
        if row_counts[row.skip_reason] > MAX_ROW_COUNT:
            message = f"sheet {sheet.name!r} has more than {MAX_ROW_COUNT} rows"
            raise LayoutError("too_many_rows", message, layout, max_row_count=MAX_ROW_COUNT)
    return rows


def find_non_data_label(row: SheetRow, mapped_fields: MappedFields) -> str | None:
    """Return the first text of a row that only structures the table, and None for a data row."""
    checks = (is_title, is_header, is_units_row)
    if is_total(row) or any(check(row, mapped_fields) for check in checks):
        return row.cells[min(row.cells)].text
    return None


def is_total(row: SheetRow) -> bool:
    """Match the label "Total" followed by amounts only. A supplier can have that name too."""
    if not TOTAL_LABEL.fullmatch(row.cells[min(row.cells)].text):
        return False
    other_cells = [cell for _, cell in sorted(row.cells.items())[1:]]
    return bool(other_cells) and all(
        cell.number is not None or cell.error_code or AMOUNT_TEXT.fullmatch(cell.text)
        for cell in other_cells
    )


def is_title(row: SheetRow, mapped_fields: MappedFields) -> bool:
    """Match a row whose only cell is merged across several mapped columns."""
    if len(row.cells) > 1:
        return False
    ((first_column_number, cell),) = row.cells.items()
    column_numbers = range(first_column_number, first_column_number + cell.column_span)
    return sum(number in column_numbers for _, number in mapped_fields) > 1


def is_header(row: SheetRow, mapped_fields: MappedFields) -> bool:
    return all(
        number in row.cells and find_heading_rank(field, row.cells[number].text) is not None
        for field, number in mapped_fields
    )


def is_units_row(row: SheetRow, mapped_fields: MappedFields) -> bool:
    """Match a row without a name that has only units, such as "$" or "(kg)", and placeholders."""
    _, name_column_number = mapped_fields[0]
    return name_column_number not in row.cells and all(
        text in EMPTY_PLACEHOLDERS or is_currency_sign(text) or UNIT_LABEL.fullmatch(text)
        for text in (cell.text for cell in row.cells.values())
    )
