from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from tillstead.audit.models import AuditEvent
from tillstead.core.bulk import BulkWrite, build_inserts, execute_writes
from tillstead.core.models import Base
from tillstead.core.principal import Principal
from tillstead.core.records import get_entity_name

Snapshot = dict[str, Any]


@dataclass(frozen=True)
class SystemActor:
    """The author of a change that a background job makes."""

    business_id: UUID
    member_id: None = None


Actor = Principal | SystemActor


@cache
def list_audited_columns(model: type[Base]) -> list[tuple[str, str, int | None]]:
    """Return (attribute name, snapshot key, decimal scale) for each audited column."""
    return [
        (column.key, to_camel(column.key), getattr(column.type, "scale", None))
        for column in model.__mapper__.columns
        if column.info.get("is_audited", True) and column.key not in ("business_id", "created_at")
    ]


def build_snapshot(model: type[Base], column_values: Mapping[str, object]) -> Snapshot:
    """Return the audited columns under camelCase keys, with decimals at their column's scale."""
    snapshot = {}
    for name, key, scale in list_audited_columns(model):
        value = column_values.get(name)
        snapshot[key] = f"{value:z.{scale}f}" if isinstance(value, Decimal) else value
    jsonable_snapshot: Snapshot = to_jsonable_python(snapshot)
    return jsonable_snapshot


def take_snapshot(record: Base) -> Snapshot:
    columns = list_audited_columns(type(record))
    return build_snapshot(type(record), {name: getattr(record, name) for name, _, _ in columns})


def write_audit_event(
    session: Session,
    actor: Actor,
    action: str,
    record: Base,
    *,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
) -> None:
    (entity_id,) = record.__mapper__.primary_key_from_instance(record)
    change = AuditedChange(action, entity_id, before, after)
    execute_writes(session, *build_audit_writes(actor, type(record), [change]))


class AuditedChange(NamedTuple):
    action: str
    entity_id: UUID
    before: Snapshot | None
    after: Snapshot | None


def build_audit_writes(
    actor: Actor, model: type[Base], changes: Iterable[AuditedChange]
) -> list[BulkWrite]:
    shared_values = {
        "business_id": actor.business_id,
        "member_id": actor.member_id,
        "entity": get_entity_name(model),
    }
    return build_inserts(AuditEvent, [shared_values | change._asdict() for change in changes])


def audit_creation(session: Session, actor: Actor, record: Base) -> None:
    write_audit_event(session, actor, "create", record, after=take_snapshot(record))


def insert_with_audit(session: Session, actor: Actor, record: Base) -> None:
    session.add(record)
    session.flush()
    audit_creation(session, actor, record)


def delete_with_audit(session: Session, actor: Actor, record: Base, action: str = "delete") -> None:
    write_audit_event(session, actor, action, record, before=take_snapshot(record))
    session.delete(record)
    session.flush()


@contextmanager
def audit_changes(
    session: Session, actor: Actor, record: Base, action: str = "update"
) -> Iterator[None]:
    """Flush the changes that the block makes to `record`, and audit them if there are any."""
    before = take_snapshot(record)
    yield
    session.flush()
    after = take_snapshot(record)
    if after != before:
        write_audit_event(session, actor, action, record, before=before, after=after)
