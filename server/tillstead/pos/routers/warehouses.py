from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from tillstead.auth.dependencies import AdminPrincipal, SellerPrincipal
from tillstead.business.locking import lock_business
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page, fetch_record_page
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter
from tillstead.inventory.levels import require_no_stock
from tillstead.pos import warehouses
from tillstead.pos.models import Warehouse
from tillstead.pos.schemas import (
    WarehouseCreate,
    WarehouseQuery,
    WarehouseResponse,
    WarehouseUpdate,
)

router = APIRouter(prefix="/warehouses", tags=["pos"])


@router.get("")
def list_warehouses(
    session: RequestSession, principal: SellerPrincipal, filters: Annotated[WarehouseQuery, Query()]
) -> Page[WarehouseResponse]:
    query = select(Warehouse).where(build_scope_filter(principal, Warehouse, filters.pos_id))
    return fetch_record_page(
        session, query, filters, [Warehouse.created_at, Warehouse.id], WarehouseResponse
    )


@router.post("", status_code=201)
def create_warehouse(
    session: RequestSession, principal: AdminPrincipal, body: WarehouseCreate
) -> WarehouseResponse:
    return WarehouseResponse.model_validate(warehouses.create_warehouse(session, principal, body))


@router.get("/{id}")
def get_warehouse(
    session: RequestSession, principal: SellerPrincipal, id: UUID
) -> WarehouseResponse:
    return WarehouseResponse.model_validate(get_record(session, principal, Warehouse, id))


@router.patch("/{id}")
def update_warehouse(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: WarehouseUpdate
) -> WarehouseResponse:
    lock_business(session, principal.business_id, is_shared=False)
    warehouse = get_record(session, principal, Warehouse, id)
    if body.active is False:
        require_no_stock(session, [warehouse.id])
    warehouses.update_warehouse(session, principal, warehouse, body)
    return WarehouseResponse.model_validate(warehouse)


@router.delete("/{id}", status_code=204)
def deactivate_warehouse(session: RequestSession, principal: AdminPrincipal, id: UUID) -> None:
    update_warehouse(session, principal, id, WarehouseUpdate(active=False))
