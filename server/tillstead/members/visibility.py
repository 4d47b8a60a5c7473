from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlalchemy.orm import Session

from tillstead.core.principal import Principal, Role
from tillstead.core.records import get_record
from tillstead.members.models import Member


def build_member_filter(principal: Principal) -> ColumnElement[bool]:
    """Match the visible members. A manager sees the employees and agents who share a POS."""
    if principal.is_admin:
        return Member.business_id == principal.business_id
    is_self = Member.id == principal.member_id
    if principal.role is not Role.MANAGER:
        return is_self
    is_supervised = and_(
        Member.business_id == principal.business_id,
        Member.role.in_([Role.EMPLOYEE, Role.AGENT]),
        Member.pos_ids.overlap(list(principal.pos_ids)),
    )
    return or_(is_self, is_supervised)


def get_member(
    session: Session, principal: Principal, member_id: UUID, field: str | None = None
) -> Member:
    member_filter = build_member_filter(principal)
    return get_record(session, principal, Member, member_id, member_filter, field=field)


def get_agent(session: Session, principal: Principal, agent_id: UUID, field: str) -> Member:
    conditions = (build_member_filter(principal), Member.role == Role.AGENT)
    return get_record(session, principal, Member, agent_id, *conditions, field=field)
