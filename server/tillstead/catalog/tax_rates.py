from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, insert_with_audit
from tillstead.catalog.models import Product, TaxRate
from tillstead.catalog.schemas import TaxRateCreate, TaxRateUpdate
from tillstead.core.errors import ConflictError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record
from tillstead.core.schemas import assign_fields
from tillstead.events.models import CatalogEntity
from tillstead.events.publishing import publish_catalog_changes


def create_tax_rate(session: Session, principal: Principal, body: TaxRateCreate) -> TaxRate:
    if existing_tax_rate := find_created_record(session, principal, TaxRate, body.id):
        return existing_tax_rate
    tax_rate = TaxRate(business_id=principal.business_id, **body.model_dump())
    insert_with_audit(session, principal, tax_rate)
    publish_catalog_changes(session, tax_rate.business_id, CatalogEntity.TAX_RATE, [tax_rate.id])
    return tax_rate


def update_tax_rate(
    session: Session, principal: Principal, tax_rate_id: UUID, body: TaxRateUpdate
) -> TaxRate:
    tax_rate = get_record(session, principal, TaxRate, tax_rate_id, for_update=True)
    if body.active is False:
        require_unused_tax_rate(session, tax_rate)
    with audit_changes(session, principal, tax_rate):
        assign_fields(tax_rate, body)
    publish_catalog_changes(session, tax_rate.business_id, CatalogEntity.TAX_RATE, [tax_rate.id])
    return tax_rate


def require_unused_tax_rate(session: Session, tax_rate: TaxRate) -> None:
    product_count = session.scalar(
        select(func.count()).where(
            Product.business_id == tax_rate.business_id,
            Product.tax_rate_id == tax_rate.id,
            Product.active,
        )
    )
    if product_count:
        message = f"tax_rate_id={tax_rate.id} is used by {product_count} active products"
        raise ConflictError("tax_rate_in_use", message, field="active", count=product_count)
