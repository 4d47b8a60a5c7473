"""Finds the stored records that cells refer to."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from tillstead.catalog.models import Product
from tillstead.core.errors import InvalidRequestError, MissingFieldError
from tillstead.core.models import Record
from tillstead.core.pagination import AnyRow
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter
from tillstead.documents.references import load_active_pos
from tillstead.imports.importer import ImportContext
from tillstead.imports.reading.text import normalize_key
from tillstead.imports.rows import ImportRow
from tillstead.pos.models import Pos, Warehouse


def load_records(
    context: ImportContext, model: type[Record], *conditions: ColumnElement[bool]
) -> Sequence[AnyRow]:
    """Return plain rows, which load several times faster than ORM objects."""
    scope_filter = build_scope_filter(context.principal, model)
    columns = [column for column in model.__table__.columns if column.computed is None]
    query = select(*columns).where(scope_filter, *conditions)
    return context.session.connection().execute(query).all()


class RecordIndex:
    """Looks records up by any of `column_names`, ignoring case and surrounding spaces."""

    def __init__(self, records: Iterable[AnyRow], *column_names: str) -> None:
        self.records_by_key: defaultdict[str, list[AnyRow]] = defaultdict(list)
        for record in records:
            values = (getattr(record, name) for name in column_names)
            for key in {normalize_key(value) for value in values if value}:
                self.records_by_key[key].append(record)

    def list_matches(self, text: str) -> list[AnyRow]:
        return self.records_by_key.get(normalize_key(text), [])


def find_only_match(matches: Sequence[AnyRow]) -> AnyRow | None:
    if len(matches) > 1:
        message = f"the value matches {len(matches)} records"
        raise InvalidRequestError("ambiguous_match", message, match_count=len(matches))
    return matches[0] if matches else None


def select_reference(matches: Sequence[AnyRow], current_id: UUID | None = None) -> AnyRow:
    """Return the record that is already referenced, or else the only match, active ones first."""
    current_matches = [record for record in matches if record.id == current_id]
    active_matches = [record for record in matches if record.active]
    record = find_only_match(current_matches or active_matches or matches)
    if record is None:
        raise InvalidRequestError("no_match", "the value matches no record")
    return record


class ProductLookup:
    """Finds a row's product by its `sku` field, or else by its `product` field."""

    def __init__(self, context: ImportContext) -> None:
        products = load_records(context, Product)
        self.indexes_by_field_key = {
            "sku": RecordIndex(products, "sku", "barcode"),
            "product": RecordIndex(products, "name", "sku", "barcode"),
        }

    def find_product(self, row: ImportRow) -> AnyRow | None:
        """Return None only after adding an error to `row`."""
        field_key = get_product_field_key(row)
        with row.capture_error(field_key):
            if field_key not in row.values:
                raise MissingFieldError(field_key)
            matches = self.indexes_by_field_key[field_key].list_matches(row.values[field_key])
            product = select_reference(matches)
            row.values["product"] = product.name
            return product
        return None


def get_product_field_key(row: ImportRow) -> str:
    return "sku" if "sku" in row.cells else "product"


def load_target_pos(context: ImportContext) -> Pos:
    """Return the POS in which the import posts. A business with one active POS need not name it."""
    session, principal, form = context.session, context.principal, context.form
    pos_id = form.pos_id
    if pos_id is None and form.warehouse_id:
        field = "warehouseId"
        pos_id = get_record(session, principal, Warehouse, form.warehouse_id, field=field).pos_id
    if pos_id is None:
        active_units = load_records(context, Pos, Pos.active.is_(True))
        if len(active_units) > 1:
            raise MissingFieldError("posId")
        pos_id = active_units[0].id
    return load_active_pos(session, principal, pos_id, "posId")
