from typing import Annotated

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import AnyPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.staff import locations
from tillstead.staff.schemas import (
    LatestLocationQuery,
    LatestLocationResponse,
    PingBatch,
    PingBatchResponse,
    PingQuery,
    PingResponse,
)

router = APIRouter(prefix="/locations", tags=["staff"])


@router.post("", status_code=201)
def upload_pings(
    session: RequestSession, principal: AnyPrincipal, body: PingBatch
) -> PingBatchResponse:
    accepted_count = locations.store_pings(session, principal, body.pings)
    dropped_count = len(body.pings) - accepted_count
    return PingBatchResponse(accepted_count=accepted_count, dropped_count=dropped_count)


@router.get("")
def list_pings(
    session: RequestSession, principal: AnyPrincipal, filters: Annotated[PingQuery, Query()]
) -> Page[PingResponse]:
    return locations.list_pings(session, principal, filters)


@router.get("/latest")
def list_latest_locations(
    session: RequestSession,
    principal: AnyPrincipal,
    filters: Annotated[LatestLocationQuery, Query()],
) -> Page[LatestLocationResponse]:
    return locations.list_latest_locations(session, principal, filters)
