"""Deletes the coordinates that may no longer be kept."""

import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.orm import Session

from tillstead.core.clock import get_now
from tillstead.staff.models import AttendanceRecord, LocationPing

RETENTION_PERIOD = dt.timedelta(days=90)


def delete_pings_outside_record(session: Session, record: AttendanceRecord) -> None:
    is_within = LocationPing.recorded_at.between(record.clock_in, record.end_time)
    session.execute(
        delete(LocationPing).where(LocationPing.attendance_record_id == record.id, ~is_within)
    )


def clear_clock_in_positions(session: Session, condition: ColumnElement[bool]) -> None:
    statement = update(AttendanceRecord).where(condition, AttendanceRecord.latitude.is_not(None))
    session.execute(statement.values(latitude=None, longitude=None))


def delete_expired_locations(session: Session) -> None:
    cutoff_time = get_now() - RETENTION_PERIOD
    clear_clock_in_positions(session, AttendanceRecord.clock_in < cutoff_time)
    session.execute(delete(LocationPing).where(LocationPing.recorded_at < cutoff_time))


def delete_member_locations(session: Session, member_id: UUID) -> None:
    clear_clock_in_positions(session, AttendanceRecord.member_id == member_id)
    session.execute(delete(LocationPing).where(LocationPing.member_id == member_id))
