from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field
from uuid_utils.compat import uuid7

from tillstead.catalog.models import PriceScope, ProductKind
from tillstead.contacts.schemas import ContactProfile
from tillstead.core.fields import (
    DateInput,
    Money,
    MoneyInput,
    Name,
    Percent,
    PercentInput,
    PositiveQuantityInput,
    Quantity,
    QuantityInput,
    ShortText,
)
from tillstead.core.money import ZERO
from tillstead.core.pagination import SearchQuery
from tillstead.core.schemas import IMMUTABLE, UNSET, RequestModel, ResponseModel


class TaxRateCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    name: ShortText
    percent: PercentInput


class TaxRateUpdate(RequestModel):
    name: ShortText = UNSET
    percent: PercentInput = UNSET
    active: bool = UNSET


class TaxRateResponse(ResponseModel):
    id: UUID
    name: str
    percent: Percent
    active: bool


class OpeningStock(RequestModel):
    """Posted as an `opening` adjustment, valued at the product's cost."""

    warehouse_id: UUID
    quantity: PositiveQuantityInput


class ProductCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    name: Name
    base_price: MoneyInput
    sku: ShortText | None = None
    barcode: ShortText | None = None
    category: ShortText | None = None
    unit: ShortText | None = None
    kind: ProductKind = ProductKind.GOOD
    cost: MoneyInput = ZERO
    tax_rate_id: UUID | None = None
    reorder_level: QuantityInput | None = None
    opening_stock: OpeningStock | None = None


class ProductUpdate(RequestModel):
    name: Name = UNSET
    base_price: MoneyInput = UNSET
    sku: ShortText | None = UNSET
    barcode: ShortText | None = UNSET
    category: ShortText | None = UNSET
    unit: ShortText | None = UNSET
    kind: ProductKind = UNSET
    cost: MoneyInput = UNSET
    tax_rate_id: UUID | None = UNSET
    reorder_level: QuantityInput | None = UNSET
    active: bool = UNSET


class ProductQuery(SearchQuery):
    category: ShortText | None = None
    kind: ProductKind | None = None
    active: bool | None = None


class ProductResponse(ResponseModel):
    id: UUID
    name: str
    sku: str | None
    barcode: str | None
    category: str | None
    unit: str | None
    kind: ProductKind
    base_price: Money
    cost: Money | None = Field(description="Null for an agent.")
    tax_rate_id: UUID | None
    reorder_level: Quantity | None
    active: bool


class PriceOverrideCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    product_id: UUID
    scope: PriceScope
    scope_id: UUID
    price: MoneyInput
    valid_from: DateInput


class PriceOverrideUpdate(RequestModel):
    product_id: UUID = IMMUTABLE
    scope: PriceScope = IMMUTABLE
    scope_id: UUID = IMMUTABLE
    price: MoneyInput = UNSET
    valid_from: DateInput = UNSET


class PriceOverrideQuery(SearchQuery):
    product_id: UUID | None = None
    scope: PriceScope | None = None
    scope_id: UUID | None = Field(None, description="Requires `scope`.")


class PriceOverrideResponse(ResponseModel):
    id: UUID
    product_id: UUID
    scope: PriceScope
    scope_id: UUID
    price: Money
    valid_from: date


class CatalogChangesQuery(RequestModel):
    since: Annotated[int, Field(ge=0, lt=2**53)] = 0


class CatalogChanges(ResponseModel):
    products: list[ProductResponse]
    tax_rates: list[TaxRateResponse]
    price_overrides: list[PriceOverrideResponse]
    contacts: list[ContactProfile]
    removed_ids: list[UUID] = Field(description="Records that are deleted or no longer visible.")
    revision: int = Field(description="The `since` of the next request.")
    has_more: bool
