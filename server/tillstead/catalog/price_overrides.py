from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, true
from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, delete_with_audit, insert_with_audit
from tillstead.catalog.models import PriceOverride, PriceScope, Product
from tillstead.catalog.schemas import PriceOverrideCreate, PriceOverrideUpdate
from tillstead.contacts.models import Contact, ContactType
from tillstead.contacts.visibility import build_sale_contact_filter
from tillstead.core.database import build_id_filter
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record, reject_duplicates
from tillstead.core.schemas import assign_fields, require_unchanged_fields
from tillstead.core.scope import require_pos_in_scope
from tillstead.events.models import CatalogEntity
from tillstead.events.publishing import publish_catalog_changes
from tillstead.members.models import Member
from tillstead.members.visibility import build_member_filter, get_agent

UNIQUE_FIELDS = {"uq_price_overrides_start": "validFrom"}


def build_override_filter(principal: Principal) -> ColumnElement[bool]:
    """Match the overrides that can apply to a sale that `principal` makes."""
    if principal.is_admin:
        return true()
    visible_agent = select(Member.id).where(
        Member.id == PriceOverride.scope_agent_id, build_member_filter(principal)
    )
    visible_customer = select(Contact.id).where(
        Contact.id == PriceOverride.scope_customer_id, build_sale_contact_filter(principal)
    )
    return or_(
        PriceOverride.scope_pos_id.in_(principal.pos_ids),
        visible_agent.exists(),
        visible_customer.exists()
        if principal.is_agent
        else PriceOverride.scope == PriceScope.CUSTOMER,
    )


def require_price_scope(
    session: Session, principal: Principal, scope: PriceScope, scope_id: UUID
) -> None:
    match scope:
        case PriceScope.AGENT:
            get_agent(session, principal, scope_id, "scopeId")
        case PriceScope.CUSTOMER:
            conditions = (
                Contact.type == ContactType.CUSTOMER,
                build_sale_contact_filter(principal),
            )
            get_record(session, principal, Contact, scope_id, *conditions, field="scopeId")
        case PriceScope.POS:
            require_pos_in_scope(principal, scope_id, "scopeId")


def create_price_override(
    session: Session, principal: Principal, body: PriceOverrideCreate
) -> PriceOverride:
    if existing_override := find_created_record(session, principal, PriceOverride, body.id):
        return existing_override
    get_record(session, principal, Product, body.product_id, field="productId")
    require_price_scope(session, principal, body.scope, body.scope_id)
    override = PriceOverride(business_id=principal.business_id, **body.model_dump())
    with reject_duplicates(UNIQUE_FIELDS):
        insert_with_audit(session, principal, override)
    publish_override_change(session, override)
    return override


def update_price_override(
    session: Session, principal: Principal, override_id: UUID, body: PriceOverrideUpdate
) -> PriceOverride:
    override = get_record(session, principal, PriceOverride, override_id, for_update=True)
    require_unchanged_fields(override, body, "product_id", "scope", "scope_id")
    with reject_duplicates(UNIQUE_FIELDS), audit_changes(session, principal, override):
        assign_fields(override, body)
    publish_override_change(session, override)
    return override


def delete_price_override(session: Session, principal: Principal, override_id: UUID) -> None:
    override = get_record(session, principal, PriceOverride, override_id, for_update=True)
    delete_with_audit(session, principal, override)
    publish_override_change(session, override)


def list_override_ids(session: Session, scope_ids: Iterable[UUID]) -> Sequence[UUID]:
    query = select(PriceOverride.id).where(build_id_filter(PriceOverride.scope_id, scope_ids))
    return session.scalars(query).all()


def publish_price_list_changes(
    session: Session, business_id: UUID, scope_ids: Iterable[UUID]
) -> None:
    """Send the overrides of agents or customers again, after a change of who may read them."""
    override_ids = list_override_ids(session, scope_ids)
    publish_catalog_changes(session, business_id, CatalogEntity.PRICE_OVERRIDE, override_ids)


def publish_override_change(session: Session, override: PriceOverride) -> None:
    publish_catalog_changes(
        session, override.business_id, CatalogEntity.PRICE_OVERRIDE, [override.id]
    )
