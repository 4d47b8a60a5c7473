"""The payments, advances and bonuses that a manager records."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.balances.models import TenderMethod
from tillstead.business.periods import require_open_date
from tillstead.core.clock import get_today
from tillstead.core.errors import ConflictError, InvalidRequestError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record
from tillstead.core.scope import require_pos_in_scope
from tillstead.members.models import Member
from tillstead.staff.access import get_default_pos_id, get_staff_record, lock_supervised_member
from tillstead.staff.compensation import write_compensation_entries
from tillstead.staff.models import PAYOUT_TYPES, CompensationEntry
from tillstead.staff.schemas import CompensationCreate


def resolve_paying_pos_id(
    session: Session, principal: Principal, member: Member, pos_id: UUID | None
) -> UUID:
    if pos_id:
        require_pos_in_scope(principal, pos_id)
        return pos_id
    candidate_ids = [get_default_pos_id(session, member), *member.pos_ids]
    return next(candidate for candidate in candidate_ids if candidate in principal.pos_ids)


def resolve_method(body: CompensationCreate) -> TenderMethod | None:
    if body.type in PAYOUT_TYPES:
        return body.method or TenderMethod.CASH
    if body.method:
        message = f"method does not apply to type={body.type}"
        raise InvalidRequestError("field_not_applicable", message, field="method")
    return None


def create_entry(
    session: Session, principal: Principal, body: CompensationCreate
) -> CompensationEntry:
    business, member = lock_supervised_member(session, principal, body.member_id, "memberId")
    is_same_member = CompensationEntry.member_id == member.id
    if entry := find_created_record(session, principal, CompensationEntry, body.id, is_same_member):
        return entry
    require_open_date(business, body.date)
    entry = CompensationEntry(
        id=body.id,
        business_id=business.id,
        pos_id=resolve_paying_pos_id(session, principal, member, body.pos_id),
        member_id=member.id,
        type=body.type,
        amount=body.amount,
        date=body.date,
        method=resolve_method(body),
        note=body.note or None,
        created_by=principal.member_id,
    )
    write_compensation_entries(session, principal, business, member, [entry])
    return entry


def reverse_entry(session: Session, principal: Principal, entry_id: UUID) -> CompensationEntry:
    """Return the negated copy, dated today, of a manual entry. It is written once."""
    entry = get_staff_record(session, principal, CompensationEntry, entry_id)
    business, member = lock_supervised_member(session, principal, entry.member_id)
    if entry.created_by is None or entry.reversed_entry_id:
        message = f"compensation_entry_id={entry.id} is an automatic entry or a reversal"
        raise ConflictError("compensation_not_reversible", message)
    query = select(CompensationEntry).where(CompensationEntry.reversed_entry_id == entry.id)
    if reversal := session.scalar(query):
        return reversal
    reversal = CompensationEntry(
        business_id=business.id,
        pos_id=entry.pos_id,
        member_id=member.id,
        type=entry.type,
        amount=-entry.amount,
        date=get_today(business.time_zone),
        method=entry.method,
        reversed_entry_id=entry.id,
        created_by=principal.member_id,
    )
    write_compensation_entries(session, principal, business, member, [reversal])
    return reversal
