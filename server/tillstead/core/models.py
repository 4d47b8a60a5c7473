from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Identity, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils.compat import uuid7

from tillstead.core.clock import get_now

MoneyColumn = Annotated[Decimal, mapped_column(Numeric(20, 2))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(18, 3))]
PercentColumn = Annotated[Decimal, mapped_column(Numeric(7, 4))]
# Ids in time order keep new rows together in an index. Random ones each dirty a page of their own.
UuidKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid7, sort_order=-2)]
SequenceKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-2)]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class BusinessRow(Base):
    """A row that belongs to one business."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(ForeignKey("businesses.id"), sort_order=-1)


class Record(BusinessRow):
    """A business row that the API addresses by UUID."""

    __abstract__ = True

    id: Mapped[UuidKey]
    created_at: Mapped[CreationTime]
