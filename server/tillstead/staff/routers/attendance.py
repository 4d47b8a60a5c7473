from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import AnyPrincipal, ManagerPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.staff import attendance, attendance_corrections, clock_events
from tillstead.staff.access import get_staff_record
from tillstead.staff.models import AttendanceRecord
from tillstead.staff.schemas import (
    AttendanceCorrection,
    AttendanceQuery,
    AttendanceResponse,
    ClockEvent,
)

router = APIRouter(prefix="/attendance", tags=["staff"])


@router.get("")
def list_attendance_records(
    session: RequestSession, principal: AnyPrincipal, filters: Annotated[AttendanceQuery, Query()]
) -> Page[AttendanceResponse]:
    return attendance.list_records(session, principal, filters)


@router.post("/clock-in", status_code=201)
def clock_in(
    session: RequestSession, principal: AnyPrincipal, body: ClockEvent | None = None
) -> AttendanceResponse:
    record = clock_events.clock_in(session, principal, body or ClockEvent())
    return AttendanceResponse.model_validate(record)


@router.post("/clock-out")
def clock_out(
    session: RequestSession, principal: AnyPrincipal, body: ClockEvent | None = None
) -> AttendanceResponse:
    record = clock_events.clock_out(session, principal, body or ClockEvent())
    return AttendanceResponse.model_validate(record)


@router.get("/{id}")
def get_attendance_record(
    session: RequestSession, principal: AnyPrincipal, id: UUID
) -> AttendanceResponse:
    record = get_staff_record(session, principal, AttendanceRecord, id)
    return AttendanceResponse.model_validate(record)


@router.patch("/{id}")
def correct_attendance_record(
    session: RequestSession, principal: ManagerPrincipal, id: UUID, body: AttendanceCorrection
) -> AttendanceResponse:
    record = attendance_corrections.correct_record(session, principal, id, body)
    return AttendanceResponse.model_validate(record)
