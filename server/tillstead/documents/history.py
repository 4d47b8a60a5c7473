"""The audit event and the live event of a change to a document."""

from tillstead.audit.log import AuditedChange, Snapshot, build_audit_writes, build_snapshot
from tillstead.core.bulk import BulkWrite
from tillstead.core.money import format_money, format_quantity
from tillstead.core.principal import Principal
from tillstead.documents.enums import DocumentStatus
from tillstead.documents.models import Document
from tillstead.events.publishing import LiveEvent, build_event_write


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
    # A new or locked document has every column in `vars`, which is far faster than `getattr`.
    return build_snapshot(Document, vars(document)) | {"lines": lines, "tenders": tenders}


def build_history_writes(
    principal: Principal, action: str, document: Document, before: Snapshot | None
) -> list[BulkWrite]:
    after = None if action == "delete" else take_document_snapshot(document)
    change = AuditedChange(action, document.id, before, after)
    return [
        *build_audit_writes(principal, Document, [change]),
        build_event_write(*list_live_events(document)),
    ]


def list_live_events(document: Document) -> list[LiveEvent]:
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
    return events
