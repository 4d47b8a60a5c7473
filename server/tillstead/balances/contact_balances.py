from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tillstead.balances.schemas import BalanceSummary
from tillstead.balances.totals_models import ContactBalance
from tillstead.contacts.models import Contact, ContactType
from tillstead.contacts.schemas import PosBalance
from tillstead.contacts.visibility import build_contact_filter
from tillstead.core.database import SQL_ZERO, build_id_filter
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter

IS_OPEN_BALANCE = ContactBalance.balance != SQL_ZERO


def get_pos_balances(
    session: Session, principal: Principal, contact_ids: Iterable[UUID]
) -> defaultdict[UUID, list[PosBalance]]:
    """Return each contact's non-zero balances within the scope, largest first."""
    rows = session.execute(
        select(ContactBalance.contact_id, ContactBalance.pos_id, ContactBalance.balance)
        .where(
            build_scope_filter(principal, ContactBalance),
            build_id_filter(ContactBalance.contact_id, contact_ids),
            IS_OPEN_BALANCE,
        )
        .order_by(ContactBalance.balance.desc())
    )
    balances_by_contact_id = defaultdict(list)
    for row in rows:
        balances_by_contact_id[row.contact_id].append(PosBalance.model_validate(row))
    return balances_by_contact_id


def build_open_balance_filter(principal: Principal) -> ColumnElement[bool]:
    """Match the contacts whose balance within the scope is not zero."""
    in_scope = build_scope_filter(principal, ContactBalance)
    open_balances = select(ContactBalance.contact_id).where(in_scope, IS_OPEN_BALANCE).subquery()
    # Unlike GROUP BY, a subquery sums only the contacts that a page reaches.
    balance = select(func.sum(ContactBalance.balance)).where(
        in_scope, ContactBalance.contact_id == open_balances.c.contact_id
    )
    return Contact.id.in_(select(open_balances).where(balance.scalar_subquery() != 0))


def summarize_balances(
    session: Session, principal: Principal, contact_type: ContactType
) -> BalanceSummary:
    balance = func.sum(ContactBalance.balance).label("balance")
    balances = select(balance).where(
        build_scope_filter(principal, ContactBalance),
        ContactBalance.contact_type == contact_type,
        IS_OPEN_BALANCE,
    )
    if principal.is_agent:
        balances = balances.join_from(ContactBalance, Contact).where(
            build_contact_filter(principal)
        )
    open_balances = balances.group_by(ContactBalance.contact_id).having(balance != 0).subquery()
    query = select(
        func.coalesce(func.sum(open_balances.c.balance), 0).label("balance"),
        func.count().label("contact_count"),
    )
    return BalanceSummary.model_validate(session.execute(query).one())
