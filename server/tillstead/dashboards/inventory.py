from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy import Subquery, func, select, union_all

from tillstead.catalog.models import Product
from tillstead.core.money import ZERO
from tillstead.dashboards.columns import label_sums
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import Figures, load_ranking
from tillstead.dashboards.queries import group_by_record
from tillstead.dashboards.rankings import get_product_total_model
from tillstead.dashboards.tables import Report, Values, load_rows
from tillstead.documents.totals_models import SalesTotal
from tillstead.inventory.levels import count_low_stock
from tillstead.inventory.models import BusinessStockLevel, StockLevel, WarehouseTotal
from tillstead.pos.models import Pos, Warehouse

LevelModel = type[StockLevel] | type[BusinessStockLevel]


def get_level_model(context: ReportContext) -> LevelModel:
    return BusinessStockLevel if context.is_whole_business else StockLevel


def select_closing_stock(context: ReportContext) -> Subquery:
    """Select rows that sum to the stock on the last day: the levels, less later changes."""
    level, total = get_level_model(context), get_product_total_model(context)
    levels = select(level.product_id, level.quantity, level.value).where(context.match_scope(level))
    later_changes = select(total.product_id, -total.stock_quantity, -total.stock_value)
    return union_all(levels, later_changes.where(context.match_later_totals(total))).subquery()


def build_inventory_report(context: ReportContext) -> Report:
    stock = select_closing_stock(context)
    value, quantity = label_sums(inventoryValue=stock.c.value, stockQuantity=stock.c.quantity)
    sums = select(value, quantity).having((value != 0) | (quantity != 0))
    query = group_by_record(sums, stock.c.product_id, Product)
    return Report(query, ("name", "inventoryValue", "stockQuantity"), "inventoryValue")


def load_values_by_location(context: ReportContext) -> list[Values]:
    """Return the stock value by POS or, within one POS, by warehouse."""
    sums = select(*label_sums(inventoryValue=WarehouseTotal.value)).where(
        context.match_cumulative_totals(WarehouseTotal)
    )
    if context.has_several_pos_units:
        query = group_by_record(sums, WarehouseTotal.pos_id, Pos)
    else:
        query = group_by_record(sums, WarehouseTotal.warehouse_id, Warehouse)
    report = Report(query, ("name", "inventoryValue"), "inventoryValue")
    return [row for row in load_rows(context.session, report) if row["inventoryValue"]]


def load_most_valuable_products(context: ReportContext) -> list[Values]:
    stock = select_closing_stock(context)
    sums = select(*label_sums(inventoryValue=stock.c.value))
    query = group_by_record(sums, stock.c.product_id, Product)
    return load_ranking(context, Report(query, ("name", "inventoryValue"), "inventoryValue"))


def calculate_days_of_stock(value: Decimal, cogs: Decimal, day_count: int) -> Decimal | None:
    if cogs <= 0:
        return None
    return (max(value, ZERO) * day_count / cogs).to_integral_value(ROUND_HALF_UP)


def load_inventory_totals(context: ReportContext) -> Values:
    value_sum = select(func.coalesce(func.sum(WarehouseTotal.value), 0))
    cogs_sum = select(func.coalesce(func.sum(SalesTotal.cogs), 0))
    query = select(
        value_sum.where(context.match_cumulative_totals(WarehouseTotal)).scalar_subquery(),
        cogs_sum.where(context.match_totals(SalesTotal)).scalar_subquery(),
    )
    value, cogs = context.session.execute(query).one()
    days_of_stock = calculate_days_of_stock(value, cogs, context.day_count)
    return {"inventoryValue": value, "daysOfStock": days_of_stock}


def load_inventory_figures(context: ReportContext) -> Figures:
    level_filter = context.match_scope(StockLevel)
    low_stock_count = count_low_stock(context.session, context.principal, level_filter)
    return Figures(
        totals=load_inventory_totals(context) | {"lowStockCount": low_stock_count},
        # Reorder levels keep no history, so the count exists for today only.
        previous_totals=load_inventory_totals(context.previous) | {"lowStockCount": None},
        chart_rows=load_values_by_location(context),
        ranking=load_most_valuable_products(context),
    )
