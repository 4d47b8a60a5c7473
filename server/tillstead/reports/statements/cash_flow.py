"""The cash flow statement by the direct method. An inflow is positive."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, aliased

from tillstead.accounting.models import (
    Account,
    AccountTotal,
    CashFlowCategory,
    EntrySource,
    JournalEntry,
    JournalLine,
)
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.reports.statements.amounts import (
    PosAmounts,
    add_amounts,
    apply_sign,
    build_totals_filter,
    load_net_debits,
)
from tillstead.reports.statements.filters import StatementQuery
from tillstead.reports.statements.layout import (
    Section,
    StatementRow,
    build_statement_table,
    build_total_row,
)
from tillstead.reports.table import Table

# Every non-cash line of these sources is on an operating account, so their cash lines suffice.
OPERATING_SOURCES = (
    EntrySource.SALE,
    EntrySource.CUSTOMER_PAYMENT,
    EntrySource.SALE_RETURN,
    EntrySource.PURCHASE,
    EntrySource.SUPPLIER_PAYMENT,
    EntrySource.PURCHASE_RETURN,
    EntrySource.COMPENSATION,
)
OPENING_SOURCES = (EntrySource.OPENING, EntrySource.OPENING_CASH)


def build_cash_flow(session: Session, principal: Principal, filters: StatementQuery) -> Table:
    balances = load_cash_by_source(session, build_totals_filter(principal, filters, None))
    flows = load_cash_by_source(
        session, build_totals_filter(principal, filters, filters.start_date)
    )
    net_flow = add_amounts(flows[source] for source in flows if source not in OPENING_SOURCES)
    closing = build_total_row("cash_at_end", *balances.values())
    opening = build_total_row("cash_at_start", closing.amounts, apply_sign(-1, net_flow))

    rows_by_category: dict[CashFlowCategory, list[StatementRow]] = defaultdict(list)
    for source in OPERATING_SOURCES:
        source_row = StatementRow(flows[source], name_code=f"{source}_flow", source=source)
        rows_by_category[CashFlowCategory.OPERATING].append(source_row)
    for account, amounts in load_flows_by_account(session, principal, filters).items():
        rows_by_category[account.cash_flow_category].append(StatementRow(amounts, account))
    sections = [Section(category, rows_by_category[category]) for category in CashFlowCategory]

    rows = [
        opening,
        *(row for section in sections for row in section.rows),
        build_total_row("net_cash_flow", net_flow),
        closing,
    ]
    section_totals = {section.name: section.total for section in sections}
    totals = {"opening": opening.total, **section_totals, "closing": closing.total}
    return build_statement_table(session, principal, filters, rows, totals)


def load_cash_by_source(
    session: Session, totals_filter: ColumnElement[bool]
) -> dict[EntrySource, PosAmounts]:
    net_debit = func.sum(AccountTotal.debit - AccountTotal.credit)
    rows = session.execute(
        select(AccountTotal.source, AccountTotal.pos_id, net_debit)
        .join(Account, Account.id == AccountTotal.account_id)
        .where(totals_filter, Account.business_id == AccountTotal.business_id, Account.is_cash)
        .group_by(AccountTotal.source, AccountTotal.pos_id)
    )
    amounts_by_source: dict[EntrySource, PosAmounts] = {source: {} for source in EntrySource}
    for source, pos_id, amount in rows:
        amounts_by_source[source][pos_id] = amount
    return amounts_by_source


def load_flows_by_account(
    session: Session, principal: Principal, filters: StatementQuery
) -> dict[Account, PosAmounts]:
    """Return the cash that cash adjustments and manual entries moved, by non-cash account."""
    # Every cash adjustment has a cash line, so the totals of its other lines need no check.
    adjustments = load_net_debits(
        session,
        principal,
        build_totals_filter(principal, filters, filters.start_date),
        AccountTotal.source == EntrySource.CASH_ADJUSTMENT,
    )
    manual_flows = load_manual_flows(session, principal, filters)
    return {
        account: add_amounts([apply_sign(-1, net_debits), manual_flows[account.id]])
        for account, net_debits in adjustments.items()
        if not account.is_cash
    }


def load_manual_flows(
    session: Session, principal: Principal, filters: StatementQuery
) -> defaultdict[UUID, PosAmounts]:
    """Return the net credits, by account id, of the manual entries that have a cash line."""
    cash_line = aliased(JournalLine)
    has_cash_line = (
        select(cash_line.id)
        .join(Account, Account.id == cash_line.account_id)
        .where(cash_line.entry_id == JournalEntry.id, Account.is_cash)
        .exists()
    )
    net_credit = func.sum(JournalLine.credit - JournalLine.debit)
    rows = session.execute(
        select(JournalLine.account_id, JournalLine.pos_id, net_credit)
        .join(JournalEntry, JournalEntry.id == JournalLine.entry_id)
        .where(
            build_scope_filter(principal, JournalEntry, filters.pos_id),
            JournalEntry.source == EntrySource.MANUAL,
            JournalEntry.date.between(filters.start_date, filters.end_date),
            has_cash_line,
        )
        .group_by(JournalLine.account_id, JournalLine.pos_id)
    )
    flows: defaultdict[UUID, PosAmounts] = defaultdict(dict)
    for account_id, pos_id, amount in rows:
        flows[account_id][pos_id] = amount
    return flows
