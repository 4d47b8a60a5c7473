"""Who may read and change a member's attendance, locations and compensation."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.core.database import acquire_advisory_lock
from tillstead.core.date_ranges import build_date_filter
from tillstead.core.errors import ForbiddenError, NotFoundError
from tillstead.core.principal import Principal
from tillstead.core.records import get_entity_name
from tillstead.core.scope import build_scope_filter
from tillstead.members.models import Member
from tillstead.members.visibility import build_member_filter, get_member
from tillstead.pos.models import Pos
from tillstead.staff.models import AttendanceRecord, CompensationEntry, LocationPing
from tillstead.staff.schemas import MemberRecordQuery

StaffRecordT = TypeVar("StaffRecordT", AttendanceRecord, CompensationEntry)


def build_staff_filter(
    principal: Principal,
    model: type[AttendanceRecord | CompensationEntry | LocationPing],
    pos_id: UUID | None = None,
) -> ColumnElement[bool]:
    """Match the rows in scope of the visible members, and one's own rows in every POS."""
    is_visible = and_(
        build_scope_filter(principal, model, pos_id),
        model.member_id.in_(
            select(Member.id).where(build_member_filter(principal)).correlate(None)
        ),
    )
    if pos_id:
        return is_visible
    is_own = model.member_id == principal.member_id
    return and_(model.business_id == principal.business_id, or_(is_own, is_visible))


def get_staff_record(
    session: Session, principal: Principal, model: type[StaffRecordT], record_id: UUID
) -> StaffRecordT:
    query = select(model).where(build_staff_filter(principal, model), model.id == record_id)
    record = session.scalar(query)
    if record is None:
        raise NotFoundError(get_entity_name(model), record_id)
    return record


def build_list_filters(
    session: Session,
    principal: Principal,
    model: type[AttendanceRecord | CompensationEntry],
    filters: MemberRecordQuery,
) -> list[ColumnElement[bool]]:
    conditions = [
        build_staff_filter(principal, model, filters.pos_id),
        build_date_filter(model.date, filters),
    ]
    if filters.member_id:
        member = get_member(session, principal, filters.member_id, "memberId")
        conditions.append(model.member_id == member.id)
    return conditions


def lock_member(session: Session, business_id: UUID, member_id: UUID) -> tuple[Business, Member]:
    """Serialize the changes to one member's attendance and compensation."""
    business = lock_business(session, business_id, is_shared=True)
    acquire_advisory_lock(session, f"staff:{member_id}")
    return business, session.get_one(Member, member_id, populate_existing=True)


def lock_supervised_member(
    session: Session, principal: Principal, member_id: UUID, field: str | None = None
) -> tuple[Business, Member]:
    """Like `lock_member`, for a change by a supervisor. Only an admin supervises themselves."""
    get_member(session, principal, member_id, field)
    if member_id == principal.member_id and not principal.is_admin:
        raise ForbiddenError(f"role={principal.role} may not change own attendance or pay")
    return lock_member(session, principal.business_id, member_id)


def get_default_pos_id(session: Session, member: Member) -> UUID:
    """Return the member's first active POS, or else the oldest active POS of the business."""
    query = select(Pos.id).where(Pos.business_id == member.business_id, Pos.active)
    active_ids = session.scalars(query.order_by(Pos.created_at, Pos.id)).all()
    return next((pos_id for pos_id in member.pos_ids if pos_id in active_ids), active_ids[0])
