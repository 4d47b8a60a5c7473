"""Validates rows with the request schemas of the forms."""

from collections.abc import Mapping
from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from tillstead.core.errors import InvalidRequestError
from tillstead.core.schemas import RequestModel
from tillstead.imports.reading.text import clean_text
from tillstead.imports.rows import ImportRow

# A pydantic error type's row error code, and the key of its limit in the error's context.
CODES_BY_ERROR_TYPE = {
    "missing": ("field_required", None),
    "string_too_long": ("too_long", "max_length"),
    "greater_than": ("below_minimum", "gt"),
    "greater_than_equal": ("below_minimum", "ge"),
    "less_than_equal": ("above_maximum", "le"),
    "decimal_max_places": ("too_many_decimals", "decimal_places"),
}


def validate_body(
    row: ImportRow,
    schema: type[RequestModel],
    body: Mapping[str, Any],
    field_keys: Mapping[str, str] | None = None,
) -> dict[str, Any]:
    """Return the values of `body` as `schema` accepts them, or add the errors to `row`.

    `field_keys` gives the import field of each schema field that has another name.
    """
    try:
        return vars(schema.model_validate(body))
    except ValidationError as error:
        for item in error.errors(include_url=False):
            name = to_snake(str(item["loc"][0]))
            code, limit_key = CODES_BY_ERROR_TYPE.get(item["type"], ("invalid_value", None))
            details = {"limit": str(item["ctx"][limit_key])} if limit_key else {}
            row_error = InvalidRequestError(code, f"{name}: {item['msg']}", **details)
            row.add_error((field_keys or {}).get(name, name), row_error)
        return {}


def assign_changes(
    row: ImportRow,
    body: Mapping[str, Any],
    create_schema: type[RequestModel],
    update_schema: type[RequestModel],
) -> None:
    """Set `row.changes`. An empty cell is absent from `body`, so it never erases a value."""
    if row.existing is None:
        row.changes = validate_body(row, create_schema, body)
        return
    editable_names = update_schema.model_fields.keys()
    body = {name: value for name, value in body.items() if name in editable_names}
    for name, value in validate_body(row, update_schema, body).items():
        if name in body and not is_same_value(getattr(row.existing, name), value):
            row.changes[name] = value


def is_same_value(stored_value: object, value: object) -> bool:
    return (clean_text(stored_value) if isinstance(stored_value, str) else stored_value) == value
