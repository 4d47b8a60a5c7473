"""Chooses the journal entries that posting or cancelling a document writes."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, aliased, selectinload

from tillstead.accounting.automatic_entries import (
    apply_financial_mode,
    build_cancellation_corrections,
)
from tillstead.accounting.entries import (
    PendingEntry,
    PendingLine,
    build_reversal,
    credit_account,
    debit_account,
)
from tillstead.accounting.models import AccountKey, EntrySource, JournalEntry
from tillstead.business.models import Business
from tillstead.business.periods import clamp_to_open_period
from tillstead.documents.commission import build_commission_entries
from tillstead.documents.enums import DocumentStatus
from tillstead.documents.models import Document
from tillstead.documents.rules.base import build_entry
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.inventory.movements import LockedLevels
from tillstead.staff.compensation import build_compensation_journal_entry


def build_document_entries(document: Document) -> list[PendingEntry]:
    commission_entries = [
        build_compensation_journal_entry(entry, memo=document.number or "")
        for entry in build_commission_entries(document, is_reversal=False)
    ]
    return [*RULES_BY_TYPE[document.type].build_entries(document), *commission_entries]


def build_revaluation_entries(document: Document, levels: LockedLevels) -> list[PendingEntry]:
    lines_by_pos_id: defaultdict[UUID, list[PendingLine]] = defaultdict(list)
    for level in levels.values():
        lines = lines_by_pos_id[level.warehouse.pos_id]
        lines.append(debit_account(AccountKey.INVENTORY, level.revaluation))
        lines.append(credit_account(AccountKey.COGS, level.revaluation))
    return [
        build_entry(document, EntrySource.REVALUATION, lines, pos_id)
        for pos_id, lines in lines_by_pos_id.items()
    ]


def build_posting_entries(
    business: Business, document: Document, levels: LockedLevels
) -> list[PendingEntry]:
    entries = [*build_document_entries(document), *build_revaluation_entries(document, levels)]
    return apply_financial_mode(business, entries)


def build_cancellation_entries(
    session: Session, business: Business, document: Document, levels: LockedLevels
) -> list[PendingEntry]:
    if not business.financial_mode:
        return []
    entries = build_reversals(session, business, JournalEntry.source_document_id == document.id)
    if not entries:
        entries = build_cancellation_corrections(business, build_document_entries(document))
    return [*entries, *apply_financial_mode(business, build_revaluation_entries(document, levels))]


def build_deferred_reversals(session: Session, business: Business) -> list[PendingEntry]:
    """Reverse the entries of the documents that were cancelled while financial mode was off."""
    cancelled_ids = select(Document.id).where(
        Document.business_id == business.id, Document.status == DocumentStatus.CANCELLED
    )
    return build_reversals(session, business, JournalEntry.source_document_id.in_(cancelled_ids))


def build_reversals(
    session: Session, business: Business, condition: ColumnElement[bool]
) -> list[PendingEntry]:
    """Reverse the unreversed entries that match. Revaluations and opening corrections stay."""
    reversal = aliased(JournalEntry)
    entries: Sequence[JournalEntry] = session.scalars(
        select(JournalEntry)
        .where(
            condition,
            JournalEntry.source.not_in([EntrySource.REVALUATION, EntrySource.OPENING]),
            JournalEntry.reversed_entry_id.is_(None),
            ~select(reversal.id).where(reversal.reversed_entry_id == JournalEntry.id).exists(),
        )
        .options(selectinload(JournalEntry.lines))
        .order_by(JournalEntry.sequence)
    ).all()
    return [build_reversal(entry, clamp_to_open_period(business, entry.date)) for entry in entries]
