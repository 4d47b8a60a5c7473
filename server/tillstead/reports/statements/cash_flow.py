"""The cash flow statement by the direct method. An inflow is positive."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy.orm import Session

from tillstead.accounting.models import (
    Account,
    AccountTotal,
    CashFlowCategory,
    EntrySource,
    ManualFlowTotal,
)
from tillstead.accounting.scope import build_book_filter
from tillstead.core.principal import Principal
from tillstead.core.totals import build_period_filter
from tillstead.reports.statements.amounts import (
    NET_DEBIT,
    PosAmounts,
    add_amounts,
    apply_sign,
    build_range_filter,
    load_accounts,
    load_net_debits,
    sum_by_key_and_pos,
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
    accounts = load_accounts(session, principal)
    is_cash = AccountTotal.account_id.in_([account.id for account in accounts if account.is_cash])
    is_earlier = build_book_filter(principal, AccountTotal, filters) & build_period_filter(
        AccountTotal, None, filters.start_date - dt.timedelta(days=1)
    )
    is_in_range = build_range_filter(principal, AccountTotal, filters)
    earlier_flows = sum_by_key_and_pos(session, AccountTotal.source, NET_DEBIT, is_cash, is_earlier)
    flows = sum_by_key_and_pos(session, AccountTotal.source, NET_DEBIT, is_cash, is_in_range)

    opening_flows = (flows[source] for source in OPENING_SOURCES)
    opening = build_total_row("cash_at_start", *earlier_flows.values(), *opening_flows)
    closing = build_total_row("cash_at_end", *earlier_flows.values(), *flows.values())

    rows_by_category: dict[CashFlowCategory, list[StatementRow]] = defaultdict(list)
    for source in OPERATING_SOURCES:
        source_row = StatementRow(flows[source], name_code=f"{source}_flow", source=source)
        rows_by_category[CashFlowCategory.OPERATING].append(source_row)
    for account, amounts in load_flows_by_account(session, principal, filters, accounts).items():
        rows_by_category[account.cash_flow_category].append(StatementRow(amounts, account))
    sections = [Section(category, rows_by_category[category]) for category in CashFlowCategory]

    rows = [
        opening,
        *(row for section in sections for row in section.rows),
        build_total_row("net_cash_flow", *(section.amounts for section in sections)),
        closing,
    ]
    section_totals = {section.name: section.total for section in sections}
    totals = {"opening": opening.total, **section_totals, "closing": closing.total}
    return build_statement_table(session, principal, filters, rows, totals)


def load_flows_by_account(
    session: Session, principal: Principal, filters: StatementQuery, accounts: Sequence[Account]
) -> dict[Account, PosAmounts]:
    """Return the cash that cash adjustments and manual entries moved, by non-cash account."""
    # Every cash adjustment has a cash line, so the totals of its other lines need no check.
    adjustments = load_net_debits(
        session,
        [account for account in accounts if not account.is_cash],
        build_range_filter(principal, AccountTotal, filters),
        AccountTotal.source == EntrySource.CASH_ADJUSTMENT,
    )
    manual_flows = sum_by_key_and_pos(
        session,
        ManualFlowTotal.account_id,
        ManualFlowTotal.inflow,
        build_range_filter(principal, ManualFlowTotal, filters),
    )
    return {
        account: add_amounts([apply_sign(-1, net_debits), manual_flows[account.id]])
        for account, net_debits in adjustments.items()
    }
