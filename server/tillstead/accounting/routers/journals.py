from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tillstead.accounting import journal, manual_entries
from tillstead.accounting.models import JournalEntry
from tillstead.accounting.schemas import (
    JournalEntryCreate,
    JournalEntryResponse,
    JournalQuery,
    ReversalCreate,
)
from tillstead.auth.dependencies import AdminPrincipal, ManagerPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.core.records import get_record
from tillstead.documents.access import get_document

router = APIRouter(prefix="/journals", tags=["accounting"])


@router.get("")
def list_journal_entries(
    session: RequestSession, principal: ManagerPrincipal, filters: Annotated[JournalQuery, Query()]
) -> Page[JournalEntryResponse]:
    if filters.source_document_id:
        # Raises 404 for a document outside the scope.
        get_document(session, principal, filters.source_document_id)
    return journal.list_entries(session, principal, filters)


@router.post("", status_code=201)
def post_journal_entry(
    session: RequestSession, principal: AdminPrincipal, body: JournalEntryCreate
) -> JournalEntryResponse:
    entry = manual_entries.post_manual_entry(session, principal, body)
    return JournalEntryResponse.model_validate(entry)


@router.get("/{id}")
def get_journal_entry(
    session: RequestSession, principal: ManagerPrincipal, id: UUID
) -> JournalEntryResponse:
    return JournalEntryResponse.model_validate(get_record(session, principal, JournalEntry, id))


@router.post("/{id}/reverse", status_code=201)
def reverse_journal_entry(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: ReversalCreate | None = None
) -> JournalEntryResponse:
    reversal = manual_entries.reverse_manual_entry(session, principal, id, body or ReversalCreate())
    return JournalEntryResponse.model_validate(reversal)
