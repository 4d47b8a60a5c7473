from uuid import UUID

from sqlalchemy.orm import Mapped

from tillstead.core.models import MoneyColumn
from tillstead.core.totals import PeriodTotal, define_total_key


class MovementTotal(PeriodTotal):
    """Sums of stock and cash movements, net of cancellations.

    A document's cash movements in one POS are netted, so a bank deposit is neither in nor out.
    """

    __tablename__ = "movement_totals"
    key_columns = ("pos_id",)
    amount_columns = ("stock_value", "cash_in", "cash_out")
    __table_args__ = (define_total_key(__tablename__, key_columns),)

    pos_id: Mapped[UUID]
    stock_value: Mapped[MoneyColumn]
    cash_in: Mapped[MoneyColumn]
    cash_out: Mapped[MoneyColumn]
