"""Stock adjustments that are drafted and posted in one request."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from tillstead.business.locking import lock_business
from tillstead.catalog.models import Product
from tillstead.catalog.products import insert_product, publish_product_change
from tillstead.catalog.schemas import OpeningStock, ProductCreate
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record
from tillstead.documents.enums import Direction, DocumentType, Reason
from tillstead.documents.models import Document
from tillstead.documents.posting import create_posted_document
from tillstead.documents.schemas import DocumentCreate, LineContent
from tillstead.pos.models import Warehouse


def post_adjustment(
    session: Session,
    principal: Principal,
    warehouse: Warehouse,
    reason: Reason,
    lines: Sequence[LineContent],
) -> Document:
    content = DocumentCreate(
        type=DocumentType.ADJUSTMENT,
        pos_id=warehouse.pos_id,
        warehouse_id=warehouse.id,
        reason=reason,
        lines=lines,
    )
    return create_posted_document(session, principal, content)


def create_stocked_product(
    session: Session, principal: Principal, body: ProductCreate, stock: OpeningStock
) -> Product:
    """Create a product and post its opening stock, valued at the product's cost."""
    lock_business(session, principal.business_id, is_shared=True)
    if existing_product := find_created_record(session, principal, Product, body.id):
        return existing_product
    field = "openingStock.warehouseId"
    warehouse = get_record(session, principal, Warehouse, stock.warehouse_id, field=field)
    product = insert_product(session, principal, body)
    line = LineContent(product_id=product.id, quantity=stock.quantity, direction=Direction.IN)
    post_adjustment(session, principal, warehouse, Reason.OPENING, [line])
    publish_product_change(session, product)
    return product
