from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillstead.core.errors import ConflictError
from tillstead.documents.models import Document, DocumentCounter
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.pos.models import Pos

# The counter row stays locked until commit and rolls back with a failed post, so it has no gaps.
INCREMENT_COUNTER = (
    insert(DocumentCounter)
    .on_conflict_do_update(
        index_elements=["pos_id", "type"], set_={"last_number": DocumentCounter.last_number + 1}
    )
    .returning(DocumentCounter.last_number)
)


def assign_document_number(session: Session, document: Document) -> None:
    counter = {"pos_id": document.pos_id, "type": document.type, "last_number": 1}
    sequence_number = session.connection().execute(INCREMENT_COUNTER, counter).scalar_one()
    type_code = RULES_BY_TYPE[document.type].code
    document.sequence_number = sequence_number
    document.number = f"{document.pos.code}-{type_code}-{sequence_number:06d}"


def require_unused_pos_code(session: Session, pos: Pos) -> None:
    """Refuse to change a code that is in a document number: another POS could then repeat it."""
    if session.scalar(select(DocumentCounter.type).where(DocumentCounter.pos_id == pos.id)):
        message = f"code {pos.code!r} is part of posted document numbers"
        raise ConflictError("pos_code_in_use", message, field="code")
