from collections.abc import Sequence
from typing import Any

from sqlalchemy import select

from tillstead.catalog.models import Product, ProductKind, TaxRate
from tillstead.catalog.products import UNIQUE_FIELDS
from tillstead.catalog.schemas import ProductCreate, ProductUpdate
from tillstead.core.database import build_id_filter
from tillstead.core.errors import ConflictError, MissingFieldError
from tillstead.core.records import reject_duplicates
from tillstead.imports.entities import headings
from tillstead.imports.entities.product_values import (
    KINDS_BY_KEYWORD,
    TaxRateLookup,
    check_quantity_unit,
    index_spellings,
    normalize_label,
    normalize_unit,
    parse_kind,
)
from tillstead.imports.importer import FieldType, ImportContext, Importer, ImportField
from tillstead.imports.lookup import RecordIndex, find_only_match, load_records
from tillstead.imports.reading.text import normalize_key, normalize_keyword, parse_keywords
from tillstead.imports.records import write_catalog_records
from tillstead.imports.rows import DuplicateDetector, ImportRow
from tillstead.imports.validation import assign_changes
from tillstead.inventory.levels import apply_reorder_levels
from tillstead.inventory.models import StockLevel

# What other products export as the variant of an item that has none.
DEFAULT_VARIANTS = parse_keywords("regular, default, default title")
PLAIN_FIELD_KEYS = ("name", "sku", "barcode", "base_price", "cost", "reorder_level")


class ProductPlanner:
    def __init__(self, context: ImportContext, rows: Sequence[ImportRow]) -> None:
        products = load_records(context, Product)
        self.name_index = RecordIndex(products, "name")
        self.sku_index = RecordIndex(products, "sku")
        self.barcode_index = RecordIndex(products, "barcode")
        self.tax_rates = TaxRateLookup(load_records(context, TaxRate))
        self.duplicates = DuplicateDetector()
        self.categories = index_spellings(
            (product.category for product in products), (row.values.get("category") for row in rows)
        )
        self.units = index_spellings(
            (product.unit for product in products), (row.values.get("unit") for row in rows)
        )

    def plan_row(self, row: ImportRow) -> None:
        body = row.select_values(*PLAIN_FIELD_KEYS)
        if "name" not in body:
            row.add_error("name", MissingFieldError("name"))
        if matched_field_key := self.match_product(row):
            # The stored spelling of the matched key stays.
            del body[matched_field_key]
        if "barcode" in body:
            self.check_barcode(row)
        body |= self.resolve_listed_values(row)
        stored_unit = row.existing.unit if row.existing else None
        check_quantity_unit(row, "reorder_level", body.get("unit", stored_unit))
        assign_changes(row, body, ProductCreate, ProductUpdate)

    def match_product(self, row: ImportRow) -> str | None:
        """Set `row.existing`, and return the key of the field that matched it.

        A row with an unknown SKU matches by name only a product that has no SKU yet.
        """
        name, sku = row.values.get("name", ""), row.values.get("sku", "")
        sku_matches = self.sku_index.list_matches(sku)
        name_matches = [
            product for product in self.name_index.list_matches(name) if not (sku and product.sku)
        ]
        matched_field_key = "sku" if sku_matches else "name"
        with row.capture_error(matched_field_key):
            row.existing = find_only_match(sku_matches or name_matches)
        if row.existing:
            self.duplicates.check_key(row, matched_field_key, row.existing.id)
            return matched_field_key
        if sku or name:
            field_key = "sku" if sku else "name"
            self.duplicates.check_key(row, field_key, (field_key, normalize_key(sku or name)))
        return None

    def check_barcode(self, row: ImportRow) -> None:
        barcode = row.values["barcode"]
        for product in self.barcode_index.list_matches(barcode):
            if product is not row.existing:
                message = f"barcode is in use by product_id={product.id}"
                error = ConflictError("duplicate_value", message, name=product.name)
                row.add_error("barcode", error)
        self.duplicates.check_key(row, "barcode", ("barcode", barcode))

    def resolve_listed_values(self, row: ImportRow) -> dict[str, Any]:
        """Also replace each spelling in `row.values`, so the preview shows how it was read."""
        stored_values = row.existing._asdict() if row.existing else {}
        body: dict[str, Any] = {}
        if text := row.values.get("kind"):
            with row.capture_error("kind"):
                body["kind"] = row.values["kind"] = parse_kind(text)
        if text := row.values.pop("tax_rate", None):
            with row.capture_error("tax_rate"):
                body["tax_rate_id"] = None
                if tax_rate := self.tax_rates.find_rate(text, stored_values.get("tax_rate_id")):
                    body["tax_rate_id"], row.values["tax_rate"] = tax_rate.id, tax_rate.name
        if category := normalize_label(row.values.get("category")):
            row.values["category"] = self.categories[category]
            if category != normalize_label(stored_values.get("category")):
                body["category"] = row.values["category"]
        unit = normalize_unit(row.values.get("unit"))
        if "unit" in row.values and unit != normalize_unit(stored_values.get("unit")):
            body["unit"] = self.units[unit] if unit else None
        return body


