from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from tillstead.core.pagination import AnySelect
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.schemas import Interval
from tillstead.dashboards.tables import Report, Values, load_report, load_rows, load_totals

RANKING_ROW_COUNT = 5
LABEL_KEYS = ("id", "name", "nameCode")

ReportBuilder = Callable[[ReportContext], Report]


@dataclass
class Figures:
    """A dashboard before formatting. `totals` and `previous_totals` hold its KPIs."""

    totals: Values
    previous_totals: Values
    chart_rows: Sequence[Values]
    previous_rows: Sequence[Values] = ()
    interval: Interval | None = None
    ranking: Sequence[Values] = ()


def load_ranked_figures(context: ReportContext, build_report: ReportBuilder) -> Figures:
    current = load_report(context.session, build_report(context), limit=RANKING_ROW_COUNT)
    previous_totals = load_totals(context.session, build_report(context.previous).query)
    return Figures(current.totals, previous_totals, current.rows)


def narrow_report(report: Report, *keys: str) -> Report:
    """Keep only the labels, the sort key and `keys`, so that PostgreSQL skips the other sums."""
    selected = report.query.selected_columns
    columns = [selected[key] for key in (*LABEL_KEYS, report.sort_key, *keys) if key in selected]
    return replace(report, query=report.query.with_only_columns(*columns))


def load_ranking(context: ReportContext, report: Report) -> list[Values]:
    rows = load_rows(context.session, narrow_report(report), limit=RANKING_ROW_COUNT)
    return [row for row in rows if row[report.sort_key]]


def load_ranked_period_figures(
    context: ReportContext, build_report: ReportBuilder, periods: AnySelect
) -> Figures:
    """Chart the query `periods`, and take the KPIs and the ranking from the report."""
    figures = load_ranked_figures(context, build_report)
    chart_rows = load_rows(context.session, Report(periods, (), "id", is_descending=False))
    return replace(
        figures, chart_rows=chart_rows, interval=context.interval, ranking=figures.chart_rows
    )
