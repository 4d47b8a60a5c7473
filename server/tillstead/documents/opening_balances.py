"""Posts the opening balances of many contacts with a constant number of statements.

Each becomes the same document, movement and entry that `post_document` would write.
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
from tillstead.core.money import ZERO
from tillstead.core.principal import Principal
from tillstead.documents.enums import DocumentStatus, DocumentType, Reason
from tillstead.documents.history import take_document_snapshot
from tillstead.documents.journal import build_posting_entries
from tillstead.documents.models import Document
from tillstead.documents.movements import list_balance_changes
from tillstead.documents.numbering import assign_document_numbers
from tillstead.events.publishing import LiveEvent, publish_events
from tillstead.pos.models import Pos

ZERO_AMOUNTS = dict.fromkeys(
    ("fixed_discount", "discount", "tax", "total_cost", "commission_percent", "commission"), ZERO
)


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
    """The caller must hold the business lock, and have validated the amounts and dates."""
    documents = [build_posted_document(principal, pos, balance) for balance in balances]
    assign_document_numbers(session, *documents)
    insert_rows(session, Document, [select_column_values(document) for document in documents])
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


def build_posted_document(principal: Principal, pos: Pos, balance: OpeningBalance) -> Document:
    posting_time = get_now()
    return Document(
        id=uuid4(),
        business_id=principal.business_id,
        type=DocumentType.BALANCE_ADJUSTMENT,
        reason=Reason.OPENING,
        status=DocumentStatus.POSTED,
        version=1,
        content_hash="",
        pos=pos,
        pos_id=pos.id,
        contact=balance.contact,
        contact_id=balance.contact.id,
        date=balance.date or get_today(principal.time_zone),
        is_date_manual=balance.date is not None,
        prices_include_tax=False,
        amount=balance.amount,
        subtotal=balance.amount,
        total=balance.amount,
        **ZERO_AMOUNTS,
        created_by=principal.member_id,
        posted_by=principal.member_id,
        recorded_at=posting_time,
        posted_at=posting_time,
    )


def select_column_values(document: Document) -> dict[str, object]:
    columns = Document.__table__.columns
    return {name: value for name, value in vars(document).items() if name in columns}
