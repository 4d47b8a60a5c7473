from typing import Annotated

from fastapi import APIRouter, Query

from tillstead.audit.schemas import AuditEventResponse, AuditQuery
from tillstead.auth.dependencies import AdminPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.reports import audit_log

router = APIRouter(prefix="/audit-events", tags=["audit"])


@router.get("")
def list_audit_events(
    session: RequestSession, principal: AdminPrincipal, filters: Annotated[AuditQuery, Query()]
) -> Page[AuditEventResponse]:
    return audit_log.list_audit_events(session, principal, filters)
