"""Reads, closes and corrects attendance records."""

import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from tillstead.audit.log import Actor, SystemActor, audit_changes
from tillstead.business.models import Business
from tillstead.core.clock import get_local_date, get_now
from tillstead.core.errors import ConflictError, InvalidRequestError
from tillstead.core.money import round_money
from tillstead.core.pagination import Page, fetch_page
from tillstead.core.principal import Principal
from tillstead.members.models import Member
from tillstead.staff.access import build_list_filters, get_staff_record, lock_supervised_member
from tillstead.staff.events import publish_staff_event
from tillstead.staff.locations import delete_pings_outside_record
from tillstead.staff.models import (
    MAX_CLOCK_SKEW,
    AttendanceFlag,
    AttendanceRecord,
    CompensationEntry,
    CompensationType,
)
from tillstead.staff.schemas import AttendanceCorrection, AttendanceQuery, AttendanceResponse
from tillstead.staff.wages import get_hourly_rate, write_wage_difference

MAX_CORRECTED_DURATION = dt.timedelta(hours=24)
MICROSECONDS_PER_HOUR = 3_600_000_000


def calculate_hours(duration: dt.timedelta) -> Decimal:
    return round_money(Decimal(duration // dt.timedelta(microseconds=1)) / MICROSECONDS_PER_HOUR)


def build_review_filter() -> ColumnElement[bool]:
    """Match the flagged records that nobody has corrected and that no payment has followed."""
    is_paid = exists().where(
        CompensationEntry.member_id == AttendanceRecord.member_id,
        CompensationEntry.pos_id == AttendanceRecord.pos_id,
        CompensationEntry.type == CompensationType.PAID,
        CompensationEntry.date >= AttendanceRecord.date,
        CompensationEntry.created_at > AttendanceRecord.created_at,
        CompensationEntry.created_at > AttendanceRecord.clock_out,
    )
    is_flagged = func.cardinality(AttendanceRecord.flags) > 0
    return and_(is_flagged, AttendanceRecord.correction_reason.is_(None), ~is_paid)


def list_records(
    session: Session, principal: Principal, filters: AttendanceQuery
) -> Page[AttendanceResponse]:
    conditions = build_list_filters(session, principal, AttendanceRecord, filters)
    if filters.is_open is not None:
        is_open = AttendanceRecord.clock_out.is_(None)
        conditions.append(is_open if filters.is_open else ~is_open)
    if filters.needs_review:
        conditions.append(build_review_filter())
    if filters.needs_review and not principal.is_admin:
        conditions.append(AttendanceRecord.member_id != principal.member_id)
    query = select(AttendanceRecord).where(*conditions)
    sort_keys = (AttendanceRecord.date, AttendanceRecord.clock_in, AttendanceRecord.id)
    rows, next_cursor = fetch_page(session, query, filters, sort_keys, is_descending=True)
    items = [AttendanceResponse.model_validate(row.AttendanceRecord) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def require_past_time(instant: dt.datetime, field: str) -> None:
    if instant > get_now() + MAX_CLOCK_SKEW:
        message = f"{field} {instant.isoformat()} is more than {MAX_CLOCK_SKEW} in the future"
        raise InvalidRequestError("future_time", message, field=field)


def require_no_overlap(session: Session, record: AttendanceRecord) -> None:
    """Raise if another record of the member shares any time with `record`."""
    query = select(AttendanceRecord.id).where(
        AttendanceRecord.member_id == record.member_id,
        AttendanceRecord.id != record.id,
        or_(AttendanceRecord.clock_out.is_(None), AttendanceRecord.clock_out > record.clock_in),
        AttendanceRecord.clock_in < record.end_time,
    )
    if other_id := session.scalar(query.limit(1)):
        message = f"attendance_record_id={record.id} overlaps attendance_record_id={other_id}"
        raise ConflictError("attendance_overlap", message)


def assign_clock_out(record: AttendanceRecord, member: Member, clock_out: dt.datetime) -> None:
    record.clock_out = clock_out
    record.hours = calculate_hours(clock_out - record.clock_in)
    if record.hourly_rate is None:
        record.hourly_rate = get_hourly_rate(member, record.date)


def propagate_time_change(
    session: Session, actor: Actor, business: Business, member: Member, record: AttendanceRecord
) -> None:
    """Update the wages, pings and live screens that depend on the times of `record`."""
    write_wage_difference(session, actor, business, member, record)
    delete_pings_outside_record(session, record)
    publish_staff_event(session, "attendance", record)


def auto_close_record(
    session: Session,
    business: Business,
    member: Member,
    record: AttendanceRecord,
    instant: dt.datetime,
) -> None:
    """Close and flag `record` at `instant`, or at its 16-hour mark if that is earlier."""
    actor = SystemActor(business.id)
    with audit_changes(session, actor, record):
        assign_clock_out(record, member, min(instant, record.auto_close_time))
        record.add_flag(AttendanceFlag.AUTO_CLOSED)
    propagate_time_change(session, actor, business, member, record)


def validate_corrected_times(clock_in: dt.datetime, clock_out: dt.datetime | None) -> None:
    require_past_time(clock_in, "clockIn")
    if clock_out is None:
        return
    require_past_time(clock_out, "clockOut")
    if clock_out < clock_in:
        message = f"clockOut {clock_out.isoformat()} is before clockIn {clock_in.isoformat()}"
        raise InvalidRequestError("clock_out_before_clock_in", message, field="clockOut")
    if clock_out - clock_in > MAX_CORRECTED_DURATION:
        message = f"duration {clock_out - clock_in} exceeds {MAX_CORRECTED_DURATION}"
        raise InvalidRequestError("shift_too_long", message, field="clockOut")


def correct_record(
    session: Session, principal: Principal, record_id: UUID, body: AttendanceCorrection
) -> AttendanceRecord:
    record = get_staff_record(session, principal, AttendanceRecord, record_id)
    business, member = lock_supervised_member(session, principal, record.member_id)
    session.refresh(record)
    clock_in, clock_out = body.clock_in or record.clock_in, body.clock_out or record.clock_out
    validate_corrected_times(clock_in, clock_out)
    with audit_changes(session, principal, record):
        record.clock_in = clock_in
        record.date = get_local_date(clock_in, business.time_zone)
        record.correction_reason = body.reason
        if clock_out:
            assign_clock_out(record, member, clock_out)
        require_no_overlap(session, record)
    propagate_time_change(session, principal, business, member, record)
    return record
