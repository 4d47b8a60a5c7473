from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.core.models import BusinessRow


class CatalogEntity(StrEnum):
    PRODUCT = "product"
    TAX_RATE = "tax_rate"
    PRICE_OVERRIDE = "price_override"
    CONTACT = "contact"


class CatalogChange(BusinessRow):
    """The latest change to a record that phones store. The row outlives a deleted record."""

    __tablename__ = "catalog_changes"
    __table_args__ = (
        Index(None, "business_id", "revision"),
        Index(None, "business_id", "entity", "entity_id", unique=True),
    )

    revision: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    entity: Mapped[CatalogEntity]
    entity_id: Mapped[UUID]
