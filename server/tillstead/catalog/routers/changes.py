from typing import Annotated

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import SellerPrincipal
from tillstead.catalog import changes
from tillstead.catalog.schemas import CatalogChanges, CatalogChangesQuery
from tillstead.core.database import RequestSession

router = APIRouter(prefix="/catalog", tags=["catalog"])


@router.get("/changes")
def list_catalog_changes(
    session: RequestSession,
    principal: SellerPrincipal,
    filters: Annotated[CatalogChangesQuery, Query()],
) -> CatalogChanges:
    """Return the products, tax rates, prices and contacts that changed after revision `since`."""
    return changes.list_catalog_changes(session, principal, filters.since)
