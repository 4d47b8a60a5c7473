import re
from typing import Any
from unicodedata import normalize

from sqlalchemy import (
    ColumnElement,
    Computed,
    Index,
    SQLColumnExpression,
    Text,
    and_,
    func,
    literal_column,
    or_,
    true,
)

COMBINING_MARKS = r"[\u0300-\u036f]"


def build_search_filter(search: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Match rows in which every word of `search` occurs, as literal text, in one of `columns`."""
    word_filters = [
        or_(*(column.icontains(word, autoescape=True) for column in columns))
        for word in search.split()
    ]
    return and_(true(), *word_filters)


def strip_accents(column: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return `column` without accents. As a search column, it lets "cafe" match "Café"."""
    decomposed = func.normalize(column, literal_column("NFD"))
    return func.regexp_replace(decomposed, COMBINING_MARKS, "", "g", type_=Text)


def define_search_text(*column_names: str) -> Computed:
    """Define a stored column that joins the named ones, in lower case and without accents."""
    joined = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    stripped = f"regexp_replace(normalize({joined}, NFD), '{COMBINING_MARKS}', '', 'g')"
    return Computed(f"lower({stripped})", persisted=True)


def define_trigram_index(column_name: str) -> Index:
    """Define an index for LIKE '%text%'. It needs the pg_trgm extension."""
    return Index(
        None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"}
    )


def build_search_text_filter(search: str, column: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match the rows whose `define_search_text` column contains every word of `search`."""
    words = re.sub(COMBINING_MARKS, "", normalize("NFD", search)).split()
    escaped_words = [re.sub(r"[\\%_]", r"\\\g<0>", word) for word in words]
    return and_(true(), *(column.like(func.lower(f"%{word}%")) for word in escaped_words))


def build_name_key(name: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return the case-insensitive sort key that the name indexes serve."""
    return func.lower(name, type_=Text)
