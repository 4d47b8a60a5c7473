from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.orm import Session

from tillstead.core.bulk import build_insert, execute_with_rows
from tillstead.core.database import acquire_advisory_lock
from tillstead.events.models import CatalogChange, CatalogEntity

EVENT_CHANNEL = "tillstead_events"
NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")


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


def publish_events(session: Session, *events: LiveEvent) -> None:
    """Queue `events` for delivery when the transaction commits."""
    payloads = [event.model_dump_json() for event in events]
    session.connection().execute(NOTIFY_STATEMENT, {"channel": EVENT_CHANNEL, "payloads": payloads})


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
    key_names = ("business_id", "entity", "entity_id")
    insert = build_insert(CatalogChange, key_names)
    upsert = insert.on_conflict_do_update(
        index_elements=key_names, set_={"revision": insert.excluded.revision}
    )
    execute_with_rows(session, upsert, rows)
    publish_events(session, LiveEvent(business_id=business_id, entity=entity))
