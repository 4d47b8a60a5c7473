"""Movements that undo earlier ones at their original values."""

from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from tillstead.core.database import build_id_filter
from tillstead.inventory.costing import UnitCost
from tillstead.inventory.models import MovementKind, StockMovement
from tillstead.inventory.movements import LockedLevels


def load_receipt_costs(session: Session, levels: LockedLevels, excluded_document_id: UUID) -> None:
    """Set each level's `receipt_costs` and `latest_receipt` from its uncancelled stock receipts."""
    cancellation = aliased(StockMovement)
    is_cancelled = select(cancellation.id).where(
        cancellation.document_id == StockMovement.document_id,
        cancellation.kind == MovementKind.CANCELLATION,
    )
    columns = (
        StockMovement.warehouse_id,
        StockMovement.product_id,
        StockMovement.value,
        StockMovement.quantity,
    )
    receipts = session.execute(
        select(*columns)
        .where(
            build_id_filter(
                StockMovement.warehouse_id, {level.warehouse.id for level in levels.values()}
            ),
            build_id_filter(
                StockMovement.product_id, {level.product_id for level in levels.values()}
            ),
            StockMovement.kind == MovementKind.RECEIPT,
            StockMovement.document_id != excluded_document_id,
            ~is_cancelled.exists(),
        )
        .group_by(*columns)
        .order_by(func.max(StockMovement.id))
    )
    for warehouse_id, product_id, value, quantity in receipts:
        levels[warehouse_id, product_id].receipt_costs.append(UnitCost(value, quantity))
    for level in levels.values():
        level.latest_receipt = level.receipt_costs[-1] if level.receipt_costs else None


def reverse_stock_movements(session: Session, levels: LockedLevels, document_id: UUID) -> None:
    """Negate the document's movements on `levels`. Revaluations are never reversed."""
    load_receipt_costs(session, levels, document_id)
    movements = session.scalars(
        select(StockMovement)
        .where(
            StockMovement.document_id == document_id,
            StockMovement.kind != MovementKind.REVALUATION,
        )
        .order_by(StockMovement.id.desc())
    )
    changes: defaultdict[tuple[UUID, UUID], list[tuple[Decimal, Decimal]]] = defaultdict(list)
    for movement in movements:
        key = (movement.warehouse_id, movement.product_id)
        changes[key].append((-movement.quantity, -movement.value))
    for key, level_changes in changes.items():
        levels[key].apply_movements(MovementKind.CANCELLATION, level_changes)
