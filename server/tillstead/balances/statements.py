"""A contact's statement: one line per document that changed the balance, in date order."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.orm import Session, aliased

from tillstead.balances.models import BalanceMovement
from tillstead.balances.schemas import ContactStatementLine
from tillstead.core.money import ZERO

STATEMENT_SORT_KEYS = (BalanceMovement.date, BalanceMovement.id)

Reversal = aliased(BalanceMovement)
# True for both movements of a cancelled document.
IS_CANCELLED = (
    select(Reversal.id)
    .where(
        Reversal.contact_id == BalanceMovement.contact_id,
        Reversal.document_id == BalanceMovement.document_id,
        Reversal.is_reversal,
    )
    .exists()
)


def sum_balance_through(
    session: Session, movement_filter: ColumnElement[bool], line: ContactStatementLine
) -> Decimal:
    is_through_line = tuple_(*STATEMENT_SORT_KEYS) <= (line.date, line.sequence)
    query = select(func.sum(BalanceMovement.amount))
    return session.scalar(query.where(movement_filter, is_through_line, ~IS_CANCELLED)) or ZERO


def assign_running_balances(
    session: Session, movement_filter: ColumnElement[bool], lines: Sequence[ContactStatementLine]
) -> None:
    """`lines` is one page, newest first, of the movements that match `movement_filter`."""
    if not lines:
        return
    balance = sum_balance_through(session, movement_filter, lines[0])
    for line in lines:
        line.running_balance = balance
        if not line.is_cancelled:
            balance -= line.amount
