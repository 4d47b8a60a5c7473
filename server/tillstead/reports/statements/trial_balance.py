from sqlalchemy.orm import Session

from tillstead.core.money import ZERO, sum_amounts
from tillstead.core.principal import Principal
from tillstead.reports.statements.amounts import (
    build_balance_filter,
    load_accounts,
    load_net_debits,
)
from tillstead.reports.statements.filters import BalanceQuery
from tillstead.reports.statements.layout import (
    StatementRow,
    build_label_cells,
    build_statement_table,
    build_total_row,
)
from tillstead.reports.table import Table, ValueType, build_table, define_columns

COLUMNS = define_columns(
    code=ValueType.TEXT, name=ValueType.TEXT, debit=ValueType.MONEY, credit=ValueType.MONEY
)


def build_trial_balance(session: Session, principal: Principal, filters: BalanceQuery) -> Table:
    accounts = load_accounts(session, principal)
    net_debits = load_net_debits(session, accounts, build_balance_filter(principal, filters))
    rows = [StatementRow(amounts, account) for account, amounts in net_debits.items()]
    totals = {
        "debit": sum_amounts(row.total for row in rows if row.total > 0),
        "credit": sum_amounts(-row.total for row in rows if row.total < 0),
    }
    if filters.group_by:
        difference_row = build_total_row("debits_less_credits", *net_debits.values())
        return build_statement_table(session, principal, filters, [*rows, difference_row], totals)
    cells = [
        build_label_cells(row) | {"debit": max(row.total, ZERO), "credit": max(-row.total, ZERO)}
        for row in rows
        if row.total
    ]
    return build_table(COLUMNS, cells, totals)
