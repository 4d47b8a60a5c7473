from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import ManagerPrincipal, SellerPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.documents import access, drafts, listing, posting
from tillstead.documents.schemas import (
    DocumentCancelRequest,
    DocumentCreate,
    DocumentPostRequest,
    DocumentQuery,
    DocumentResponse,
    DocumentSummary,
    DocumentUpdate,
    PostedDocumentCreate,
)
from tillstead.documents.serialization import serialize_document

router = APIRouter(prefix="/documents", tags=["documents"])


@router.get("")
def list_documents(
    session: RequestSession, principal: SellerPrincipal, filters: Annotated[DocumentQuery, Query()]
) -> Page[DocumentSummary]:
    return listing.list_documents(session, principal, filters)


@router.post("", status_code=201)
def create_document(
    session: RequestSession, principal: SellerPrincipal, body: DocumentCreate
) -> DocumentResponse:
    return serialize_document(session, principal, drafts.create_draft(session, principal, body))


@router.post("/post", status_code=201)
def create_posted_document(
    session: RequestSession, principal: SellerPrincipal, body: PostedDocumentCreate
) -> DocumentResponse:
    """Create and post a document in one transaction. A refusal stores no draft."""
    document = posting.create_posted_document(session, principal, body, body.expected_total)
    return serialize_document(session, principal, document)


@router.get("/{id}")
def get_document(session: RequestSession, principal: SellerPrincipal, id: UUID) -> DocumentResponse:
    return serialize_document(session, principal, access.get_document(session, principal, id))


@router.put("/{id}")
def update_document(
    session: RequestSession, principal: SellerPrincipal, id: UUID, body: DocumentUpdate
) -> DocumentResponse:
    return serialize_document(session, principal, drafts.update_draft(session, principal, id, body))


@router.delete("/{id}", status_code=204)
def delete_document(session: RequestSession, principal: SellerPrincipal, id: UUID) -> None:
    drafts.delete_draft(session, principal, id)


@router.post("/{id}/post")
def post_document(
    session: RequestSession,
    principal: SellerPrincipal,
    id: UUID,
    body: DocumentPostRequest | None = None,
) -> DocumentResponse:
    document = posting.post_document(session, principal, id, body.expected_total if body else None)
    return serialize_document(session, principal, document)


@router.post("/{id}/cancel")
def cancel_document(
    session: RequestSession,
    principal: ManagerPrincipal,
    id: UUID,
    body: DocumentCancelRequest | None = None,
) -> DocumentResponse:
    note = body.cancellation_note if body else None
    document = posting.cancel_document(session, principal, id, note)
    return serialize_document(session, principal, document)
