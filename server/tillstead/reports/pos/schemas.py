import datetime as dt
from uuid import UUID

from pydantic import Field

from tillstead.balances.models import TenderMethod
from tillstead.core.fields import DateInput, Money
from tillstead.core.schemas import RequestModel, ResponseModel
from tillstead.documents.enums import DocumentType


class DayQuery(RequestModel):
    date: DateInput | None = Field(None, description="Omit it for today.")


class SalesAmount(ResponseModel):
    """An amount of posted sales less that of posted sale returns."""

    amount: Money
    sale_count: int
    return_count: int


class PosTenderTotal(SalesAmount):
    pos_id: UUID


class HourTenderTotal(SalesAmount):
    hour: int = Field(description="The hour of posting, in the business's time zone.")


class MethodTenderTotal(SalesAmount):
    method: TenderMethod


class MemberTenderTotal(SalesAmount):
    member_id: UUID
    display_name: str


class DayTotals(ResponseModel):
    gross_revenue: Money
    discounts: Money
    returns: Money
    tax: Money
    total: Money


class CashSourceTotal(ResponseModel):
    document_type: DocumentType | None = Field(description="Null for compensation payouts.")
    amount: Money


class CashSummary(ResponseModel):
    """Covers method=cash only, so `closing` is what the drawer should hold."""

    opening: Money
    changes: list[CashSourceTotal]
    closing: Money


class PosDayResponse(ResponseModel):
    date: dt.date
    tendered: SalesAmount
    unpaid: SalesAmount
    hours: list[HourTenderTotal]
    methods: list[MethodTenderTotal]
    members: list[MemberTenderTotal]
    totals: DayTotals
    cash: CashSummary


class WarehouseSummary(ResponseModel):
    id: UUID
    name: str
    value: Money
    product_count: int
    low_stock_count: int
