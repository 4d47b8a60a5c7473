from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, delete_with_audit, insert_with_audit
from tillstead.catalog.models import PriceOverride, Product, TaxRate
from tillstead.catalog.schemas import ProductCreate, ProductResponse, ProductUpdate
from tillstead.core.errors import InactiveRecordError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record, reject_duplicates
from tillstead.core.schemas import assign_fields
from tillstead.events.models import CatalogEntity
from tillstead.events.publishing import publish_catalog_changes

UNIQUE_FIELDS = {"uq_products_sku": "sku", "uq_products_barcode": "barcode"}


def serialize_product(principal: Principal, product: Product) -> ProductResponse:
    response = ProductResponse.model_validate(product)
    if not principal.can_read_costs:
        response.cost = None
    return response


def require_active_tax_rate(session: Session, principal: Principal, tax_rate_id: UUID) -> None:
    tax_rate = get_record(session, principal, TaxRate, tax_rate_id, field="taxRateId")
    if not tax_rate.active:
        raise InactiveRecordError("tax_rate", tax_rate.name, "taxRateId")


def create_product(session: Session, principal: Principal, body: ProductCreate) -> Product:
    if existing_product := find_created_record(session, principal, Product, body.id):
        return existing_product
    product = insert_product(session, principal, body)
    publish_product_change(session, product)
    return product


def insert_product(session: Session, principal: Principal, body: ProductCreate) -> Product:
    if body.tax_rate_id:
        require_active_tax_rate(session, principal, body.tax_rate_id)
    fields = body.model_dump(exclude={"opening_stock"})
    product = Product(business_id=principal.business_id, **fields)
    with reject_duplicates(UNIQUE_FIELDS):
        insert_with_audit(session, principal, product)
    return product


def update_product(
    session: Session, principal: Principal, product: Product, body: ProductUpdate
) -> None:
    previous_tax_rate_id = product.tax_rate_id
    with reject_duplicates(UNIQUE_FIELDS), audit_changes(session, principal, product):
        assign_fields(product, body)
        # An inactive product may keep a rate that has been deactivated since.
        if product.tax_rate_id and (product.active or product.tax_rate_id != previous_tax_rate_id):
            require_active_tax_rate(session, principal, product.tax_rate_id)
    publish_product_change(session, product)


def delete_product(session: Session, principal: Principal, product: Product) -> None:
    query = select(PriceOverride).where(PriceOverride.product_id == product.id)
    overrides = session.scalars(query).all()
    for record in (*overrides, product):
        delete_with_audit(session, principal, record)
    publish_product_change(session, product)
    override_ids = [override.id for override in overrides]
    publish_catalog_changes(
        session, product.business_id, CatalogEntity.PRICE_OVERRIDE, override_ids
    )


def publish_product_change(session: Session, product: Product) -> None:
    publish_catalog_changes(session, product.business_id, CatalogEntity.PRODUCT, [product.id])
