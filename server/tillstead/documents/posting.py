"""Posts and cancels documents.

Both take their locks in one order, which prevents deadlocks: the business, the document, its
original, stock levels, the number counter, and then the stored totals in the order of their writes.
"""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.accounting.entries import PendingEntry, build_entry_writes
from tillstead.audit.log import Snapshot
from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.business.periods import require_open_date
from tillstead.core.clock import get_now
from tillstead.core.errors import ConflictError
from tillstead.core.money import format_money
from tillstead.core.principal import Principal
from tillstead.documents.access import lock_document
from tillstead.documents.content import require_fields, validate_content
from tillstead.documents.drafts import build_draft, find_created_document, require_draft
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.history import build_history_writes, take_document_snapshot
from tillstead.documents.journal import build_cancellation_entries, build_posting_entries
from tillstead.documents.models import Document
from tillstead.documents.movements import build_money_writes, lock_document_stock
from tillstead.documents.numbering import assign_document_numbers
from tillstead.documents.resolution import assign_document_totals, resolve_document
from tillstead.documents.returns import load_posted_returns, lock_original_document
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.documents.schemas import DocumentCreate
from tillstead.documents.storage import store_document
from tillstead.documents.stored_totals import build_total_writes
from tillstead.inventory.movements import LockedLevels, build_stock_writes
from tillstead.inventory.reversals import load_receipt_costs, reverse_stock_movements
from tillstead.inventory.stock_check import require_sufficient_stock


def post_document(
    session: Session, principal: Principal, document_id: UUID, expected_total: Decimal | None = None
) -> Document:
    business = lock_business(session, principal.business_id, is_shared=True)
    document = lock_document(session, principal, document_id)
    if document.status is DocumentStatus.POSTED:
        return document
    require_draft(document)
    before = take_document_snapshot(document)
    resolve_document(session, principal, business, document)
    require_expected_total(document, expected_total)
    post_resolved_draft(session, principal, business, document, before)
    return document


def create_posted_document(
    session: Session,
    principal: Principal,
    body: DocumentCreate,
    expected_total: Decimal | None = None,
) -> Document:
    """Post `body` without storing a draft first, so a refusal leaves nothing."""
    validate_content(principal, body)
    business = lock_business(session, principal.business_id, is_shared=True)
    if find_created_document(session, principal, body):
        return post_document(session, principal, body.id, expected_total)
    document = build_draft(session, principal, business, body)
    require_expected_total(document, expected_total)
    post_resolved_draft(session, principal, business, document, before=None)
    return document


def post_resolved_draft(
    session: Session,
    principal: Principal,
    business: Business,
    document: Document,
    before: Snapshot | None,
) -> None:
    rules = RULES_BY_TYPE[document.type]
    require_open_date(business, document.date)
    require_fields(document, rules.required_fields)
    rules.validate_posting(document)

    levels = lock_document_stock(session, document)
    if document.type is DocumentType.PURCHASE_RETURN:
        load_receipt_costs(session, levels, document.id)
    rules.move_stock(document, levels)
    require_sufficient_stock(principal, levels)
    assign_document_totals(document)

    assign_document_numbers(session, document)
    document.status = DocumentStatus.POSTED
    document.posted_by = principal.member_id
    document.posted_at = document.recorded_at = get_now()

    entries = build_posting_entries(business, document, levels)
    write_effects(session, principal, document, levels, entries, before)


def cancel_document(
    session: Session, principal: Principal, document_id: UUID, note: str | None = None
) -> Document:
    business = lock_business(session, principal.business_id, is_shared=True)
    document = lock_document(session, principal, document_id)
    if document.status is DocumentStatus.CANCELLED:
        return document
    require_cancellable(session, document)
    require_open_date(business, document.date)
    if document.original_document_id:
        lock_original_document(session, principal, document)
    before = take_document_snapshot(document)

    levels = lock_document_stock(session, document)
    reverse_stock_movements(session, levels, document.id)
    require_sufficient_stock(principal, levels)

    document.status = DocumentStatus.CANCELLED
    document.cancelled_by = principal.member_id
    document.cancelled_at = get_now()
    document.cancellation_note = note

    entries = build_cancellation_entries(session, business, document, levels)
    write_effects(session, principal, document, levels, entries, before)
    return document


def write_effects(
    session: Session,
    principal: Principal,
    document: Document,
    levels: LockedLevels,
    entries: list[PendingEntry],
    before: Snapshot | None,
) -> None:
    """Store a document that has just been posted or cancelled, with all that follows from it."""
    is_reversal = document.status is DocumentStatus.CANCELLED
    store_document(
        session,
        document,
        *build_stock_writes(levels, document_id=document.id, date=document.date),
        *build_money_writes(document, is_reversal=is_reversal),
        *build_total_writes(document, levels, is_reversal=is_reversal),
        *build_entry_writes(session, principal, entries),
        *build_history_writes(principal, "cancel" if is_reversal else "post", document, before),
    )


def require_expected_total(document: Document, expected_total: Decimal | None) -> None:
    if expected_total is not None and expected_total != document.total:
        total = format_money(document.total)
        message = f"total {total} differs from expectedTotal {expected_total}"
        raise ConflictError("total_changed", message, total=total)


def require_cancellable(session: Session, document: Document) -> None:
    if document.status is DocumentStatus.DRAFT:
        message = f"document_id={document.id} has status=draft, expected posted"
        raise ConflictError("document_not_posted", message)
    if posted_returns := load_posted_returns(session, document):
        number = posted_returns[0].number
        message = f"posted return {number} refers to document_id={document.id}"
        raise ConflictError("document_has_returns", message, number=number)
