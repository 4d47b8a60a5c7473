"""Decides the sheet, the header row and the mapping, wherever the request does not give them."""

from collections.abc import Mapping, Sequence
from itertools import islice
from statistics import median_high

from openpyxl.utils import get_column_letter

from tillstead.core.errors import InvalidRequestError
from tillstead.imports.importer import Importer, get_api_name
from tillstead.imports.reading.mapping import list_samples, propose_mapping
from tillstead.imports.reading.text import normalize_keyword, truncate_text
from tillstead.imports.reading.workbook import LEADING_ROW_COUNT, Sheet, SheetRow
from tillstead.imports.schemas import HeaderCandidate, ImportForm, SheetColumn, SheetLayout

MAX_COMPARED_SHEET_COUNT = 30
SAMPLE_COUNT = 3
NO_HEADER = SheetRow(0, {})


def detect_layout(sheets: Mapping[str, Sheet], importer: Importer, form: ImportForm) -> SheetLayout:
    sheet = select_sheet(sheets, importer, form.sheet)
    header = select_header(sheet, importer, form.header_row)
    sample_rows = [row for row in sheet.leading_rows if row.number > header.number]
    candidate_count = len(sheet.leading_rows) - len(sample_rows) + SAMPLE_COUNT
    proposed_mapping = {
        get_api_name(key): get_column_letter(column_number)
        for key, column_number in propose_mapping(importer.fields, header, sample_rows).items()
    }
    layout = SheetLayout(
        sheets=list(sheets),
        sheet=sheet.name,
        header_row=header.number,
        header_candidates=[describe_row(row) for row in sheet.leading_rows[:candidate_count]],
        columns=describe_columns(header, sample_rows),
        fields=[get_api_name(field.key) for field in importer.fields],
        required_groups=[list(map(get_api_name, group)) for group in importer.required_groups],
        mapping=proposed_mapping if form.mapping is None else form.mapping,
    )
    validate_mapping(layout)
    return layout


def select_sheet(sheets: Mapping[str, Sheet], importer: Importer, name: str | None) -> Sheet:
    def score_sheet(sheet: Sheet) -> tuple[bool, bool, int, bool]:
        mapping = propose_mapping(importer.fields, detect_header(sheet.leading_rows, importer))
        sheet_keyword = normalize_keyword(sheet.name)
        return (
            all(mapping.keys() & group for group in importer.required_groups),
            any(keyword in sheet_keyword for keyword in importer.sheet_keywords),
            len(mapping),
            bool(sheet.leading_rows),
        )

    if name is None:
        return max(islice(sheets.values(), MAX_COMPARED_SHEET_COUNT), key=score_sheet)
    if name not in sheets:
        message = f"sheet {truncate_text(name)!r} is not a visible worksheet"
        raise InvalidRequestError("validation_error", message, field="sheet")
    return sheets[name]


def select_header(sheet: Sheet, importer: Importer, row_number: int | None) -> SheetRow:
    if row_number is None:
        return detect_header(sheet.leading_rows, importer)
    for row in (NO_HEADER, *sheet.leading_rows):
        if row.number == row_number:
            return row
    message = f"headerRow {row_number} is not among the first {LEADING_ROW_COUNT} non-empty rows"
    raise InvalidRequestError("validation_error", message, field="headerRow")


def detect_header(rows: Sequence[SheetRow], importer: Importer) -> SheetRow:
    def count_known_headings(row: SheetRow) -> int:
        return len(propose_mapping(importer.fields, row))

    if not rows:
        return NO_HEADER
    best_row = max(rows, key=count_known_headings)
    if count_known_headings(best_row) > 1:
        return best_row
    # One known word can as well be a title or a value. Take the first row as wide as the table.
    widths = [len(row.cells) for row in rows]
    table_width = max(median_high(widths), min(max(widths), 2))
    return next(row for row in rows if len(row.cells) >= table_width)


def describe_row(row: SheetRow) -> HeaderCandidate:
    text = ", ".join(cell.text for _, cell in sorted(row.cells.items()))
    return HeaderCandidate(row_number=row.number, text=truncate_text(text))


def describe_columns(header: SheetRow, sample_rows: Sequence[SheetRow]) -> list[SheetColumn]:
    column_numbers = sorted({number for row in (header, *sample_rows) for number in row.cells})
    return [
        SheetColumn(
            letter=get_column_letter(number),
            heading=truncate_text(header.cells[number].text) if number in header.cells else None,
            samples=list(map(truncate_text, list_samples(sample_rows, number)[:SAMPLE_COUNT])),
        )
        for number in column_numbers
    ]


def validate_mapping(layout: SheetLayout) -> None:
    letters = {column.letter for column in layout.columns}
    for name, letter in layout.mapping.items():
        if name not in layout.fields or letter not in letters:
            message = truncate_text(f"mapping has an unknown field or column: {name!r}={letter!r}")
            raise InvalidRequestError("validation_error", message, field="mapping")
