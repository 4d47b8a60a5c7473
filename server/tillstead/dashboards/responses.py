from concurrent.futures import ThreadPoolExecutor

from tillstead.dashboards.columns import VALUE_TYPES, format_row
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import Figures
from tillstead.dashboards.insights import (
    EVIDENCE_BUILDERS,
    find_insights,
    find_insights_in_new_transaction,
)
from tillstead.dashboards.registry import DASHBOARDS, Dashboard
from tillstead.dashboards.schemas import (
    Chart,
    DashboardName,
    DashboardResponse,
    Insight,
    InsightName,
    Kpi,
)
from tillstead.dashboards.setup import load_setup
from tillstead.dashboards.tables import Report

# Each worker takes one connection beyond those of the requests.
INSIGHT_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="insights")


def load_figures_and_insights(
    context: ReportContext, dashboard: Dashboard
) -> tuple[Figures, list[Insight]]:
    """Load both at the same time, or one after the other while every worker is busy."""
    names = dashboard.insight_names
    future = INSIGHT_EXECUTOR.submit(find_insights_in_new_transaction, context, names)
    try:
        figures = dashboard.load_figures(context)
    finally:
        is_unstarted = future.cancel()
    return figures, find_insights(context, names) if is_unstarted else future.result()


def build_dashboard(context: ReportContext, name: DashboardName) -> DashboardResponse:
    dashboard = DASHBOARDS[name]
    figures, insights = load_figures_and_insights(context, dashboard)
    values, previous_values = format_row(figures.totals), format_row(figures.previous_totals)
    kpis = [
        Kpi(key=key, type=VALUE_TYPES[key], value=values[key], previous_value=previous_values[key])
        for key in dashboard.kpi_keys
    ]
    # Totals alone would miss amounts that cancel out, such as a debt and an equal credit.
    rows = (figures.totals, *figures.chart_rows, *figures.ranking)
    is_empty = not any(row.get(key) for row in rows for key in dashboard.kpi_keys)
    return DashboardResponse(
        name=name,
        start_date=context.start_date,
        end_date=context.end_date,
        day_count=context.day_count,
        kpis=kpis,
        chart=Chart(
            interval=figures.interval,
            rows=[format_row(row) for row in figures.chart_rows],
            previous_rows=[format_row(row) for row in figures.previous_rows],
        ),
        ranking=[format_row(row) for row in figures.ranking],
        insights=insights,
        is_empty=is_empty,
        setup=load_setup(context) if is_empty else None,
    )


def build_report(context: ReportContext, name: DashboardName | InsightName) -> Report:
    if isinstance(name, InsightName):
        return EVIDENCE_BUILDERS[name](context)
    return DASHBOARDS[name].build_report(context)
