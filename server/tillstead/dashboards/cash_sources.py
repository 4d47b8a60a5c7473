"""The rows behind the cash position, from cash movements and from the ledger.

Every source has the columns of `select_cash_rows`. The balance is kept twice, as
`movement_change` and as `ledger_change`, because a range can start before financial mode does.
"""

from sqlalchemy import ColumnElement, DateTime, cast, func, literal, null, select

from tillstead.accounting.models import (
    Account,
    AccountTotal,
    EntrySource,
    JournalEntry,
    JournalLine,
)
from tillstead.balances.models import CashMovement
from tillstead.balances.totals_models import CashTotal
from tillstead.core.money import ZERO
from tillstead.core.pagination import AnySelect, Expression
from tillstead.dashboards.columns import label_columns
from tillstead.dashboards.context import ReportContext

CHANGE_KEYS = ("movement_change", "ledger_change")
AMOUNT_KEYS = ("cashIn", "cashOut", *CHANGE_KEYS)
NET_DEBIT = func.sum(JournalLine.debit - JournalLine.credit)
IS_MANUAL_ENTRY = JournalEntry.source == EntrySource.MANUAL


def select_cash_rows(pos_id: Expression, date: Expression, **columns: Expression) -> AnySelect:
    defaults: dict[str, Expression] = {key: literal(ZERO) for key in AMOUNT_KEYS}
    defaults["instant"] = cast(null(), DateTime(timezone=True))
    return select(*label_columns(pos_id=pos_id, date=date, **(defaults | columns)))


def split_by_direction(net_amount: Expression) -> dict[str, Expression]:
    return {"cashIn": func.greatest(net_amount, 0), "cashOut": func.greatest(-net_amount, 0)}


def select_cash_account_ids(context: ReportContext) -> AnySelect:
    return select(Account.id).where(context.match_scope(Account), Account.is_cash)


def select_cash_totals(condition: ColumnElement[bool]) -> AnySelect:
    return select_cash_rows(
        CashTotal.pos_id,
        CashTotal.date,
        cashIn=CashTotal.cash_in,
        cashOut=CashTotal.cash_out,
        movement_change=CashTotal.cash_in - CashTotal.cash_out,
    ).where(condition)


def select_ledger_totals(context: ReportContext, condition: ColumnElement[bool]) -> AnySelect:
    net_debit = AccountTotal.debit - AccountTotal.credit
    return select_cash_rows(AccountTotal.pos_id, AccountTotal.date, ledger_change=net_debit).where(
        condition, AccountTotal.account_id.in_(select_cash_account_ids(context))
    )


def select_movements(context: ReportContext) -> AnySelect:
    """Select the net cash movement of each document or payout, with its time."""
    net_amount = func.sum(CashMovement.amount)
    key = (CashMovement.pos_id, CashMovement.date)
    return (
        select_cash_rows(
            *key,
            instant=func.min(CashMovement.created_at),
            movement_change=net_amount,
            **split_by_direction(net_amount),
        )
        .where(context.match_scope(CashMovement), context.match_dates(CashMovement.date))
        .group_by(*key, CashMovement.document_id, CashMovement.compensation_entry_id)
    )


def select_entries(context: ReportContext, **amounts: Expression) -> AnySelect:
    """Select `amounts`, which aggregate the cash lines, for each journal entry with its time."""
    return (
        select_cash_rows(
            JournalEntry.pos_id, JournalEntry.date, instant=JournalEntry.created_at, **amounts
        )
        .join_from(JournalEntry, JournalLine, JournalLine.entry_id == JournalEntry.id)
        .where(context.match_scope(JournalEntry), context.match_dates(JournalEntry.date))
        .where(JournalLine.account_id.in_(select_cash_account_ids(context)))
        .group_by(JournalEntry.id)
    )


def select_ledger_entries(context: ReportContext) -> AnySelect:
    return select_entries(context, ledger_change=NET_DEBIT)


def select_manual_flows(context: ReportContext) -> AnySelect:
    """Select the money that manual entries moved, of which there is no cash movement."""
    return select_entries(context, **split_by_direction(NET_DEBIT)).where(IS_MANUAL_ENTRY)
