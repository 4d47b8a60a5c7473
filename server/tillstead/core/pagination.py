from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    Label,
    Row,
    Select,
    SQLColumnExpression,
    tuple_,
)
from sqlalchemy.orm import Session

from tillstead.core.database import apply_report_settings
from tillstead.core.errors import InvalidRequestError
from tillstead.core.fields import LongText, SearchText
from tillstead.core.schemas import RequestModel, ResponseModel

MAX_PAGE_SIZE = 500
CURSOR_VALUE_TYPES: dict[type, Any] = {str: LongText, int: Annotated[int, Field(ge=0, lt=2**63)]}

ItemT = TypeVar("ItemT")
ResponseT = TypeVar("ResponseT", bound=ResponseModel)
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
Expression = SQLColumnExpression[Any]


class PageQuery(RequestModel):
    cursor: LongText | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 50


class SearchQuery(PageQuery):
    search: SearchText = ""


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = TypeAdapter(list[Any]).validate_json(urlsafe_b64decode(cursor))
        return [
            TypeAdapter(CURSOR_VALUE_TYPES.get(value_type, value_type)).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except ValueError as error:
        message = "cursor is not a nextCursor of this list"
        raise InvalidRequestError("invalid_cursor", message, field="cursor") from error


def fetch_page(
    session: Session,
    query: AnySelect,
    page: PageQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    is_descending: bool = False,
) -> tuple[Sequence[AnyRow], str | None]:
    """Return one keyset page of rows and the next cursor.

    `sort_keys` must be non-null and unique together. They are appended to each row's columns.
    """
    labels: list[Label[Any]] = [
        key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)
    ]
    if page.cursor:
        values = tuple(decode_cursor(page.cursor, [label.type.python_type for label in labels]))
        position = tuple_(*sort_keys)
        query = query.where(position < values if is_descending else position > values)
    ordering = [key.desc() if is_descending else key.asc() for key in sort_keys]
    query = query.add_columns(*labels).order_by(*ordering).limit(page.limit + 1)
    apply_report_settings(session)
    rows = session.execute(query).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[: page.limit], encode_cursor(rows[page.limit - 1][-len(labels) :])


def fetch_record_page(
    session: Session,
    query: AnySelect,
    page: PageQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    schema: type[ResponseT],
    *,
    is_descending: bool = False,
) -> Page[ResponseT]:
    """Return one page of a `query` that selects one model, with each record as `schema`."""
    rows, next_cursor = fetch_page(session, query, page, sort_keys, is_descending=is_descending)
    return Page(items=[schema.model_validate(row[0]) for row in rows], next_cursor=next_cursor)
