from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement

from tillstead.core.models import BusinessRow
from tillstead.core.principal import Principal
from tillstead.core.schemas import RequestModel
from tillstead.core.scope import build_scope_filter


class BookQuery(RequestModel):
    """Selects the books of one POS, of the head office, or by default of the whole scope."""

    pos_id: UUID | None = None
    is_head_office: bool = Field(default=False, description="Only the entries without a POS.")


def build_book_filter(
    principal: Principal, model: type[BusinessRow], filters: BookQuery
) -> ColumnElement[bool]:
    scope_filter = build_scope_filter(principal, model, filters.pos_id)
    if filters.is_head_office:
        return scope_filter & model.__table__.columns.pos_id.is_(None)
    return scope_filter
