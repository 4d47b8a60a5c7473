from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from tillstead.core.models import Base, CreationTime, UuidKey


class Business(Base):
    __tablename__ = "businesses"

    id: Mapped[UuidKey]
    name: Mapped[str]
    currency: Mapped[str]
    fiscal_start_month: Mapped[int]
    time_zone: Mapped[str]
    prices_include_tax: Mapped[bool] = mapped_column(default=False)
    lock_date: Mapped[date | None]
    # NULL while financial mode is off.
    financial_start_date: Mapped[date | None]
    created_at: Mapped[CreationTime]

    @property
    def financial_mode(self) -> bool:
        return self.financial_start_date is not None
