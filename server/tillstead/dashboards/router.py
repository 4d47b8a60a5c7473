from typing import Annotated

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import ManagerPrincipal
from tillstead.core.database import RequestSession
from tillstead.dashboards.context import create_context
from tillstead.dashboards.responses import build_dashboard, build_report
from tillstead.dashboards.schemas import (
    DashboardName,
    DashboardResponse,
    InsightName,
    ReportQuery,
    SortedTable,
)
from tillstead.dashboards.tables import build_report_table
from tillstead.reports.filters import RangeQuery

router = APIRouter(tags=["dashboards"])


@router.get("/dashboards/{name}")
def get_dashboard(
    session: RequestSession,
    principal: ManagerPrincipal,
    name: DashboardName,
    filters: Annotated[RangeQuery, Query()],
) -> DashboardResponse:
    """Each KPI's `previousValue` is for the period of equal length just before."""
    return build_dashboard(create_context(session, principal, filters), name)


@router.get("/reports/{name}")
def get_dashboard_report(
    session: RequestSession,
    principal: ManagerPrincipal,
    name: DashboardName | InsightName,
    filters: Annotated[ReportQuery, Query()],
) -> SortedTable:
    """Return the table of a dashboard, or the evidence of an insight. `totals` covers all pages."""
    report = build_report(create_context(session, principal, filters), name)
    return build_report_table(session, report, filters)
