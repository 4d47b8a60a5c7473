from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from tillstead.auth.dependencies import AdminPrincipal, AnyPrincipal, ManagerPrincipal
from tillstead.business.locking import lock_business
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page, PageQuery, fetch_page, fetch_record_page
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter
from tillstead.documents.numbering import require_unused_pos_code
from tillstead.inventory.levels import require_no_stock
from tillstead.pos import units
from tillstead.pos.models import Pos
from tillstead.pos.schemas import PosCreate, PosDestination, PosResponse, PosUpdate

router = APIRouter(prefix="/pos", tags=["pos"])


@router.get("")
def list_pos_units(
    session: RequestSession, principal: AnyPrincipal, page: Annotated[PageQuery, Query()]
) -> Page[PosResponse]:
    query = select(Pos).where(build_scope_filter(principal, Pos))
    return fetch_record_page(
        session,
        query.options(selectinload(Pos.warehouses)),
        page,
        [Pos.created_at, Pos.id],
        PosResponse,
    )


@router.get("/destinations")
def list_pos_destinations(
    session: RequestSession, principal: ManagerPrincipal, page: Annotated[PageQuery, Query()]
) -> Page[PosDestination]:
    """List the names of all active POS units: stock and money may be sent outside the scope."""
    query = select(Pos.id, Pos.name).where(Pos.business_id == principal.business_id, Pos.active)
    rows, next_cursor = fetch_page(session, query, page, [Pos.created_at, Pos.id])
    return Page(items=[PosDestination.model_validate(row) for row in rows], next_cursor=next_cursor)


@router.post("", status_code=201)
def create_pos(session: RequestSession, principal: AdminPrincipal, body: PosCreate) -> PosResponse:
    return PosResponse.model_validate(units.create_pos(session, principal, body))


@router.get("/{id}")
def get_pos(session: RequestSession, principal: AnyPrincipal, id: UUID) -> PosResponse:
    return PosResponse.model_validate(get_record(session, principal, Pos, id))


@router.patch("/{id}")
def update_pos(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: PosUpdate
) -> PosResponse:
    lock_business(session, principal.business_id, is_shared=False)
    pos = get_record(session, principal, Pos, id)
    if body.active is False:
        require_no_stock(session, pos.warehouse_ids)
    if body.code and body.code != pos.code:
        require_unused_pos_code(session, pos)
    units.update_pos(session, principal, pos, body)
    return PosResponse.model_validate(pos)


@router.delete("/{id}", status_code=204)
def deactivate_pos(session: RequestSession, principal: AdminPrincipal, id: UUID) -> None:
    update_pos(session, principal, id, PosUpdate(active=False))
