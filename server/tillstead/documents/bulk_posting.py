"""Posts the opening documents of an import, without drafts.

Each becomes the same document, movements and entries that `post_document` would write. The caller
must hold the business lock exclusively, and must have validated the content.
"""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from tillstead.accounting.entries import build_entry_writes
from tillstead.audit.log import AuditedChange, build_audit_writes
from tillstead.balances.movements import build_balance_writes
from tillstead.business.models import Business
from tillstead.contacts.models import Contact
from tillstead.core.bulk import execute_writes
from tillstead.core.clock import get_now, get_today
from tillstead.core.money import ZERO
from tillstead.core.principal import Principal
from tillstead.documents.enums import DocumentStatus, DocumentType, Reason
from tillstead.documents.history import take_document_snapshot
from tillstead.documents.journal import build_posting_entries
from tillstead.documents.models import Document, DocumentLine
from tillstead.documents.movements import list_balance_changes
from tillstead.documents.numbering import assign_document_numbers
from tillstead.documents.posting import post_resolved_draft
from tillstead.documents.resolution import assign_document_totals
from tillstead.documents.storage import build_document_inserts
from tillstead.events.publishing import LiveEvent, build_event_write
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
    assign_document_numbers(session, *documents)

    changes = [change for document in documents for change in list_balance_changes(document)]
    entries = [
        entry for document in documents for entry in build_posting_entries(business, document, {})
    ]
    audited_changes = [
        AuditedChange("post", document.id, None, take_document_snapshot(document))
        for document in documents
    ]
    execute_writes(
        session,
        *build_document_inserts(documents),
        *build_balance_writes(changes),
        *build_entry_writes(session, principal, entries),
        *build_audit_writes(principal, Document, audited_changes),
        build_event_write(LiveEvent(business_id=business.id, entity="document", pos_ids=[pos.id])),
    )


def post_opening_stock(
    session: Session,
    principal: Principal,
    business: Business,
    warehouse: Warehouse,
    lines: list[DocumentLine],
) -> None:
    document = build_opening_document(principal, warehouse.pos, DocumentType.ADJUSTMENT, None)
    document.warehouse, document.warehouse_id, document.lines = warehouse, warehouse.id, lines
    post_resolved_draft(session, principal, business, document, before=None)


def build_opening_document(
    principal: Principal, pos: Pos, document_type: DocumentType, date: dt.date | None
) -> Document:
    posting_time = get_now()
    return Document(
        id=uuid7(),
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
