"""Field types of the API. Each input limit is declared here once."""

from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from tillstead.core.money import MAX_AMOUNT, format_money, format_percent, format_quantity

MAX_QUANTITY = Decimal("999999999.999")
MIN_DATE = date(1970, 1, 1)
MAX_DATE = date(2099, 12, 31)

DECIMAL_STRING = WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"})


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    # PostgreSQL text cannot store NUL.
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


Money = Annotated[Decimal, PlainSerializer(format_money, when_used="json"), DECIMAL_STRING]
Quantity = Annotated[Decimal, PlainSerializer(format_quantity, when_used="json"), DECIMAL_STRING]
Percent = Annotated[Decimal, PlainSerializer(format_percent, when_used="json"), DECIMAL_STRING]

MoneyInput = Annotated[Money, Field(ge=0, le=MAX_AMOUNT, decimal_places=2)]
PositiveMoneyInput = Annotated[Money, Field(gt=0, le=MAX_AMOUNT, decimal_places=2)]
SignedMoneyInput = Annotated[Money, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=2)]
QuantityInput = Annotated[Quantity, Field(ge=0, le=MAX_QUANTITY, decimal_places=3)]
PositiveQuantityInput = Annotated[Quantity, Field(gt=0, le=MAX_QUANTITY, decimal_places=3)]
PercentInput = Annotated[Percent, Field(ge=0, le=100, decimal_places=4)]

DateInput = Annotated[
    date, Field(ge=MIN_DATE, le=MAX_DATE), WithJsonSchema({"type": "string", "format": "date"})
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Name = Annotated[str, constrain_text(200)]
ShortText = Annotated[str, constrain_text(64)]
LongText = Annotated[str, constrain_text(2000, min_length=0)]
SearchText = Annotated[str, constrain_text(200, min_length=0)]
