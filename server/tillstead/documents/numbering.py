from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillstead.core.errors import ConflictError
from tillstead.documents.models import Document, DocumentCounter
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.pos.models import Pos

# The counter row stays locked until commit and rolls back with a failed post, so it has no gaps.
INSERT_COUNTER = insert(DocumentCounter)
INCREMENT_COUNTER = INSERT_COUNTER.on_conflict_do_update(
    index_elements=["pos_id", "type"],
    set_={"last_number": DocumentCounter.last_number + INSERT_COUNTER.excluded.last_number},
).returning(DocumentCounter.last_number)


def assign_document_numbers(session: Session, *documents: Document) -> None:
    """Number `documents`, which share a POS and a type, consecutively."""
    pos, document_type = documents[0].pos, documents[0].type
    counter = {"pos_id": pos.id, "type": document_type, "last_number": len(documents)}
    last_number = session.connection().execute(INCREMENT_COUNTER, counter).scalar_one()
    prefix = f"{pos.code}-{RULES_BY_TYPE[document_type].code}"
    for sequence_number, document in enumerate(documents, last_number - len(documents) + 1):
        document.sequence_number = sequence_number
        document.number = f"{prefix}-{sequence_number:06d}"


def require_unused_pos_code(session: Session, pos: Pos) -> None:
    """Refuse to change a code that is in a document number: another POS could then repeat it."""
    if session.scalar(select(DocumentCounter.type).where(DocumentCounter.pos_id == pos.id)):
        message = f"code {pos.code!r} is part of posted document numbers"
        raise ConflictError("pos_code_in_use", message, field="code")
