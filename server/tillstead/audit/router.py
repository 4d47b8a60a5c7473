from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tillstead.audit.models import AuditEvent
from tillstead.audit.schemas import AuditEventResponse, AuditQuery
from tillstead.auth.dependencies import AdminPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.core.records import get_record
from tillstead.reports import audit_log

router = APIRouter(prefix="/audit-events", tags=["audit"])


@router.get("")
def list_audit_events(
    session: RequestSession, principal: AdminPrincipal, filters: Annotated[AuditQuery, Query()]
) -> Page[AuditEventResponse]:
    return audit_log.list_audit_events(session, principal, filters)


@router.get("/{id}")
def get_audit_event(
    session: RequestSession, principal: AdminPrincipal, id: UUID
) -> AuditEventResponse:
    event = get_record(session, principal, AuditEvent, id)
    return audit_log.serialize_events(session, principal, [event])[0]
