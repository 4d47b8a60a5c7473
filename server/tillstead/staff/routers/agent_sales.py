from typing import Annotated

from fastapi import APIRouter, Depends, Query
from sqlalchemy import func, select

from tillstead.auth.dependencies import require_roles
from tillstead.core.database import RequestSession
from tillstead.core.principal import Principal, Role
from tillstead.core.scope import build_scope_filter
from tillstead.core.totals import build_period_filter
from tillstead.documents.totals_models import SalesTotal
from tillstead.staff.schemas import AgentSalesQuery, AgentSalesResponse

AgentPrincipal = Annotated[Principal, Depends(require_roles(Role.AGENT))]

router = APIRouter(prefix="/agent-sales", tags=["staff"])


@router.get("")
def get_own_sales(
    session: RequestSession, principal: AgentPrincipal, filters: Annotated[AgentSalesQuery, Query()]
) -> AgentSalesResponse:
    """Return the calling agent's sales on one day."""
    net_revenue = SalesTotal.gross_revenue - SalesTotal.discounts - SalesTotal.returns
    query = select(
        func.coalesce(func.sum(net_revenue), 0).label("net_revenue"),
        func.coalesce(func.sum(SalesTotal.sale_count), 0).label("sale_count"),
    ).where(
        build_scope_filter(principal, SalesTotal),
        build_period_filter(SalesTotal, filters.date, filters.date),
        SalesTotal.agent_id == principal.member_id,
    )
    return AgentSalesResponse.model_validate(session.execute(query).one())
