from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.auth.dependencies import AnyPrincipal, ManagerPrincipal
from tillstead.core.database import RequestSession, build_id_filter
from tillstead.core.pagination import Page, fetch_page
from tillstead.staff import compensation, manual_entries
from tillstead.staff.access import build_list_filters, get_staff_record
from tillstead.staff.models import CompensationEntry
from tillstead.staff.schemas import (
    CompensationBalanceQuery,
    CompensationBalanceResponse,
    CompensationCreate,
    CompensationResponse,
    MemberRecordQuery,
)

router = APIRouter(prefix="/compensation", tags=["staff"])


def serialize_entries(
    session: Session, entries: Sequence[CompensationEntry]
) -> list[CompensationResponse]:
    column = CompensationEntry.reversed_entry_id
    is_reversal = build_id_filter(column, [entry.id for entry in entries])
    reversed_ids = set(session.scalars(select(column).where(is_reversal)))
    responses = [CompensationResponse.model_validate(entry) for entry in entries]
    for response in responses:
        response.is_reversed = response.id in reversed_ids
    return responses


@router.get("")
def list_compensation_entries(
    session: RequestSession, principal: AnyPrincipal, filters: Annotated[MemberRecordQuery, Query()]
) -> Page[CompensationResponse]:
    conditions = build_list_filters(session, principal, CompensationEntry, filters)
    query = select(CompensationEntry).where(*conditions)
    sort_keys = (CompensationEntry.date, CompensationEntry.created_at, CompensationEntry.id)
    rows, next_cursor = fetch_page(session, query, filters, sort_keys, is_descending=True)
    items = serialize_entries(session, [row.CompensationEntry for row in rows])
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_compensation_entry(
    session: RequestSession, principal: ManagerPrincipal, body: CompensationCreate
) -> CompensationResponse:
    return serialize_entries(session, [manual_entries.create_entry(session, principal, body)])[0]


@router.get("/balances")
def list_compensation_balances(
    session: RequestSession,
    principal: AnyPrincipal,
    filters: Annotated[CompensationBalanceQuery, Query()],
) -> Page[CompensationBalanceResponse]:
    items = compensation.list_pos_balances(session, principal, filters.member_id)
    return Page(items=items, next_cursor=None)


@router.get("/{id}")
def get_compensation_entry(
    session: RequestSession, principal: AnyPrincipal, id: UUID
) -> CompensationResponse:
    entry = get_staff_record(session, principal, CompensationEntry, id)
    return serialize_entries(session, [entry])[0]


@router.post("/{id}/reverse", status_code=201)
def reverse_compensation_entry(
    session: RequestSession, principal: ManagerPrincipal, id: UUID
) -> CompensationResponse:
    return CompensationResponse.model_validate(manual_entries.reverse_entry(session, principal, id))
