from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from tillstead.core.models import Record


class Pos(Record):
    __tablename__ = "pos_units"
    __table_args__ = (UniqueConstraint("business_id", "code"),)

    name: Mapped[str]
    # The prefix of this POS's document numbers.
    code: Mapped[str]
    address: Mapped[str | None]
    allow_negative_stock: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)

    # The scope filter looks for `pos_id`.
    pos_id: Mapped[UUID] = synonym("id")
    warehouses: Mapped[list["Warehouse"]] = relationship(
        back_populates="pos", order_by="Warehouse.position"
    )

    @property
    def warehouse_ids(self) -> list[UUID]:
        """The active warehouses. The first is the default for documents."""
        return [warehouse.id for warehouse in self.warehouses if warehouse.active]


class Warehouse(Record):
    __tablename__ = "warehouses"
    __table_args__ = (UniqueConstraint("pos_id", "position"),)

    pos_id: Mapped[UUID] = mapped_column(ForeignKey("pos_units.id"))
    position: Mapped[int]
    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)

    pos: Mapped[Pos] = relationship(back_populates="warehouses")
