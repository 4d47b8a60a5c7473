from collections.abc import Mapping, Sequence
from typing import Any

from tillstead.catalog.models import PriceOverride, PriceScope
from tillstead.catalog.price_overrides import UNIQUE_FIELDS
from tillstead.catalog.schemas import PriceOverrideCreate, PriceOverrideUpdate
from tillstead.contacts.models import Contact, ContactType
from tillstead.core.clock import get_today
from tillstead.core.database import build_id_filter
from tillstead.core.errors import InvalidRequestError
from tillstead.core.principal import Role
from tillstead.core.records import reject_duplicates
from tillstead.imports.entities import headings
from tillstead.imports.importer import FieldType, ImportContext, Importer, ImportField
from tillstead.imports.lookup import (
    ProductLookup,
    RecordIndex,
    get_product_field_key,
    load_records,
    select_reference,
)
from tillstead.imports.records import write_catalog_records
from tillstead.imports.rows import DuplicateDetector, ImportRow
from tillstead.imports.validation import assign_changes
from tillstead.members.models import Member
from tillstead.pos.models import Pos

KEY_COLUMN_NAMES = ("scope_id", "product_id", "valid_from")


def plan_price_overrides(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    products = ProductLookup(context)
    scope_indexes = load_scope_indexes(context)
    defaults = {"valid_from": get_today(context.business.time_zone)}
    resolved_rows = []
    for row in rows:
        product, scope = products.find_product(row), find_scope(row, scope_indexes)
        if product and scope:
            values = row.select_values("price", "valid_from")
            resolved_rows.append((row, {"product_id": product.id, **scope, **defaults, **values}))

    id_filters = [
        build_id_filter(getattr(PriceOverride, name), {body[name] for _, body in resolved_rows})
        for name in ("scope_id", "product_id")
    ]
    overrides_by_key = {
        tuple(getattr(override, name) for name in KEY_COLUMN_NAMES): override
        for override in load_records(context, PriceOverride, *id_filters)
    }
    duplicates = DuplicateDetector()
    for row, body in resolved_rows:
        key = tuple(body[name] for name in KEY_COLUMN_NAMES)
        if "valid_from" not in row.errors:
            duplicates.check_key(row, get_product_field_key(row), key)
        row.existing = overrides_by_key.get(key)
        assign_changes(row, body, PriceOverrideCreate, PriceOverrideUpdate)


def load_scope_indexes(context: ImportContext) -> dict[PriceScope, RecordIndex]:
    agents = load_records(context, Member, Member.role == Role.AGENT)
    customers = load_records(context, Contact, Contact.type == ContactType.CUSTOMER)
    return {
        PriceScope.AGENT: RecordIndex(agents, "display_name", "email"),
        PriceScope.CUSTOMER: RecordIndex(customers, "name"),
        PriceScope.POS: RecordIndex(load_records(context, Pos), "name", "code"),
    }


def find_scope(row: ImportRow, indexes: Mapping[PriceScope, RecordIndex]) -> dict[str, Any] | None:
    """Return the row's `scope` and `scope_id`, or None if it has an error in them.

    The value of each `PriceScope` is also the key of its field.
    """
    scopes = [scope for scope in PriceScope if scope in row.cells]
    if len(scopes) != 1:
        code = "several_price_scopes" if scopes else "price_scope_required"
        message = f"the row has {len(scopes)} of customer, agent and pos, expected 1"
        row.add_error((scopes or [PriceScope.CUSTOMER])[-1], InvalidRequestError(code, message))
        return None
    (scope,) = scopes
    with row.capture_error(scope):
        record = select_reference(indexes[scope].list_matches(row.cells[scope].text))
        return {"scope": scope, "scope_id": record.id}
    return None


def write_price_overrides(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    with reject_duplicates(UNIQUE_FIELDS):
        write_catalog_records(context, PriceOverride, rows)


def define_price_override_importer(*, prices_include_tax: bool) -> Importer:
    price_headings = f"{headings.OVERRIDE_PRICE}, {headings.PRICE}"
    return Importer(
        fields=[
            ImportField("product", FieldType.IDENTIFIER, headings.PRODUCT_NAME),
            ImportField("sku", FieldType.IDENTIFIER, f"{headings.SKU}, {headings.BARCODE}"),
            ImportField("price", FieldType.MONEY, price_headings, includes_tax=prices_include_tax),
            ImportField("customer", FieldType.TEXT, headings.CUSTOMER),
            ImportField("agent", FieldType.TEXT, headings.AGENT),
            ImportField("pos", FieldType.TEXT, headings.POS),
            ImportField("valid_from", FieldType.DATE, headings.VALID_FROM),
        ],
        required_groups=[("product", "sku"), ("price",), ("customer", "agent", "pos")],
        sheet_keywords=("price",),
        plan_rows=plan_price_overrides,
        write_rows=write_price_overrides,
    )
