from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.core.bulk import execute_writes
from tillstead.core.clock import get_now
from tillstead.core.errors import ConflictError, InvalidRequestError
from tillstead.core.money import ZERO
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record
from tillstead.documents.access import build_document_filter, lock_document
from tillstead.documents.content import assign_content, calculate_content_hash, validate_content
from tillstead.documents.enums import DocumentStatus
from tillstead.documents.history import build_history_writes, take_document_snapshot
from tillstead.documents.models import Document
from tillstead.documents.references import assign_destination_pos
from tillstead.documents.resolution import resolve_document
from tillstead.documents.schemas import DocumentContent, DocumentCreate, DocumentUpdate
from tillstead.documents.storage import store_document

UNSAVED_VERSION = 0


def find_created_document(
    session: Session, principal: Principal, body: DocumentCreate
) -> Document | None:
    """Return the document of an earlier request with this id. Its content must be equal."""
    is_visible = build_document_filter(principal)
    document = find_created_record(session, principal, Document, body.id, is_visible)
    if document and document.content_hash != calculate_content_hash(body):
        require_version(document, UNSAVED_VERSION)
    return document


def build_draft(
    session: Session, principal: Principal, business: Business, body: DocumentCreate
) -> Document:
    document = Document(
        id=body.id,
        business_id=business.id,
        status=DocumentStatus.DRAFT,
        version=UNSAVED_VERSION,
        commission_percent=ZERO,
        commission=ZERO,
        created_by=principal.member_id,
    )
    apply_content(session, principal, business, document, body)
    return document


def create_draft(session: Session, principal: Principal, body: DocumentCreate) -> Document:
    validate_content(principal, body)
    business = lock_business(session, principal.business_id, is_shared=True)
    if existing_document := find_created_document(session, principal, body):
        return existing_document
    document = build_draft(session, principal, business, body)
    store_document(session, document, *build_history_writes(principal, "create", document, None))
    return document


def update_draft(
    session: Session, principal: Principal, document_id: UUID, body: DocumentUpdate
) -> Document:
    validate_content(principal, body)
    business = lock_business(session, principal.business_id, is_shared=True)
    document = lock_document(session, principal, document_id)
    if document.content_hash == calculate_content_hash(body):
        return document
    require_version(document, body.version)
    if body.type is not document.type:
        message = f"type {body.type} differs from the draft's type {document.type}"
        raise InvalidRequestError("type_mismatch", message, field="type")
    before = take_document_snapshot(document)
    apply_content(session, principal, business, document, body)
    store_document(session, document, *build_history_writes(principal, "update", document, before))
    return document


def delete_draft(session: Session, principal: Principal, document_id: UUID) -> None:
    document = lock_document(session, principal, document_id)
    require_draft(document)
    before = take_document_snapshot(document)
    execute_writes(session, *build_history_writes(principal, "delete", document, before))
    session.delete(document)


def apply_content(
    session: Session,
    principal: Principal,
    business: Business,
    document: Document,
    content: DocumentContent,
) -> None:
    assign_content(document, content)
    assign_destination_pos(session, principal, document)
    resolve_document(session, principal, business, document)
    document.version += 1
    document.recorded_at = get_now()


def require_draft(document: Document) -> None:
    if document.status is not DocumentStatus.DRAFT:
        message = f"document_id={document.id} has status={document.status}, expected draft"
        raise ConflictError("document_not_draft", message, status=document.status)


def require_version(document: Document, version: int) -> None:
    require_draft(document)
    if version != document.version:
        message = f"version {version} differs from the current version {document.version}"
        raise ConflictError("version_conflict", message, version=document.version)
