"""Reads the spellings of a product's kind, unit, category and tax rate."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from decimal import Decimal
from uuid import UUID

from tillstead.catalog.models import ProductKind
from tillstead.core.errors import InactiveRecordError, InvalidRequestError
from tillstead.core.pagination import AnyRow
from tillstead.imports.lookup import RecordIndex, select_reference
from tillstead.imports.reading.numbers import split_number
from tillstead.imports.reading.text import normalize_key, normalize_keyword, parse_keywords
from tillstead.imports.rows import ImportRow

KIND_SPELLINGS = {
    ProductKind.GOOD: (
        "good, goods, product, item, merchandise, finished good, finished goods, physical, stock,"
        "stock item, inventory, inventory item, inventory part, storable, storable product, simple,"
        "variable, variation"
    ),
    ProductKind.SERVICE: (
        "service, services, labour, labor, fee, non-stock, non-inventory, non-inventory part"
    ),
    ProductKind.MATERIAL: (
        "material, materials, raw material, raw materials, ingredient, ingredients, component"
    ),
}
KINDS_BY_KEYWORD = {
    keyword: kind
    for kind, spellings in KIND_SPELLINGS.items()
    for keyword in parse_keywords(spellings)
}
PIECE_KEYWORDS = parse_keywords("pc, pcs, piece, pieces, ea, each, unit, units, item, items, nos")
NO_TAX_KEYWORDS = parse_keywords("no, none, no tax, no vat, exempt, tax exempt, non-taxable")
# A percentage is at most 100, so a comma in it is always a decimal separator.
DECIMAL_NUMBER = r"(\d{1,3}(?:[.,]\d{1,9})?)"
PLAIN_NUMBER = re.compile(DECIMAL_NUMBER)
PERCENTAGE = re.compile(rf"(?<![\d.,-]){DECIMAL_NUMBER} ?%")


def parse_kind(text: str) -> ProductKind:
    kind = KINDS_BY_KEYWORD.get(normalize_keyword(text))
    if kind is None:
        raise InvalidRequestError("invalid_value", f"kind is none of {', '.join(ProductKind)}")
    return kind


def normalize_label(text: str | None) -> str:
    """Return the form in which categories are compared."""
    return normalize_key(text or "").rstrip(".")


def normalize_unit(text: str | None) -> str:
    """Return the form in which units are compared. Every word for "piece" is the empty string."""
    return "" if normalize_keyword(text or "") in PIECE_KEYWORDS else normalize_label(text)


def index_spellings(*sources: Iterable[str | None]) -> dict[str, str]:
    """Map each normalized label to its most frequent spelling in the first source that has it."""
    spellings: dict[str, str] = {}
    for labels in sources:
        counts = Counter(filter(None, labels))
        for label in sorted(counts, key=lambda label: (-counts[label], not is_capitalized(label))):
            spellings.setdefault(normalize_label(label), label)
    return spellings


def is_capitalized(label: str) -> bool:
    """Match "Bakery", but neither "BAKERY" nor "Bakery."."""
    return label == normalize_label(label).capitalize()


def check_quantity_unit(row: ImportRow, field_key: str, product_unit: str | None) -> None:
    """Add an error to `row` for "500 g" of a product that is counted in kg."""
    number = split_number(row.cells[field_key].text) if field_key in row.values else None
    if number is None or not number.unit:
        return
    expected_unit = normalize_unit(product_unit)
    if normalize_unit(number.unit) not in (expected_unit, f"{expected_unit}s"):
        message = f"unit {number.unit!r} differs from the product's unit {product_unit!r}"
        row.add_error(field_key, InvalidRequestError("unit_mismatch", message, unit=number.unit))


class TaxRateLookup:
    def __init__(self, tax_rates: Sequence[AnyRow]) -> None:
        self.tax_rates = tax_rates
        self.name_index = RecordIndex(tax_rates, "name")

    def find_rate(self, text: str, current_id: UUID | None) -> AnyRow | None:
        """Return the rate with this name or percentage, or None for "no tax"."""
        percents = list_possible_percents(text)
        matches = self.name_index.list_matches(text) or [
            tax_rate for tax_rate in self.tax_rates if tax_rate.percent in percents
        ]
        if not matches and (0 in percents or normalize_keyword(text) in NO_TAX_KEYWORDS):
            return None
        tax_rate = select_reference(matches, current_id)
        if not tax_rate.active and tax_rate.id != current_id:
            raise InactiveRecordError("tax_rate", tax_rate.name)
        return tax_rate


def list_possible_percents(text: str) -> list[Decimal]:
    """Return 20 for "VAT 20%". A plain 0.2 can be 0.2% or 20%, which the stored rates settle."""
    match = PERCENTAGE.search(text) or PLAIN_NUMBER.fullmatch(text)
    if match is None or text.count("%") > 1:
        return []
    number = Decimal(match[1].replace(",", "."))
    return [number, number * 100] if number < 1 and "%" not in text else [number]
