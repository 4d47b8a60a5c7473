from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.core.bulk import BulkWrite, bind_rows, build_insert, execute_writes
from tillstead.core.database import acquire_advisory_lock
from tillstead.events.models import CatalogChange, CatalogEntity

EVENT_CHANNEL = "tillstead_events"
NOTIFY_STATEMENT = select(
    func.pg_notify(EVENT_CHANNEL, func.json_array_elements_text(bind_rows("events")))
)
CHANGE_KEY_COLUMNS = ("business_id", "entity", "entity_id")
INSERT_CHANGES = build_insert(CatalogChange, CHANGE_KEY_COLUMNS)
UPSERT_CHANGES = INSERT_CHANGES.on_conflict_do_update(
    index_elements=CHANGE_KEY_COLUMNS, set_={"revision": INSERT_CHANGES.excluded.revision}
)


class LiveEvent(BaseModel):
    """A change notification. Clients receive only `entity` and `entity_id`.

    `pos_ids` holds the POS units that the record belongs to, and is empty for a record that the
    whole business shares. `member_id` is the agent or employee whose own record it is.
    """

    business_id: UUID
    entity: str
    entity_id: UUID | None = None
    pos_ids: list[UUID] = []
    member_id: UUID | None = None


def build_event_write(*events: LiveEvent) -> BulkWrite:
    """Queue `events` for delivery when the transaction commits."""
    return BulkWrite("events", NOTIFY_STATEMENT, events)


def publish_events(session: Session, *events: LiveEvent) -> None:
    execute_writes(session, build_event_write(*events))


def publish_catalog_changes(
    session: Session, business_id: UUID, entity: CatalogEntity, entity_ids: Sequence[UUID]
) -> None:
    """Mark records as created, changed or deleted for the phones' stored catalogs.

    Call it after the transaction's other writes: it takes a per-business lock so that revisions
    commit in ascending order.
    """
    if not entity_ids:
        return
    acquire_advisory_lock(session, f"catalog:{business_id}")
    shared_values = {"business_id": business_id, "entity": entity}
    rows = [{**shared_values, "entity_id": entity_id} for entity_id in dict.fromkeys(entity_ids)]
    execute_writes(
        session,
        BulkWrite(CatalogChange.__tablename__, UPSERT_CHANGES, rows),
        build_event_write(LiveEvent(business_id=business_id, entity=entity)),
    )
