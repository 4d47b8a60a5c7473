"""Statements over many rows. The rows travel as one JSON parameter, so any row count takes one
statement, compiled and prepared once."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import uuid4

from pydantic_core import to_json
from sqlalchemy import Executable, TableValuedAlias, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.orm import Session

from tillstead.core.models import Base, Record

Rows = Sequence[Mapping[str, Any]]


def build_row_source(model: type[Base], names: Sequence[str]) -> TableValuedAlias:
    """Return a table over the rows of `execute_with_rows`, with the named columns of `model`."""
    columns = [column(name, model.__table__.columns[name].type) for name in names]
    rows = func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
    return rows.table_valued(*columns).render_derived("source_rows", with_types=True)


@cache
def build_insert(model: type[Base], names: tuple[str, ...]) -> Insert:
    return insert(model).from_select(names, select(build_row_source(model, names)))


def execute_with_rows(session: Session, statement: Executable, rows: Rows) -> None:
    """Run a statement that reads a `build_row_source` table. It takes `rows` in their order."""
    if rows:
        session.connection().execute(statement, {"rows": to_json(rows).decode()})


def insert_rows(session: Session, model: type[Base], rows: Rows) -> None:
    """Insert `rows`, which all have the same keys. Keys that name no column are ignored."""
    if not rows:
        return
    if issubclass(model, Record):
        # The column default would be evaluated once for the whole statement.
        rows = [{"id": uuid4(), **row} for row in rows]
    names = tuple(name for name in rows[0] if name in model.__table__.columns)
    execute_with_rows(session, build_insert(model, names), rows)
