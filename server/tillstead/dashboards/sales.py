"""Sales over time: the sales overview, gross and net revenue, and profit margins."""

from collections.abc import Mapping

from sqlalchemy import Subquery, case, func, literal, select, union_all

from tillstead.core.pagination import AnySelect, Expression
from tillstead.dashboards.columns import label_columns, label_sums
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import Figures, load_ranking
from tillstead.dashboards.queries import build_period_report, group_by_bucket, group_by_record
from tillstead.dashboards.schemas import Interval
from tillstead.dashboards.tables import Report, load_report
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.models import Document, DocumentLine
from tillstead.documents.stored_totals import SALE_SIGNS
from tillstead.documents.totals_models import SalesTotal
from tillstead.inventory.models import MovementKind, StockMovement
from tillstead.pos.models import Pos


def select_sales_sums(amounts: Mapping[str, Expression]) -> AnySelect:
    net_revenue = amounts["gross_revenue"] - amounts["discounts"] - amounts["returns"]
    sums = label_sums(
        grossRevenue=amounts["gross_revenue"],
        discounts=amounts["discounts"],
        returns=amounts["returns"],
        netRevenue=net_revenue,
        cogs=amounts["cogs"],
        grossProfit=net_revenue - amounts["cogs"],
        saleCount=amounts["sale_count"],
        quantitySold=amounts["quantity"],
    )
    return select(*sums)


STORED_SALES_SUMS = select_sales_sums(dict(SalesTotal.__table__.columns.items()))


def select_sale_events(context: ReportContext) -> Subquery:
    """Select the documents and revaluations behind `SalesTotal`, which has no time of day."""
    sale_count = case((Document.type == DocumentType.SALE, 1), else_=0)
    sign = case(SALE_SIGNS, value=Document.type)
    quantity = select(func.sum(DocumentLine.quantity)).where(
        DocumentLine.document_id == Document.id
    )
    amounts: dict[str, Expression] = {
        "gross_revenue": sale_count * Document.subtotal,
        "discounts": sale_count * Document.discount,
        "returns": (1 - sale_count) * (Document.subtotal - Document.discount),
        "cogs": sign * Document.total_cost,
        "sale_count": sale_count,
        "quantity": sign * quantity.scalar_subquery(),
    }
    documents = select(Document.date, Document.posted_at, *label_columns(**amounts)).where(
        context.match_scope(Document),
        context.match_dates(Document.date),
        Document.type.in_(SALE_SIGNS),
        Document.status == DocumentStatus.POSTED,
    )
    costs = [-StockMovement.value if key == "cogs" else literal(0) for key in amounts]
    revaluations = select(StockMovement.date, StockMovement.created_at, *costs).where(
        context.match_scope(StockMovement),
        context.match_dates(StockMovement.date),
        StockMovement.kind == MovementKind.REVALUATION,
    )
    return union_all(documents, revaluations).subquery()


def select_sales_by_period(context: ReportContext) -> AnySelect:
    if context.interval is Interval.HOUR:
        events = select_sale_events(context)
        sums = select_sales_sums(dict(events.c.items()))
        return group_by_bucket(context, sums, events.c.date, events.c.posted_at)
    sums = STORED_SALES_SUMS.where(context.match_bucket_totals(SalesTotal))
    return group_by_bucket(context, sums, SalesTotal.date)


def select_sales_by_pos(context: ReportContext) -> AnySelect:
    sums = STORED_SALES_SUMS.where(context.match_totals(SalesTotal))
    return group_by_record(sums, SalesTotal.pos_id, Pos)


def build_overview_report(context: ReportContext) -> Report:
    keys = ("netRevenue", "saleCount", "averageSale", "quantitySold")
    return build_period_report(context, select_sales_by_period(context), keys)


def build_revenue_report(context: ReportContext) -> Report:
    keys = ("grossRevenue", "discounts", "returns", "netRevenue")
    return build_period_report(context, select_sales_by_period(context), keys)


def build_margin_report(context: ReportContext) -> Report:
    keys = ("grossProfit", "grossMarginPercent", "netRevenue", "cogs")
    return build_period_report(context, select_sales_by_period(context), keys)


def load_sales_figures(context: ReportContext, ranking_key: str = "netRevenue") -> Figures:
    current = load_report(context.session, build_overview_report(context))
    previous = load_report(context.session, build_overview_report(context.previous))
    figures = Figures(
        current.totals, previous.totals, current.rows, previous.rows, context.interval
    )
    if context.has_several_pos_units:
        report = Report(select_sales_by_pos(context), ("name", ranking_key), ranking_key)
        figures.ranking = load_ranking(context, report)
    return figures


def load_margin_figures(context: ReportContext) -> Figures:
    return load_sales_figures(context, ranking_key="grossProfit")
