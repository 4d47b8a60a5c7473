from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from tillstead.auth.dependencies import AdminPrincipal, SellerPrincipal
from tillstead.business.locking import lock_business
from tillstead.catalog import price_overrides
from tillstead.catalog.models import PriceOverride, Product
from tillstead.catalog.schemas import (
    PriceOverrideCreate,
    PriceOverrideQuery,
    PriceOverrideResponse,
    PriceOverrideUpdate,
)
from tillstead.core.database import RequestSession
from tillstead.core.errors import MissingFieldError
from tillstead.core.pagination import Page, fetch_record_page
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_search_text_filter

router = APIRouter(prefix="/price-overrides", tags=["catalog"])


@router.get("")
def list_price_overrides(
    session: RequestSession,
    principal: SellerPrincipal,
    filters: Annotated[PriceOverrideQuery, Query()],
) -> Page[PriceOverrideResponse]:
    query = (
        select(PriceOverride)
        .join(Product)
        .where(
            build_scope_filter(principal, PriceOverride),
            price_overrides.build_override_filter(principal),
            build_search_text_filter(filters.search, Product.search_text),
        )
    )
    if filters.product_id:
        product = get_record(session, principal, Product, filters.product_id, field="productId")
        query = query.where(PriceOverride.product_id == product.id)
    if filters.scope:
        query = query.where(PriceOverride.scope == filters.scope)
    if filters.scope_id:
        if filters.scope is None:
            raise MissingFieldError("scope")
        price_overrides.require_price_scope(session, principal, filters.scope, filters.scope_id)
        query = query.where(PriceOverride.scope_id == filters.scope_id)
    sort_keys = (Product.name, PriceOverride.valid_from, PriceOverride.id)
    return fetch_record_page(session, query, filters, sort_keys, PriceOverrideResponse)


@router.post("", status_code=201)
def create_price_override(
    session: RequestSession, principal: AdminPrincipal, body: PriceOverrideCreate
) -> PriceOverrideResponse:
    lock_business(session, principal.business_id, is_shared=True)
    override = price_overrides.create_price_override(session, principal, body)
    return PriceOverrideResponse.model_validate(override)


@router.get("/{id}")
def get_price_override(
    session: RequestSession, principal: SellerPrincipal, id: UUID
) -> PriceOverrideResponse:
    override_filter = price_overrides.build_override_filter(principal)
    override = get_record(session, principal, PriceOverride, id, override_filter)
    return PriceOverrideResponse.model_validate(override)


@router.patch("/{id}")
def update_price_override(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: PriceOverrideUpdate
) -> PriceOverrideResponse:
    override = price_overrides.update_price_override(session, principal, id, body)
    return PriceOverrideResponse.model_validate(override)


@router.delete("/{id}", status_code=204)
def delete_price_override(session: RequestSession, principal: AdminPrincipal, id: UUID) -> None:
    price_overrides.delete_price_override(session, principal, id)
