from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.balances.models import BalanceMovement
from tillstead.contacts.schemas import PosBalance
from tillstead.core.database import build_id_filter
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
