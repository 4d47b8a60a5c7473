from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.auth.dependencies import SellerPrincipal
from tillstead.balances.contact_balances import build_open_balance_filter, get_pos_balances
from tillstead.business.locking import lock_business
from tillstead.catalog.price_overrides import list_override_ids, publish_price_list_changes
from tillstead.contacts import editing, visibility
from tillstead.contacts.models import Contact
from tillstead.contacts.schemas import ContactCreate, ContactQuery, ContactResponse, ContactUpdate
from tillstead.core.database import RequestSession
from tillstead.core.money import sum_amounts
from tillstead.core.pagination import Page, fetch_page
from tillstead.core.principal import Principal
from tillstead.core.schemas import DeletionResponse
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_name_key, build_search_text_filter
from tillstead.documents.usage import is_contact_in_use
from tillstead.members.visibility import get_member

router = APIRouter(prefix="/contacts", tags=["contacts"])


def serialize_contacts(
    session: Session, principal: Principal, contacts: Sequence[Contact]
) -> list[ContactResponse]:
    pos_balances = get_pos_balances(session, principal, [contact.id for contact in contacts])
    responses = [ContactResponse.model_validate(contact) for contact in contacts]
    for response in responses:
        response.pos_balances = pos_balances[response.id]
        response.balance = sum_amounts(item.balance for item in response.pos_balances)
    return responses


@router.get("")
def list_contacts(
    session: RequestSession, principal: SellerPrincipal, filters: Annotated[ContactQuery, Query()]
) -> Page[ContactResponse]:
    query = select(Contact).where(
        build_scope_filter(principal, Contact),
        visibility.build_contact_filter(principal),
        build_search_text_filter(filters.search, Contact.search_text),
    )
    if filters.type:
        query = query.where(Contact.type == filters.type)
    if filters.active is not None:
        query = query.where(Contact.active == filters.active)
    if filters.has_balance:
        query = query.where(build_open_balance_filter(principal))
    if filters.agent_id:
        agent = get_member(session, principal, filters.agent_id, "agentId")
        query = query.where(Contact.agent_id == agent.id)
    sort_keys = (build_name_key(Contact.name), Contact.id)
    rows, next_cursor = fetch_page(session, query, filters, sort_keys)
    items = serialize_contacts(session, principal, [row.Contact for row in rows])
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_contact(
    session: RequestSession, principal: SellerPrincipal, body: ContactCreate
) -> ContactResponse:
    contact = editing.create_contact(session, principal, body)
    return serialize_contacts(session, principal, [contact])[0]


@router.get("/{id}")
def get_contact(session: RequestSession, principal: SellerPrincipal, id: UUID) -> ContactResponse:
    contact = visibility.get_contact(session, principal, id)
    return serialize_contacts(session, principal, [contact])[0]


@router.patch("/{id}")
def update_contact(
    session: RequestSession, principal: SellerPrincipal, id: UUID, body: ContactUpdate
) -> ContactResponse:
    lock_business(session, principal.business_id, is_shared=True)
    contact = visibility.get_contact(session, principal, id)
    previous_agent_id = contact.agent_id
    editing.update_contact(session, principal, contact, body)
    if contact.agent_id != previous_agent_id:
        publish_price_list_changes(session, contact.business_id, [contact.id])
    return serialize_contacts(session, principal, [contact])[0]


@router.delete("/{id}")
def delete_contact(
    session: RequestSession, principal: SellerPrincipal, id: UUID
) -> DeletionResponse:
    """Delete the contact, or deactivate it if a document or a price list refers to it."""
    lock_business(session, principal.business_id, is_shared=False)
    contact = visibility.get_contact(session, principal, id)
    if is_contact_in_use(session, id) or list_override_ids(session, [id]):
        editing.update_contact(session, principal, contact, ContactUpdate(active=False))
        return DeletionResponse(outcome="deactivated")
    editing.delete_contact(session, principal, contact)
    return DeletionResponse(outcome="deleted")
