import re
from unicodedata import normalize

from sqlalchemy import (
    ColumnElement,
    Computed,
    SQLColumnExpression,
    Text,
    and_,
    func,
    literal_column,
    true,
)

COMBINING_MARKS = r"[\u0300-\u036f]"


def strip_accents(column: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return `column` without accents. As a search column, it lets "cafe" match "Café"."""
    decomposed = func.normalize(column, literal_column("NFD"))
    return func.regexp_replace(decomposed, COMBINING_MARKS, "", "g", type_=Text)


def define_search_text(*column_names: str) -> Computed:
    """Define a stored column that joins the named ones, in lower case and without accents."""
    joined = " || ' ' || ".join(f"coalesce({name}, '')" for name in column_names)
    stripped = f"regexp_replace(normalize({joined}, NFD), '{COMBINING_MARKS}', '', 'g')"
    return Computed(f"lower({stripped})", persisted=True)


def build_search_text_filter(search: str, column: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match the rows whose `define_search_text` column contains every word of `search`."""
    words = re.sub(COMBINING_MARKS, "", normalize("NFD", search)).split()
    escaped_words = [re.sub(r"[\\%_]", r"\\\g<0>", word) for word in words]
    return and_(true(), *(column.like(func.lower(f"%{word}%")) for word in escaped_words))
