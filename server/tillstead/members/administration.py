from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes
from tillstead.business.locking import lock_business
from tillstead.core.clock import get_today
from tillstead.core.errors import ConflictError, InvalidRequestError
from tillstead.core.principal import Principal, Role
from tillstead.core.records import get_record, reject_duplicates
from tillstead.core.schemas import assign_fields
from tillstead.core.scope import require_pos_in_scope
from tillstead.events.publishing import LiveEvent, publish_events
from tillstead.members.models import Member, PayType
from tillstead.members.schemas import MemberUpdate
from tillstead.pos.units import list_pos_units

DEFAULT_PRICE_OVERRIDE_ROLES = (Role.ADMIN, Role.MANAGER)


def create_member(
    session: Session,
    *,
    business_id: UUID,
    email: str,
    password_hash: str,
    display_name: str,
    role: Role,
    pos_ids: list[UUID],
) -> Member:
    """Insert a member with the default rights of `role`. The caller writes the audit event."""
    member = Member(
        business_id=business_id,
        email=email,
        password_hash=password_hash,
        display_name=display_name,
        role=role,
        pos_ids=pos_ids,
        track_location=role is Role.AGENT,
        can_override_price=role in DEFAULT_PRICE_OVERRIDE_ROLES,
    )
    session.add(member)
    with reject_duplicates({"uq_members_email": "email"}):
        session.flush()
    return member


def resolve_pos_ids(
    session: Session, principal: Principal, role: Role, pos_ids: list[UUID]
) -> list[UUID]:
    """Validate the POS units for a member of `role`. Every member needs one as their default.

    An admin's scope doesn't depend on the list, so an empty one becomes the first active POS.
    """
    for pos_id in pos_ids:
        require_pos_in_scope(principal, pos_id, "posIds")
    if pos_ids:
        return pos_ids
    if role is not Role.ADMIN:
        message = f"posIds must not be empty for role={role}"
        raise InvalidRequestError("member_pos_required", message, field="posIds")
    return [next(pos.id for pos in list_pos_units(session, principal) if pos.active)]


def update_member(
    session: Session, principal: Principal, member_id: UUID, body: MemberUpdate
) -> Member:
    # The exclusive lock prevents two admins from demoting each other concurrently.
    lock_business(session, principal.business_id, is_shared=False)
    member = get_record(session, principal, Member, member_id, for_update=True)
    if body.active and member.email is None:
        message = f"member_id={member.id} has deleted the account and cannot be reactivated"
        raise ConflictError("account_deleted", message, field="active")
    today = get_today(principal.time_zone)
    is_paid_hourly = member.pay_type is PayType.HOURLY and (member.pay_start_date or today) <= today
    with audit_changes(session, principal, member):
        if body.role and body.role is not member.role:
            member.can_override_price = body.role in DEFAULT_PRICE_OVERRIDE_ROLES
        assign_fields(member, body)
        member.pos_ids = resolve_pos_ids(session, principal, member.role, member.pos_ids)
        if member.pay_type is not PayType.NONE and member.pay_start_date is None:
            member.pay_start_date = today
    if is_paid_hourly and body.pay_start_date:
        require_uninterrupted_wages(member, body.pay_start_date, today)
    require_active_admin(session, principal.business_id)
    publish_member_change(session, member)
    return member


def require_uninterrupted_wages(member: Member, start_date: date, today: date) -> None:
    """New terms replace an hourly rate at once, so a later start would leave shifts unpaid."""
    if member.pay_type is not PayType.NONE and start_date > today:
        message = f"payStartDate {start_date} is after today {today} for an hourly member"
        raise InvalidRequestError("future_date", message, field="payStartDate")


def has_active_member(
    session: Session, business_id: UUID, *conditions: ColumnElement[bool]
) -> bool:
    query = select(Member.id).where(Member.business_id == business_id, Member.active, *conditions)
    return session.scalar(query.limit(1)) is not None


def require_active_admin(session: Session, business_id: UUID) -> None:
    if not has_active_member(session, business_id, Member.role == Role.ADMIN):
        raise ConflictError("last_admin", f"business_id={business_id} needs one active admin")


def publish_member_change(session: Session, member: Member) -> None:
    event = LiveEvent(
        business_id=member.business_id, entity="member", entity_id=member.id, member_id=member.id
    )
    publish_events(session, event)
