from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tillstead.catalog.models import PriceOverride, Product, TaxRate
from tillstead.catalog.price_overrides import build_override_filter
from tillstead.catalog.products import serialize_product
from tillstead.catalog.schemas import CatalogChanges, PriceOverrideResponse, TaxRateResponse
from tillstead.contacts.models import Contact
from tillstead.contacts.visibility import build_sale_contact_filter, serialize_contact_profile
from tillstead.core.database import build_id_filter
from tillstead.core.principal import Principal
from tillstead.core.records import RecordT, get_entity_name
from tillstead.core.scope import build_scope_filter
from tillstead.events.models import CatalogChange

CHANGE_PAGE_SIZE = 2000


def list_catalog_changes(session: Session, principal: Principal, since: int) -> CatalogChanges:
    changes = session.execute(
        select(CatalogChange.revision, CatalogChange.entity, CatalogChange.entity_id)
        .where(build_scope_filter(principal, CatalogChange), CatalogChange.revision > since)
        .order_by(CatalogChange.revision)
        .limit(CHANGE_PAGE_SIZE)
    ).all()

    def load_changed(model: type[RecordT], *conditions: ColumnElement[bool]) -> Sequence[RecordT]:
        entity = get_entity_name(model)
        ids = [change.entity_id for change in changes if change.entity == entity]
        scope_filter = build_scope_filter(principal, model)
        query = select(model).where(build_id_filter(model.id, ids), scope_filter, *conditions)
        return session.scalars(query).all() if ids else []

    products = load_changed(Product)
    tax_rates = load_changed(TaxRate)
    overrides = load_changed(PriceOverride, build_override_filter(principal))
    contacts = load_changed(Contact, build_sale_contact_filter(principal))
    visible_ids = {record.id for record in [*products, *tax_rates, *overrides, *contacts]}
    removed_ids = [change.entity_id for change in changes if change.entity_id not in visible_ids]
    return CatalogChanges(
        products=[serialize_product(principal, product) for product in products],
        tax_rates=[TaxRateResponse.model_validate(tax_rate) for tax_rate in tax_rates],
        price_overrides=[PriceOverrideResponse.model_validate(override) for override in overrides],
        contacts=[serialize_contact_profile(principal, contact) for contact in contacts],
        # A client at revision 0 has nothing to remove.
        removed_ids=removed_ids if since else [],
        revision=changes[-1].revision if changes else since,
        has_more=len(changes) == CHANGE_PAGE_SIZE,
    )
