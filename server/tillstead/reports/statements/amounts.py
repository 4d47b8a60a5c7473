"""Every statement figure is kept per POS, so one calculation serves both layouts."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, AccountTotal
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.core.totals import build_period_filter
from tillstead.reports.statements.filters import StatementQuery

# Amounts by pos_id. The key None is the head office.
PosAmounts = dict[UUID | None, Decimal]


def add_amounts(addends: Iterable[PosAmounts]) -> PosAmounts:
    sums: PosAmounts = defaultdict(Decimal)
    for amounts in addends:
        for pos_id, amount in amounts.items():
            sums[pos_id] += amount
    return dict(sums)


def apply_sign(sign: int, amounts: PosAmounts) -> PosAmounts:
    return {pos_id: sign * amount for pos_id, amount in amounts.items()}


def build_totals_filter(
    principal: Principal, filters: StatementQuery, start_date: dt.date | None
) -> ColumnElement[bool]:
    """Match the account totals in scope from `start_date` (None: the first entry) to `to`."""
    scope_filter = build_scope_filter(principal, AccountTotal, filters.pos_id)
    return scope_filter & build_period_filter(AccountTotal, start_date, filters.end_date)


def load_net_debits(
    session: Session, principal: Principal, *conditions: ColumnElement[bool]
) -> dict[Account, PosAmounts]:
    """Return every account, in code order, with the net debits of its matching totals."""
    net_debit = func.sum(AccountTotal.debit - AccountTotal.credit)
    rows = session.execute(
        select(AccountTotal.account_id, AccountTotal.pos_id, net_debit)
        .where(*conditions)
        .group_by(AccountTotal.account_id, AccountTotal.pos_id)
    )
    amounts_by_account_id: dict[UUID, PosAmounts] = defaultdict(dict)
    for account_id, pos_id, amount in rows:
        amounts_by_account_id[account_id][pos_id] = amount
    accounts = select(Account).where(build_scope_filter(principal, Account)).order_by(Account.code)
    return {account: amounts_by_account_id[account.id] for account in session.scalars(accounts)}
