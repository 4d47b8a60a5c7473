from sqlalchemy import ColumnElement, join

from tillstead.catalog.models import Product
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.models import Document, DocumentLine
from tillstead.exports.schemas import ExportQuery
from tillstead.exports.source import (
    ExportColumn,
    ExportSource,
    define_code,
    define_lookup,
    define_money,
)
from tillstead.exports.sources.document_columns import CONTACT, TOTAL, define_type_columns
from tillstead.members.models import Member
from tillstead.pos.models import Pos
from tillstead.reports.table import ValueType

SORT_KEYS = (Document.date, Document.recorded_at, Document.id)
LEADING_COLUMNS = {
    "number": ExportColumn(Document.number),
    "date": ExportColumn(Document.date, ValueType.DATE),
}
POS = define_lookup(Pos.name, Document.pos_id)


def build_conditions(
    principal: Principal, filters: ExportQuery, status: DocumentStatus = DocumentStatus.POSTED
) -> list[ColumnElement[bool]]:
    return [
        build_scope_filter(principal, Document, filters.pos_id),
        Document.date.between(filters.start_date, filters.end_date),
        Document.status == status,
    ]


def build_document_source(
    document_type: DocumentType, principal: Principal, filters: ExportQuery
) -> ExportSource:
    return ExportSource(
        table=Document,
        conditions=[*build_conditions(principal, filters), Document.type == document_type],
        sort_keys=SORT_KEYS,
        columns={
            **LEADING_COLUMNS,
            **define_type_columns(document_type, principal),
            "pos": POS,
            "postedBy": define_lookup(Member.display_name, Document.posted_by),
            "postedAt": ExportColumn(Document.posted_at, ValueType.DATETIME),
            "note": ExportColumn(Document.note),
        },
    )


def build_cancellation_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    """These documents account for the numbers that the other exports skip."""
    return ExportSource(
        table=Document,
        conditions=build_conditions(principal, filters, DocumentStatus.CANCELLED),
        sort_keys=SORT_KEYS,
        columns={
            **LEADING_COLUMNS,
            "type": define_code(Document.type),
            "contact": CONTACT,
            "total": TOTAL,
            "pos": POS,
            "cancelledBy": define_lookup(Member.display_name, Document.cancelled_by),
            "cancelledAt": ExportColumn(Document.cancelled_at, ValueType.DATETIME),
            "reason": ExportColumn(Document.cancellation_note),
        },
    )


def build_line_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    return ExportSource(
        table=join(Document, DocumentLine),
        conditions=build_conditions(principal, filters),
        sort_keys=(*SORT_KEYS, DocumentLine.position),
        columns={
            **LEADING_COLUMNS,
            "type": define_code(Document.type),
            "contact": CONTACT,
            "product": ExportColumn(DocumentLine.product_name),
            "sku": define_lookup(Product.sku, DocumentLine.product_id),
            "quantity": ExportColumn(DocumentLine.quantity, ValueType.QUANTITY),
            "unit": ExportColumn(DocumentLine.unit),
            "direction": define_code(DocumentLine.direction),
            "unitPrice": define_money(DocumentLine.unit_price),
            "subtotal": define_money(DocumentLine.subtotal),
            "discount": define_money(DocumentLine.discount),
            "taxRate": ExportColumn(DocumentLine.tax_percent, ValueType.PERCENT),
            "tax": define_money(DocumentLine.tax),
            "total": define_money(DocumentLine.total),
            "cost": define_money(DocumentLine.total_cost),
            "pos": POS,
        },
    )