def plan_products(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    append_variants_to_names(rows)
    planner = ProductPlanner(context, rows)
    for row in rows:
        planner.plan_row(row)
    check_stock_history(context, rows)


def append_variants_to_names(rows: Sequence[ImportRow]) -> None:
    """Make each variant a product. One without a name belongs to the variants' item above it."""
    item_name = None
    for row in rows:
        variant = row.values.get("variant")
        if "name" in row.cells or not variant:
            item_name = row.values.get("name") if variant else None
        if item_name and variant:
            is_default = normalize_keyword(variant) in DEFAULT_VARIANTS
            row.values["name"] = item_name if is_default else f"{item_name} ({variant})"


def check_stock_history(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    rows_by_product_id = {
        row.existing.id: row
        for row in rows
        if row.existing and row.changes.get("kind") is ProductKind.SERVICE
    }
    has_history = build_id_filter(StockLevel.product_id, rows_by_product_id)
    for product_id in context.session.scalars(select(StockLevel.product_id).where(has_history)):
        message = f"kind=service is refused for product_id={product_id}, which has held stock"
        error = ConflictError("product_has_stock_history", message)
        rows_by_product_id[product_id].add_error("kind", error)


def write_products(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    with reject_duplicates(UNIQUE_FIELDS):
        write_catalog_records(context, Product, rows)
    product_ids = [
        row.existing.id for row in rows if row.existing and "reorder_level" in row.changes
    ]
    apply_reorder_levels(context.session, product_ids)


def define_product_importer(*, prices_include_tax: bool) -> Importer:
    return Importer(
        fields=[
            ImportField("name", FieldType.TEXT, headings.PRODUCT_NAME),
            ImportField(
                "base_price", FieldType.MONEY, headings.PRICE, includes_tax=prices_include_tax
            ),
            ImportField("sku", FieldType.IDENTIFIER, headings.SKU),
            ImportField("barcode", FieldType.IDENTIFIER, headings.BARCODE),
            ImportField("kind", FieldType.TEXT, headings.KIND, choices=KINDS_BY_KEYWORD),
            ImportField("category", FieldType.TEXT, headings.CATEGORY),
            ImportField("unit", FieldType.TEXT, headings.UNIT),
            ImportField("cost", FieldType.MONEY, headings.COST, includes_tax=False),
            ImportField("tax_rate", FieldType.TEXT, headings.TAX_RATE),
            ImportField("reorder_level", FieldType.QUANTITY, headings.REORDER_LEVEL),
            ImportField("variant", FieldType.TEXT, headings.VARIANT),
        ],
        required_groups=[("name",)],
        sheet_keywords=("product", "item", "catalog", "article"),
        plan_rows=plan_products,
        write_rows=write_products,
    )
