from collections import defaultdict

from sqlalchemy.orm import Session

from tillstead.accounting.models import AccountClass, AccountKey, AccountTotal
from tillstead.business.models import Business
from tillstead.business.periods import get_fiscal_year_start
from tillstead.core.money import sum_amounts
from tillstead.core.principal import Principal
from tillstead.reports.statements.amounts import (
    add_amounts,
    apply_sign,
    build_balance_filter,
    load_accounts,
    load_net_debits,
)
from tillstead.reports.statements.filters import BalanceQuery
from tillstead.reports.statements.income_statement import calculate_profit
from tillstead.reports.statements.layout import (
    Section,
    StatementRow,
    build_account_row,
    build_statement_table,
    build_total_row,
)
from tillstead.reports.table import Table


def build_balance_sheet(session: Session, principal: Principal, filters: BalanceQuery) -> Table:
    business = session.get_one(Business, principal.business_id)
    year_start = get_fiscal_year_start(business, filters.end_date)
    balance_filter = build_balance_filter(principal, filters)
    # A fiscal year starts on the first of a month, so no month row spans two years.
    is_in_current_year = balance_filter & (AccountTotal.date >= year_start)
    accounts = load_accounts(session, principal)
    current_profit = calculate_profit(load_net_debits(session, accounts, is_in_current_year))
    net_debits = load_net_debits(session, accounts, balance_filter)
    earlier_profit = add_amounts([calculate_profit(net_debits), apply_sign(-1, current_profit)])

    # There are no closing entries, so the profit of earlier years is credited here.
    retained = next(
        account for account in net_debits if account.key is AccountKey.RETAINED_EARNINGS
    )
    net_debits[retained] = add_amounts([net_debits[retained], apply_sign(-1, earlier_profit)])

    rows_by_class: dict[AccountClass, list[StatementRow]] = defaultdict(list)
    for account, amounts in net_debits.items():
        rows_by_class[account.account_class].append(build_account_row(account, amounts))
    current_earnings = StatementRow(current_profit, name_code="current_earnings")
    assets = Section("assets", rows_by_class[AccountClass.ASSET])
    liabilities = Section("liabilities", rows_by_class[AccountClass.LIABILITY])
    equity = Section("equity", [*rows_by_class[AccountClass.EQUITY], current_earnings])

    rows = [
        *assets.rows,
        *liabilities.rows,
        *equity.rows,
        build_total_row("liabilities_and_equity", liabilities.amounts, equity.amounts),
    ]
    totals = {
        "assets": assets.total,
        "liabilities": liabilities.total,
        "equity": equity.total - current_earnings.total,
        "retainedEarnings": -sum_amounts(net_debits[retained].values()),
        "currentEarnings": current_earnings.total,
    }
    return build_statement_table(session, principal, filters, rows, totals)
