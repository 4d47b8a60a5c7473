from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, column, func
from sqlalchemy.orm import Mapped, mapped_column

from tillstead.audit.models import NOT_AUDITED
from tillstead.core.models import Record
from tillstead.core.search import define_search_text, define_trigram_index


class ContactType(StrEnum):
    CUSTOMER = "customer"
    SUPPLIER = "supplier"


class Contact(Record):
    __tablename__ = "contacts"
    __table_args__ = (
        Index("ix_contacts_name", "business_id", func.lower(column("name")), "id"),
        Index("ix_contacts_type_name", "business_id", "type", func.lower(column("name")), "id"),
        define_trigram_index("search_text"),
    )

    type: Mapped[ContactType]
    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    tax_number: Mapped[str | None]
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
    search_text: Mapped[str] = mapped_column(
        define_search_text("name", "phone", "email"), deferred=True, info=NOT_AUDITED
    )
