from enum import StrEnum
from typing import Annotated

from pydantic import Field

from tillstead.core.fields import MAX_DATE, MIN_DATE, DateInput
from tillstead.reports.filters import TableQuery
from tillstead.reports.table import Table

MAX_EXPORT_PAGE_SIZE = 2000


class ExportEntity(StrEnum):
    SALES = "sales"
    SALE_RETURNS = "sale-returns"
    PURCHASES = "purchases"
    PURCHASE_RETURNS = "purchase-returns"
    TRANSFERS = "transfers"
    ADJUSTMENTS = "adjustments"
    MANUFACTURING = "manufacturing"
    PAYMENTS = "payments"
    BALANCE_ADJUSTMENTS = "balance-adjustments"
    CASH_ADJUSTMENTS = "cash-adjustments"
    CANCELLED_DOCUMENTS = "cancelled-documents"
    DOCUMENT_LINES = "document-lines"
    PRODUCTS = "products"
    PRICE_OVERRIDES = "price-overrides"
    STOCK_LEVELS = "stock-levels"
    STOCK_MOVEMENTS = "stock-movements"
    CUSTOMERS = "customers"
    SUPPLIERS = "suppliers"
    JOURNAL = "journal"
    ATTENDANCE = "attendance"
    COMPENSATION = "compensation"
    AUDIT_EVENTS = "audit-events"


class ExportQuery(TableQuery):
    """The dates have no effect on products, prices, stock levels and contacts."""

    start_date: Annotated[DateInput, Field(alias="from")] = MIN_DATE
    end_date: Annotated[DateInput, Field(alias="to")] = MAX_DATE
    limit: Annotated[int, Field(ge=1, le=MAX_EXPORT_PAGE_SIZE)] = MAX_EXPORT_PAGE_SIZE


class ExportTable(Table):
    row_count: int | None = Field(description="The rows of all pages. Set on the first page only.")
