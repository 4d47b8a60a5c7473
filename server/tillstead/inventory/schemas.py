import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tillstead.core.fields import Money, MoneyInput, Quantity, QuantityInput, SearchText
from tillstead.core.pagination import PageQuery
from tillstead.core.schemas import RequestModel, ResponseModel
from tillstead.inventory.models import MovementKind

# The differences of one request must fit in one document.
MAX_COUNT_LINE_COUNT = 500
MAX_ELAPSED_MS = 10 * 365 * 24 * 60 * 60 * 1000


class StockFilters(RequestModel):
    pos_id: UUID | None = None
    warehouse_id: UUID | None = None
    product_id: UUID | None = None


class StockQuery(StockFilters, PageQuery):
    pass


class StockLevelQuery(StockQuery):
    search: SearchText = ""
    is_low: bool = False


class StockLevelResponse(ResponseModel):
    pos_id: UUID
    warehouse_id: UUID
    product_id: UUID
    product_name: str
    sku: str | None
    unit: str | None
    quantity: Quantity
    is_low: bool
    value: Money | None = Field(None, description="Null for an agent.")
    receipt_unit_cost: Money | None = Field(
        None, description="Of the latest stock receipt. Null without one, and for an agent."
    )


class StockLevelSummary(ResponseModel):
    value: Money
    low_stock_count: int = Field(description="A product counts once for each POS where it is low.")


class StockMovementResponse(ResponseModel):
    sequence: int = Field(description="The posting order.")
    pos_id: UUID
    warehouse_id: UUID
    product_id: UUID
    product_name: str
    unit: str | None
    document_id: UUID
    document_type: str
    document_number: str
    date: dt.date
    kind: MovementKind
    quantity: Quantity
    value: Money
    running_quantity: Quantity = Field(description="The warehouse's quantity after the movement.")
    created_at: dt.datetime


class StockQuantityQuery(RequestModel):
    warehouse_id: UUID | None = Field(None, description="Omit it for the sums over the scope.")
    since: Annotated[int, Field(ge=0, lt=2**53)] = 0


class StockQuantities(ResponseModel):
    quantities: dict[UUID, Quantity] = Field(description="By product id.")
    revision: int = Field(description="The `since` of the next request.")


class StockCountLine(RequestModel):
    product_id: UUID
    quantity: QuantityInput
    elapsed_ms: int = Field(0, ge=0, le=MAX_ELAPSED_MS, description="The time since the count.")
    unit_cost: MoneyInput | None = Field(None, description="Applies to opening stock only.")


class StockCount(RequestModel):
    warehouse_id: UUID
    lines: list[StockCountLine] = Field(min_length=1, max_length=MAX_COUNT_LINE_COUNT)


class StockCountComparison(ResponseModel):
    product_id: UUID
    quantity: Quantity
    expected_quantity: Quantity = Field(description="The stock at the time of the count.")
    moved_quantity: Quantity = Field(description="The net movement since the count.")
    difference: Quantity = Field(description="`quantity` less `expectedQuantity`.")
    is_opening: bool = Field(description="The difference is the warehouse's first stock receipt.")
    unit_cost: Money
    value: Money = Field(description="Of the difference.")


class StockCountPreview(ResponseModel):
    lines: list[StockCountComparison]


class StockCountResult(ResponseModel):
    document_id: UUID | None = Field(description="The adjustment. Null without a difference.")
