from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import ManagerPrincipal
from tillstead.core.database import RequestSession
from tillstead.reports.reconciliation import build_reconciliation
from tillstead.reports.table import Table

router = APIRouter(tags=["reports"])


@router.get("/reports/reconciliation")
def get_reconciliation(
    session: RequestSession,
    principal: ManagerPrincipal,
    pos_id: Annotated[UUID | None, Query(alias="posId")] = None,
) -> Table:
    """Recompute every invariant. The checks cover all dates, so `from` and `to` have no effect."""
    return build_reconciliation(session, principal, pos_id)
