"""Sales by product, customer and agent."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, Integer, cast, func, or_, select, true

from tillstead.catalog.models import Product
from tillstead.contacts.models import Contact
from tillstead.core.database import build_id_filter
from tillstead.core.pagination import AnySelect, Expression
from tillstead.core.totals import PeriodTotal, build_period_lookup
from tillstead.dashboards.columns import add_ratios, label_sums
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import (
    RANKING_ROW_COUNT,
    Figures,
    load_ranked_figures,
    narrow_report,
)
from tillstead.dashboards.queries import add_name_code, group_by_record
from tillstead.dashboards.sales import STORED_SALES_SUMS
from tillstead.dashboards.tables import Report, Values, load_report, load_totals
from tillstead.documents.totals_models import (
    BusinessProductTotal,
    CustomerTotal,
    ProductAmounts,
    ProductTotal,
    SalesTotal,
)
from tillstead.members.models import Member


def match_nonzero_totals(model: type[PeriodTotal], names: Iterable[str]) -> ColumnElement[bool]:
    """Leave out the rows whose named amounts are all 0, such as those that cancellations leave."""
    return or_(*(getattr(model, name) != 0 for name in names))


def count_group_with_sales(sale_count: Expression) -> Expression:
    """Return 1 for a group with a sale, and 0 for one that has only returns."""
    return cast(func.sum(sale_count) > 0, Integer)


def get_product_total_model(context: ReportContext) -> type[ProductAmounts]:
    return BusinessProductTotal if context.is_whole_business else ProductTotal


def select_sales_by_product(context: ReportContext) -> AnySelect:
    model = get_product_total_model(context)
    sums: AnySelect = select(
        *label_sums(
            netRevenue=model.net_revenue,
            cogs=model.cogs,
            grossProfit=model.net_revenue - model.cogs,
            quantitySold=model.quantity,
        ),
        count_group_with_sales(model.line_count).label("productCount"),
    ).where(context.match_totals(model), match_nonzero_totals(model, model.sales_columns))
    return group_by_record(sums, model.product_id, Product)


def select_product_details(context: ReportContext, product_id: Expression) -> AnySelect:
    """Look up one product's sums. For a few products, that is faster than summing all."""
    model = get_product_total_model(context)
    sums = label_sums(quantitySold=model.quantity, grossProfit=model.net_revenue - model.cogs)
    return select(*sums).where(
        context.match_scope(model),
        build_period_lookup(model, context.start_date, context.end_date),
        model.product_id == product_id,
    )


def add_product_details(context: ReportContext, rows: list[Values]) -> list[Values]:
    details = select_product_details(context, Product.id).lateral()
    query = select(Product.id, details).join(details, true())
    query = query.where(build_id_filter(Product.id, [row["id"] for row in rows]))
    details_by_id = {row.id: row._asdict() for row in context.session.execute(query)}
    return [add_ratios(row | details_by_id[row["id"]]) for row in rows]


def build_product_report(context: ReportContext) -> Report:
    keys = ("name", "netRevenue", "quantitySold", "grossProfit", "grossMarginPercent")
    return Report(select_sales_by_product(context), keys, "netRevenue")


def select_sales_by_customer(context: ReportContext) -> AnySelect:
    """Walk-in sales share the row whose `id` is NULL, which counts as no customer."""
    is_customer = cast(CustomerTotal.contact_id.is_not(None), Integer)
    sums = select(
        *label_sums(netRevenue=CustomerTotal.net_revenue, saleCount=CustomerTotal.sale_count),
        (is_customer * count_group_with_sales(CustomerTotal.sale_count)).label("customerCount"),
    ).where(
        context.match_totals(CustomerTotal),
        match_nonzero_totals(CustomerTotal, CustomerTotal.amount_columns),
    )
    return group_by_record(sums, CustomerTotal.contact_id, Contact)


def build_customer_report(context: ReportContext) -> Report:
    query = add_name_code(select_sales_by_customer(context), "walk_in_customers")
    keys = ("name", "netRevenue", "saleCount", "averageSale")
    return Report(query, keys, "netRevenue")


def build_agent_report(context: ReportContext) -> Report:
    sums = (
        STORED_SALES_SUMS.add_columns(*label_sums(commission=SalesTotal.commission))
        .where(
            context.match_totals(SalesTotal),
            match_nonzero_totals(SalesTotal, SalesTotal.amount_columns),
        )
        .where(SalesTotal.agent_id.is_not(None))
    )
    keys = ("name", "netRevenue", "saleCount", "averageSale", "commission")
    return Report(group_by_record(sums, SalesTotal.agent_id, Member), keys, "netRevenue")


def load_sales_totals(context: ReportContext, **id_queries: AnySelect) -> Values:
    """Return the range's sales totals and, under the key of each query, its distinct id count."""
    counts = [
        select(func.count(*ids.distinct().subquery().columns)).label(key)
        for key, ids in id_queries.items()
    ]
    query = STORED_SALES_SUMS.add_columns(*counts).where(context.match_totals(SalesTotal))
    return load_totals(context.session, query)


def load_product_figures(context: ReportContext) -> Figures:
    model, previous = get_product_total_model(context), context.previous
    report = narrow_report(build_product_report(context), "productCount")
    rows, ranking_totals, _ = load_report(context.session, report, limit=RANKING_ROW_COUNT)
    sold_ids = select(model.product_id).where(previous.match_totals(model), model.line_count > 0)
    return Figures(
        totals=load_sales_totals(context) | ranking_totals,
        previous_totals=load_sales_totals(previous, productCount=sold_ids),
        chart_rows=add_product_details(context, rows),
    )


def load_customer_figures(context: ReportContext) -> Figures:
    report = build_customer_report(context)
    rows, totals, _ = load_report(context.session, report, limit=RANKING_ROW_COUNT)
    customer_ids = select(CustomerTotal.contact_id).where(
        context.previous.match_totals(CustomerTotal), CustomerTotal.sale_count > 0
    )
    return Figures(totals, load_sales_totals(context.previous, customerCount=customer_ids), rows)


def load_agent_figures(context: ReportContext) -> Figures:
    return load_ranked_figures(context, build_agent_report)
