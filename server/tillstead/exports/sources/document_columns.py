"""The columns that are particular to a document type."""

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, func, select

from tillstead.accounting.models import Account
from tillstead.balances.models import TenderMethod
from tillstead.contacts.models import Contact
from tillstead.core.pagination import Expression
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.enums import DocumentType
from tillstead.documents.models import Document, Tender
from tillstead.exports.source import (
    ExportColumn,
    ExportColumns,
    define_code,
    define_lookup,
    define_money,
)
from tillstead.members.models import Member
from tillstead.pos.models import Pos, Warehouse
from tillstead.reports.table import ValueType


def sum_tenders(*conditions: ColumnElement[bool]) -> Expression:
    query = select(func.coalesce(func.sum(Tender.amount), 0))
    return query.where(Tender.document_id == Document.id, *conditions).scalar_subquery()


ORIGINALS = Document.__table__.alias("originals")
ORIGINAL_NUMBER = ExportColumn(
    select(ORIGINALS.c.number)
    .where(ORIGINALS.c.id == Document.original_document_id)
    .scalar_subquery()
)
CONTACT = define_lookup(Contact.name, Document.contact_id)
AGENT = define_lookup(Member.display_name, Document.agent_id)
WAREHOUSE = define_lookup(Warehouse.name, Document.warehouse_id)
DESTINATION_POS = define_lookup(Pos.name, Document.destination_pos_id)
TOTAL = define_money(Document.total)
COST = define_money(Document.total_cost)
REASON = define_code(Document.reason)

CONTACT_COLUMNS = {
    "contact": CONTACT,
    "type": define_lookup(Contact.type, Document.contact_id, value_type=ValueType.CODE),
}
TENDER_COLUMNS = {
    f"{to_camel(method)}Amount": define_money(sum_tenders(Tender.method == method))
    for method in TenderMethod
}
MONEY_COLUMNS = {"direction": define_code(Document.direction), "total": TOTAL, **TENDER_COLUMNS}
TRADE_COLUMNS = {
    "total": TOTAL,
    "subtotal": define_money(Document.subtotal),
    "discount": define_money(Document.discount),
    "tax": define_money(Document.tax),
    **TENDER_COLUMNS,
    "unpaidAmount": define_money(Document.total - sum_tenders()),
}
SALE_COLUMNS = {
    "customer": CONTACT,
    **TRADE_COLUMNS,
    "cost": COST,
    "agent": AGENT,
    "warehouse": WAREHOUSE,
}
PURCHASE_COLUMNS = {"supplier": CONTACT, **TRADE_COLUMNS, "warehouse": WAREHOUSE}


def define_type_columns(document_type: DocumentType, principal: Principal) -> ExportColumns:
    # The destination of a transfer can be outside the scope, where only the POS is named.
    destination_warehouse = define_lookup(
        Warehouse.name, Document.destination_warehouse_id, build_scope_filter(principal, Warehouse)
    )
    warehouse_columns = {"warehouse": WAREHOUSE, "destinationWarehouse": destination_warehouse}
    columns_by_type = {
        DocumentType.SALE: SALE_COLUMNS,
        DocumentType.SALE_RETURN: {**SALE_COLUMNS, "originalNumber": ORIGINAL_NUMBER},
        DocumentType.PURCHASE: PURCHASE_COLUMNS,
        DocumentType.PURCHASE_RETURN: {**PURCHASE_COLUMNS, "originalNumber": ORIGINAL_NUMBER},
        DocumentType.TRANSFER: {
            "value": TOTAL,
            **warehouse_columns,
            "destinationPos": DESTINATION_POS,
        },
        DocumentType.ADJUSTMENT: {"reason": REASON, "value": TOTAL, "warehouse": WAREHOUSE},
        DocumentType.MANUFACTURING: {"value": TOTAL, **warehouse_columns},
        DocumentType.PAYMENT: {**CONTACT_COLUMNS, **MONEY_COLUMNS, "agent": AGENT},
        DocumentType.BALANCE_ADJUSTMENT: {**CONTACT_COLUMNS, "reason": REASON, "amount": TOTAL},
        DocumentType.CASH_ADJUSTMENT: {
            "reason": REASON,
            **MONEY_COLUMNS,
            "account": define_lookup(Account.name, Document.account_id),
            "destinationMethod": define_code(Document.destination_method),
            "destinationPos": DESTINATION_POS,
        },
    }
    return columns_by_type[document_type]
