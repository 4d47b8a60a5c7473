import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field
from uuid_utils.compat import uuid7

from tillstead.accounting.models import AccountClass, AccountKey, CashFlowCategory, EntrySource
from tillstead.accounting.scope import BookQuery
from tillstead.core.date_ranges import DateRangeQuery
from tillstead.core.fields import DateInput, Money, MoneyInput, Name, constrain_text
from tillstead.core.money import ZERO
from tillstead.core.pagination import SearchQuery
from tillstead.core.schemas import IMMUTABLE, UNSET, RequestModel, ResponseModel

MAX_ENTRY_LINE_COUNT = 200

AccountCode = Annotated[str, constrain_text(12)]


class AccountCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    code: AccountCode
    name: Name
    account_class: AccountClass
    is_cash: bool = False
    cash_flow_category: CashFlowCategory | None = Field(
        None, description="By default financing for equity, and operating for the other classes."
    )


class AccountUpdate(RequestModel):
    code: AccountCode = UNSET
    name: Name = UNSET
    account_class: AccountClass = IMMUTABLE
    is_cash: bool = IMMUTABLE
    cash_flow_category: CashFlowCategory = UNSET
    active: bool = UNSET


class AccountQuery(SearchQuery):
    pos_id: UUID | None = Field(None, description="Limits the balances to one POS.")
    account_class: AccountClass | None = None
    active: bool | None = None


class AccountResponse(ResponseModel):
    id: UUID
    code: str
    name: str
    account_class: AccountClass
    key: AccountKey | None = Field(description="Set for the accounts that posting uses.")
    is_cash: bool
    is_control: bool
    cash_flow_category: CashFlowCategory
    active: bool
    balance: Money = Field(ZERO, description="Within the scope, positive on the normal side.")


class JournalLineCreate(RequestModel):
    account_id: UUID
    debit: MoneyInput = ZERO
    credit: MoneyInput = ZERO


class JournalEntryCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    date: DateInput
    memo: Name
    pos_id: UUID | None = Field(None, description="Null for a head-office entry.")
    lines: list[JournalLineCreate] = Field(min_length=1, max_length=MAX_ENTRY_LINE_COUNT)


class ReversalCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    date: DateInput | None = Field(default=None, description="By default the entry's own date.")


class JournalQuery(SearchQuery, BookQuery, DateRangeQuery):
    source: list[EntrySource] = Field(default_factory=list, max_length=len(EntrySource))
    account_id: UUID | None = None
    source_document_id: UUID | None = None


class JournalLineResponse(ResponseModel):
    account_id: UUID
    account_code: str = Field(validation_alias=AliasPath("account", "code"))
    account_name: str = Field(validation_alias=AliasPath("account", "name"))
    debit: Money
    credit: Money


class JournalEntryResponse(ResponseModel):
    id: UUID
    date: dt.date
    source: EntrySource
    memo: str
    pos_id: UUID | None
    pos_name: str | None = Field(None, validation_alias=AliasPath("pos", "name"))
    source_document_id: UUID | None
    reversed_entry_id: UUID | None = Field(description="The entry that this one reverses.")
    reversal_id: UUID | None = Field(
        None,
        validation_alias=AliasPath("reversal", "id"),
        description="The entry that reverses this one.",
    )
    total: Money
    lines: list[JournalLineResponse]
    created_by: UUID | None
    created_by_name: str | None = Field(None, validation_alias=AliasPath("creator", "display_name"))
    created_at: dt.datetime
