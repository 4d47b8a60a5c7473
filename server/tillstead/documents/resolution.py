"""Completes a draft from the current catalog. It runs on every save, and again on post."""

from sqlalchemy.orm import Session

from tillstead.business.models import Business
from tillstead.core.clock import get_today
from tillstead.core.money import ZERO, require_amounts_in_range, sum_amounts
from tillstead.core.principal import Principal
from tillstead.documents import references
from tillstead.documents.commission import assign_sale_commission
from tillstead.documents.enums import DocumentType, Reason
from tillstead.documents.models import Document
from tillstead.documents.pricing import price_purchase, price_sale
from tillstead.documents.returns import ORIGINAL_TYPES, resolve_return
from tillstead.documents.rules.money import assign_default_destination_method

SUMMED_COLUMNS = ("subtotal", "discount", "tax", "total", "total_cost")


def resolve_document(
    session: Session, principal: Principal, business: Business, document: Document
) -> None:
    if not document.is_date_manual:
        document.date = get_today(business.time_zone)
    document.prices_include_tax = document.type is DocumentType.SALE and business.prices_include_tax

    references.resolve_pos(session, principal, document)
    if document.type in ORIGINAL_TYPES:
        resolve_return(session, principal, document)
    else:
        references.resolve_contact(session, principal, document)
        references.resolve_agent(session, principal, document)
        references.resolve_products(session, principal, document)
    references.resolve_warehouse(document)
    references.resolve_destination(session, principal, document)
    references.resolve_expense_account(session, principal, document)

    if document.type is DocumentType.SALE:
        price_sale(session, principal, document)
        assign_sale_commission(document)
    elif document.type is DocumentType.PURCHASE:
        price_purchase(session, principal, document)
    elif document.reason is Reason.TRANSFER:
        assign_default_destination_method(document)
    assign_document_totals(document)


def assign_document_totals(document: Document) -> None:
    for name in SUMMED_COLUMNS:
        line_amounts = [getattr(line, name) for line in document.lines]
        setattr(document, name, sum_amounts(line_amounts))
    if document.type in (DocumentType.PAYMENT, DocumentType.CASH_ADJUSTMENT):
        document.subtotal = document.total = document.tender_total
    elif document.type is DocumentType.BALANCE_ADJUSTMENT:
        document.subtotal = document.total = document.amount or ZERO
    unit_prices = [line.unit_price for line in document.lines]
    require_amounts_in_range([document.subtotal, document.total, document.total_cost, *unit_prices])
