from collections.abc import Sequence
from functools import cache

from sqlalchemy.dialects.postgresql import Insert

from tillstead.audit.log import AuditedChange, build_audit_writes, build_snapshot
from tillstead.core.bulk import BulkWrite, build_insert, execute_writes
from tillstead.core.models import Record
from tillstead.core.records import get_entity_name
from tillstead.events.models import CatalogEntity
from tillstead.events.publishing import publish_catalog_changes
from tillstead.imports.importer import ImportContext
from tillstead.imports.rows import ImportRow

IMMUTABLE_COLUMN_NAMES = ("id", "business_id")


def list_imported_columns(model: type[Record]) -> tuple[str, ...]:
    return tuple(
        column.key
        for column in model.__table__.columns
        if column.server_default is None and column.key != "created_at"
    )


@cache
def build_upsert(model: type[Record]) -> Insert:
    column_names = list_imported_columns(model)
    insert = build_insert(model, column_names)
    new_values = {
        name: insert.excluded[name] for name in column_names if name not in IMMUTABLE_COLUMN_NAMES
    }
    return insert.on_conflict_do_update(index_elements=["id"], set_=new_values)


def write_catalog_records(
    context: ImportContext, model: type[Record], rows: Sequence[ImportRow]
) -> None:
    """Create or update the record of each row, audit it, and publish it to the phones."""
    session, business_id = context.session, context.business.id
    column_names = list_imported_columns(model)
    initial_values = {"business_id": business_id, "active": True}
    table_rows = []
    changes = []
    for row in rows:
        stored_values = row.existing._asdict() if row.existing else None
        merged_values = {**(stored_values or initial_values), **row.changes}
        values = {name: merged_values[name] for name in column_names}
        table_rows.append(values)
        before = build_snapshot(model, stored_values) if stored_values else None
        action = "update" if before else "create"
        changes.append(AuditedChange(action, values["id"], before, build_snapshot(model, values)))

    execute_writes(
        session,
        BulkWrite(model.__tablename__, build_upsert(model), table_rows),
        *build_audit_writes(context.principal, model, changes),
    )
    record_ids = [change.entity_id for change in changes]
    publish_catalog_changes(session, business_id, CatalogEntity(get_entity_name(model)), record_ids)
