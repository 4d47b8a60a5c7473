from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.core.principal import Principal
from tillstead.documents.models import Document
from tillstead.documents.returns import group_return_lines, load_posted_returns
from tillstead.documents.schemas import DocumentHeader, DocumentReference, DocumentResponse
from tillstead.members.models import Member
from tillstead.pos.models import Warehouse


def load_display_name(session: Session, principal: Principal, member_id: UUID) -> str:
    if member_id == principal.member_id:
        return principal.display_name
    return session.get_one(Member, member_id).display_name


def describe_warehouse(
    principal: Principal, warehouse: Warehouse | None
) -> tuple[UUID, str] | tuple[None, None]:
    if warehouse and warehouse.pos_id in principal.pos_ids:
        return warehouse.id, warehouse.name
    return None, None


def assign_names(header: DocumentHeader, principal: Principal, document: Document) -> None:
    header.pos_name = document.pos.name
    header.contact_name = document.contact.name if document.contact else None
    header.account_name = document.account.name if document.account else None
    header.destination_pos_name = (
        document.destination_pos.name if document.destination_pos else None
    )
    header.warehouse_id, header.warehouse_name = describe_warehouse(principal, document.warehouse)
    header.destination_warehouse_id, header.destination_warehouse_name = describe_warehouse(
        principal, document.destination_warehouse
    )


def serialize_document(
    session: Session, principal: Principal, document: Document
) -> DocumentResponse:
    response = DocumentResponse.model_validate(document)
    assign_names(response, principal, document)
    for field_name, member_id in (
        ("agent_name", document.agent_id),
        ("created_by_name", document.created_by),
        ("posted_by_name", document.posted_by),
        ("cancelled_by_name", document.cancelled_by),
    ):
        if member_id:
            setattr(response, field_name, load_display_name(session, principal, member_id))

    # A document that this request created is in no session, and can have no returns yet.
    posted_returns = load_posted_returns(session, document) if document in session else []
    return_lines = group_return_lines(posted_returns)
    for line in response.lines:
        for return_line in return_lines[line.id]:
            line.returned_quantity += return_line.quantity
            line.returned_total += return_line.total
    if principal.is_agent:
        response.total_cost = None
        for line in response.lines:
            line.total_cost = None
    else:
        response.returns = [DocumentReference.model_validate(item) for item in posted_returns]
    return response
