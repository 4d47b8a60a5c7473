import datetime as dt
from uuid import UUID

from pydantic import Field
from uuid_utils.compat import uuid7

from tillstead.balances.models import TenderMethod
from tillstead.catalog.models import ProductKind
from tillstead.core.date_ranges import DateRangeQuery
from tillstead.core.fields import (
    DateInput,
    LongText,
    Money,
    MoneyInput,
    Percent,
    PercentInput,
    PositiveQuantityInput,
    Quantity,
    SignedMoneyInput,
)
from tillstead.core.money import ZERO
from tillstead.core.pagination import SearchQuery
from tillstead.core.schemas import RequestModel, ResponseModel
from tillstead.documents.enums import Direction, DocumentStatus, DocumentType, PriceSource, Reason

MAX_LINE_COUNT = 500
MAX_TENDER_COUNT = 20


class LineContent(RequestModel):
    product_id: UUID | None = None
    quantity: PositiveQuantityInput
    unit_price: MoneyInput | None = Field(None, description="Omit it for the resolved price.")
    discount_percent: PercentInput = ZERO
    tax_rate_id: UUID | None = Field(None, description="Omit it for the product's; null is no tax.")
    direction: Direction | None = None
    original_line_id: UUID | None = None


class TenderContent(RequestModel):
    method: TenderMethod
    amount: MoneyInput
    received_amount: MoneyInput | None = None


class DocumentContent(RequestModel):
    type: DocumentType
    pos_id: UUID
    date: DateInput | None = Field(None, description="Omit it for the day of posting.")
    note: LongText | None = None
    reason: Reason | None = None
    direction: Direction | None = None
    warehouse_id: UUID | None = None
    contact_id: UUID | None = None
    agent_id: UUID | None = None
    original_document_id: UUID | None = None
    account_id: UUID | None = None
    destination_pos_id: UUID | None = None
    destination_warehouse_id: UUID | None = None
    destination_method: TenderMethod | None = None
    amount: SignedMoneyInput | None = None
    fixed_discount: MoneyInput = ZERO
    lines: list[LineContent] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    tenders: list[TenderContent] = Field(default_factory=list, max_length=MAX_TENDER_COUNT)


class DocumentCreate(DocumentContent):
    id: UUID = Field(default_factory=uuid7)


class DocumentUpdate(DocumentContent):
    id: UUID | None = Field(None, description="Ignored: the path names the document.")
    version: int = Field(ge=0, lt=2**31)


class DocumentPostRequest(RequestModel):
    expected_total: SignedMoneyInput | None = None


class PostedDocumentCreate(DocumentCreate, DocumentPostRequest):
    """A document to create and post in one request."""


class DocumentCancelRequest(RequestModel):
    cancellation_note: LongText | None = None


class DocumentQuery(SearchQuery, DateRangeQuery):
    type: list[DocumentType] = Field(default_factory=list, max_length=len(DocumentType))
    status: DocumentStatus | None = None
    pos_id: UUID | None = None
    contact_id: UUID | None = None
    agent_id: UUID | None = None
    product_id: UUID | None = None


class LineResponse(ResponseModel):
    id: UUID
    product_id: UUID
    product_name: str
    product_kind: ProductKind
    unit: str | None
    quantity: Quantity
    returned_quantity: Quantity = ZERO
    returned_total: Money = ZERO
    direction: Direction | None
    original_line_id: UUID | None
    unit_price: Money
    price_source: PriceSource
    discount_percent: Percent
    tax_rate_id: UUID | None
    tax_percent: Percent
    is_tax_manual: bool
    subtotal: Money
    discount: Money
    tax: Money
    total: Money
    total_cost: Money | None = Field(description="0 until it is posted. Null for an agent.")


class TenderResponse(ResponseModel):
    method: TenderMethod
    amount: Money
    received_amount: Money | None


class DocumentReference(ResponseModel):
    id: UUID
    type: DocumentType
    status: DocumentStatus
    number: str | None
    date: dt.date
    total: Money


class DocumentHeader(DocumentReference):
    """A warehouse outside the scope has a null id and name."""

    pos_id: UUID
    pos_name: str = ""
    reason: Reason | None
    direction: Direction | None
    warehouse_id: UUID | None
    warehouse_name: str | None = None
    contact_id: UUID | None
    contact_name: str | None = None
    agent_id: UUID | None
    account_id: UUID | None
    account_name: str | None = None
    destination_pos_id: UUID | None
    destination_pos_name: str | None = None
    destination_warehouse_id: UUID | None
    destination_warehouse_name: str | None = None
    destination_method: TenderMethod | None
    original_document_id: UUID | None
    subtotal: Money
    discount: Money
    tax: Money
    version: int
    created_by: UUID
    recorded_at: dt.datetime
    posted_at: dt.datetime | None


class LineSummary(ResponseModel):
    """`product_name` and `quantity` are of the first line; for manufacturing, the first output."""

    line_count: int
    product_name: str
    quantity: Quantity


class DocumentSummary(DocumentHeader):
    line_summary: LineSummary | None = None


class DocumentResponse(DocumentHeader):
    is_date_manual: bool
    note: str | None
    agent_name: str | None = None
    created_by_name: str = ""
    posted_by_name: str | None = None
    cancelled_by_name: str | None = None
    amount: Money | None
    fixed_discount: Money
    prices_include_tax: bool
    tender_total: Money
    total_cost: Money | None = Field(description="0 until it is posted. Null for an agent.")
    cancelled_at: dt.datetime | None
    cancellation_note: str | None
    original_document: DocumentReference | None
    returns: list[DocumentReference] = Field(default_factory=list, description="Posted returns.")
    lines: list[LineResponse]
    tenders: list[TenderResponse]
