"""Each rule is the report of its evidence. An insight summarizes that report, so they agree."""

import datetime as dt
from collections.abc import Callable

from sqlalchemy import func, literal, select, true, union_all

from tillstead.catalog.models import Product, ProductKind
from tillstead.contacts.models import Contact, ContactType
from tillstead.core.money import ZERO
from tillstead.core.pagination import AnySelect
from tillstead.dashboards.attendance import match_attendance
from tillstead.dashboards.columns import build_ratio, label_columns, label_sums
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.debts import select_aged_balances
from tillstead.dashboards.inventory import get_level_model
from tillstead.dashboards.queries import NamedModel, group_by_record
from tillstead.dashboards.rankings import select_product_details, select_sales_by_product
from tillstead.dashboards.sales import select_sales_by_pos
from tillstead.dashboards.tables import Report
from tillstead.documents.enums import DocumentStatus, DocumentType
from tillstead.documents.models import Document
from tillstead.documents.totals_models import CustomerTotal
from tillstead.inventory.models import StockLevel
from tillstead.members.models import Member
from tillstead.pos.models import Pos
from tillstead.staff.attendance import build_review_filter
from tillstead.staff.models import AttendanceRecord

RECENT_DAY_COUNT = 30
BEST_SELLER_COUNT = 20
MIN_DAYS_OF_STOCK = 7
IDLE_DAY_COUNT = 60
REGULAR_DAY_COUNT = 90
MIN_REGULAR_SALE_COUNT = 3


def build_change_report(
    context: ReportContext, select_sales: Callable[[ReportContext], AnySelect], model: NamedModel
) -> Report:
    """The first row moved furthest in the direction of the total change."""
    current = select_sales(context).selected_columns
    previous = select_sales(context.previous).selected_columns
    rows = union_all(
        select(current.id, current.netRevenue, literal(ZERO).label("previousRevenue")),
        select(previous.id, literal(ZERO), previous.netRevenue),
    ).subquery()
    revenue, previous_revenue = label_sums(
        netRevenue=rows.c.netRevenue, previousRevenue=rows.c.previousRevenue
    )
    sums = select(revenue, previous_revenue, (revenue - previous_revenue).label("revenueChange"))
    changes = group_by_record(sums, rows.c.id, model)
    change = changes.selected_columns.revenueChange
    share = build_ratio(change * 100, func.sum(change).over())
    query = changes.add_columns(share.label("sharePercent"))
    keys = ("name", "revenueChange", "sharePercent", "netRevenue", "previousRevenue")
    return Report(query, keys, "sharePercent")


def build_pos_change_report(context: ReportContext) -> Report:
    return build_change_report(context, select_sales_by_pos, Pos)


def build_product_change_report(context: ReportContext) -> Report:
    return build_change_report(context, select_sales_by_product, Product)


def build_below_cost_report(context: ReportContext) -> Report:
    sales = select_sales_by_product(context).subquery()
    # A product with more returns than sales has a negative profit at any price.
    query = select(sales, (-sales.c.grossProfit).label("loss")).where(
        sales.c.grossProfit < 0, sales.c.quantitySold > 0
    )
    return Report(query, ("name", "loss", "netRevenue", "cogs", "quantitySold"), "loss")


def build_low_best_seller_report(context: ReportContext) -> Report:
    recent_period = context.replace_range(context.today, RECENT_DAY_COUNT)
    product = select_sales_by_product(recent_period).selected_columns
    ranking = (
        select(product.id, product.name)
        .order_by(product.netRevenue.desc(), product.id)
        .limit(BEST_SELLER_COUNT)
        .subquery()
    )
    details = select_product_details(recent_period, ranking.c.id).lateral()
    best_sellers = select(ranking, details.c.quantitySold).join(details, true()).subquery()
    stock_quantity = (
        select(func.coalesce(func.sum(StockLevel.quantity), 0))
        .where(context.match_scope(StockLevel), StockLevel.product_id == best_sellers.c.id)
        .scalar_subquery()
    )
    days_of_stock = func.floor(
        func.greatest(stock_quantity, 0)
        * RECENT_DAY_COUNT
        / func.nullif(best_sellers.c.quantitySold, 0)
    )
    columns = label_columns(daysOfStock=days_of_stock, stockQuantity=stock_quantity)
    is_stocked = select(Product.active & (Product.kind != ProductKind.SERVICE))
    query = select(best_sellers, *columns).where(
        is_stocked.where(Product.id == best_sellers.c.id).scalar_subquery(),
        best_sellers.c.quantitySold > 0,
        days_of_stock < MIN_DAYS_OF_STOCK,
    )
    keys = ("name", "daysOfStock", "stockQuantity", "quantitySold")
    return Report(query, keys, "daysOfStock", is_descending=False)


