from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from tillstead.core.fields import DateInput, Money, MoneyInput, Name, Percent, PercentInput
from tillstead.core.money import ZERO
from tillstead.core.pagination import SearchQuery
from tillstead.core.principal import Role
from tillstead.core.schemas import UNSET, RequestModel, ResponseModel
from tillstead.members.models import PayType

PosIds = Annotated[
    list[UUID], Field(max_length=500), AfterValidator(lambda ids: list(dict.fromkeys(ids)))
]


class MemberUpdate(RequestModel):
    display_name: Name = UNSET
    role: Role = UNSET
    pos_ids: PosIds = UNSET
    track_location: bool = UNSET
    can_override_price: bool = UNSET
    active: bool = UNSET
    pay_type: PayType = UNSET
    pay_rate: MoneyInput = UNSET
    pay_start_date: DateInput | None = UNSET
    commission_percent: PercentInput = UNSET


class MemberQuery(SearchQuery):
    role: Role | None = None
    pos_id: UUID | None = None
    active: bool | None = None


class MemberProfile(ResponseModel):
    id: UUID
    email: str | None
    display_name: str
    role: Role
    pos_ids: list[UUID]
    track_location: bool
    can_override_price: bool
    active: bool
    pay_type: PayType
    pay_rate: Money
    pay_start_date: date | None
    commission_percent: Percent


class MemberResponse(MemberProfile):
    balance: Money = ZERO
