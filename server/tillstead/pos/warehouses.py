from sqlalchemy.orm import Session

from tillstead.audit.log import audit_changes, insert_with_audit
from tillstead.core.errors import ConflictError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record
from tillstead.core.schemas import assign_fields, require_unchanged_fields
from tillstead.pos.models import Pos, Warehouse
from tillstead.pos.schemas import WarehouseCreate, WarehouseUpdate
from tillstead.pos.units import publish_pos_change


def create_warehouse(session: Session, principal: Principal, body: WarehouseCreate) -> Warehouse:
    if existing_warehouse := find_created_record(session, principal, Warehouse, body.id):
        return existing_warehouse
    pos = get_record(session, principal, Pos, body.pos_id, field="posId", for_update=True)
    warehouse = Warehouse(
        business_id=principal.business_id, position=len(pos.warehouses), **body.model_dump()
    )
    insert_with_audit(session, principal, warehouse)
    publish_pos_change(session, pos)
    return warehouse


def update_warehouse(
    session: Session, principal: Principal, warehouse: Warehouse, body: WarehouseUpdate
) -> None:
    require_unchanged_fields(warehouse, body, "pos_id")
    if body.active is False and warehouse.pos.warehouse_ids == [warehouse.id]:
        message = f"warehouse_id={warehouse.id} is the last active warehouse of its POS"
        raise ConflictError("last_active_warehouse", message, field="active")
    with audit_changes(session, principal, warehouse):
        assign_fields(warehouse, body)
    publish_pos_change(session, warehouse.pos)
