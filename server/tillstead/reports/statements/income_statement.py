from collections import defaultdict
from collections.abc import Mapping

from sqlalchemy.orm import Session

from tillstead.accounting.models import Account, AccountClass, AccountKey, AccountTotal
from tillstead.core.principal import Principal
from tillstead.reports.statements.amounts import (
    PosAmounts,
    add_amounts,
    apply_sign,
    build_range_filter,
    load_accounts,
    load_net_debits,
)
from tillstead.reports.statements.filters import StatementQuery
from tillstead.reports.statements.layout import (
    Section,
    StatementRow,
    build_account_row,
    build_statement_table,
    build_total_row,
)
from tillstead.reports.table import Table

SECTION_NAMES = ("sales_revenue", "cost_of_sales", "other_income", "operating_expenses")
SECTION_NAMES_BY_KEY: dict[AccountKey | None, str] = {
    AccountKey.SALES_REVENUE: "sales_revenue",
    AccountKey.SALES_RETURNS: "sales_revenue",
    AccountKey.SALES_DISCOUNTS: "sales_revenue",
    AccountKey.COGS: "cost_of_sales",
}
SECTION_NAMES_BY_CLASS = {
    AccountClass.INCOME: "other_income",
    AccountClass.EXPENSE: "operating_expenses",
}


def get_section_name(account: Account) -> str | None:
    """Return None for an account of the balance sheet."""
    return SECTION_NAMES_BY_KEY.get(account.key, SECTION_NAMES_BY_CLASS.get(account.account_class))


def calculate_profit(net_debits: Mapping[Account, PosAmounts]) -> PosAmounts:
    addends = (amounts for account, amounts in net_debits.items() if get_section_name(account))
    return apply_sign(-1, add_amounts(addends))


def build_income_statement(
    session: Session, principal: Principal, filters: StatementQuery
) -> Table:
    is_in_range = build_range_filter(principal, AccountTotal, filters)
    net_debits = load_net_debits(session, load_accounts(session, principal), is_in_range)
    rows_by_section: dict[str | None, list[StatementRow]] = defaultdict(list)
    for account, amounts in net_debits.items():
        rows_by_section[get_section_name(account)].append(build_account_row(account, amounts))
    revenue, costs, other_income, expenses = (
        Section(name, rows_by_section[name]) for name in SECTION_NAMES
    )
    gross_profit = build_total_row("gross_profit", revenue.amounts, apply_sign(-1, costs.amounts))
    net_profit = build_total_row("net_profit", calculate_profit(net_debits))

    has_other_income = not all(row.is_zero for row in other_income.detail_rows)
    rows = [
        *revenue.rows,
        *costs.rows,
        gross_profit,
        *(other_income.rows if has_other_income else []),
        *expenses.rows,
        net_profit,
    ]
    totals = {
        "income": revenue.total + other_income.total,
        "expenses": costs.total + expenses.total,
        "grossProfit": gross_profit.total,
        "netProfit": net_profit.total,
    }
    return build_statement_table(session, principal, filters, rows, totals)
