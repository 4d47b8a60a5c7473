import datetime as dt
from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tillstead.accounting.models import AccountKey
from tillstead.balances.models import BalanceMovement, CashMovement, TenderMethod
from tillstead.balances.totals_models import CashTotal, ContactBalance
from tillstead.contacts.models import Contact
from tillstead.core.bulk import BulkWrite, build_inserts, build_row_source
from tillstead.core.money import sum_amounts
from tillstead.core.totals import build_increments

BALANCE_COLUMNS = ("contact_id", "pos_id", "business_id", "contact_type", "balance")
*BALANCE_KEYS, BALANCE_CHANGE = build_row_source(ContactBalance, BALANCE_COLUMNS).columns
INSERT_BALANCES = insert(ContactBalance).from_select(
    BALANCE_COLUMNS,
    # Lock rows in (contact_id, pos_id) order to prevent deadlocks.
    select(*BALANCE_KEYS, func.sum(BALANCE_CHANGE)).group_by(*BALANCE_KEYS).order_by(*BALANCE_KEYS),
)
INCREMENT_BALANCES = INSERT_BALANCES.on_conflict_do_update(
    "pk_contact_balances",
    set_={"balance": ContactBalance.balance + INSERT_BALANCES.excluded.balance},
)


class CashChange(NamedTuple):
    pos_id: UUID
    method: TenderMethod
    amount: Decimal


class BalanceChange(NamedTuple):
    contact: Contact
    amount: Decimal
    pos_id: UUID
    date: dt.date
    document_id: UUID


def get_cash_account_key(method: TenderMethod) -> AccountKey:
    return AccountKey.CASH if method is TenderMethod.CASH else AccountKey.BANK


def build_cash_writes(
    changes: Sequence[CashChange],
    *,
    business_id: UUID,
    date: dt.date,
    document_id: UUID | None = None,
    compensation_entry_id: UUID | None = None,
    is_reversal: bool = False,
) -> list[BulkWrite]:
    """Write one movement per non-zero change. A reversal negates the amounts."""
    rows = [
        {
            "business_id": business_id,
            "pos_id": change.pos_id,
            "date": date,
            "method": change.method,
            "amount": -change.amount if is_reversal else change.amount,
            "is_reversal": is_reversal,
            "document_id": document_id,
            "compensation_entry_id": compensation_entry_id,
        }
        for change in changes
        if change.amount
    ]

    increments = []
    for pos_id in {change.pos_id for change in changes}:
        net_amount = sum_amounts(change.amount for change in changes if change.pos_id == pos_id)
        column_name = "cash_in" if net_amount > 0 else "cash_out"
        amount = -abs(net_amount) if is_reversal else abs(net_amount)
        increments.append(
            {"business_id": business_id, "pos_id": pos_id, "date": date, column_name: amount}
        )
    return [*build_inserts(CashMovement, rows), build_increments(CashTotal, increments)]


def build_balance_writes(
    changes: Sequence[BalanceChange], *, is_reversal: bool = False
) -> list[BulkWrite]:
    """Write one movement per non-zero change. A reversal negates the amounts."""
    rows = [
        {
            "business_id": change.contact.business_id,
            "pos_id": change.pos_id,
            "contact_id": change.contact.id,
            "contact_type": change.contact.type,
            "date": change.date,
            "amount": -change.amount if is_reversal else change.amount,
            "is_reversal": is_reversal,
            "document_id": change.document_id,
        }
        for change in changes
        if change.amount
    ]
    increments = [row | {"balance": row["amount"]} for row in rows]
    return [
        *build_inserts(BalanceMovement, rows),
        BulkWrite(ContactBalance.__tablename__, INCREMENT_BALANCES, increments),
    ]
