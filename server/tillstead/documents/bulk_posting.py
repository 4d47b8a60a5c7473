"""Posts the opening documents of an import with bulk statements, and without drafts.

Each becomes the same document, movements and entries that `post_document` would write. The caller
must hold the business lock exclusively, and must have validated the content.
"""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy.orm import Session

from tillstead.accounting.entries import write_entries
from tillstead.audit.log import AuditedChange, write_audit_events
from tillstead.balances.movements import write_balance_movements
from tillstead.business.models import Business
from tillstead.contacts.models import Contact
from tillstead.core.bulk import insert_rows
from tillstead.core.clock import get_now, get_today
from tillstead.core.models import Base
from tillstead.core.money import ZERO
from tillstead.core.principal import Principal
from tillstead.documents.enums import DocumentStatus, DocumentType, Reason
from tillstead.documents.history import record_document_change, take_document_snapshot
from tillstead.documents.journal import build_posting_entries
from tillstead.documents.models import Document, DocumentLine
from tillstead.documents.movements import list_balance_changes, lock_document_stock
from tillstead.documents.numbering import assign_document_numbers
from tillstead.documents.resolution import assign_document_totals
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.documents.stored_totals import update_stored_totals
from tillstead.events.publishing import LiveEvent, publish_events
from tillstead.inventory.movements import write_stock_movements
from tillstead.pos.models import Pos, Warehouse


class OpeningBalance(NamedTuple):
    contact: Contact
    amount: Decimal
    # None for today.
    date: dt.date | None


def post_opening_balances(
    session: Session,
    principal: Principal,
    business: Business,
    pos: Pos,
    balances: Sequence[OpeningBalance],
) -> None:
    documents = []
    for contact, amount, date in balances:
        document = build_opening_document(principal, pos, DocumentType.BALANCE_ADJUSTMENT, date)
        document.contact, document.contact_id, document.amount = contact, contact.id, amount
        assign_document_totals(document)
        documents.append(document)
    insert_documents(session, documents)

    changes = [change for document in documents for change in list_balance_changes(document)]
    write_balance_movements(session, changes)
    entries = [
        entry for document in documents for entry in build_posting_entries(business, document, {})
    ]
    write_entries(session, principal, entries)
    audited_changes = [
        AuditedChange("post", document.id, None, take_document_snapshot(document))
        for document in documents
    ]
    write_audit_events(session, principal, Document, audited_changes)
    publish_events(session, LiveEvent(business_id=business.id, entity="document", pos_ids=[pos.id]))


def post_opening_stock(
    session: Session,
    principal: Principal,
    business: Business,
    warehouse: Warehouse,
    lines: list[DocumentLine],
) -> None:
    document = build_opening_document(principal, warehouse.pos, DocumentType.ADJUSTMENT, None)
    document.warehouse, document.warehouse_id, document.lines = warehouse, warehouse.id, lines
    levels = lock_document_stock(session, document)
    RULES_BY_TYPE[document.type].move_stock(document, levels)
    assign_document_totals(document)
    insert_documents(session, [document])

    write_stock_movements(session, levels, document_id=document.id, date=document.date)
    update_stored_totals(session, document, levels, is_reversal=False)
    write_entries(session, principal, build_posting_entries(business, document, levels))
    record_document_change(session, principal, "post", document, before=None)


def build_opening_document(
    principal: Principal, pos: Pos, document_type: DocumentType, date: dt.date | None
) -> Document:
    posting_time = get_now()
    return Document(
        id=uuid4(),
        business_id=principal.business_id,
        type=document_type,
        reason=Reason.OPENING,
        status=DocumentStatus.POSTED,
        version=1,
        content_hash="",
        pos=pos,
        pos_id=pos.id,
        date=date or get_today(principal.time_zone),
        is_date_manual=date is not None,
        prices_include_tax=False,
        fixed_discount=ZERO,
        commission_percent=ZERO,
        commission=ZERO,
        created_by=principal.member_id,
        posted_by=principal.member_id,
        recorded_at=posting_time,
        posted_at=posting_time,
    )


def insert_documents(session: Session, documents: Sequence[Document]) -> None:
    assign_document_numbers(session, *documents)
    insert_rows(session, Document, [get_column_values(document) for document in documents])
    line_rows = [
        get_column_values(line) | {"id": uuid4(), "document_id": document.id}
        for document in documents
        for line in document.lines
    ]
    insert_rows(session, DocumentLine, line_rows)


def get_column_values(record: Base) -> dict[str, object]:
    """Return the columns that have been assigned. The others take their defaults."""
    values = vars(record)
    return {name: values[name] for name in sorted(values.keys() & record.__table__.columns.keys())}
