from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tillstead.documents.models import Document, DocumentLine


def is_product_in_use(session: Session, product_id: UUID) -> bool:
    return session.scalars(select(exists().where(DocumentLine.product_id == product_id))).one()


def is_contact_in_use(session: Session, contact_id: UUID) -> bool:
    return session.scalars(select(exists().where(Document.contact_id == contact_id))).one()
