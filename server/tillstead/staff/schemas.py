import datetime as dt
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator
from uuid_utils.compat import uuid7

from tillstead.balances.models import TenderMethod
from tillstead.core.clock import get_now
from tillstead.core.date_ranges import DateRangeQuery
from tillstead.core.fields import (
    DECIMAL_STRING,
    MAX_DATE,
    MIN_DATE,
    DateInput,
    LongText,
    Money,
    Name,
    PositiveMoneyInput,
)
from tillstead.core.pagination import MAX_PAGE_SIZE, PageQuery
from tillstead.core.schemas import UNSET, RequestModel, ResponseModel
from tillstead.staff.models import AttendanceFlag, CompensationType

MAX_BATCH_SIZE = 500


def convert_to_utc(instant: dt.datetime) -> dt.datetime:
    if not MIN_DATE <= instant.date() <= MAX_DATE:
        raise ValueError(f"date must be between {MIN_DATE} and {MAX_DATE}")
    return instant.astimezone(dt.UTC)


InstantInput = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class MemberRecordQuery(PageQuery, DateRangeQuery):
    member_id: UUID | None = None
    pos_id: UUID | None = None


class ClockEvent(RequestModel):
    """A clock-in or clock-out. A clock-out ignores the POS and the coordinates."""

    id: UUID = Field(default_factory=uuid7)
    pos_id: UUID | None = None
    occurred_at: InstantInput = Field(default_factory=get_now)
    latitude: Latitude | None = None
    longitude: Longitude | None = None

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if (self.latitude is None) != (self.longitude is None):
            raise ValueError("latitude and longitude must be given together")
        return self


class AttendanceCorrection(RequestModel):
    clock_in: InstantInput = UNSET
    clock_out: InstantInput = UNSET
    reason: Name


class AttendanceQuery(MemberRecordQuery):
    is_open: bool | None = None
    needs_review: bool = False


class AttendanceResponse(ResponseModel):
    id: UUID
    member_id: UUID
    pos_id: UUID
    date: dt.date
    clock_in: dt.datetime
    clock_out: dt.datetime | None
    hours: Annotated[Decimal, DECIMAL_STRING] | None
    flags: list[AttendanceFlag]
    latitude: float | None
    longitude: float | None
    correction_reason: str | None


class PingCreate(RequestModel):
    recorded_at: InstantInput
    latitude: Latitude
    longitude: Longitude
    accuracy: Annotated[float, Field(ge=0, allow_inf_nan=False)] | None = None


class PingBatch(RequestModel):
    pings: Annotated[list[PingCreate], Field(max_length=MAX_BATCH_SIZE)]


class PingBatchResponse(ResponseModel):
    accepted_count: int
    dropped_count: int


class PingQuery(PageQuery):
    member_id: UUID
    date: DateInput
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE


class PingResponse(ResponseModel):
    recorded_at: dt.datetime
    latitude: float
    longitude: float
    accuracy: float | None = None


class LatestLocationQuery(PageQuery):
    pos_id: UUID | None = None


class LatestLocationResponse(ResponseModel):
    member_id: UUID
    display_name: str
    pos_id: UUID
    clock_in: dt.datetime
    position: PingResponse | None


class CompensationCreate(RequestModel):
    """A payment, an advance, or a bonus (`earned`). Only a payout has a `method`."""

    id: UUID = Field(default_factory=uuid7)
    member_id: UUID
    type: CompensationType
    amount: PositiveMoneyInput
    date: DateInput
    pos_id: UUID | None = None
    method: TenderMethod | None = None
    note: LongText | None = None


class CompensationResponse(ResponseModel):
    id: UUID
    member_id: UUID
    pos_id: UUID
    type: CompensationType
    amount: Money
    date: dt.date
    method: TenderMethod | None
    note: str | None
    source_document_id: UUID | None
    attendance_record_id: UUID | None
    salary_end_date: dt.date | None
    reversed_entry_id: UUID | None
    created_by: UUID | None
    is_reversed: bool = False


class CompensationBalanceQuery(RequestModel):
    member_id: UUID


class CompensationBalanceResponse(ResponseModel):
    pos_id: UUID
    balance: Money


class AgentSalesQuery(RequestModel):
    date: DateInput


class AgentSalesResponse(ResponseModel):
    net_revenue: Money
    sale_count: int
