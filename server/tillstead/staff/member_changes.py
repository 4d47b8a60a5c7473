from sqlalchemy.orm import Session

from tillstead.core.clock import get_now
from tillstead.members.models import Member
from tillstead.staff.access import lock_member
from tillstead.staff.attendance import auto_close_record
from tillstead.staff.clock_events import find_open_record
from tillstead.staff.salaries import accrue_salary


def apply_member_change(session: Session, changed_member: Member) -> None:
    """Apply a flushed change of pay terms or active status to the member's attendance and pay."""
    business, member = lock_member(session, changed_member.business_id, changed_member.id)
    # A deactivated member cannot clock out, and would otherwise earn the full 16 hours.
    if not member.active and (record := find_open_record(session, member.id)):
        auto_close_record(session, business, member, record, max(get_now(), record.clock_in))
    accrue_salary(session, business, member)
