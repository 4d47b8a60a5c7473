from collections.abc import Sequence

from tillstead.audit.log import AuditedChange, take_snapshot, write_audit_events
from tillstead.core.bulk import build_insert, execute_with_rows
from tillstead.core.models import Record
from tillstead.core.records import get_entity_name
from tillstead.events.models import CatalogEntity
from tillstead.events.publishing import publish_catalog_changes
from tillstead.imports.importer import ImportContext
from tillstead.imports.rows import ImportRow

IMMUTABLE_COLUMN_NAMES = ("id", "business_id")


def write_catalog_records(
    context: ImportContext, model: type[Record], rows: Sequence[ImportRow]
) -> None:
    """Create or update the record of each row, audit it, and publish it to the phones."""
    session, business_id = context.session, context.business.id
    column_names = tuple(
        column.key
        for column in model.__table__.columns
        if column.server_default is None and column.key != "created_at"
    )
    initial_values = {"business_id": business_id, "active": True}
    table_rows = []
    changes = []
    for row in rows:
        stored_values = row.existing._asdict() if row.existing else None
        merged_values = {**(stored_values or initial_values), **row.changes}
        values = {name: merged_values[name] for name in column_names}
        table_rows.append(values)
        before = take_snapshot(model(**stored_values)) if stored_values else None
        record = model(**values)
        action = "update" if before else "create"
        changes.append(AuditedChange(action, record.id, before, take_snapshot(record)))

    insert = build_insert(model, column_names)
    new_values = {
        name: insert.excluded[name] for name in column_names if name not in IMMUTABLE_COLUMN_NAMES
    }
    upsert = insert.on_conflict_do_update(index_elements=["id"], set_=new_values)
    execute_with_rows(session, upsert, table_rows)
    write_audit_events(session, context.principal, model, changes)
    record_ids = [change.entity_id for change in changes]
    publish_catalog_changes(session, business_id, CatalogEntity(get_entity_name(model)), record_ids)
