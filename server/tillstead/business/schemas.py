from datetime import date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from tillstead.core.fields import DateInput, Name, ShortText
from tillstead.core.schemas import UNSET, RequestModel, ResponseModel

list_time_zones = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError(f"{name!r} is not an IANA time zone")
    return name


TimeZone = Annotated[ShortText, AfterValidator(validate_time_zone)]
Currency = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]
Month = Annotated[int, Field(ge=1, le=12)]


class BusinessCreate(RequestModel):
    name: Name
    currency: Currency
    fiscal_start_month: Month = 1
    time_zone: TimeZone


class BusinessUpdate(RequestModel):
    name: Name = UNSET
    fiscal_start_month: Month = UNSET
    prices_include_tax: bool = UNSET
    lock_date: DateInput | None = UNSET


class BusinessResponse(ResponseModel):
    id: UUID
    name: str
    currency: str
    fiscal_start_month: int
    time_zone: str
    prices_include_tax: bool
    lock_date: date | None
    financial_mode: bool
    financial_start_date: date | None
    created_at: datetime
