from collections import defaultdict

from sqlalchemy.orm import Session

from tillstead.accounting.models import AccountClass, AccountKey, AccountTotal
from tillstead.accounting.scope import build_book_filter
from tillstead.business.models import Business
from tillstead.business.periods import get_fiscal_year_start
from tillstead.core.money import sum_amounts
from tillstead.core.periods import ONE_DAY
from tillstead.core.principal import Principal
from tillstead.core.totals import build_period_filter
from tillstead.reports.statements.amounts import (
    add_amounts,
    apply_sign,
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
    accounts = load_accounts(session, principal)
    book_filter = build_book_filter(principal, AccountTotal, filters)
    is_earlier = build_period_filter(AccountTotal, None, year_start - ONE_DAY)
    is_current = build_period_filter(AccountTotal, year_start, filters.end_date)
    earlier = load_net_debits(session, accounts, book_filter, is_earlier)
    current = load_net_debits(session, accounts, book_filter, is_current)
    net_debits = {
        account: add_amounts([earlier[account], current[account]]) for account in accounts
    }
    earlier_profit, current_profit = calculate_profit(earlier), calculate_profit(current)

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
