from datetime import date
from uuid import UUID

from pydantic import Field

from tillstead.auth.schemas import SignUpRequest
from tillstead.business.schemas import BusinessCreate
from tillstead.core.fields import DateInput, Money, SignedMoneyInput
from tillstead.core.schemas import RequestModel, ResponseModel


class RegisterRequest(SignUpRequest):
    business: BusinessCreate


class ConfirmedBalances(RequestModel):
    pos_id: UUID
    cash: SignedMoneyInput | None = None
    bank: SignedMoneyInput | None = None
    tax_payable: SignedMoneyInput | None = None


class FinancialModeUpdate(RequestModel):
    enabled: bool
    start_date: DateInput | None = None
    opening_balances: list[ConfirmedBalances] = Field(default_factory=list, max_length=500)


class OpeningFigures(ResponseModel):
    """Assets and liabilities alike are positive on their normal side."""

    cash: Money
    bank: Money
    receivable: Money
    inventory: Money
    payable: Money
    tax_payable: Money
    wages_payable: Money


class PosOpeningBalances(ResponseModel):
    """The opening entry books `proposed` less `booked`, against Opening balance equity."""

    pos_id: UUID
    pos_name: str
    proposed: OpeningFigures
    booked: OpeningFigures


class OpeningPreview(ResponseModel):
    earliest_start_date: date
    items: list[PosOpeningBalances]
