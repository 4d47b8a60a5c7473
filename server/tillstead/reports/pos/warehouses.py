from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.catalog.models import Product
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.inventory.levels import IS_LOW_STOCK
from tillstead.inventory.models import StockLevel
from tillstead.pos.models import Warehouse
from tillstead.reports.pos.schemas import WarehouseSummary


def summarize_warehouses(
    session: Session, principal: Principal, pos_id: UUID
) -> list[WarehouseSummary]:
    rows = session.execute(
        select(
            Warehouse.id,
            Warehouse.name,
            func.coalesce(func.sum(StockLevel.value), 0).label("value"),
            func.count().filter(StockLevel.quantity != 0).label("product_count"),
            func.count().filter(IS_LOW_STOCK).label("low_stock_count"),
        )
        .outerjoin(StockLevel, StockLevel.warehouse_id == Warehouse.id)
        .outerjoin(Product, Product.id == StockLevel.product_id)
        .where(build_scope_filter(principal, Warehouse, pos_id), Warehouse.active)
        .group_by(Warehouse.id)
        .order_by(Warehouse.position)
    )
    return [WarehouseSummary.model_validate(row) for row in rows]