def build_idle_stock_report(context: ReportContext) -> Report:
    model = get_level_model(context)
    value, quantity = label_sums(inventoryValue=model.value, stockQuantity=model.quantity)
    last_date = func.max(model.last_movement_date).label("lastMovementDate")
    sums = (
        select(value, quantity, last_date)
        .where(context.match_scope(model))
        .having(quantity > 0, last_date <= context.today - dt.timedelta(days=IDLE_DAY_COUNT))
    )
    query = group_by_record(sums, model.product_id, Product)
    keys = ("name", "inventoryValue", "lastMovementDate", "stockQuantity")
    return Report(query, keys, "inventoryValue")


def build_lapsed_customer_report(context: ReportContext) -> Report:
    recent_period = context.replace_range(context.balance_date, RECENT_DAY_COUNT)
    earlier_period = context.replace_range(recent_period.previous.end_date, REGULAR_DAY_COUNT)
    revenue, sale_count = label_sums(
        netRevenue=CustomerTotal.net_revenue, saleCount=CustomerTotal.sale_count
    )
    is_recent_sale = (CustomerTotal.date >= recent_period.start_date) & (
        CustomerTotal.sale_count > 0
    )
    sums = (
        select(revenue, sale_count)
        .where(
            earlier_period.match_totals(CustomerTotal) | recent_period.match_totals(CustomerTotal)
        )
        .having(sale_count >= MIN_REGULAR_SALE_COUNT, ~func.bool_or(is_recent_sale))
    )
    customers = group_by_record(sums, CustomerTotal.contact_id, Contact)
    contact_id = customers.selected_columns.id
    last_sale_date = select(func.max(Document.date)).where(
        context.match_scope(Document),
        Document.contact_id == contact_id,
        Document.date <= earlier_period.end_date,
        Document.type == DocumentType.SALE,
        Document.status == DocumentStatus.POSTED,
    )
    is_active = select(Contact.active).where(Contact.id == contact_id).scalar_subquery()
    query = customers.add_columns(last_sale_date.label("lastSaleDate")).where(is_active)
    return Report(query, ("name", "netRevenue", "lastSaleDate", "saleCount"), "netRevenue")


def build_overdue_debt_report(context: ReportContext) -> Report:
    aged = select_aged_balances(context)
    overdue, balance = label_sums(
        overdue=aged.c.days61To90 + aged.c.daysOver90, balance=aged.c.balance
    )
    sums = select(overdue, balance).where(aged.c.contact_type == ContactType.CUSTOMER)
    query = group_by_record(sums.having(overdue > 0), aged.c.contact_id, Contact)
    return Report(query, ("name", "overdue", "balance"), "overdue")


def build_flagged_attendance_report(context: ReportContext) -> Report:
    columns = label_columns(
        id=AttendanceRecord.id,
        memberId=AttendanceRecord.member_id,
        name=Member.display_name,
        date=AttendanceRecord.date,
        flag=AttendanceRecord.flags[func.cardinality(AttendanceRecord.flags)],
        hoursWorked=AttendanceRecord.hours,
    )
    query = (
        select(*columns)
        .join_from(AttendanceRecord, Member)
        .where(match_attendance(context), build_review_filter())
    )
    return Report(query, ("name", "date", "flag", "hoursWorked"), "date")
