from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.core.money import sum_amounts
from tillstead.core.principal import Principal
from tillstead.documents.models import Document
from tillstead.documents.returns import group_return_lines, load_posted_returns
from tillstead.documents.schemas import DocumentHeader, DocumentReference, DocumentResponse
from tillstead.members.models import Member
from tillstead.pos.models import Warehouse


def get_display_name(member: Member | None) -> str | None:
    return member.display_name if member else None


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
    response.agent_name = get_display_name(document.agent)
    response.created_by_name = document.creator.display_name
    response.posted_by_name = get_display_name(document.posting_member)
    response.cancelled_by_name = get_display_name(document.cancelling_member)

    posted_returns = load_posted_returns(session, document)
    return_lines = group_return_lines(posted_returns)
    for line in response.lines:
        line.returned_quantity = sum_amounts(
            returned.quantity for returned in return_lines[line.id]
        )
        line.returned_total = sum_amounts(returned.total for returned in return_lines[line.id])
    if principal.is_agent:
        response.total_cost = None
        for line in response.lines:
            line.total_cost = None
    else:
        response.returns = [DocumentReference.model_validate(item) for item in posted_returns]
    return response
