"""Inserts new documents as bulk rows, which takes a fraction of the time of an ORM flush."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from tillstead.core.bulk import BulkWrite, build_inserts, execute_writes, get_column_values
from tillstead.documents.models import Document, DocumentLine, Tender


def build_document_inserts(documents: Sequence[Document]) -> list[BulkWrite]:
    line_rows, tender_rows = [], []
    for document in documents:
        key = {"document_id": document.id}
        line_rows += [get_column_values(line) | key for line in document.lines]
        tender_rows += [get_column_values(tender) | key for tender in document.tenders]
    return [
        *build_inserts(Document, list(map(get_column_values, documents))),
        *build_inserts(DocumentLine, line_rows),
        *build_inserts(Tender, tender_rows),
    ]


def store_document(session: Session, document: Document, *related_writes: BulkWrite) -> None:
    """Insert a new `document` or update a loaded one, and then run `related_writes`."""
    if document in session:
        session.flush()
        execute_writes(session, *related_writes)
    else:
        execute_writes(session, *build_document_inserts([document]), *related_writes)
