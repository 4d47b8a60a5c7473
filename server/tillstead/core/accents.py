from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, literal_column

COMBINING_MARKS = r"[\u0300-\u036f]"


def strip_accents(column: SQLColumnExpression[str]) -> ColumnElement[str]:
    """Return `column` without accents. As a search column, it lets "cafe" match "Café"."""
    decomposed = func.normalize(column, literal_column("NFD"))
    return func.regexp_replace(decomposed, COMBINING_MARKS, "", "g", type_=Text)
