"""Derives a return from the document that it refers to."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, selectinload

from tillstead.core.errors import (
    ConflictError,
    InvalidRequestError,
    MissingFieldError,
    NotFoundError,
)
from tillstead.core.money import ZERO, format_quantity, prorate_amount, sum_amounts
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.documents.commission import calculate_returned_commission
from tillstead.documents.enums import DocumentStatus, DocumentType, PriceSource
from tillstead.documents.models import Document, DocumentLine

ORIGINAL_TYPES = {
    DocumentType.SALE_RETURN: DocumentType.SALE,
    DocumentType.PURCHASE_RETURN: DocumentType.PURCHASE,
}
COPIED_LINE_COLUMNS = (
    *("product_id", "product_name", "product_kind", "unit"),
    *("unit_price", "discount_percent", "tax_rate_id", "tax_percent"),
)
POSTED_RETURN_QUERY = (
    select(Document)
    .where(
        Document.original_document_id == bindparam("original_id"),
        Document.status == DocumentStatus.POSTED,
    )
    .options(selectinload(Document.lines))
    .order_by(Document.sequence_number)
)


def load_posted_returns(session: Session, original: Document) -> Sequence[Document]:
    if original.status is not DocumentStatus.POSTED or original.type not in ORIGINAL_TYPES.values():
        return []
    return session.scalars(POSTED_RETURN_QUERY, {"original_id": original.id}).all()


def group_return_lines(returns: Sequence[Document]) -> defaultdict[UUID | None, list[DocumentLine]]:
    lines_by_original_line_id = defaultdict(list)
    for document in returns:
        for line in document.lines:
            lines_by_original_line_id[line.original_line_id].append(line)
    return lines_by_original_line_id


def lock_original_document(session: Session, principal: Principal, document: Document) -> Document:
    """Lock the original, which serializes its returns and its cancellation."""
    field = "originalDocumentId"
    if document.original_document_id is None:
        raise MissingFieldError(field)
    is_matching_type = Document.type == ORIGINAL_TYPES[document.type]
    original_id = document.original_document_id
    return get_record(
        session, principal, Document, original_id, is_matching_type, field=field, for_update=True
    )


def validate_original(document: Document, original: Document) -> None:
    if original.status is not DocumentStatus.POSTED:
        message = f"originalDocumentId has status={original.status}, expected posted"
        raise ConflictError("original_not_posted", message, field="originalDocumentId")
    if original.pos_id != document.pos_id:
        message = f"posId must equal the original's pos_id={original.pos_id}"
        raise InvalidRequestError("pos_mismatch", message, field="posId")
    for name in ("contact_id", "agent_id"):
        if getattr(document, name) not in (None, getattr(original, name)):
            field = to_camel(name)
            message = f"{field} must equal the original's {name}={getattr(original, name)}"
            raise InvalidRequestError("field_not_applicable", message, field=field)
    if document.date < original.date:
        message = f"date {document.date} is before the original's date {original.date}"
        raise InvalidRequestError("return_before_original", message, field="date")


def resolve_return(session: Session, principal: Principal, document: Document) -> None:
    original = lock_original_document(session, principal, document)
    validate_original(document, original)
    document.original_document = original
    document.contact_id, document.agent_id = original.contact_id, original.agent_id
    document.contact, document.agent = original.contact, original.agent
    document.warehouse_id = document.warehouse_id or original.warehouse_id
    document.prices_include_tax = original.prices_include_tax

    posted_returns = load_posted_returns(session, original)
    earlier_lines = group_return_lines(posted_returns)
    original_lines: dict[UUID | None, DocumentLine] = {line.id: line for line in original.lines}
    for line in document.lines:
        original_line = original_lines.get(line.original_line_id)
        if original_line is None:
            field = f"lines.{line.position}.originalLineId"
            raise NotFoundError("document_line", line.original_line_id, field)
        for name in COPIED_LINE_COLUMNS:
            setattr(line, name, getattr(original_line, name))
        line.price_source = PriceSource.ORIGINAL
        assign_return_amounts(line, original_line, earlier_lines[original_line.id])
        earlier_lines[original_line.id].append(line)
    document.commission = calculate_returned_commission(document, original, posted_returns)


def assign_return_amounts(
    line: DocumentLine, original_line: DocumentLine, earlier_lines: Sequence[DocumentLine]
) -> None:
    """Prorate by the cumulative returned quantity, so that partial returns sum to the original."""

    def sum_earlier(name: str) -> Decimal:
        return sum_amounts(getattr(earlier_line, name) for earlier_line in earlier_lines)

    def calculate_share(name: str) -> Decimal:
        original_amount = getattr(original_line, name)
        amount = prorate_amount(original_amount, cumulative_quantity, original_line.quantity)
        return max(amount - sum_earlier(name), ZERO)

    cumulative_quantity = sum_earlier("quantity") + line.quantity
    if cumulative_quantity > original_line.quantity:
        returnable_quantity = format_quantity(original_line.quantity - sum_earlier("quantity"))
        raise ConflictError(
            "return_quantity_exceeded",
            f"quantity {line.quantity} exceeds the returnable quantity {returnable_quantity}",
            field=f"lines.{line.position}.quantity",
            returnable_quantity=returnable_quantity,
        )
    line.total = calculate_share("total")
    line.discount = calculate_share("discount")
    line.total_cost = calculate_share("total_cost")
    unreturned_net_amount = original_line.net_amount - sum_earlier("net_amount")
    line.tax = max(min(calculate_share("tax"), line.total), line.total - unreturned_net_amount)
    line.subtotal = line.total - line.tax + line.discount
