"""Checks a request against its document type and copies it to a draft."""

from collections.abc import Iterable
from hashlib import sha256

from pydantic.alias_generators import to_camel
from uuid_utils.compat import uuid7

from tillstead.balances.models import TenderMethod
from tillstead.core.errors import ForbiddenError, InvalidRequestError, MissingFieldError
from tillstead.core.money import ZERO
from tillstead.core.principal import Principal
from tillstead.documents.enums import Direction, DocumentType, PriceSource, Reason
from tillstead.documents.models import Document, DocumentLine, Tender
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.documents.schemas import DocumentContent, LineContent, TenderContent

CONTENT_FIELDS = set(DocumentContent.model_fields)
TYPE_SPECIFIC_FIELDS = CONTENT_FIELDS - {"type", "pos_id", "date", "note"}
TYPE_SPECIFIC_LINE_FIELDS = set(LineContent.model_fields) - {"quantity"}


def require_fields(source: object, names: Iterable[str], prefix: str = "") -> None:
    for name in names:
        if not getattr(source, name):
            raise MissingFieldError(prefix + to_camel(name))


def reject_fields(source: object, names: Iterable[str], context: str, prefix: str = "") -> None:
    for name in sorted(names):
        if getattr(source, name):
            field = prefix + to_camel(name)
            message = f"{field} does not apply to {context}"
            raise InvalidRequestError("field_not_applicable", message, field=field)


def validate_content(principal: Principal, content: DocumentContent) -> None:
    is_incoming_payment = content.type is DocumentType.PAYMENT and content.direction is Direction.IN
    if principal.is_agent and not (content.type is DocumentType.SALE or is_incoming_payment):
        raise ForbiddenError("role=agent may only record sales and incoming payments")

    rules = RULES_BY_TYPE[content.type]
    context = f"type={content.type}"
    accepted_fields = {*rules.required_fields, *rules.optional_fields}
    reject_fields(content, TYPE_SPECIFIC_FIELDS - accepted_fields, context)
    if content.reason not in rules.reasons:
        reject_fields(content, ["reason"], f"{context} with the value {content.reason}")
    if content.type is DocumentType.CASH_ADJUSTMENT:
        validate_cash_adjustment_fields(content)

    accepted_line_fields = {*rules.required_line_fields, *rules.optional_line_fields}
    for index, line in enumerate(content.lines):
        prefix = f"lines.{index}."
        require_fields(line, rules.required_line_fields, prefix)
        reject_fields(line, TYPE_SPECIFIC_LINE_FIELDS - accepted_line_fields, context, prefix)
    for index, tender in enumerate(content.tenders):
        validate_tender(tender, f"tenders.{index}.")


def validate_cash_adjustment_fields(content: DocumentContent) -> None:
    context = f"reason={content.reason}"
    if content.reason is not Reason.EXPENSE:
        reject_fields(content, ["account_id"], context)
    if content.reason is not Reason.TRANSFER:
        reject_fields(content, ["destination_method", "destination_pos_id"], context)


def validate_tender(tender: TenderContent, prefix: str) -> None:
    if tender.method is not TenderMethod.CASH:
        reject_fields(tender, ["received_amount"], f"method={tender.method}", prefix)
    if tender.received_amount is not None and tender.received_amount < tender.amount:
        message = f"receivedAmount {tender.received_amount} is below amount {tender.amount}"
        raise InvalidRequestError("received_below_amount", message, field=f"{prefix}receivedAmount")


def calculate_content_hash(content: DocumentContent) -> str:
    # An omitted taxRateId and a null one have different meanings but the same JSON.
    manual_tax_flags = ["tax_rate_id" in line.model_fields_set for line in content.lines]
    content_json = content.model_dump_json(include=CONTENT_FIELDS)
    return sha256(f"{content_json}{manual_tax_flags}".encode()).hexdigest()


def build_line(position: int, content: LineContent) -> DocumentLine:
    return DocumentLine(
        **content.model_dump(exclude={"unit_price"}),
        id=uuid7(),
        position=position,
        unit_price=content.unit_price or ZERO,
        price_source=PriceSource.COST if content.unit_price is None else PriceSource.MANUAL,
        is_tax_manual="tax_rate_id" in content.model_fields_set,
        is_opening=False,
        **dict.fromkeys(
            ("tax_percent", "subtotal", "discount", "tax", "total", "total_cost"), ZERO
        ),
    )


def assign_content(document: Document, content: DocumentContent) -> None:
    for name in CONTENT_FIELDS - {"lines", "tenders"}:
        setattr(document, name, getattr(content, name))
    document.is_date_manual = content.date is not None
    document.content_hash = calculate_content_hash(content)
    document.lines = [build_line(position, line) for position, line in enumerate(content.lines)]
    document.tenders = [
        Tender(id=uuid7(), position=position, **tender.model_dump())
        for position, tender in enumerate(content.tenders)
        if tender.amount
    ]
