from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, true
from sqlalchemy.orm import Session

from tillstead.contacts.models import Contact, ContactType
from tillstead.contacts.schemas import ContactProfile
from tillstead.core.principal import Principal
from tillstead.core.records import get_record


def build_contact_filter(principal: Principal) -> ColumnElement[bool]:
    """Match the contacts that `principal` may read in full: for an agent, own customers."""
    return Contact.agent_id == principal.member_id if principal.is_agent else true()


def build_sale_contact_filter(principal: Principal) -> ColumnElement[bool]:
    """Match the contacts that `principal` may name on a sale: also customers with no agent."""
    if not principal.is_agent:
        return true()
    is_unassigned_customer = and_(Contact.type == ContactType.CUSTOMER, Contact.agent_id.is_(None))
    return or_(build_contact_filter(principal), is_unassigned_customer)


def get_contact(
    session: Session, principal: Principal, contact_id: UUID, field: str | None = None
) -> Contact:
    contact_filter = build_contact_filter(principal)
    return get_record(session, principal, Contact, contact_id, contact_filter, field=field)


def serialize_contact_profile(principal: Principal, contact: Contact) -> ContactProfile:
    """An agent gets only the name of a customer who is not their own."""
    if principal.is_agent and contact.agent_id != principal.member_id:
        return ContactProfile(
            id=contact.id, type=contact.type, name=contact.name, active=contact.active
        )
    return ContactProfile.model_validate(contact)
