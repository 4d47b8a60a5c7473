from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tillstead.balances.models import BalanceMovement
from tillstead.balances.schemas import BalanceSummary
from tillstead.contacts.models import Contact, ContactType
from tillstead.contacts.schemas import PosBalance
from tillstead.contacts.visibility import build_contact_filter
from tillstead.core.database import build_id_filter
from tillstead.core.pagination import AnySelect
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter


def get_pos_balances(
    session: Session, principal: Principal, contact_ids: Iterable[UUID]
) -> defaultdict[UUID, list[PosBalance]]:
    """Return each contact's non-zero balances within the scope, largest first."""
    balance = func.sum(BalanceMovement.amount).label("balance")
    rows = session.execute(
        select(BalanceMovement.contact_id, BalanceMovement.pos_id, balance)
        .where(
            build_scope_filter(principal, BalanceMovement),
            build_id_filter(BalanceMovement.contact_id, contact_ids),
        )
        .group_by(BalanceMovement.contact_id, BalanceMovement.pos_id)
        .having(balance != 0)
        .order_by(balance.desc())
    )
    balances_by_contact_id = defaultdict(list)
    for row in rows:
        balances_by_contact_id[row.contact_id].append(PosBalance.model_validate(row))
    return balances_by_contact_id


def select_open_balances(principal: Principal) -> AnySelect:
    """Select (contact_id, balance) of the contacts whose balance within the scope is not zero."""
    balance = func.sum(BalanceMovement.amount).label("balance")
    return (
        select(BalanceMovement.contact_id, balance)
        .where(build_scope_filter(principal, BalanceMovement))
        .group_by(BalanceMovement.contact_id)
        .having(balance != 0)
    )


def build_open_balance_filter(principal: Principal) -> ColumnElement[bool]:
    return Contact.id.in_(
        select_open_balances(principal).with_only_columns(BalanceMovement.contact_id)
    )


def summarize_balances(
    session: Session, principal: Principal, contact_type: ContactType
) -> BalanceSummary:
    balances = select_open_balances(principal).subquery()
    query = (
        select(
            func.coalesce(func.sum(balances.c.balance), 0).label("balance"),
            func.count().label("contact_count"),
        )
        .join_from(balances, Contact, Contact.id == balances.c.contact_id)
        .where(Contact.type == contact_type, build_contact_filter(principal))
    )
    return BalanceSummary.model_validate(session.execute(query).one())
