"""The worker's staff jobs. Each rereads a member's state under the member's lock."""

import logging
from collections.abc import Callable

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from tillstead.business.models import Business
from tillstead.core.clock import get_now
from tillstead.core.database import acquire_advisory_lock, begin_transaction
from tillstead.members.models import Member, PayType
from tillstead.staff.access import lock_member
from tillstead.staff.attendance import auto_close_record
from tillstead.staff.clock_events import find_open_record
from tillstead.staff.location_retention import delete_expired_locations
from tillstead.staff.models import MAX_OPEN_DURATION, AttendanceRecord, SalaryPeriod
from tillstead.staff.salaries import accrue_salary

logger = logging.getLogger(__name__)


def process_members(
    condition: ColumnElement[bool], process_member: Callable[[Session, Business, Member], None]
) -> None:
    """Use one transaction per member, so that one member's failure does not block the rest."""
    with begin_transaction(is_read_only=True) as session:
        rows = session.execute(select(Member.business_id, Member.id).where(condition)).all()
    for business_id, member_id in rows:
        try:
            with begin_transaction() as session:
                process_member(session, *lock_member(session, business_id, member_id))
        except SQLAlchemyError as error:
            # The text of a database error can contain a whole row, and so its coordinates.
            error_name = type(error).__name__
            logger.error("%s: %s for member_id=%s", process_member.__name__, error_name, member_id)


def close_overdue_record(session: Session, business: Business, member: Member) -> None:
    record = find_open_record(session, member.id)
    if record and record.auto_close_time < get_now():
        auto_close_record(session, business, member, record, get_now())


def close_overdue_attendance() -> None:
    overdue_member_ids = select(AttendanceRecord.member_id).where(
        AttendanceRecord.clock_out.is_(None),
        AttendanceRecord.clock_in < get_now() - MAX_OPEN_DURATION,
    )
    process_members(Member.id.in_(overdue_member_ids), close_overdue_record)


def accrue_salaries() -> None:
    has_salary_period = Member.id.in_(select(SalaryPeriod.member_id))
    process_members(or_(Member.pay_type == PayType.MONTHLY, has_salary_period), accrue_salary)


def purge_expired_locations() -> None:
    with begin_transaction() as session:
        # Two concurrent purges could lock the same rows in different orders.
        acquire_advisory_lock(session, "purge_expired_locations")
        delete_expired_locations(session)
