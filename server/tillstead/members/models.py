from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.audit.models import NOT_AUDITED
from tillstead.core.models import MoneyColumn, PercentColumn, Record
from tillstead.core.money import ZERO
from tillstead.core.principal import Role


class PayType(StrEnum):
    NONE = "none"
    HOURLY = "hourly"
    MONTHLY = "monthly"


class Member(Record):
    __tablename__ = "members"
    __table_args__ = (Index(None, "business_id"),)

    # The login is NULL once the member has deleted the account, so the audit log must not keep it.
    email: Mapped[str | None] = mapped_column(unique=True, info=NOT_AUDITED)
    password_hash: Mapped[str | None] = mapped_column(info=NOT_AUDITED)
    display_name: Mapped[str]
    role: Mapped[Role]
    # The first is the member's default POS. POS rows are never deleted, so the ids stay valid.
    pos_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    track_location: Mapped[bool]
    can_override_price: Mapped[bool]
    active: Mapped[bool] = mapped_column(default=True)
    pay_type: Mapped[PayType] = mapped_column(default=PayType.NONE)
    pay_rate: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    pay_start_date: Mapped[date | None]
    commission_percent: Mapped[PercentColumn] = mapped_column(default=ZERO)
