"""The audit event and the live event of a change to a document."""

from sqlalchemy.orm import Session

from tillstead.audit.log import Snapshot, take_snapshot, write_audit_event
from tillstead.core.money import format_money, format_quantity
from tillstead.core.principal import Principal
from tillstead.documents.enums import DocumentStatus
from tillstead.documents.models import Document
from tillstead.events.publishing import LiveEvent, publish_events


def take_document_snapshot(document: Document) -> Snapshot:
    lines = [
        {
            "productName": line.product_name,
            "quantity": format_quantity(line.quantity),
            "unitPrice": format_money(line.unit_price),
            "total": format_money(line.total),
        }
        for line in document.lines
    ]
    tenders = [
        {"method": tender.method, "amount": format_money(tender.amount)}
        for tender in document.tenders
    ]
    return take_snapshot(document) | {"lines": lines, "tenders": tenders}


def record_document_change(
    session: Session,
    principal: Principal,
    action: str,
    document: Document,
    before: Snapshot | None,
) -> None:
    after = None if action == "delete" else take_document_snapshot(document)
    write_audit_event(session, principal, action, document, before=before, after=after)

    is_draft = document.status is DocumentStatus.DRAFT
    pos_ids = [document.pos_id]
    if document.destination_pos_id and not is_draft:
        pos_ids.append(document.destination_pos_id)
    events = [
        LiveEvent(
            business_id=document.business_id,
            entity="document",
            entity_id=document.id,
            pos_ids=pos_ids,
            member_id=document.agent_id,
        )
    ]
    if not is_draft:
        events += [
            LiveEvent(
                business_id=document.business_id,
                entity="stock",
                entity_id=warehouse.id,
                pos_ids=[warehouse.pos_id],
            )
            for warehouse in document.warehouses
        ]
    publish_events(session, *events)
