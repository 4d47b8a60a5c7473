"""Every statement figure is kept per POS, so one calculation serves both layouts."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from tillstead.accounting.models import Account, AccountTotal
from tillstead.accounting.scope import build_book_filter
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.core.totals import PeriodTotal, build_period_filter
from tillstead.reports.statements.filters import BookRangeQuery

# Amounts by pos_id. The key None is the head office.
PosAmounts = dict[UUID | None, Decimal]
KeyT = TypeVar("KeyT")

NET_DEBIT = AccountTotal.debit - AccountTotal.credit


def add_amounts(addends: Iterable[PosAmounts]) -> PosAmounts:
    sums: PosAmounts = defaultdict(Decimal)
    for amounts in addends:
        for pos_id, amount in amounts.items():
            sums[pos_id] += amount
    return dict(sums)


def apply_sign(sign: int, amounts: PosAmounts) -> PosAmounts:
    return {pos_id: sign * amount for pos_id, amount in amounts.items()}


def build_range_filter(
    principal: Principal, model: type[PeriodTotal], filters: BookRangeQuery
) -> ColumnElement[bool]:
    """Match the totals of the selected books between `from` and `to`."""
    is_in_range = build_period_filter(model, filters.start_date, filters.end_date)
    return build_book_filter(principal, model, filters) & is_in_range


def build_balance_filter(principal: Principal, filters: BookRangeQuery) -> ColumnElement[bool]:
    """Match the account totals of the selected books from the first entry to `to`."""
    is_up_to_end = build_period_filter(AccountTotal, None, filters.end_date)
    return build_book_filter(principal, AccountTotal, filters) & is_up_to_end


def sum_by_key_and_pos(
    session: Session,
    key_column: InstrumentedAttribute[KeyT],
    amount: SQLColumnExpression[Decimal],
    *conditions: ColumnElement[bool],
) -> defaultdict[KeyT, PosAmounts]:
    """Sum `amount` over the matching rows of the model that `key_column` belongs to."""
    pos_column = key_column.table.columns.pos_id
    query = select(key_column, pos_column, func.sum(amount)).group_by(key_column, pos_column)
    amounts_by_key: defaultdict[KeyT, PosAmounts] = defaultdict(dict)
    for key, pos_id, total in session.execute(query.where(*conditions)):
        amounts_by_key[key][pos_id] = total
    return amounts_by_key


def load_accounts(session: Session, principal: Principal) -> Sequence[Account]:
    query = select(Account).where(build_scope_filter(principal, Account)).order_by(Account.code)
    return session.scalars(query).all()


def load_net_debits(
    session: Session, accounts: Sequence[Account], *conditions: ColumnElement[bool]
) -> dict[Account, PosAmounts]:
    """Return each of `accounts`, in order, with the net debits of its matching totals."""
    net_debits = sum_by_key_and_pos(session, AccountTotal.account_id, NET_DEBIT, *conditions)
    return {account: net_debits[account.id] for account in accounts}
