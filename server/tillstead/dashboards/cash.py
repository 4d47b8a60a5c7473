"""The cash position. From the start date of financial mode, the balance is the ledger's."""

import datetime as dt

from sqlalchemy import Subquery, case, func, select, union_all

from tillstead.accounting.models import AccountTotal
from tillstead.balances.totals_models import CashTotal
from tillstead.business.models import Business
from tillstead.core.pagination import AnySelect, Expression
from tillstead.dashboards import cash_sources as sources
from tillstead.dashboards.columns import label_sums
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import Figures, load_ranking
from tillstead.dashboards.queries import (
    add_name_code,
    build_period_report,
    group_by_bucket,
    group_by_record,
)
from tillstead.dashboards.schemas import Interval
from tillstead.dashboards.tables import Report, Values, load_report
from tillstead.pos.models import Pos


def get_ledger_start_date(context: ReportContext) -> dt.date | None:
    """Return the start date of financial mode, or None if it is off on the range's last day."""
    start_date = context.session.get_one(
        Business, context.principal.business_id
    ).financial_start_date
    return start_date if start_date and start_date <= context.end_date else None


def select_cumulative_rows(context: ReportContext, *, is_ledger: bool) -> Subquery:
    """Select (pos_id, amount) rows that sum to the balance on the range's last day."""
    if is_ledger:
        rows = sources.select_ledger_totals(context, context.match_cumulative_totals(AccountTotal))
    else:
        rows = sources.select_cash_totals(context.match_cumulative_totals(CashTotal))
    columns = rows.selected_columns
    amount = columns.ledger_change if is_ledger else columns.movement_change
    return rows.with_only_columns(columns.pos_id, amount.label("amount")).subquery()


def list_range_sources(context: ReportContext, *, has_ledger: bool) -> list[AnySelect]:
    if context.interval is Interval.HOUR:
        movements = sources.select_movements(context)
        ledger = sources.select_ledger_entries(context)
    else:
        movements = sources.select_cash_totals(context.match_bucket_totals(CashTotal))
        ledger = sources.select_ledger_totals(context, context.match_bucket_totals(AccountTotal))
    return [movements, ledger, sources.select_manual_flows(context)] if has_ledger else [movements]


def build_running_balance(
    context: ReportContext, periods: Subquery, *, is_ledger: bool
) -> Expression:
    opening_rows = select_cumulative_rows(context.previous, is_ledger=is_ledger)
    opening_balance = select(func.coalesce(func.sum(opening_rows.c.amount), 0))
    change = periods.c.ledger_change if is_ledger else periods.c.movement_change
    return opening_balance.scalar_subquery() + func.sum(change).over(order_by=periods.c.id)


def build_cash_report(context: ReportContext) -> Report:
    ledger_start_date = get_ledger_start_date(context)
    rows = union_all(*list_range_sources(context, has_ledger=bool(ledger_start_date))).subquery()
    sums = select(*label_sums(**{key: rows.c[key] for key in sources.AMOUNT_KEYS}))
    periods = group_by_bucket(context, sums, rows.c.date, rows.c.instant).subquery()

    balance = build_running_balance(context, periods, is_ledger=False)
    if ledger_start_date:
        ledger_balance = build_running_balance(context, periods, is_ledger=True)
        balance = case((periods.c.endDate >= ledger_start_date, ledger_balance), else_=balance)
    columns = [column for column in periods.c if column.name not in sources.CHANGE_KEYS]
    query = select(*columns, balance.label("cashBalance"))
    return build_period_report(context, query, ("cashBalance", "cashIn", "cashOut"))


def build_cash_by_pos_report(context: ReportContext) -> Report:
    rows = select_cumulative_rows(context, is_ledger=bool(get_ledger_start_date(context)))
    sums = select(*label_sums(cashBalance=rows.c.amount))
    query = group_by_record(sums, rows.c.pos_id, Pos)
    return Report(add_name_code(query, "head_office"), ("name", "cashBalance"), "cashBalance")


def load_cash_periods(context: ReportContext) -> tuple[list[Values], Values]:
    rows, totals, _ = load_report(context.session, build_cash_report(context))
    return rows, totals | {"cashBalance": rows[-1]["cashBalance"]}


def load_cash_figures(context: ReportContext) -> Figures:
    rows, totals = load_cash_periods(context)
    previous_period = context.replace_range(context.previous.end_date, context.day_count)
    _, previous_totals = load_cash_periods(previous_period)
    figures = Figures(totals, previous_totals, rows, interval=context.interval)
    if context.has_several_pos_units:
        figures.ranking = load_ranking(context, build_cash_by_pos_report(context))
    return figures
