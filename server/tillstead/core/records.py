from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from typing import TypeVar
from uuid import UUID

from psycopg.errors import UniqueViolation
from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tillstead.core.database import acquire_advisory_lock
from tillstead.core.errors import ConflictError, NotFoundError
from tillstead.core.models import Base, Record
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter

RecordT = TypeVar("RecordT", bound=Record)


def get_entity_name(model: type[Base]) -> str:
    return to_snake(model.__name__)


def get_record(
    session: Session,
    principal: Principal,
    model: type[RecordT],
    record_id: UUID,
    *conditions: ColumnElement[bool],
    field: str | None = None,
    for_update: bool = False,
) -> RecordT:
    """Return the record if it is in scope and matches `conditions`; otherwise raise 404."""
    scope_filter = build_scope_filter(principal, model)
    query = select(model).where(model.id == record_id, scope_filter, *conditions)
    if for_update:
        query = query.with_for_update(key_share=True, of=model)
    record = session.scalar(query, execution_options={"populate_existing": for_update})
    if record is None:
        raise NotFoundError(get_entity_name(model), record_id, field)
    return record


@cache
def build_id_query(model: type[Record]) -> Select[UUID]:
    return select(model.id).where(model.id == bindparam("id"))


def find_created_record(
    session: Session,
    principal: Principal,
    model: type[RecordT],
    record_id: UUID,
    *conditions: ColumnElement[bool],
) -> RecordT | None:
    """Return the record that an earlier request created with this client-generated id, if any.

    Concurrent requests with the same `record_id` are serialized, so exactly one gets None.
    """
    acquire_advisory_lock(session, f"create:{record_id}")
    if session.connection().scalar(build_id_query(model), {"id": record_id}) is None:
        return None
    return get_record(session, principal, model, record_id, *conditions, field="id")


@contextmanager
def reject_duplicates(fields_by_constraint: dict[str, str]) -> Iterator[None]:
    """Convert a violation of one of the named unique constraints to a 409 on its request field."""
    try:
        yield
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        field = fields_by_constraint[error.orig.diag.constraint_name or ""]
        raise ConflictError("duplicate_value", f"{field} is already in use", field=field) from error
