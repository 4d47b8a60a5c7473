from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.accounting.models import AccountKey
from tillstead.core.models import BusinessRow, MoneyColumn


class LedgerOffset(BusinessRow):
    """An account's ledger balance less its operational figure when financial mode was turned off.

    Manual entries and confirmed opening amounts make the two differ. Adding the offset to the
    later operational figure gives the ledger balance plus what was recorded while the mode was off.
    """

    __tablename__ = "ledger_offsets"

    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"), primary_key=True)
    account_key: Mapped[AccountKey] = mapped_column(primary_key=True)
    amount: Mapped[MoneyColumn]
