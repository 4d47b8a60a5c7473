"""Reads and closes attendance records."""

import datetime as dt
from decimal import Decimal

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from tillstead.audit.log import Actor, SystemActor, audit_changes
from tillstead.business.models import Business
from tillstead.core.clock import get_now
from tillstead.core.database import SQL_ZERO
from tillstead.core.errors import ConflictError, InvalidRequestError
from tillstead.core.money import round_money
from tillstead.core.pagination import Page, fetch_record_page
from tillstead.core.principal import Principal
from tillstead.members.models import Member
from tillstead.staff.access import build_list_filters
from tillstead.staff.events import publish_staff_event
from tillstead.staff.location_retention import delete_pings_outside_record
from tillstead.staff.models import (
    MAX_CLOCK_SKEW,
    AttendanceFlag,
    AttendanceRecord,
    CompensationEntry,
    CompensationType,
)
from tillstead.staff.schemas import AttendanceQuery, AttendanceResponse
from tillstead.staff.wages import get_hourly_rate, write_wage_difference

MICROSECONDS_PER_HOUR = 3_600_000_000
IS_FLAGGED = func.cardinality(AttendanceRecord.flags) > SQL_ZERO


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
    return and_(IS_FLAGGED, AttendanceRecord.correction_reason.is_(None), ~is_paid)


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
    return fetch_record_page(
        session, query, filters, sort_keys, AttendanceResponse, is_descending=True
    )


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
