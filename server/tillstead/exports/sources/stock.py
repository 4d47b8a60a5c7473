from sqlalchemy import func, join

from tillstead.catalog.models import Product
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_name_key
from tillstead.documents.models import Document
from tillstead.exports.schemas import ExportQuery
from tillstead.exports.source import (
    ExportColumn,
    ExportSource,
    define_code,
    define_lookup,
    define_money,
)
from tillstead.inventory.models import StockLevel, StockMovement
from tillstead.pos.models import Pos, Warehouse
from tillstead.reports.table import ValueType


def build_level_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    return ExportSource(
        table=join(Product, StockLevel),
        conditions=[
            build_scope_filter(principal, Product),
            build_scope_filter(principal, StockLevel, filters.pos_id),
            Product.active | (StockLevel.quantity != 0),
        ],
        sort_keys=(build_name_key(Product.name), Product.id, StockLevel.warehouse_id),
        columns={
            "product": ExportColumn(Product.name),
            "sku": ExportColumn(Product.sku),
            "category": ExportColumn(Product.category),
            "quantity": ExportColumn(StockLevel.quantity, ValueType.QUANTITY),
            "unit": ExportColumn(Product.unit),
            "unitCost": define_money(StockLevel.value / func.nullif(StockLevel.quantity, 0)),
            "value": define_money(StockLevel.value),
            "warehouse": define_lookup(Warehouse.name, StockLevel.warehouse_id),
            "pos": define_lookup(Pos.name, StockLevel.pos_id),
        },
    )


def build_movement_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    document_id = StockMovement.document_id
    return ExportSource(
        table=StockMovement,
        conditions=[
            build_scope_filter(principal, StockMovement, filters.pos_id),
            StockMovement.date.between(filters.start_date, filters.end_date),
        ],
        sort_keys=(StockMovement.date, StockMovement.id),
        columns={
            "date": ExportColumn(StockMovement.date, ValueType.DATE),
            "number": define_lookup(Document.number, document_id),
            "type": define_lookup(Document.type, document_id, value_type=ValueType.CODE),
            "movement": define_code(StockMovement.kind),
            "product": define_lookup(Product.name, StockMovement.product_id),
            "sku": define_lookup(Product.sku, StockMovement.product_id),
            "quantity": ExportColumn(StockMovement.quantity, ValueType.QUANTITY),
            "value": define_money(StockMovement.value),
            "warehouse": define_lookup(Warehouse.name, StockMovement.warehouse_id),
            "pos": define_lookup(Pos.name, StockMovement.pos_id),
        },
    )
