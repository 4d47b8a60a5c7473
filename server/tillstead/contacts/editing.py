from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, delete_with_audit, insert_with_audit
from tillstead.contacts.models import Contact, ContactType
from tillstead.contacts.schemas import ContactCreate, ContactUpdate
from tillstead.contacts.visibility import build_contact_filter
from tillstead.core.errors import ForbiddenError, InvalidRequestError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record
from tillstead.core.schemas import assign_fields, require_unchanged_fields
from tillstead.events.models import CatalogEntity
from tillstead.events.publishing import publish_catalog_changes
from tillstead.members.visibility import get_agent


def validate_agent_assignment(
    session: Session, principal: Principal, contact_type: ContactType, agent_id: UUID | None
) -> None:
    is_own_customer = contact_type is ContactType.CUSTOMER and agent_id == principal.member_id
    if principal.is_agent and not is_own_customer:
        raise ForbiddenError("role=agent may only keep own customers")
    if agent_id is None:
        return
    if contact_type is ContactType.SUPPLIER:
        message = "agentId does not apply to type=supplier"
        raise InvalidRequestError("field_not_applicable", message, field="agentId")
    get_agent(session, principal, agent_id, "agentId")


def create_contact(session: Session, principal: Principal, body: ContactCreate) -> Contact:
    contact_filter = build_contact_filter(principal)
    if existing_contact := find_created_record(
        session, principal, Contact, body.id, contact_filter
    ):
        return existing_contact
    contact = Contact(business_id=principal.business_id, **body.model_dump())
    if principal.is_agent and contact.agent_id is None:
        contact.agent_id = principal.member_id
    validate_agent_assignment(session, principal, contact.type, contact.agent_id)
    insert_with_audit(session, principal, contact)
    publish_catalog_changes(session, contact.business_id, CatalogEntity.CONTACT, [contact.id])
    return contact


def update_contact(
    session: Session, principal: Principal, contact: Contact, body: ContactUpdate
) -> None:
    require_unchanged_fields(contact, body, "type")
    if "agent_id" in body.model_fields_set and body.agent_id != contact.agent_id:
        validate_agent_assignment(session, principal, contact.type, body.agent_id)
    with audit_changes(session, principal, contact):
        assign_fields(contact, body)
    publish_catalog_changes(session, contact.business_id, CatalogEntity.CONTACT, [contact.id])


def delete_contact(session: Session, principal: Principal, contact: Contact) -> None:
    delete_with_audit(session, principal, contact)
    publish_catalog_changes(session, contact.business_id, CatalogEntity.CONTACT, [contact.id])
