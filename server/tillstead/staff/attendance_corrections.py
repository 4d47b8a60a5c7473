"""A supervisor's change to the times of an attendance record."""

import datetime as dt
from uuid import UUID

from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes
from tillstead.core.clock import get_local_date
from tillstead.core.errors import InvalidRequestError
from tillstead.core.principal import Principal
from tillstead.staff.access import get_staff_record, lock_supervised_member
from tillstead.staff.attendance import (
    assign_clock_out,
    propagate_time_change,
    require_no_overlap,
    require_past_time,
)
from tillstead.staff.models import AttendanceRecord
from tillstead.staff.schemas import AttendanceCorrection

MAX_CORRECTED_DURATION = dt.timedelta(hours=24)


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
