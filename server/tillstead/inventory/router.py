from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tillstead.auth.dependencies import ManagerPrincipal, SellerPrincipal
from tillstead.catalog.models import Product
from tillstead.core.database import RequestSession
from tillstead.core.money import ZERO
from tillstead.core.pagination import AnySelect, Page, fetch_page
from tillstead.core.periods import Period
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_name_key, build_search_text_filter
from tillstead.documents import stock_counts
from tillstead.documents.models import Document
from tillstead.inventory.levels import (
    IS_LOW_STOCK,
    RECEIPT_UNIT_COST,
    count_low_stock,
    list_changed_quantities,
)
from tillstead.inventory.models import StockLevel, StockMovement, WarehouseTotal
from tillstead.inventory.schemas import (
    StockCount,
    StockCountPreview,
    StockCountResult,
    StockFilters,
    StockLevelQuery,
    StockLevelResponse,
    StockLevelSummary,
    StockMovementResponse,
    StockQuantities,
    StockQuantityQuery,
    StockQuery,
)
from tillstead.pos.models import Warehouse

router = APIRouter(tags=["inventory"])


def build_stock_filters(
    session: Session,
    principal: Principal,
    model: type[StockLevel | StockMovement | WarehouseTotal],
    filters: StockFilters,
) -> list[ColumnElement[bool]]:
    conditions = [build_scope_filter(principal, model, filters.pos_id)]
    if filters.warehouse_id:
        get_record(session, principal, Warehouse, filters.warehouse_id, field="warehouseId")
        conditions.append(model.warehouse_id == filters.warehouse_id)
    if filters.product_id:
        get_record(session, principal, Product, filters.product_id, field="productId")
        conditions.append(model.__table__.columns.product_id == filters.product_id)
    return conditions


@router.get("/stock-levels")
def list_stock_levels(
    session: RequestSession,
    principal: SellerPrincipal,
    filters: Annotated[StockLevelQuery, Query()],
) -> Page[StockLevelResponse]:
    """Return levels by product name. An inactive product's empty levels need `productId`."""
    query: AnySelect = (
        select(StockLevel.pos_id, StockLevel.warehouse_id, StockLevel.product_id)
        .add_columns(Product.name.label("product_name"), Product.sku, Product.unit)
        .add_columns(StockLevel.quantity, IS_LOW_STOCK.label("is_low"))
        .join(Product, Product.id == StockLevel.product_id)
        .where(
            *build_stock_filters(session, principal, StockLevel, filters),
            build_scope_filter(principal, Product),
            build_search_text_filter(filters.search, Product.search_text),
        )
    )
    if principal.can_read_costs:
        query = query.add_columns(StockLevel.value, RECEIPT_UNIT_COST.label("receipt_unit_cost"))
    if not filters.product_id:
        query = query.where(Product.active | (StockLevel.quantity != 0))
    if filters.is_low:
        query = query.where(IS_LOW_STOCK)
    sort_keys = (build_name_key(Product.name), Product.id, StockLevel.warehouse_id)
    rows, next_cursor = fetch_page(session, query, filters, sort_keys)
    items = [StockLevelResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/stock-levels/summary")
def get_stock_level_summary(
    session: RequestSession, principal: ManagerPrincipal, filters: Annotated[StockFilters, Query()]
) -> StockLevelSummary:
    conditions = build_stock_filters(session, principal, StockLevel, filters)
    if filters.product_id:
        value_query = select(func.sum(StockLevel.value)).where(*conditions)
    else:
        value_query = select(func.sum(WarehouseTotal.value)).where(
            WarehouseTotal.period == Period.MONTH,
            *build_stock_filters(session, principal, WarehouseTotal, filters),
        )
    return StockLevelSummary(
        value=session.scalar(value_query) or ZERO,
        low_stock_count=count_low_stock(session, principal, *conditions),
    )


@router.get("/stock-levels/quantities")
def list_stock_quantities(
    session: RequestSession,
    principal: SellerPrincipal,
    filters: Annotated[StockQuantityQuery, Query()],
) -> StockQuantities:
    """Return the quantities that changed at or after revision `since`."""
    stock_filters = StockFilters(warehouse_id=filters.warehouse_id)
    conditions = build_stock_filters(session, principal, StockLevel, stock_filters)
    return list_changed_quantities(session, conditions, filters.since)


@router.get("/stock-movements")
def list_stock_movements(
    session: RequestSession, principal: ManagerPrincipal, filters: Annotated[StockQuery, Query()]
) -> Page[StockMovementResponse]:
    query = (
        select(StockMovement.__table__, StockMovement.id.label("sequence"))
        .add_columns(Product.name.label("product_name"), Product.unit)
        .add_columns(Document.type.label("document_type"), Document.number.label("document_number"))
        .join(Product, Product.id == StockMovement.product_id)
        .join(Document, Document.id == StockMovement.document_id)
        .where(*build_stock_filters(session, principal, StockMovement, filters))
    )
    rows, next_cursor = fetch_page(session, query, filters, [StockMovement.id], is_descending=True)
    items = [StockMovementResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/stock-counts/preview")
def preview_stock_count(
    session: RequestSession, principal: ManagerPrincipal, body: StockCount
) -> StockCountPreview:
    """Compare each quantity with the stock at the time it was counted. Nothing changes."""
    warehouse = stock_counts.get_counted_warehouse(session, principal, body)
    return StockCountPreview(lines=stock_counts.compare_stock_count(session, warehouse, body))


@router.post("/stock-counts")
def post_stock_count(
    session: RequestSession, principal: ManagerPrincipal, body: StockCount
) -> StockCountResult:
    """Post the count's differences as an adjustment. A repeated request finds none."""
    document = stock_counts.post_stock_count(session, principal, body)
    return StockCountResult(document_id=document.id if document else None)
