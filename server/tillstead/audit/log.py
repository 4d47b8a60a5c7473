from collections.abc import Iterable, Iterator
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
from tillstead.core.bulk import insert_rows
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


def take_snapshot(record: Base) -> Snapshot:
    """Return the audited columns of `record` as JSON values under camelCase keys."""
    values = {}
    for attribute, key, scale in list_audited_columns(type(record)):
        value = getattr(record, attribute)
        values[key] = f"{value:z.{scale}f}" if isinstance(value, Decimal) else value
    snapshot: Snapshot = to_jsonable_python(values)
    return snapshot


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
    write_audit_events(session, actor, type(record), [change])


class AuditedChange(NamedTuple):
    action: str
    entity_id: UUID
    before: Snapshot | None
    after: Snapshot | None


def write_audit_events(
    session: Session, actor: Actor, model: type[Base], changes: Iterable[AuditedChange]
) -> None:
    """Audit the changes to many records of `model` in one statement."""
    shared_values = {
        "business_id": actor.business_id,
        "member_id": actor.member_id,
        "entity": get_entity_name(model),
    }
    insert_rows(session, AuditEvent, [shared_values | change._asdict() for change in changes])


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
