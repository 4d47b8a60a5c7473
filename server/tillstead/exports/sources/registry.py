from collections.abc import Callable
from functools import partial

from tillstead.contacts.models import ContactType
from tillstead.core.principal import Principal
from tillstead.documents.enums import DocumentType
from tillstead.exports.schemas import ExportEntity, ExportQuery
from tillstead.exports.source import ExportSource
from tillstead.exports.sources import audit, catalog, documents, journal, staff, stock

DOCUMENT_TYPES_BY_ENTITY = {
    ExportEntity.SALES: DocumentType.SALE,
    ExportEntity.SALE_RETURNS: DocumentType.SALE_RETURN,
    ExportEntity.PURCHASES: DocumentType.PURCHASE,
    ExportEntity.PURCHASE_RETURNS: DocumentType.PURCHASE_RETURN,
    ExportEntity.TRANSFERS: DocumentType.TRANSFER,
    ExportEntity.ADJUSTMENTS: DocumentType.ADJUSTMENT,
    ExportEntity.MANUFACTURING: DocumentType.MANUFACTURING,
    ExportEntity.PAYMENTS: DocumentType.PAYMENT,
    ExportEntity.BALANCE_ADJUSTMENTS: DocumentType.BALANCE_ADJUSTMENT,
    ExportEntity.CASH_ADJUSTMENTS: DocumentType.CASH_ADJUSTMENT,
}

SOURCE_BUILDERS: dict[ExportEntity, Callable[[Principal, ExportQuery], ExportSource]] = {
    **{
        entity: partial(documents.build_document_source, document_type)
        for entity, document_type in DOCUMENT_TYPES_BY_ENTITY.items()
    },
    ExportEntity.CANCELLED_DOCUMENTS: documents.build_cancellation_source,
    ExportEntity.DOCUMENT_LINES: documents.build_line_source,
    ExportEntity.PRODUCTS: catalog.build_product_source,
    ExportEntity.PRICE_OVERRIDES: catalog.build_price_override_source,
    ExportEntity.CUSTOMERS: partial(catalog.build_contact_source, ContactType.CUSTOMER),
    ExportEntity.SUPPLIERS: partial(catalog.build_contact_source, ContactType.SUPPLIER),
    ExportEntity.STOCK_LEVELS: stock.build_level_source,
    ExportEntity.STOCK_MOVEMENTS: stock.build_movement_source,
    ExportEntity.JOURNAL: journal.build_journal_source,
    ExportEntity.AUDIT_EVENTS: audit.build_audit_source,
    ExportEntity.ATTENDANCE: staff.build_attendance_source,
    ExportEntity.COMPENSATION: staff.build_compensation_source,
}
