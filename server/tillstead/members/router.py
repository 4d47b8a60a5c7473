from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.auth.account import revoke_credentials
from tillstead.auth.dependencies import AdminPrincipal, AnyPrincipal, ManagerPrincipal
from tillstead.catalog.price_overrides import publish_price_list_changes
from tillstead.core.database import RequestSession
from tillstead.core.money import ZERO
from tillstead.core.pagination import Page, fetch_page
from tillstead.core.principal import Principal
from tillstead.core.scope import require_pos_in_scope
from tillstead.core.search import build_search_filter, strip_accents
from tillstead.members import administration, visibility
from tillstead.members.models import Member
from tillstead.members.schemas import MemberQuery, MemberResponse, MemberUpdate
from tillstead.staff.compensation import get_compensation_balances
from tillstead.staff.member_changes import apply_member_change

router = APIRouter(prefix="/members", tags=["members"])


def serialize_members(
    session: Session, principal: Principal, members: Sequence[Member]
) -> list[MemberResponse]:
    balances = get_compensation_balances(session, principal, [member.id for member in members])
    responses = [MemberResponse.model_validate(member) for member in members]
    for response in responses:
        response.balance = balances.get(response.id, ZERO)
    return responses


@router.get("")
def list_members(
    session: RequestSession, principal: ManagerPrincipal, filters: Annotated[MemberQuery, Query()]
) -> Page[MemberResponse]:
    search_columns = (Member.display_name, strip_accents(Member.display_name), Member.email)
    query = select(Member).where(
        visibility.build_member_filter(principal),
        build_search_filter(filters.search, *search_columns),
    )
    if filters.role:
        query = query.where(Member.role == filters.role)
    if filters.active is not None:
        query = query.where(Member.active == filters.active)
    if filters.pos_id:
        require_pos_in_scope(principal, filters.pos_id)
        query = query.where(Member.pos_ids.contains([filters.pos_id]))
    rows, next_cursor = fetch_page(session, query, filters, [Member.display_name, Member.id])
    items = serialize_members(session, principal, [row.Member for row in rows])
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{id}")
def get_member(session: RequestSession, principal: AnyPrincipal, id: UUID) -> MemberResponse:
    member = visibility.get_member(session, principal, id)
    return serialize_members(session, principal, [member])[0]


@router.patch("/{id}")
def update_member(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: MemberUpdate
) -> MemberResponse:
    member = administration.update_member(session, principal, id, body)
    apply_member_change(session, member)
    if body.model_fields_set & {"role", "pos_ids"}:
        publish_price_list_changes(session, member.business_id, [member.id])
    if not member.active:
        # Otherwise a reactivation would make the token on a lost phone valid again.
        revoke_credentials(session, member.id, kept_session_id=None)
    return serialize_members(session, principal, [member])[0]


@router.delete("/{id}", status_code=204)
def deactivate_member(session: RequestSession, principal: AdminPrincipal, id: UUID) -> None:
    update_member(session, principal, id, MemberUpdate(active=False))
