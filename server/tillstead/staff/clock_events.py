"""A member's own clock-in and clock-out. Both may arrive late, and more than once."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, insert_with_audit
from tillstead.core.clock import get_local_date, get_now
from tillstead.core.errors import ConflictError, InactiveRecordError, InvalidRequestError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record
from tillstead.members.models import Member
from tillstead.pos.models import Pos
from tillstead.staff.access import get_default_pos_id, lock_member
from tillstead.staff.attendance import (
    assign_clock_out,
    auto_close_record,
    propagate_time_change,
    require_no_overlap,
    require_past_time,
)
from tillstead.staff.events import publish_staff_event
from tillstead.staff.models import MAX_CLOCK_SKEW, AttendanceFlag, AttendanceRecord
from tillstead.staff.schemas import ClockEvent


def find_latest_record(
    session: Session, member_id: UUID, condition: ColumnElement[bool]
) -> AttendanceRecord | None:
    query = select(AttendanceRecord).where(AttendanceRecord.member_id == member_id, condition)
    ordering = (AttendanceRecord.clock_in.desc(), AttendanceRecord.created_at.desc())
    return session.scalar(query.order_by(*ordering).limit(1))


def find_open_record(session: Session, member_id: UUID) -> AttendanceRecord | None:
    return find_latest_record(session, member_id, AttendanceRecord.clock_out.is_(None))


def flag_late_event(record: AttendanceRecord, event: ClockEvent) -> None:
    if get_now() - event.occurred_at > MAX_CLOCK_SKEW:
        record.add_flag(AttendanceFlag.SYNCED_LATE)


def resolve_pos_id(
    session: Session, principal: Principal, member: Member, pos_id: UUID | None
) -> UUID:
    if pos_id is None:
        return get_default_pos_id(session, member)
    pos = get_record(session, principal, Pos, pos_id, field="posId")
    if not pos.active:
        raise InactiveRecordError("pos", pos.name, "posId")
    return pos.id


def build_record(
    session: Session, principal: Principal, member: Member, event: ClockEvent
) -> AttendanceRecord:
    record = AttendanceRecord(
        id=event.id,
        business_id=member.business_id,
        pos_id=resolve_pos_id(session, principal, member, event.pos_id),
        member_id=member.id,
        date=get_local_date(event.occurred_at, principal.time_zone),
        clock_in=event.occurred_at,
        flags=[],
    )
    if principal.is_agent or member.track_location:
        record.latitude, record.longitude = event.latitude, event.longitude
        if event.latitude is None:
            record.add_flag(AttendanceFlag.NO_LOCATION)
    flag_late_event(record, event)
    return record


def clock_in(session: Session, principal: Principal, event: ClockEvent) -> AttendanceRecord:
    business, member = lock_member(session, principal.business_id, principal.member_id)
    is_own = AttendanceRecord.member_id == member.id
    if record := find_created_record(session, principal, AttendanceRecord, event.id, is_own):
        return record
    require_past_time(event.occurred_at, "occurredAt")
    if open_record := find_open_record(session, member.id):
        if event.occurred_at < open_record.auto_close_time:
            message = f"attendance_record_id={open_record.id} is still open"
            raise ConflictError("already_clocked_in", message)
        auto_close_record(session, business, member, open_record, event.occurred_at)

    record = build_record(session, principal, member, event)
    require_no_overlap(session, record)
    insert_with_audit(session, principal, record)
    publish_staff_event(session, "attendance", record)
    return record


def get_record_to_close(session: Session, member_id: UUID, event: ClockEvent) -> AttendanceRecord:
    """Return the record that `event` ends. The worker or a manager may have closed it already."""
    has_started = AttendanceRecord.clock_in <= event.occurred_at
    record = find_latest_record(session, member_id, has_started)
    if record and record.clock_out_id is None:
        return record
    open_record = find_open_record(session, member_id)
    if open_record is None:
        message = f"member_id={member_id} has no open attendance record"
        raise ConflictError("not_clocked_in", message)
    if event.occurred_at < open_record.clock_in:
        message = f"occurredAt is before clockIn {open_record.clock_in.isoformat()}"
        raise InvalidRequestError("clock_out_before_clock_in", message, field="occurredAt")
    return open_record


def clock_out(session: Session, principal: Principal, event: ClockEvent) -> AttendanceRecord:
    """Close the member's record. The event replaces an auto-close, but not a manager's time."""
    business, member = lock_member(session, principal.business_id, principal.member_id)
    if record := find_latest_record(session, member.id, AttendanceRecord.clock_out_id == event.id):
        return record
    require_past_time(event.occurred_at, "occurredAt")
    record = get_record_to_close(session, member.id, event)
    record.clock_out_id = event.id

    is_overdue = event.occurred_at > record.auto_close_time
    if record.clock_out and (is_overdue or record.correction_reason):
        return record
    if is_overdue:
        auto_close_record(session, business, member, record, event.occurred_at)
        return record
    with audit_changes(session, principal, record):
        assign_clock_out(record, member, event.occurred_at)
        record.remove_flag(AttendanceFlag.AUTO_CLOSED)
        flag_late_event(record, event)
    propagate_time_change(session, principal, business, member, record)
    return record
