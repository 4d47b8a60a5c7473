"""Sales by product, customer and agent."""

from sqlalchemy import ColumnElement, Integer, cast, func, or_, select

from tillstead.catalog.models import Product
from tillstead.contacts.models import Contact
from tillstead.core.pagination import AnySelect, Expression
from tillstead.core.totals import PeriodTotal
from tillstead.dashboards.columns import label_sums
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import (
    RANKING_ROW_COUNT,
    Figures,
    load_ranked_figures,
    narrow_report,
)
from tillstead.dashboards.queries import add_name_code, group_by_record
from tillstead.dashboards.sales import select_sales_sums
from tillstead.dashboards.tables import Report, Values, load_report
from tillstead.documents.totals_models import (
    BusinessProductTotal,
    CustomerTotal,
    ProductAmounts,
    ProductTotal,
    SalesTotal,
)
from tillstead.members.models import Member


def match_nonzero_totals(model: type[PeriodTotal]) -> ColumnElement[bool]:
    """Leave out the rows of zeros that cancellations leave."""
    return or_(*(getattr(model, name) != 0 for name in model.amount_columns))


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
    ).where(context.match_totals(model), match_nonzero_totals(model))
    return group_by_record(sums, model.product_id, Product)


def build_product_report(context: ReportContext) -> Report:
    keys = ("name", "netRevenue", "quantitySold", "grossProfit", "grossMarginPercent")
    return Report(select_sales_by_product(context), keys, "netRevenue")


def select_sales_by_customer(context: ReportContext) -> AnySelect:
    """Walk-in sales share the row whose `id` is NULL, which counts as no customer."""
    is_customer = cast(CustomerTotal.contact_id.is_not(None), Integer)
    sums = select(
        *label_sums(netRevenue=CustomerTotal.net_revenue, saleCount=CustomerTotal.sale_count),
        (is_customer * count_group_with_sales(CustomerTotal.sale_count)).label("customerCount"),
    ).where(context.match_totals(CustomerTotal), match_nonzero_totals(CustomerTotal))
    return group_by_record(sums, CustomerTotal.contact_id, Contact)


def build_customer_report(context: ReportContext) -> Report:
    query = add_name_code(select_sales_by_customer(context), "walk_in_customers")
    keys = ("name", "netRevenue", "saleCount", "averageSale")
    return Report(query, keys, "netRevenue")


def build_agent_report(context: ReportContext) -> Report:
    sums = (
        select_sales_sums()
        .add_columns(*label_sums(commission=SalesTotal.commission))
        .where(context.match_totals(SalesTotal), match_nonzero_totals(SalesTotal))
        .where(SalesTotal.agent_id.is_not(None))
    )
    keys = ("name", "netRevenue", "saleCount", "averageSale", "commission")
    return Report(group_by_record(sums, SalesTotal.agent_id, Member), keys, "netRevenue")


def load_product_totals(context: ReportContext) -> Values:
    """Return the totals of the product report, without the cost of a sum for each product."""
    model = get_product_total_model(context)
    sold_ids = select(model.product_id).where(context.match_totals(model), model.line_count > 0)
    product_count = select(func.count()).select_from(sold_ids.distinct().subquery())
    query = select_sales_sums().where(context.match_totals(SalesTotal))
    totals = context.session.execute(query.add_columns(product_count.label("productCount"))).one()
    return {key: total or 0 for key, total in totals._asdict().items()}


def load_product_figures(context: ReportContext) -> Figures:
    report = narrow_report(
        build_product_report(context), "productCount", "quantitySold", "grossProfit"
    )
    current = load_report(context.session, report, limit=RANKING_ROW_COUNT)
    return Figures(current.totals, load_product_totals(context.previous), current.rows)


def load_customer_figures(context: ReportContext) -> Figures:
    return load_ranked_figures(context, build_customer_report)


def load_agent_figures(context: ReportContext) -> Figures:
    return load_ranked_figures(context, build_agent_report)
