from collections.abc import Hashable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any

from tillstead.core.errors import AppError, InvalidRequestError
from tillstead.core.pagination import AnyRow
from tillstead.imports.reading.cells import Cell
from tillstead.imports.schemas import RowAction, SkipReason


@dataclass
class ImportRow:
    """One row of the sheet. `cells`, `values` and `errors` are keyed by import field."""

    number: int
    cells: dict[str, Cell]
    values: dict[str, Any] = field(default_factory=dict)
    errors: dict[str, AppError] = field(default_factory=dict)
    # The stored record that the row matches.
    existing: AnyRow | None = None
    # The validated values to write: all of a new record's, or those that differ from `existing`.
    changes: dict[str, Any] = field(default_factory=dict)
    skip_reason: SkipReason | None = None

    @property
    def action(self) -> RowAction:
        if self.errors:
            return RowAction.ERROR
        if self.skip_reason:
            return RowAction.SKIP
        return RowAction.UPDATE if self.existing else RowAction.CREATE

    def select_values(self, *field_keys: str) -> dict[str, Any]:
        return {key: self.values[key] for key in field_keys if key in self.values}

    def add_error(self, field_key: str, error: AppError) -> None:
        """Keep the first error of each field, since a later one only results from it."""
        self.errors.setdefault(field_key, error.with_traceback(None))

    @contextmanager
    def capture_error(self, field_key: str) -> Iterator[None]:
        """Record a refusal that the block raises as an error of this row."""
        try:
            yield
        except AppError as error:
            self.add_error(field_key, error)


class DuplicateDetector:
    def __init__(self) -> None:
        self.first_row_numbers: dict[Hashable, int] = {}

    def check_key(self, row: ImportRow, field_key: str, key: Hashable) -> None:
        """Add an error to `row` if an earlier row had the same `key`."""
        first_row_number = self.first_row_numbers.setdefault(key, row.number)
        if first_row_number != row.number:
            message = f"{field_key} repeats row {first_row_number}"
            error = InvalidRequestError("repeated_key", message, row_number=first_row_number)
            row.add_error(field_key, error)
