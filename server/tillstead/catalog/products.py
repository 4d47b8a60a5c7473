from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, delete_with_audit, insert_with_audit
from tillstead.catalog.models import PriceOverride, Product, TaxRate
from tillstead.catalog.schemas import ProductCreate, ProductResponse, ProductUpdate
from tillstead.core.accents import strip_accents
from tillstead.core.errors import InactiveRecordError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record, reject_duplicates
from tillstead.core.schemas import assign_fields
from tillstead.events.models import CatalogEntity
from tillstead.events.publishing import publish_catalog_changes

UNIQUE_FIELDS = {"uq_products_sku": "sku", "uq_products_barcode": "barcode"}
PRODUCT_SEARCH_COLUMNS = (Product.name, Product.sku, Product.barcode, strip_accents(Product.name))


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
    if body.tax_rate_id:
        require_active_tax_rate(session, principal, body.tax_rate_id)
    product = Product(business_id=principal.business_id, **body.model_dump())
    with reject_duplicates(UNIQUE_FIELDS):
        insert_with_audit(session, principal, product)
    publish_catalog_changes(session, product.business_id, CatalogEntity.PRODUCT, [product.id])
    return product


def update_product(
    session: Session, principal: Principal, product: Product, body: ProductUpdate
) -> None:
    if body.tax_rate_id and body.tax_rate_id != product.tax_rate_id:
        require_active_tax_rate(session, principal, body.tax_rate_id)
    with reject_duplicates(UNIQUE_FIELDS), audit_changes(session, principal, product):
        assign_fields(product, body)
    publish_catalog_changes(session, product.business_id, CatalogEntity.PRODUCT, [product.id])


def delete_product(session: Session, principal: Principal, product: Product) -> None:
    override_ids = session.scalars(
        delete(PriceOverride)
        .where(PriceOverride.product_id == product.id)
        .returning(PriceOverride.id)
    ).all()
    delete_with_audit(session, principal, product)
    publish_catalog_changes(session, product.business_id, CatalogEntity.PRODUCT, [product.id])
    publish_catalog_changes(
        session, product.business_id, CatalogEntity.PRICE_OVERRIDE, override_ids
    )
