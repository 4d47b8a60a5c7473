"""Reads audit events with the names of the records that they refer to."""

import re
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, or_, select, union_all
from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, JournalEntry
from tillstead.audit.models import AuditEvent
from tillstead.audit.schemas import AuditEventResponse, AuditQuery
from tillstead.catalog.models import Product, TaxRate
from tillstead.contacts.models import Contact
from tillstead.core.database import build_id_parameter_filter
from tillstead.core.date_ranges import build_instant_filter
from tillstead.core.errors import NotFoundError
from tillstead.core.pagination import Page, fetch_page
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.models import Document
from tillstead.members.models import Member
from tillstead.members.visibility import get_member
from tillstead.pos.models import Pos, Warehouse
from tillstead.staff.models import CompensationEntry

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

NAME_COLUMNS = (
    (Account, Account.name),
    (Contact, Contact.name),
    (Document, Document.number),
    (JournalEntry, JournalEntry.memo),
    (Member, Member.display_name),
    (Pos, Pos.name),
    (Product, Product.name),
    (TaxRate, TaxRate.name),
    (Warehouse, Warehouse.name),
)
NAME_QUERY = union_all(
    *(
        select(model.id, name_column.label("name")).where(
            model.business_id == bindparam("business_id"),
            build_id_parameter_filter(model.id, "ids"),
        )
        for model, name_column in NAME_COLUMNS
    )
)


def list_audit_events(
    session: Session, principal: Principal, filters: AuditQuery
) -> Page[AuditEventResponse]:
    query = select(AuditEvent).where(*build_audit_filters(session, principal, filters))
    sort_keys = (AuditEvent.created_at, AuditEvent.sequence)
    rows, next_cursor = fetch_page(session, query, filters, sort_keys, is_descending=True)
    items = serialize_events(session, principal, [row.AuditEvent for row in rows])
    return Page(items=items, next_cursor=next_cursor)


def serialize_events(
    session: Session, principal: Principal, events: Sequence[AuditEvent]
) -> list[AuditEventResponse]:
    responses = [AuditEventResponse.model_validate(event) for event in events]
    id_sets = [extract_record_ids(response) for response in responses]
    names = load_record_names(session, principal, set().union(*id_sets))
    for response, record_ids in zip(responses, id_sets, strict=True):
        named_ids = record_ids & names.keys()
        response.names = {str(record_id): names[record_id] for record_id in named_ids}
    return responses


def build_audit_filters(
    session: Session, principal: Principal, filters: AuditQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        build_scope_filter(principal, AuditEvent),
        build_instant_filter(
            AuditEvent.created_at, filters.start_date, filters.end_date, principal.time_zone
        ),
    ]
    if filters.member_id:
        member = get_member(session, principal, filters.member_id, "memberId")
        conditions.append(AuditEvent.member_id == member.id)
    if filters.entity:
        conditions.append(AuditEvent.entity == filters.entity)
    if filters.entity_id:
        require_known_entity(session, principal, filters.entity_id)
        conditions.append(AuditEvent.entity_id == filters.entity_id)
    return conditions


def require_known_entity(session: Session, principal: Principal, entity_id: UUID) -> None:
    """Raise 404 unless the business has the record, or has an event that outlives it."""
    # A default account or a commission entry has no event of its own.
    models = (CompensationEntry, *(model for model, _ in NAME_COLUMNS))
    id_columns = [(AuditEvent, AuditEvent.entity_id), *((model, model.id) for model in models)]
    matches = (
        exists().where(build_scope_filter(principal, model), column == entity_id)
        for model, column in id_columns
    )
    if not session.scalar(select(or_(*matches))):
        raise NotFoundError("record", entity_id, "entityId")


def extract_record_ids(event: AuditEventResponse) -> set[UUID]:
    """Return every UUID in the event, at any depth of its snapshots."""
    return {UUID(match) for match in UUID_PATTERN.findall(event.model_dump_json())}


def load_record_names(
    session: Session, principal: Principal, record_ids: Collection[UUID]
) -> dict[UUID, str]:
    """Only an admin reads the audit log, so the whole business is in scope."""
    rows = session.execute(
        NAME_QUERY, {"business_id": principal.business_id, "ids": list(record_ids)}
    )
    return {row.id: row.name for row in rows if row.name}
