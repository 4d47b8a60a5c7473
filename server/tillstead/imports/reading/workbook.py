"""Reads the non-empty cells of a workbook's visible sheets."""

import datetime as dt
import re
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache, cached_property, lru_cache
from itertools import islice
from typing import Any, NamedTuple

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange

from tillstead.core.errors import AppError, InvalidRequestError
from tillstead.imports.reading.archive import expand_archive
from tillstead.imports.reading.cells import UNCALCULATED_FORMULA, Cell, convert_cell

MAX_ROW_NUMBER = 1_048_576
MAX_COLUMN_COUNT = 256
LEADING_ROW_COUNT = 30
CELL_CACHE_SIZE = 1024
# openpyxl's streaming reader reports neither merged ranges nor formulas without a stored value.
MERGED_RANGE = re.compile(rb'mergeCell ref="(\w+:\w+)"')
FORMULA_WITHOUT_VALUE = re.compile(
    rb'<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f[^<>]*>[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)


class SheetRow(NamedTuple):
    number: int
    # By column number, from 1.
    cells: dict[int, Cell]


@contextmanager
def reject_damaged_workbook() -> Iterator[None]:
    try:
        yield
    except AppError:
        raise
    except Exception as error:
        # zipfile and openpyxl raise a dozen unrelated exception types for malformed input.
        message = f"the workbook cannot be parsed: {type(error).__name__}"
        raise InvalidRequestError("damaged_workbook", message) from error


@dataclass
class Sheet:
    name: str
    # openpyxl does not export the class of a read-only worksheet.
    worksheet: Any
    xml: bytes
    # The date that serial number 0 stands for.
    epoch: dt.datetime

    @cached_property
    def leading_rows(self) -> list[SheetRow]:
        """The first non-empty rows, among which the header must be."""
        return list(islice(self.iterate_rows(), LEADING_ROW_COUNT))

    def iterate_rows(self) -> Iterator[SheetRow]:
        """Yield the non-empty rows. A cell that is merged downwards is in each of its rows."""
        with reject_damaged_workbook():
            merged_ranges = self.find_ranges(MERGED_RANGE)
            formula_ranges = self.find_ranges(FORMULA_WITHOUT_VALUE)
            merged_cells: dict[int, tuple[Cell, int]] = {}
            for row in self.iterate_stored_rows():
                for cell_range in formula_ranges.get(row.number, ()):
                    row.cells[cell_range.min_col] = UNCALCULATED_FORMULA
                if not row.cells:
                    continue
                for cell_range in merged_ranges.get(row.number, ()):
                    if cell := row.cells.get(cell_range.min_col):
                        cell = cell._replace(column_span=cell_range.size["columns"])
                        merged_cells[cell_range.min_col] = (cell, cell_range.max_row)
                for column_number, (cell, last_row_number) in merged_cells.items():
                    if row.number <= last_row_number:
                        row.cells[column_number] = cell
                yield row

    def iterate_stored_rows(self) -> Iterator[SheetRow]:
        convert_cached_cell = lru_cache(CELL_CACHE_SIZE, typed=True)(convert_cell)
        # The dimensions that a sheet declares are often wrong.
        self.worksheet.reset_dimensions()
        for number, stored_cells in enumerate(self.worksheet.iter_rows(max_row=MAX_ROW_NUMBER), 1):
            cells = {
                stored_cell.column: cell
                for stored_cell in stored_cells[:MAX_COLUMN_COUNT]
                if stored_cell.value is not None
                and (cell := convert_cached_cell(stored_cell.value, get_number_format(stored_cell)))
            }
            yield SheetRow(number, cells)

    def find_ranges(self, pattern: re.Pattern[bytes]) -> dict[int, list[CellRange]]:
        """Return the ranges that `pattern` captures, by their first row number."""
        ranges_by_row_number = defaultdict(list)
        for reference in pattern.findall(self.xml):
            cell_range = CellRange(reference.decode())
            ranges_by_row_number[cell_range.min_row].append(cell_range)
        return ranges_by_row_number


def get_number_format(stored_cell: ReadOnlyCell) -> str | None:
    return stored_cell.number_format if stored_cell.data_type == "n" else None


def load_visible_sheets(content: bytes, file_name: str) -> dict[str, Sheet]:
    with reject_damaged_workbook():
        archive = expand_archive(content, file_name)
        reader = ExcelReader(archive, read_only=True, data_only=True, keep_links=False)
        reader.read()
        read_part = cache(reader.archive.read)
        paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
        sheets = [
            Sheet(worksheet.title, worksheet, read_part(paths[worksheet.title]), reader.wb.epoch)
            for worksheet in reader.wb.worksheets
            if worksheet.sheet_state == "visible"
        ]
    if not sheets:
        raise InvalidRequestError("damaged_workbook", "the workbook has no visible worksheet")
    return {sheet.name: sheet for sheet in sheets}
