from datetime import date
from enum import StrEnum
from typing import Literal

from pydantic import Field

from tillstead.core.fields import Money, Percent, ShortText
from tillstead.core.schemas import ResponseModel
from tillstead.reports.filters import TableQuery
from tillstead.reports.table import Cell, Table, ValueType


class DashboardName(StrEnum):
    SALES_OVERVIEW = "sales-overview"
    REVENUE = "revenue"
    PROFIT_MARGINS = "profit-margins"
    TOP_PRODUCTS = "top-products"
    TOP_CUSTOMERS = "top-customers"
    PURCHASES = "purchases"
    INVENTORY_VALUE = "inventory-value"
    AGENT_PERFORMANCE = "agent-performance"
    ATTENDANCE = "attendance"
    RECEIVABLES_PAYABLES = "receivables-payables"
    CASH_POSITION = "cash-position"


class InsightName(StrEnum):
    POS_CHANGE = "pos-change"
    PRODUCT_CHANGE = "product-change"
    BELOW_COST = "below-cost"
    LOW_BEST_SELLERS = "low-best-sellers"
    IDLE_STOCK = "idle-stock"
    LAPSED_CUSTOMERS = "lapsed-customers"
    OVERDUE_DEBTS = "overdue-debts"
    FLAGGED_ATTENDANCE = "flagged-attendance"


class Interval(StrEnum):
    HOUR = "hour"
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class Kpi(ResponseModel):
    key: str
    type: ValueType
    value: str | int | None = Field(description="Null for a ratio with no denominator.")
    previous_value: str | int | None


class Chart(ResponseModel):
    interval: Interval | None = Field(description="Set when each row is a period.")
    rows: list[dict[str, Cell]]
    previous_rows: list[dict[str, Cell]] = Field(
        description="The previous period, row for row. Set only for sales over time."
    )


class Insight(ResponseModel):
    name: InsightName = Field(description="GET /reports/{name} returns the evidence.")
    count: int = Field(description="The number of rows in the evidence.")
    subject: str = Field(description="The name in its first row.")
    amount: Money | None = None
    share_percent: Percent | None = None


class Setup(ResponseModel):
    has_documents: bool
    has_products: bool
    has_stock: bool
    has_team: bool


class DashboardResponse(ResponseModel):
    name: DashboardName
    start_date: date
    end_date: date
    day_count: int
    kpis: list[Kpi]
    chart: Chart
    ranking: list[dict[str, Cell]] = Field(description="The largest parts of the main figure.")
    insights: list[Insight]
    is_empty: bool = Field(description="True when every KPI and each of its parts is zero.")
    setup: Setup | None = Field(description="Set on an empty dashboard until the first sale.")


class ReportQuery(TableQuery):
    sort: ShortText | None = Field(None, description="The key of a column.")
    direction: Literal["asc", "desc"] | None = None


class SortedTable(Table):
    sort_key: str
    is_descending: bool
