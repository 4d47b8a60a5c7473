from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.orm import Session

from tillstead.core.errors import NotFoundError
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter
from tillstead.documents.enums import Direction, DocumentStatus, DocumentType
from tillstead.documents.models import Document


def build_document_filter(principal: Principal) -> ColumnElement[bool]:
    """Within the scope, an agent has only own sales and incoming payments."""
    if not principal.is_agent:
        return true()
    is_incoming_payment = and_(
        Document.type == DocumentType.PAYMENT, Document.direction == Direction.IN
    )
    return and_(
        Document.agent_id == principal.member_id,
        or_(Document.type == DocumentType.SALE, is_incoming_payment),
    )


def get_document(session: Session, principal: Principal, document_id: UUID) -> Document:
    """Return a readable document. The POS that received a transfer may read it too."""
    is_received = and_(
        Document.destination_pos_id.in_(principal.pos_ids), Document.status != DocumentStatus.DRAFT
    )
    document = session.scalar(
        select(Document).where(
            Document.id == document_id,
            or_(build_scope_filter(principal, Document), is_received),
            build_document_filter(principal),
        )
    )
    if document is None:
        raise NotFoundError("document", document_id)
    return document


def lock_document(session: Session, principal: Principal, document_id: UUID) -> Document:
    document_filter = build_document_filter(principal)
    return get_record(session, principal, Document, document_id, document_filter, for_update=True)
