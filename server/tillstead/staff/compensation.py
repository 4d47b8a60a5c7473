from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from tillstead.accounting.entries import PendingEntry, credit_account, debit_account
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.balances.movements import get_cash_account_key
from tillstead.core.database import build_id_filter
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.staff.models import PAYOUT_TYPES, CompensationEntry, CompensationType

# An entry's effect on the member's balance.
BALANCE_CHANGE = case(
    (CompensationEntry.type.in_(PAYOUT_TYPES), -CompensationEntry.amount),
    else_=CompensationEntry.amount,
)


def get_compensation_balances(
    session: Session, principal: Principal, member_ids: Iterable[UUID]
) -> dict[UUID, Decimal]:
    """Return what each member is owed within the scope. One's own balance covers every POS."""
    is_own = CompensationEntry.member_id == principal.member_id
    rows = session.execute(
        select(CompensationEntry.member_id, func.sum(BALANCE_CHANGE).label("balance"))
        .where(
            build_scope_filter(principal, CompensationEntry) | is_own,
            build_id_filter(CompensationEntry.member_id, member_ids),
        )
        .group_by(CompensationEntry.member_id)
    )
    return {row.member_id: row.balance for row in rows}


def build_compensation_journal_entry(entry: CompensationEntry, memo: str) -> PendingEntry:
    if entry.method:
        debit_key, credit_key = AccountKey.WAGES_PAYABLE, get_cash_account_key(entry.method)
    elif entry.type is CompensationType.COMMISSION:
        debit_key, credit_key = AccountKey.COMMISSIONS, AccountKey.WAGES_PAYABLE
    else:
        debit_key, credit_key = AccountKey.WAGES, AccountKey.WAGES_PAYABLE
    return PendingEntry(
        pos_id=entry.pos_id,
        date=entry.date,
        source=EntrySource.COMPENSATION,
        memo=memo,
        source_document_id=entry.source_document_id,
        lines=[debit_account(debit_key, entry.amount), credit_account(credit_key, entry.amount)],
    )
