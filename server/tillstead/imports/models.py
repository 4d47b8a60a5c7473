from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.audit.models import NOT_AUDITED
from tillstead.core.models import Record


class ImportEntity(StrEnum):
    CUSTOMERS = "customers"
    SUPPLIERS = "suppliers"
    PRODUCTS = "products"
    PRICE_OVERRIDES = "price-overrides"
    OPENING_STOCK = "opening-stock"


class ImportRun(Record):
    """A committed import. Its client-generated id makes the commit idempotent."""

    __tablename__ = "import_runs"
    __table_args__ = (Index(None, "business_id"),)

    entity: Mapped[ImportEntity]
    file_name: Mapped[str]
    request_hash: Mapped[str] = mapped_column(info=NOT_AUDITED)
    create_count: Mapped[int]
    update_count: Mapped[int]
    skip_count: Mapped[int]
    error_count: Mapped[int]
