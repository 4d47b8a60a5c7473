from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from tillstead.auth.dependencies import AdminPrincipal, SellerPrincipal
from tillstead.catalog import tax_rates
from tillstead.catalog.models import TaxRate
from tillstead.catalog.schemas import TaxRateCreate, TaxRateResponse, TaxRateUpdate
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page, PageQuery, fetch_record_page
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter

router = APIRouter(prefix="/tax-rates", tags=["catalog"])


@router.get("")
def list_tax_rates(
    session: RequestSession, principal: SellerPrincipal, page: Annotated[PageQuery, Query()]
) -> Page[TaxRateResponse]:
    query = select(TaxRate).where(build_scope_filter(principal, TaxRate))
    return fetch_record_page(
        session, query, page, [TaxRate.created_at, TaxRate.id], TaxRateResponse
    )


@router.post("", status_code=201)
def create_tax_rate(
    session: RequestSession, principal: AdminPrincipal, body: TaxRateCreate
) -> TaxRateResponse:
    return TaxRateResponse.model_validate(tax_rates.create_tax_rate(session, principal, body))


@router.get("/{id}")
def get_tax_rate(session: RequestSession, principal: SellerPrincipal, id: UUID) -> TaxRateResponse:
    return TaxRateResponse.model_validate(get_record(session, principal, TaxRate, id))


@router.patch("/{id}")
def update_tax_rate(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: TaxRateUpdate
) -> TaxRateResponse:
    return TaxRateResponse.model_validate(tax_rates.update_tax_rate(session, principal, id, body))


@router.delete("/{id}", status_code=204)
def deactivate_tax_rate(session: RequestSession, principal: AdminPrincipal, id: UUID) -> None:
    tax_rates.update_tax_rate(session, principal, id, TaxRateUpdate(active=False))
