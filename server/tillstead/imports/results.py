from collections import Counter
from collections.abc import Mapping, Sequence
from decimal import Decimal

from tillstead.imports.importer import get_api_name
from tillstead.imports.reading.text import format_number, truncate_text
from tillstead.imports.rows import ImportRow
from tillstead.imports.schemas import (
    ImportCounts,
    ImportResponse,
    RowAction,
    RowError,
    RowResult,
    SheetLayout,
)


def count_actions(rows: Sequence[ImportRow]) -> ImportCounts:
    counts = Counter(row.action for row in rows)
    return ImportCounts(
        create_count=counts[RowAction.CREATE],
        update_count=counts[RowAction.UPDATE],
        skip_count=counts[RowAction.SKIP],
        error_count=counts[RowAction.ERROR],
    )


def build_response(
    layout: SheetLayout, counts: ImportCounts, rows: Sequence[ImportRow]
) -> ImportResponse:
    results = [
        serialize_row(row, layout.mapping)
        for action in RowAction
        for row in rows
        if row.action is action
    ]
    return ImportResponse(**dict(layout), **dict(counts), rows=results)


def serialize_row(row: ImportRow, mapping: Mapping[str, str]) -> RowResult:
    errors = [
        RowError(
            field=get_api_name(key),
            column=mapping.get(get_api_name(key)),
            value=truncate_text(row.cells[key].text) if key in row.cells else None,
            code=error.code,
            message=error.message,
            details=error.details,
        )
        for key, error in row.errors.items()
    ]
    changed_columns = row.changes if row.existing else {}
    return RowResult(
        row_number=row.number,
        action=row.action,
        skip_reason=None if errors else row.skip_reason,
        values={get_api_name(key): format_value(value) for key, value in row.values.items()},
        changed_fields=[get_api_name(name.removesuffix("_id")) for name in changed_columns],
        errors=errors,
    )


def format_value(value: object) -> str:
    return truncate_text(format_number(value) if isinstance(value, Decimal) else str(value))
