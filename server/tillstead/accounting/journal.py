from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, selectinload

from tillstead.accounting.models import Account, JournalEntry, JournalLine
from tillstead.accounting.schemas import JournalEntryResponse, JournalQuery
from tillstead.accounting.scope import build_book_filter
from tillstead.core.date_ranges import build_date_filter
from tillstead.core.pagination import Page, fetch_record_page
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.core.search import build_search_filter


def build_journal_filters(
    session: Session, principal: Principal, filters: JournalQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        build_book_filter(principal, JournalEntry, filters),
        build_search_filter(filters.search, JournalEntry.memo),
        build_date_filter(JournalEntry.date, filters),
    ]
    if filters.source:
        conditions.append(JournalEntry.source.in_(filters.source))
    if filters.source_document_id:
        conditions.append(JournalEntry.source_document_id == filters.source_document_id)
    if filters.account_id:
        account = get_record(session, principal, Account, filters.account_id, field="accountId")
        conditions.append(JournalEntry.lines.any(JournalLine.account_id == account.id))
    return conditions


def list_entries(
    session: Session, principal: Principal, filters: JournalQuery
) -> Page[JournalEntryResponse]:
    query = (
        select(JournalEntry)
        .where(*build_journal_filters(session, principal, filters))
        .options(
            selectinload(JournalEntry.lines).selectinload(JournalLine.account),
            selectinload(JournalEntry.reversal),
            selectinload(JournalEntry.pos),
            selectinload(JournalEntry.creator),
        )
    )
    sort_keys = (JournalEntry.date, JournalEntry.sequence)
    return fetch_record_page(
        session, query, filters, sort_keys, JournalEntryResponse, is_descending=True
    )
