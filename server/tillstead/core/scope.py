"""The one filter that limits reads to the principal's business and POS units."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_

from tillstead.core.errors import NotFoundError
from tillstead.core.models import BusinessRow
from tillstead.core.principal import Principal


def require_pos_in_scope(principal: Principal, pos_id: UUID, field: str = "posId") -> None:
    if pos_id not in principal.pos_ids:
        raise NotFoundError("pos", pos_id, field)


def build_scope_filter(
    principal: Principal, model: type[BusinessRow], pos_id: UUID | None = None
) -> ColumnElement[bool]:
    """Match the rows of `model` that `principal` may read, optionally in one POS.

    A model without `pos_id` is shared by the business. A row whose `pos_id` is NULL belongs to
    the head office and matches only for admins. A `pos_id` outside the scope raises 404.
    """
    business_filter = model.business_id == principal.business_id
    pos_column = getattr(model, "pos_id", None)
    if pos_column is None or (principal.is_admin and pos_id is None):
        return business_filter
    if pos_id is None:
        return and_(business_filter, pos_column.in_(principal.pos_ids))
    require_pos_in_scope(principal, pos_id)
    return and_(business_filter, pos_column == pos_id)
