"""What each dashboard is made of."""

from collections.abc import Callable
from typing import NamedTuple

from tillstead.dashboards import attendance, cash, debts, inventory, purchases, rankings, sales
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import Figures, ReportBuilder
from tillstead.dashboards.schemas import DashboardName, InsightName


class Dashboard(NamedTuple):
    kpi_keys: tuple[str, ...]
    load_figures: Callable[[ReportContext], Figures]
    build_report: ReportBuilder
    # In order of priority.
    insight_names: tuple[InsightName, ...]


DASHBOARDS = {
    DashboardName.SALES_OVERVIEW: Dashboard(
        ("netRevenue", "saleCount", "averageSale", "quantitySold"),
        sales.load_sales_figures,
        sales.build_overview_report,
        (
            InsightName.POS_CHANGE,
            InsightName.LOW_BEST_SELLERS,
            InsightName.OVERDUE_DEBTS,
            InsightName.FLAGGED_ATTENDANCE,
        ),
    ),
    DashboardName.REVENUE: Dashboard(
        ("grossRevenue", "discounts", "returns", "netRevenue"),
        sales.load_sales_figures,
        sales.build_revenue_report,
        (InsightName.POS_CHANGE, InsightName.LAPSED_CUSTOMERS),
    ),
    DashboardName.PROFIT_MARGINS: Dashboard(
        ("netRevenue", "cogs", "grossProfit", "grossMarginPercent"),
        sales.load_margin_figures,
        sales.build_margin_report,
        (InsightName.BELOW_COST,),
    ),
    DashboardName.TOP_PRODUCTS: Dashboard(
        ("netRevenue", "productCount", "quantitySold"),
        rankings.load_product_figures,
        rankings.build_product_report,
        (InsightName.PRODUCT_CHANGE, InsightName.LOW_BEST_SELLERS),
    ),
    DashboardName.TOP_CUSTOMERS: Dashboard(
        ("netRevenue", "customerCount", "averageSale"),
        rankings.load_customer_figures,
        rankings.build_customer_report,
        (InsightName.LAPSED_CUSTOMERS,),
    ),
    DashboardName.PURCHASES: Dashboard(
        ("purchaseTotal", "purchaseCount", "supplierCount"),
        purchases.load_purchase_figures,
        purchases.build_supplier_report,
        (InsightName.LOW_BEST_SELLERS,),
    ),
    DashboardName.INVENTORY_VALUE: Dashboard(
        ("inventoryValue", "lowStockCount", "daysOfStock"),
        inventory.load_inventory_figures,
        inventory.build_inventory_report,
        (InsightName.LOW_BEST_SELLERS, InsightName.IDLE_STOCK),
    ),
    DashboardName.AGENT_PERFORMANCE: Dashboard(
        ("netRevenue", "saleCount", "commission"),
        rankings.load_agent_figures,
        rankings.build_agent_report,
        (InsightName.FLAGGED_ATTENDANCE,),
    ),
    DashboardName.ATTENDANCE: Dashboard(
        ("hoursWorked", "clockedInCount", "flaggedCount"),
        attendance.load_attendance_figures,
        attendance.build_attendance_report,
        (InsightName.FLAGGED_ATTENDANCE,),
    ),
    DashboardName.RECEIVABLES_PAYABLES: Dashboard(
        ("receivables", "payables"),
        debts.load_debt_figures,
        debts.build_debt_report,
        (InsightName.OVERDUE_DEBTS,),
    ),
    DashboardName.CASH_POSITION: Dashboard(
        ("cashBalance", "cashIn", "cashOut"),
        cash.load_cash_figures,
        cash.build_cash_report,
        (InsightName.OVERDUE_DEBTS,),
    ),
}
