import re
import unicodedata
from collections.abc import Sequence
from itertools import count

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from tillstead.audit.log import audit_changes, insert_with_audit
from tillstead.core.database import acquire_advisory_lock
from tillstead.core.errors import ConflictError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, reject_duplicates
from tillstead.core.schemas import assign_fields
from tillstead.core.scope import build_scope_filter
from tillstead.events.publishing import LiveEvent, publish_events
from tillstead.pos.models import Pos, Warehouse
from tillstead.pos.schemas import PosCreate, PosUpdate

FIRST_WAREHOUSE_NAME = "Shop floor"
UNIQUE_FIELDS = {"uq_pos_units_business_id_code": "code"}


def list_pos_units(session: Session, principal: Principal) -> Sequence[Pos]:
    """Return the POS units in scope, inactive ones too, oldest first."""
    query = select(Pos).where(build_scope_filter(principal, Pos)).order_by(Pos.created_at, Pos.id)
    return session.scalars(query.options(selectinload(Pos.warehouses))).all()


def generate_pos_code(name: str, existing_codes: set[str]) -> str:
    """Return the initials of `name` ("Old Town" gives "OT"), numbered if they are in use."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    words = re.findall(r"[A-Z0-9]+", ascii_name.upper()) or ["STORE"]
    code: str = "".join(word[0] for word in words[:3]) if len(words) > 1 else words[0][:2]
    if code not in existing_codes:
        return code
    return next(f"{code}{suffix}" for suffix in count(2) if f"{code}{suffix}" not in existing_codes)


def create_pos(session: Session, principal: Principal, body: PosCreate) -> Pos:
    if existing_pos := find_created_record(session, principal, Pos, body.id):
        return existing_pos
    pos = Pos(business_id=principal.business_id, **body.model_dump())
    if body.code is None:
        acquire_advisory_lock(session, f"pos_code:{principal.business_id}")
        codes = session.scalars(select(Pos.code).where(Pos.business_id == principal.business_id))
        pos.code = generate_pos_code(body.name, set(codes))
    with reject_duplicates(UNIQUE_FIELDS):
        insert_with_audit(session, principal, pos)
    warehouse = Warehouse(
        business_id=pos.business_id, pos=pos, position=0, name=FIRST_WAREHOUSE_NAME
    )
    insert_with_audit(session, principal, warehouse)
    publish_pos_change(session, pos)
    return pos


def update_pos(session: Session, principal: Principal, pos: Pos, body: PosUpdate) -> None:
    other_active_pos = select(Pos.id).where(
        Pos.business_id == pos.business_id, Pos.active, Pos.id != pos.id
    )
    if body.active is False and session.scalar(other_active_pos) is None:
        message = f"pos_id={pos.id} is the last active POS"
        raise ConflictError("last_active_pos", message, field="active")
    with reject_duplicates(UNIQUE_FIELDS), audit_changes(session, principal, pos):
        assign_fields(pos, body)
    publish_pos_change(session, pos)


def publish_pos_change(session: Session, pos: Pos) -> None:
    event = LiveEvent(business_id=pos.business_id, entity="pos", entity_id=pos.id, pos_ids=[pos.id])
    publish_events(session, event)
