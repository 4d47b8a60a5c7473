from collections.abc import Iterable
from dataclasses import replace
from decimal import Decimal
from itertools import islice

from tillstead.core.database import apply_report_settings, begin_transaction
from tillstead.dashboards import insight_rules as rules
from tillstead.dashboards.columns import VALUE_TYPES
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import ReportBuilder, narrow_report
from tillstead.dashboards.schemas import Insight, InsightName
from tillstead.dashboards.tables import ReportResult, load_report
from tillstead.reports.table import ValueType

MAX_INSIGHT_COUNT = 3
MIN_CHANGE_FRACTION = Decimal("0.01")
MIN_DRIVER_SHARE_PERCENT = 10
# Comparing every product over two longer periods would take several times a dashboard's time.
MAX_PRODUCT_CHANGE_DAY_COUNT = 92

EVIDENCE_BUILDERS: dict[InsightName, ReportBuilder] = {
    InsightName.POS_CHANGE: rules.build_pos_change_report,
    InsightName.PRODUCT_CHANGE: rules.build_product_change_report,
    InsightName.BELOW_COST: rules.build_below_cost_report,
    InsightName.LOW_BEST_SELLERS: rules.build_low_best_seller_report,
    InsightName.IDLE_STOCK: rules.build_idle_stock_report,
    InsightName.LAPSED_CUSTOMERS: rules.build_lapsed_customer_report,
    InsightName.OVERDUE_DEBTS: rules.build_overdue_debt_report,
    InsightName.FLAGGED_ATTENDANCE: rules.build_flagged_attendance_report,
}


def summarize_change(name: InsightName, evidence: ReportResult) -> Insight | None:
    """Name the first row if revenue changed noticeably and that row explains enough of it."""
    driver, totals = evidence.rows[0], evidence.totals
    min_change = totals["previousRevenue"] * MIN_CHANGE_FRACTION
    has_changed = 0 < min_change <= abs(totals["revenueChange"])
    if not has_changed or evidence.row_count == 1:
        return None
    if driver["sharePercent"] < MIN_DRIVER_SHARE_PERCENT:
        return None
    return Insight(
        name=name,
        count=evidence.row_count,
        subject=driver["name"],
        amount=driver["revenueChange"],
        share_percent=driver["sharePercent"],
    )


def find_insight(context: ReportContext, name: InsightName) -> Insight | None:
    if name is InsightName.POS_CHANGE and not context.has_several_pos_units:
        return find_insight(context, InsightName.PRODUCT_CHANGE)
    if name is InsightName.PRODUCT_CHANGE and context.day_count > MAX_PRODUCT_CHANGE_DAY_COUNT:
        return None
    report = narrow_report(EVIDENCE_BUILDERS[name](context), "revenueChange", "previousRevenue")
    evidence = load_report(context.session, report, limit=1)
    if not evidence.rows:
        return None
    if name in (InsightName.POS_CHANGE, InsightName.PRODUCT_CHANGE):
        return summarize_change(name, evidence)
    has_amount = VALUE_TYPES[report.sort_key] is ValueType.MONEY
    return Insight(
        name=name,
        count=evidence.row_count,
        subject=evidence.rows[0]["name"],
        amount=evidence.totals[report.sort_key] if has_amount else None,
    )


def find_insights(context: ReportContext, names: Iterable[InsightName]) -> list[Insight]:
    """Apply the rules in order, and stop at MAX_INSIGHT_COUNT findings."""
    findings = (find_insight(context, name) for name in names)
    return list(islice(filter(None, findings), MAX_INSIGHT_COUNT))


def find_insights_in_new_transaction(
    context: ReportContext, names: Iterable[InsightName]
) -> list[Insight]:
    with begin_transaction(is_read_only=True) as session:
        apply_report_settings(session)
        return find_insights(replace(context, session=session), names)
