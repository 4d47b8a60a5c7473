"""Balances per POS and account, from the operational records and from the ledger."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tillstead.accounting.entries import PendingEntry, load_account_ids
from tillstead.accounting.models import AccountKey, AccountTotal
from tillstead.balances.models import BalanceMovement, CashMovement
from tillstead.balances.movements import get_cash_account_key
from tillstead.contacts.models import ContactType
from tillstead.core.periods import Period
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.totals_models import TaxTotal
from tillstead.inventory.models import StockLevel
from tillstead.onboarding.models import LedgerOffset
from tillstead.staff.compensation import BALANCE_CHANGE
from tillstead.staff.models import CompensationEntry

# Debit balances, keyed by (pos_id, account key).
Balances = defaultdict[tuple[UUID | None, AccountKey], Decimal]

# The accounts of an opening entry: 1 for an asset, -1 for a liability.
OPENING_ACCOUNT_SIGNS = {
    AccountKey.CASH: 1,
    AccountKey.BANK: 1,
    AccountKey.RECEIVABLE: 1,
    AccountKey.INVENTORY: 1,
    AccountKey.PAYABLE: -1,
    AccountKey.TAX_PAYABLE: -1,
    AccountKey.WAGES_PAYABLE: -1,
}
CONFIRMED_ACCOUNT_KEYS = (AccountKey.CASH, AccountKey.BANK, AccountKey.TAX_PAYABLE)


def load_operational_balances(session: Session, principal: Principal) -> Balances:
    balances: Balances = defaultdict(Decimal)
    for pos_id, value in session.execute(
        select(StockLevel.pos_id, func.sum(StockLevel.value))
        .where(build_scope_filter(principal, StockLevel))
        .group_by(StockLevel.pos_id)
    ):
        balances[pos_id, AccountKey.INVENTORY] += value
    for pos_id, contact_type, amount in session.execute(
        select(
            BalanceMovement.pos_id, BalanceMovement.contact_type, func.sum(BalanceMovement.amount)
        )
        .where(build_scope_filter(principal, BalanceMovement))
        .group_by(BalanceMovement.pos_id, BalanceMovement.contact_type)
    ):
        key = AccountKey.RECEIVABLE if contact_type is ContactType.CUSTOMER else AccountKey.PAYABLE
        balances[pos_id, key] += OPENING_ACCOUNT_SIGNS[key] * amount
    for pos_id, amount in session.execute(
        select(CompensationEntry.pos_id, func.sum(BALANCE_CHANGE))
        .where(build_scope_filter(principal, CompensationEntry))
        .group_by(CompensationEntry.pos_id)
    ):
        balances[pos_id, AccountKey.WAGES_PAYABLE] -= amount
    for pos_id, method, amount in session.execute(
        select(CashMovement.pos_id, CashMovement.method, func.sum(CashMovement.amount))
        .where(build_scope_filter(principal, CashMovement))
        .group_by(CashMovement.pos_id, CashMovement.method)
    ):
        balances[pos_id, get_cash_account_key(method)] += amount
    for pos_id, net_tax in session.execute(
        select(TaxTotal.pos_id, func.sum(TaxTotal.sales_tax - TaxTotal.purchase_tax))
        .where(build_scope_filter(principal, TaxTotal), TaxTotal.period == Period.MONTH)
        .group_by(TaxTotal.pos_id)
    ):
        balances[pos_id, AccountKey.TAX_PAYABLE] -= net_tax
    return balances


def load_proposed_balances(session: Session, principal: Principal) -> Balances:
    balances = load_operational_balances(session, principal)
    offsets = select(LedgerOffset).where(build_scope_filter(principal, LedgerOffset))
    for offset in session.scalars(offsets):
        balances[offset.pos_id, offset.account_key] += offset.amount
    return balances


def load_ledger_balances(
    session: Session, principal: Principal, reversals: Sequence[PendingEntry] = ()
) -> Balances:
    """Return the ledger's balances as they will be once `reversals` are written."""
    rows = session.execute(
        select(
            AccountTotal.pos_id,
            AccountTotal.account_id,
            func.sum(AccountTotal.debit - AccountTotal.credit).label("amount"),
        )
        .where(build_scope_filter(principal, AccountTotal), AccountTotal.period == Period.MONTH)
        .group_by(AccountTotal.pos_id, AccountTotal.account_id)
    )
    amounts = [(row.pos_id, row.account_id, row.amount) for row in rows]
    amounts += [(entry.pos_id, *line) for entry in reversals for line in entry.lines]
    account_ids = load_account_ids(session, principal.business_id)
    keys_by_account_id = {account_id: key for key, account_id in account_ids.items()}
    balances: Balances = defaultdict(Decimal)
    for pos_id, account_id, amount in amounts:
        if account_id in keys_by_account_id:
            balances[pos_id, keys_by_account_id[account_id]] += amount
    return balances


def store_ledger_offsets(session: Session, principal: Principal) -> None:
    ledger = load_ledger_balances(session, principal)
    operational = load_operational_balances(session, principal)
    session.execute(delete(LedgerOffset).where(build_scope_filter(principal, LedgerOffset)))
    session.add_all(
        LedgerOffset(
            business_id=principal.business_id,
            pos_id=pos_id,
            account_key=key,
            amount=ledger[pos_id, key] - operational[pos_id, key],
        )
        for pos_id, key in ledger.keys() | operational.keys()
        if pos_id and key in CONFIRMED_ACCOUNT_KEYS
    )
