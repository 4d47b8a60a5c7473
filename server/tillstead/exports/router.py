from typing import Annotated

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import ManagerPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.errors import ForbiddenError
from tillstead.core.scope import require_pos_in_scope
from tillstead.exports.pages import fetch_export_page
from tillstead.exports.schemas import ExportEntity, ExportQuery, ExportTable
from tillstead.exports.sources.registry import SOURCE_BUILDERS

router = APIRouter(tags=["exports"])


@router.get("/export/{entity}")
def export_entity(
    session: RequestSession,
    principal: ManagerPrincipal,
    entity: ExportEntity,
    filters: Annotated[ExportQuery, Query()],
) -> ExportTable:
    """Return one page of a table. An export past its row limit is refused, never truncated."""
    if entity is ExportEntity.AUDIT_EVENTS and not principal.is_admin:
        raise ForbiddenError(f"role={principal.role} may not export entity={entity}")
    if filters.pos_id:
        require_pos_in_scope(principal, filters.pos_id)
    return fetch_export_page(session, SOURCE_BUILDERS[entity](principal, filters), filters)
