from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tillstead.catalog.models import ProductKind
from tillstead.core.errors import InactiveRecordError, InvalidRequestError
from tillstead.core.money import require_amounts_in_range
from tillstead.core.pagination import AnyRow
from tillstead.documents.bulk_posting import post_opening_stock
from tillstead.documents.content import build_line
from tillstead.documents.enums import Direction, DocumentStatus, DocumentType
from tillstead.documents.models import Document, DocumentLine
from tillstead.documents.references import select_warehouse
from tillstead.documents.schemas import MAX_LINE_COUNT, LineContent
from tillstead.imports.entities import headings
from tillstead.imports.entities.product_values import check_quantity_unit
from tillstead.imports.importer import FieldType, ImportContext, Importer, ImportField
from tillstead.imports.lookup import ProductLookup, get_product_field_key, load_target_pos
from tillstead.imports.rows import DuplicateDetector, ImportRow
from tillstead.imports.schemas import SkipReason
from tillstead.imports.validation import validate_body
from tillstead.pos.models import Warehouse


def load_target_warehouse(context: ImportContext) -> Warehouse:
    return select_warehouse(load_target_pos(context), context.form.warehouse_id, "warehouseId")


def plan_opening_stock(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    opened_product_ids = load_opened_product_ids(context, load_target_warehouse(context))
    products = ProductLookup(context)
    duplicates = DuplicateDetector()
    for row in rows:
        product = products.find_product(row)
        if product is None:
            continue
        duplicates.check_key(row, get_product_field_key(row), product.id)
        if row.values.get("quantity") == 0:
            row.skip_reason = SkipReason.ZERO_QUANTITY
        elif product.id in opened_product_ids:
            row.skip_reason = SkipReason.HAS_OPENING_STOCK
        else:
            plan_line(row, product)


def load_opened_product_ids(context: ImportContext, warehouse: Warehouse) -> set[UUID]:
    """Return the products with opening stock in `warehouse`, which another import would double."""
    query = (
        select(DocumentLine.product_id)
        .join(Document)
        .where(
            Document.pos_id == warehouse.pos_id,
            Document.type == DocumentType.ADJUSTMENT,
            Document.status == DocumentStatus.POSTED,
            Document.warehouse_id == warehouse.id,
            DocumentLine.is_opening,
        )
    )
    return set(context.session.scalars(query))


def plan_line(row: ImportRow, product: AnyRow) -> None:
    with row.capture_error(get_product_field_key(row)):
        if not product.active:
            raise InactiveRecordError("product", product.name)
        if product.kind is ProductKind.SERVICE:
            message = f"product_id={product.id} has kind=service"
            raise InvalidRequestError("service_holds_no_stock", message)
    check_quantity_unit(row, "quantity", product.unit)
    body = {
        "product_id": product.id,
        "direction": Direction.IN,
        "unit_price": row.values.get("unit_cost"),
        **row.select_values("quantity"),
    }
    if validate_body(row, LineContent, body, {"unit_price": "unit_cost"}):
        row.changes = {"content": LineContent(**body), "product": product}
        unit_cost = row.values.get("unit_cost", product.cost)
        with row.capture_error("quantity"):
            require_amounts_in_range([row.values["quantity"] * unit_cost])


def write_opening_stock(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    warehouse = load_target_warehouse(context)
    for start_index in range(0, len(rows), MAX_LINE_COUNT):
        lines = [
            build_opening_line(position, **row.changes)
            for position, row in enumerate(rows[start_index : start_index + MAX_LINE_COUNT])
        ]
        post_opening_stock(context.session, context.principal, context.business, warehouse, lines)


def build_opening_line(position: int, content: LineContent, product: AnyRow) -> DocumentLine:
    line = build_line(position, content)
    line.product_name, line.product_kind, line.unit = product.name, product.kind, product.unit
    return line


OPENING_STOCK_IMPORTER = Importer(
    fields=[
        ImportField("product", FieldType.IDENTIFIER, headings.PRODUCT_NAME),
        ImportField("sku", FieldType.IDENTIFIER, f"{headings.SKU}, {headings.BARCODE}"),
        ImportField("quantity", FieldType.QUANTITY, headings.QUANTITY),
        ImportField("unit_cost", FieldType.MONEY, headings.COST, includes_tax=False),
    ],
    required_groups=[("product", "sku"), ("quantity",)],
    sheet_keywords=("stock", "inventory"),
    plan_rows=plan_opening_stock,
    write_rows=write_opening_stock,
)
