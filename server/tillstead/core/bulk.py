"""Writes of many rows to many tables. Each table's rows travel as one JSON parameter, so any row
count takes one statement, compiled and prepared once."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any, NamedTuple

from pydantic_core import to_json
from sqlalchemy import (
    Compiled,
    DateTime,
    Dialect,
    TableValuedAlias,
    Text,
    bindparam,
    cast,
    column,
    func,
    null,
    select,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.orm import Session
from uuid_utils.compat import uuid7

from tillstead.core.clock import get_now
from tillstead.core.models import Base, Record
from tillstead.core.pagination import AnySelect, Expression

Rows = Sequence[Mapping[str, Any]]

CREATION_TIME = bindparam("now", callable_=get_now, type_=DateTime(timezone=True)).label(
    "created_at"
)


class BulkWrite(NamedTuple):
    """`statement` reads `rows`, in their order, from `bind_rows(parameter_name)`."""

    parameter_name: str
    statement: Insert | AnySelect
    rows: Sequence[object]


def bind_rows(parameter_name: str) -> Expression:
    return cast(bindparam(parameter_name, type_=Text), JSON)


def build_row_source(model: type[Base], names: Sequence[str]) -> TableValuedAlias:
    """Return the named columns of `model`, from the parameter that has the name of its table."""
    columns = [column(name, model.__table__.columns[name].type) for name in names]
    rows = func.json_to_recordset(bind_rows(model.__tablename__))
    return rows.table_valued(*columns).render_derived("source_rows", with_types=True)


@cache
def build_insert(model: type[Base], names: tuple[str, ...]) -> Insert:
    rows = select(build_row_source(model, names))
    if "created_at" in model.__table__.columns:
        rows = rows.add_columns(CREATION_TIME)
    # The parameters of column defaults would have equal names in a combined statement.
    return insert(model).from_select(rows.selected_columns.keys(), rows, include_defaults=False)


@cache
def get_column_names(model: type[Base]) -> tuple[str, ...]:
    return tuple(model.__table__.columns.keys())


def get_column_values(record: Base) -> dict[str, Any]:
    """Return the columns of a new `record` that have been assigned."""
    values = vars(record)
    return {name: values[name] for name in get_column_names(type(record)) if name in values}


def build_inserts(model: type[Base], rows: Rows) -> list[BulkWrite]:
    """Insert `rows`, which all have the same keys. Keys that name no column are ignored."""
    if not rows:
        return []
    if issubclass(model, Record) and "id" not in rows[0]:
        rows = [{"id": uuid7(), **row} for row in rows]
    names = tuple(name for name in get_column_names(model) if name in rows[0])
    return [BulkWrite(model.__tablename__, build_insert(model, names), rows)]


@cache
def compile_together(dialect: Dialect, *statements: Insert | AnySelect) -> Compiled:
    # A CTE runs when it is first read, so reading each in turn sets the order of their locks.
    ctes = [
        (item.returning(null()) if isinstance(item, Insert) else item).cte() for item in statements
    ]
    row_counts = [select(func.count()).select_from(cte).scalar_subquery() for cte in ctes]
    return select(*row_counts).compile(dialect=dialect)


def execute_writes(session: Session, *writes: BulkWrite) -> None:
    """Run `writes`, at most one for each table, in their order and as one statement."""
    statements, parameters = [], {}
    for parameter_name, statement, rows in writes:
        if parameter_name in parameters:
            raise ValueError(f"writes repeats parameter_name={parameter_name}")
        if rows:
            statements.append(statement)
            parameters[parameter_name] = to_json(rows).decode()
    if statements:
        connection = session.connection()
        compiled = compile_together(connection.dialect, *statements)
        connection.exec_driver_sql(compiled.string, compiled.construct_params(parameters))
