from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import and_, case, select

from tillstead.auth.dependencies import SellerPrincipal
from tillstead.balances import contact_balances, statements
from tillstead.balances.models import BalanceMovement
from tillstead.balances.schemas import (
    BalanceSummary,
    BalanceSummaryQuery,
    ContactStatementLine,
    ContactStatementQuery,
)
from tillstead.contacts.visibility import get_contact
from tillstead.core.database import RequestSession
from tillstead.core.pagination import AnySelect, Page, fetch_page
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.access import build_document_filter
from tillstead.documents.models import Document

router = APIRouter(tags=["balances"])


def select_statement_lines(principal: Principal) -> AnySelect:
    # An agent's customer also has documents of other members, which explain the balance.
    is_readable = build_document_filter(principal)
    return (
        select(BalanceMovement.date, BalanceMovement.pos_id, BalanceMovement.amount)
        .add_columns(
            BalanceMovement.id.label("sequence"),
            statements.IS_CANCELLED.label("is_cancelled"),
            Document.type.label("document_type"),
            Document.reason,
            Document.direction,
            case((is_readable, Document.id)).label("document_id"),
            case((is_readable, Document.number)).label("document_number"),
            case((is_readable, Document.total)).label("document_total"),
        )
        .join(Document, Document.id == BalanceMovement.document_id)
        .where(~BalanceMovement.is_reversal)
    )


@router.get("/contacts/{id}/statement")
def list_contact_statement_lines(
    session: RequestSession,
    principal: SellerPrincipal,
    id: UUID,
    filters: Annotated[ContactStatementQuery, Query()],
) -> Page[ContactStatementLine]:
    """Return the documents that changed the contact's balance within the scope, newest first."""
    contact = get_contact(session, principal, id)
    movement_filter = and_(
        build_scope_filter(principal, BalanceMovement, filters.pos_id),
        BalanceMovement.contact_id == contact.id,
    )
    query = select_statement_lines(principal).where(movement_filter)
    rows, next_cursor = fetch_page(
        session, query, filters, statements.STATEMENT_SORT_KEYS, is_descending=True
    )
    lines = [ContactStatementLine.model_validate(row) for row in rows]
    statements.assign_running_balances(session, movement_filter, lines)
    return Page(items=lines, next_cursor=next_cursor)


@router.get("/balances/summary")
def get_balance_summary(
    session: RequestSession,
    principal: SellerPrincipal,
    filters: Annotated[BalanceSummaryQuery, Query()],
) -> BalanceSummary:
    """Return the summed balance of the caller's customers or suppliers within the scope."""
    return contact_balances.summarize_balances(session, principal, filters.type)
