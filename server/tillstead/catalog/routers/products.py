from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from tillstead.auth.dependencies import AdminPrincipal, SellerPrincipal
from tillstead.business.locking import lock_business
from tillstead.catalog import products
from tillstead.catalog.models import Product, ProductKind
from tillstead.catalog.schemas import ProductCreate, ProductQuery, ProductResponse, ProductUpdate
from tillstead.core.database import RequestSession
from tillstead.core.errors import ConflictError
from tillstead.core.pagination import Page, fetch_page
from tillstead.core.records import get_record
from tillstead.core.schemas import DeletionResponse
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_name_key, build_search_text_filter
from tillstead.documents.adjustments import create_stocked_product
from tillstead.documents.usage import is_product_in_use
from tillstead.inventory.levels import apply_reorder_levels, has_stock_history

router = APIRouter(prefix="/products", tags=["catalog"])


@router.get("")
def list_products(
    session: RequestSession, principal: SellerPrincipal, filters: Annotated[ProductQuery, Query()]
) -> Page[ProductResponse]:
    query = select(Product).where(
        build_scope_filter(principal, Product),
        build_search_text_filter(filters.search, Product.search_text),
    )
    if filters.category:
        query = query.where(Product.category == filters.category)
    if filters.kind:
        query = query.where(Product.kind == filters.kind)
    if filters.active is not None:
        query = query.where(Product.active == filters.active)
    sort_keys = (build_name_key(Product.name), Product.id)
    rows, next_cursor = fetch_page(session, query, filters, sort_keys)
    items = [products.serialize_product(principal, row.Product) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_product(
    session: RequestSession, principal: AdminPrincipal, body: ProductCreate
) -> ProductResponse:
    if body.opening_stock:
        product = create_stocked_product(session, principal, body, body.opening_stock)
    else:
        product = products.create_product(session, principal, body)
    return products.serialize_product(principal, product)


@router.get("/{id}")
def get_product(session: RequestSession, principal: SellerPrincipal, id: UUID) -> ProductResponse:
    return products.serialize_product(principal, get_record(session, principal, Product, id))


@router.patch("/{id}")
def update_product(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: ProductUpdate
) -> ProductResponse:
    lock_business(session, principal.business_id, is_shared=False)
    product = get_record(session, principal, Product, id)
    if body.kind is ProductKind.SERVICE and has_stock_history(session, id):
        message = f"product_id={id} has stock movements and cannot become a service"
        raise ConflictError("product_has_stock_history", message, field="kind")
    products.update_product(session, principal, product, body)
    apply_reorder_levels(session, [product.id])
    return products.serialize_product(principal, product)


@router.delete("/{id}")
def delete_product(
    session: RequestSession, principal: AdminPrincipal, id: UUID
) -> DeletionResponse:
    """Delete the product, or deactivate it if a document refers to it."""
    lock_business(session, principal.business_id, is_shared=False)
    product = get_record(session, principal, Product, id)
    if is_product_in_use(session, id):
        products.update_product(session, principal, product, ProductUpdate(active=False))
        return DeletionResponse(outcome="deactivated")
    products.delete_product(session, principal, product)
    return DeletionResponse(outcome="deleted")
