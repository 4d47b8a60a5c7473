from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import ManagerPrincipal
from tillstead.core.clock import get_today
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.reports.pos.day import list_pos_tender_totals, summarize_pos_day
from tillstead.reports.pos.schemas import DayQuery, PosDayResponse, PosTenderTotal, WarehouseSummary
from tillstead.reports.pos.warehouses import summarize_warehouses

router = APIRouter(prefix="/pos", tags=["pos"])


@router.get("/tender-totals")
def list_tender_totals(
    session: RequestSession, principal: ManagerPrincipal, filters: Annotated[DayQuery, Query()]
) -> Page[PosTenderTotal]:
    """List the tenders of each POS that has a posted sale or sale return on `date`."""
    date = filters.date or get_today(principal.time_zone)
    return Page(items=list_pos_tender_totals(session, principal, date), next_cursor=None)


@router.get("/{id}/day")
def get_pos_day(
    session: RequestSession,
    principal: ManagerPrincipal,
    id: UUID,
    filters: Annotated[DayQuery, Query()],
) -> PosDayResponse:
    return summarize_pos_day(session, principal, id, filters.date or get_today(principal.time_zone))


@router.get("/{id}/warehouses")
def list_warehouse_summaries(
    session: RequestSession, principal: ManagerPrincipal, id: UUID
) -> Page[WarehouseSummary]:
    return Page(items=summarize_warehouses(session, principal, id), next_cursor=None)
