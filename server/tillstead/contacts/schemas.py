from uuid import UUID

from pydantic import Field
from uuid_utils.compat import uuid7

from tillstead.contacts.models import ContactType
from tillstead.core.fields import Email, Money, Name, ShortText
from tillstead.core.money import ZERO
from tillstead.core.pagination import SearchQuery
from tillstead.core.schemas import IMMUTABLE, UNSET, RequestModel, ResponseModel


class ContactCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    type: ContactType
    name: Name
    phone: ShortText | None = None
    email: Email | None = None
    tax_number: ShortText | None = None
    agent_id: UUID | None = None


class ContactUpdate(RequestModel):
    type: ContactType = IMMUTABLE
    name: Name = UNSET
    phone: ShortText | None = UNSET
    email: Email | None = UNSET
    tax_number: ShortText | None = UNSET
    agent_id: UUID | None = UNSET
    active: bool = UNSET


class ContactQuery(SearchQuery):
    type: ContactType | None = None
    agent_id: UUID | None = None
    active: bool | None = None
    has_balance: bool = Field(False, description="Only contacts whose balance is not zero.")


class ContactProfile(ResponseModel):
    id: UUID
    type: ContactType
    name: str
    active: bool
    phone: str | None = None
    email: str | None = None
    tax_number: str | None = None
    agent_id: UUID | None = None


class PosBalance(ResponseModel):
    pos_id: UUID
    balance: Money


class ContactResponse(ContactProfile):
    balance: Money = ZERO
    pos_balances: list[PosBalance] = Field(default_factory=list)
