import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, contains_eager, selectinload

from tillstead.catalog.models import Product
from tillstead.contacts.models import Contact
from tillstead.contacts.visibility import get_contact
from tillstead.core.database import apply_report_settings, build_id_filter
from tillstead.core.date_ranges import build_date_filter
from tillstead.core.pagination import Page, fetch_page
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_search_filter, build_search_text_filter, strip_accents
from tillstead.documents.access import build_document_filter
from tillstead.documents.models import Document, DocumentLine
from tillstead.documents.schemas import DocumentQuery, DocumentSummary, LineSummary
from tillstead.documents.serialization import assign_names
from tillstead.members.visibility import get_member

COMMON_NAME_MATCH_COUNT = 200
NAMED_RELATIONSHIPS = (
    Document.pos,
    Document.warehouse,
    Document.account,
    Document.destination_pos,
    Document.destination_warehouse,
)


def build_contact_name_filter(
    session: Session, principal: Principal, search: str
) -> ColumnElement[bool]:
    """Look up the documents of a rare name by contact, and scan the newest for a common one."""
    is_in_name = build_search_filter(search, Contact.name, strip_accents(Contact.name))
    is_match = and_(
        # The stored text has an index, but it also holds the phone and email.
        build_search_text_filter(search, Contact.search_text),
        # COALESCE keeps the planner from counting the rarity of the same words twice.
        func.coalesce(is_in_name, False),
    )
    query = select(Contact.id).where(build_scope_filter(principal, Contact), is_match)
    apply_report_settings(session)
    contact_ids = session.scalars(query.limit(COMMON_NAME_MATCH_COUNT)).all()
    if len(contact_ids) == COMMON_NAME_MATCH_COUNT:
        return is_match
    return build_id_filter(Document.contact_id, contact_ids)


def build_document_search_filter(
    session: Session, principal: Principal, search: str
) -> ColumnElement[bool]:
    """Match a contact's name, or the end of a number: "42" and "S-000042" find OT-S-000042."""
    condition = build_contact_name_filter(session, principal, search)
    if digits := re.search(r"[0-9]{1,9}$", search):
        condition |= and_(
            Document.sequence_number == int(digits[0]),
            Document.number.iendswith(search, autoescape=True),
        )
    return condition


def build_list_filters(
    session: Session, principal: Principal, filters: DocumentQuery
) -> list[ColumnElement[bool]]:
    conditions = [
        build_scope_filter(principal, Document, filters.pos_id),
        build_document_filter(principal),
        build_date_filter(Document.date, filters),
    ]
    if filters.search:
        conditions.append(build_document_search_filter(session, principal, filters.search))
    if filters.type:
        conditions.append(Document.type.in_(filters.type))
    if filters.status:
        conditions.append(Document.status == filters.status)
    if filters.contact_id:
        contact = get_contact(session, principal, filters.contact_id, "contactId")
        conditions.append(Document.contact_id == contact.id)
    if filters.agent_id:
        agent = get_member(session, principal, filters.agent_id, "agentId")
        conditions.append(Document.agent_id == agent.id)
    if filters.product_id:
        product = get_record(session, principal, Product, filters.product_id, field="productId")
        conditions.append(Document.lines.any(DocumentLine.product_id == product.id))
    return conditions


def load_line_summaries(session: Session, document_ids: Sequence[UUID]) -> dict[UUID, LineSummary]:
    line_count = func.count().over(partition_by=DocumentLine.document_id).label("line_count")
    rows = session.execute(
        select(
            DocumentLine.document_id, DocumentLine.product_name, DocumentLine.quantity, line_count
        )
        .where(build_id_filter(DocumentLine.document_id, document_ids))
        .ext(distinct_on(DocumentLine.document_id))
        # "in" sorts before "out", so a manufacturing document is named by its first output.
        .order_by(DocumentLine.document_id, DocumentLine.direction, DocumentLine.position)
    )
    return {row.document_id: LineSummary.model_validate(row) for row in rows}


def list_documents(
    session: Session, principal: Principal, filters: DocumentQuery
) -> Page[DocumentSummary]:
    query = (
        select(Document)
        .outerjoin(Document.contact)
        .where(*build_list_filters(session, principal, filters))
        .options(contains_eager(Document.contact), *map(selectinload, NAMED_RELATIONSHIPS))
    )
    sort_keys = (Document.date, Document.recorded_at, Document.id)
    rows, next_cursor = fetch_page(session, query, filters, sort_keys, is_descending=True)
    line_summaries = load_line_summaries(session, [row.Document.id for row in rows])
    items = []
    for row in rows:
        summary = DocumentSummary.model_validate(row.Document)
        assign_names(summary, principal, row.Document)
        summary.line_summary = line_summaries.get(summary.id)
        items.append(summary)
    return Page(items=items, next_cursor=next_cursor)
