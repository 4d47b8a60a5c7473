"""Adds a posted document to the stored totals, or takes a cancelled one out."""

from collections import defaultdict
from collections.abc import Iterator
from typing import Any

from tillstead.core.bulk import BulkWrite
from tillstead.core.money import sum_amounts
from tillstead.core.totals import PeriodTotal, build_increments
from tillstead.documents.enums import DocumentType
from tillstead.documents.models import Document
from tillstead.documents.totals_models import (
    BusinessProductTotal,
    CustomerTotal,
    ProductTotal,
    SalesTotal,
    TaxTotal,
)
from tillstead.inventory.movements import LockedLevel, LockedLevels

Increments = Iterator[tuple[type[PeriodTotal], dict[str, Any]]]

# In locking order.
TOTAL_MODELS = (SalesTotal, ProductTotal, CustomerTotal, TaxTotal, BusinessProductTotal)
SALE_SIGNS = {DocumentType.SALE: 1, DocumentType.SALE_RETURN: -1}
PURCHASE_SIGNS = {DocumentType.PURCHASE: 1, DocumentType.PURCHASE_RETURN: -1}


def generate_sale_increments(document: Document, posting_sign: int) -> Increments:
    sign = posting_sign * SALE_SIGNS[document.type]
    sale_count = posting_sign if document.type is DocumentType.SALE else 0
    return_count = posting_sign - sale_count
    sales_amounts = {
        "gross_revenue": sale_count * document.subtotal,
        "discounts": sale_count * document.discount,
        "returns": return_count * document.net_amount,
        "cogs": sign * document.total_cost,
        "commission": sign * document.commission,
        "sale_count": sale_count,
        "quantity": sign * sum_amounts(line.quantity for line in document.lines),
    }
    yield SalesTotal, {"agent_id": document.agent_id, **sales_amounts}
    customer_amounts = {"net_revenue": sign * document.net_amount, "sale_count": sale_count}
    yield CustomerTotal, {"contact_id": document.contact_id, **customer_amounts}
    for line in document.lines:
        product_amounts = {
            "net_revenue": sign * line.net_amount,
            "cogs": sign * line.total_cost,
            "quantity": sign * line.quantity,
            "line_count": sale_count,
        }
        yield ProductTotal, {"product_id": line.product_id, **product_amounts}
        tax_amounts = {"sales_amount": sign * line.net_amount, "sales_tax": sign * line.tax}
        yield TaxTotal, {"tax_percent": line.tax_percent, **tax_amounts}


def generate_purchase_increments(document: Document, posting_sign: int) -> Increments:
    sign = posting_sign * PURCHASE_SIGNS[document.type]
    for line in document.lines:
        tax_amounts = {"purchase_amount": sign * line.net_amount, "purchase_tax": sign * line.tax}
        yield TaxTotal, {"tax_percent": line.tax_percent, **tax_amounts}


def generate_stock_increments(level: LockedLevel) -> Increments:
    pos_key = {"pos_id": level.warehouse.pos_id}
    key = {**pos_key, "product_id": level.product_id}
    for movement in level.movements:
        yield (
            ProductTotal,
            {**key, "stock_quantity": movement.quantity, "stock_value": movement.value},
        )
    if level.revaluation:
        yield SalesTotal, {**pos_key, "agent_id": None, "cogs": -level.revaluation}
        yield ProductTotal, {**key, "cogs": -level.revaluation}


def generate_increments(document: Document, levels: LockedLevels, posting_sign: int) -> Increments:
    if document.type in SALE_SIGNS:
        yield from generate_sale_increments(document, posting_sign)
    if document.type in PURCHASE_SIGNS:
        yield from generate_purchase_increments(document, posting_sign)
    for level in levels.values():
        yield from generate_stock_increments(level)


def build_total_writes(
    document: Document, levels: LockedLevels, *, is_reversal: bool
) -> list[BulkWrite]:
    key = {"business_id": document.business_id, "date": document.date, "pos_id": document.pos_id}
    increments_by_model = defaultdict(list)
    for model, increment in generate_increments(document, levels, -1 if is_reversal else 1):
        increments_by_model[model].append(key | increment)
    increments_by_model[BusinessProductTotal] = increments_by_model[ProductTotal]
    return [build_increments(model, increments_by_model[model]) for model in TOTAL_MODELS]
