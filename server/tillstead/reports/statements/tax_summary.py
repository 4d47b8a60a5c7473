"""Tax by rate, net of returns. It reads document totals, so it also works without a ledger."""

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tillstead.accounting.entries import load_account_ids
from tillstead.accounting.models import AccountKey
from tillstead.core.money import sum_amounts
from tillstead.core.principal import Principal
from tillstead.documents.totals_models import TaxTotal
from tillstead.reports.statements.amounts import (
    add_amounts,
    build_range_filter,
    sum_by_key_and_pos,
)
from tillstead.reports.statements.filters import StatementQuery
from tillstead.reports.statements.layout import TOTAL_COLUMN, build_pos_cells, define_pos_columns
from tillstead.reports.table import Column, Table, ValueType, build_table

NET_TAX = TaxTotal.sales_tax - TaxTotal.purchase_tax
AMOUNTS_BY_KEY = {
    "taxableSales": TaxTotal.sales_amount,
    "salesTax": TaxTotal.sales_tax,
    "taxablePurchases": TaxTotal.purchase_amount,
    "purchaseTax": TaxTotal.purchase_tax,
    "netTax": NET_TAX,
}
RATE_COLUMN = Column(key="taxPercent", type=ValueType.PERCENT)
COLUMNS = [RATE_COLUMN, *(Column(key=key, type=ValueType.MONEY) for key in AMOUNTS_BY_KEY)]


def build_tax_summary(session: Session, principal: Principal, filters: StatementQuery) -> Table:
    build_rates = build_net_tax_by_pos if filters.group_by else build_tax_by_rate
    table = build_rates(session, principal, filters)
    account_id = load_account_ids(session, principal.business_id)[AccountKey.TAX_PAYABLE]
    for row in table.rows:
        row["accountId"] = str(account_id)
    return table


def build_tax_by_rate(session: Session, principal: Principal, filters: StatementQuery) -> Table:
    sums = [func.sum(amount).label(key) for key, amount in AMOUNTS_BY_KEY.items()]
    query = (
        select(TaxTotal.tax_percent.label(RATE_COLUMN.key), *sums)
        .where(build_range_filter(principal, TaxTotal, filters))
        .group_by(TaxTotal.tax_percent)
        .having(or_(*(amount != 0 for amount in sums)))
        .order_by(TaxTotal.tax_percent.desc())
    )
    rows = session.execute(query).mappings().all()
    totals = {key: sum_amounts(row[key] for row in rows) for key in AMOUNTS_BY_KEY}
    return build_table(COLUMNS, rows, totals)


def build_net_tax_by_pos(session: Session, principal: Principal, filters: StatementQuery) -> Table:
    is_in_range = build_range_filter(principal, TaxTotal, filters)
    amounts_by_percent = sum_by_key_and_pos(session, TaxTotal.tax_percent, NET_TAX, is_in_range)
    columns = define_pos_columns(session, principal, filters, amounts_by_percent.values())
    rows = [
        {RATE_COLUMN.key: percent, **build_pos_cells(columns, amounts_by_percent[percent])}
        for percent in sorted(amounts_by_percent, reverse=True)
        if any(amounts_by_percent[percent].values())
    ]
    totals = build_pos_cells(columns, add_amounts(amounts_by_percent.values()))
    return build_table([RATE_COLUMN, *columns.values(), TOTAL_COLUMN], rows, totals)
