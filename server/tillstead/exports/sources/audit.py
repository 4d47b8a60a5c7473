from sqlalchemy import column, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tillstead.audit.models import AuditEvent
from tillstead.core.date_ranges import build_instant_filter
from tillstead.core.pagination import Expression
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.exports.schemas import ExportQuery
from tillstead.exports.source import ExportColumn, ExportSource, define_lookup
from tillstead.members.models import Member
from tillstead.reports.table import ValueType

# An event with its snapshots is several times the size of any other row.
MAX_AUDIT_ROW_COUNT = 20_000
SNAPSHOT_NAME_KEYS = ("name", "displayName", "number", "memo", "fileName")


def build_audit_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    snapshot = func.coalesce(AuditEvent.after, AuditEvent.before)
    names = [func.jsonb_extract_path_text(snapshot, key) for key in SNAPSHOT_NAME_KEYS]
    return ExportSource(
        table=AuditEvent,
        conditions=[
            build_scope_filter(principal, AuditEvent),
            build_instant_filter(
                AuditEvent.created_at, filters.start_date, filters.end_date, principal.time_zone
            ),
        ],
        sort_keys=(AuditEvent.created_at, AuditEvent.sequence),
        columns={
            "time": ExportColumn(AuditEvent.created_at, ValueType.DATETIME),
            "member": define_lookup(Member.display_name, AuditEvent.member_id),
            "action": ExportColumn(AuditEvent.action),
            "recordType": ExportColumn(AuditEvent.entity),
            "name": ExportColumn(func.coalesce(*names)),
            "before": define_difference(AuditEvent.before, AuditEvent.after),
            "after": define_difference(AuditEvent.after, AuditEvent.before),
            "recordId": ExportColumn(AuditEvent.entity_id),
        },
        max_row_count=MAX_AUDIT_ROW_COUNT,
    )


def define_difference(snapshot: Expression, other_snapshot: Expression) -> ExportColumn:
    """List as "key: value" the non-null values of `snapshot` that differ in `other_snapshot`."""
    fields = func.jsonb_each_text(snapshot).table_valued(column("key"), column("value"))
    key, value = fields.c["key"], fields.c["value"]
    text = func.string_agg(func.concat(key, ": ", value), aggregate_order_by(literal("; "), key))
    other_value = func.jsonb_extract_path_text(other_snapshot, key)
    query = select(text).where(value.is_not(None), value.is_distinct_from(other_value))
    return ExportColumn(query.scalar_subquery())
