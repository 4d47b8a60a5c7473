import datetime as dt
from uuid import UUID

from pydantic import Field

from tillstead.contacts.models import ContactType
from tillstead.core.fields import Money
from tillstead.core.money import ZERO
from tillstead.core.pagination import PageQuery
from tillstead.core.schemas import RequestModel, ResponseModel


class BalanceSummaryQuery(RequestModel):
    type: ContactType


class BalanceSummary(ResponseModel):
    balance: Money = Field(description="Net of credit balances.")
    contact_count: int = Field(description="The contacts whose balance is not zero.")


class ContactStatementQuery(PageQuery):
    pos_id: UUID | None = None


class ContactStatementLine(ResponseModel):
    """The document's id, number and total are null when the caller may not read the document."""

    sequence: int = Field(description="The posting order.")
    date: dt.date
    pos_id: UUID
    document_type: str
    reason: str | None
    direction: str | None
    document_id: UUID | None
    document_number: str | None
    document_total: Money | None
    amount: Money = Field(description="The change to the balance. More debt is positive.")
    is_cancelled: bool = Field(description="A cancelled line does not count in any balance.")
    running_balance: Money = Field(ZERO, description="The balance after this line.")
