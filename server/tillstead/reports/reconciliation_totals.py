"""The checks of the values that are stored only to make reads fast."""

from itertools import pairwise

from sqlalchemy import Date, DateTime, cast, func, literal, select

from tillstead.accounting.models import AccountTotal, ManualFlowTotal
from tillstead.balances.models import BalanceMovement
from tillstead.balances.totals_models import CashTotal, ContactBalance
from tillstead.catalog.models import Product
from tillstead.core.pagination import AnySelect
from tillstead.core.periods import Period
from tillstead.core.totals import PeriodTotal
from tillstead.documents.totals_models import (
    BusinessProductTotal,
    CustomerTotal,
    ProductTotal,
    SalesTotal,
    TaxTotal,
)
from tillstead.inventory.models import BusinessStockLevel, StockLevel, WarehouseTotal
from tillstead.reports.reconciliation_comparison import (
    Checks,
    Comparison,
    ScopeFilter,
    compare_queries,
)
from tillstead.reports.reconciliation_sources import SOURCES_BY_TOTAL


def select_period_rows(
    in_scope: ScopeFilter, model: type[PeriodTotal], period: Period, key_period: Period
) -> AnySelect:
    """Select (date, keys, amounts) of the `period` rows, dated at the start of `key_period`."""
    date = cast(func.date_trunc(key_period.value, cast(model.date, DateTime)), Date)
    columns = model.__table__.columns[*model.key_columns, *model.amount_columns]
    return select(date.label("date"), *columns).where(in_scope(model), model.period == period)


def define_period_check(
    in_scope: ScopeFilter, model: type[PeriodTotal], sources: list[AnySelect]
) -> list[Comparison]:
    """Compare the day rows with `sources`, and each longer period with the next shorter one."""
    key_count = 1 + len(model.key_columns)
    day_rows = select_period_rows(in_scope, model, Period.DAY, Period.DAY)
    comparisons = [Comparison(key_count, sources, [day_rows])]
    for longer_period, shorter_period in pairwise(model.periods):
        expected = select_period_rows(in_scope, model, shorter_period, longer_period)
        actual = select_period_rows(in_scope, model, longer_period, longer_period)
        comparisons += compare_queries(key_count, expected, actual)
    return comparisons


def define_total_check(in_scope: ScopeFilter, model: type[PeriodTotal]) -> list[Comparison]:
    sources = [
        source.build_query(model).where(in_scope(source.model))
        for source in SOURCES_BY_TOTAL[model]
    ]
    return define_period_check(in_scope, model, sources)


def define_business_product_check(in_scope: ScopeFilter) -> list[Comparison]:
    columns = ProductTotal.__table__.columns["date", "product_id", *ProductTotal.amount_columns]
    pos_rows = select(*columns).where(in_scope(ProductTotal), ProductTotal.period == Period.DAY)
    return define_period_check(in_scope, BusinessProductTotal, [pos_rows])


def define_business_level_check(in_scope: ScopeFilter) -> list[Comparison]:
    levels, business_levels = (
        select(model.product_id, model.value, model.quantity).where(in_scope(model))
        for model in (StockLevel, BusinessStockLevel)
    )
    return compare_queries(1, levels, business_levels)


def define_contact_balance_check(in_scope: ScopeFilter) -> list[Comparison]:
    key_names = ("contact_id", "pos_id", "contact_type")
    movements, balances = (
        select(*model.__table__.columns[*key_names, amount_name]).where(in_scope(model))
        for model, amount_name in ((BalanceMovement, "amount"), (ContactBalance, "balance"))
    )
    return compare_queries(len(key_names), movements, balances)


def define_reorder_level_check(in_scope: ScopeFilter) -> list[Comparison]:
    levels = select(StockLevel.warehouse_id, StockLevel.product_id, literal(1)).where(
        in_scope(StockLevel)
    )
    expected = levels.join(Product).where(StockLevel.quantity <= Product.reorder_level)
    return compare_queries(2, expected, levels.where(StockLevel.is_at_reorder_level))


def define_total_checks(in_scope: ScopeFilter) -> Checks:
    models = (AccountTotal, ManualFlowTotal, SalesTotal, ProductTotal, CustomerTotal, TaxTotal)
    return {
        **{model.__tablename__: define_total_check(in_scope, model) for model in models},
        "movement_totals": [
            *define_total_check(in_scope, WarehouseTotal),
            *define_total_check(in_scope, CashTotal),
            *define_contact_balance_check(in_scope),
        ],
    }
