from tillstead.dashboards.columns import VALUE_TYPES, format_row
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.insights import EVIDENCE_BUILDERS, find_insights
from tillstead.dashboards.registry import DASHBOARDS
from tillstead.dashboards.schemas import Chart, DashboardName, DashboardResponse, InsightName, Kpi
from tillstead.dashboards.setup import load_setup
from tillstead.dashboards.tables import Report


def build_dashboard(context: ReportContext, name: DashboardName) -> DashboardResponse:
    dashboard = DASHBOARDS[name]
    figures = dashboard.load_figures(context)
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
        insights=find_insights(context, dashboard.insight_names),
        is_empty=is_empty,
        setup=load_setup(context) if is_empty else None,
    )


def build_report(context: ReportContext, name: DashboardName | InsightName) -> Report:
    if isinstance(name, InsightName):
        return EVIDENCE_BUILDERS[name](context)
    return DASHBOARDS[name].build_report(context)
