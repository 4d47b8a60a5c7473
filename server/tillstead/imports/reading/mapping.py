"""Proposes a column for each field from the headings of a row."""

import re
from collections.abc import Sequence
from functools import lru_cache

from tillstead.imports.importer import ImportField
from tillstead.imports.reading.text import normalize_keyword
from tillstead.imports.reading.workbook import SheetRow

MAX_HEADING_LENGTH = 100
TAX_QUALIFIER = re.compile(r"\b(?:(?P<inclusive>inc)|exc?)(?:l|luding|lusive)?\b", re.IGNORECASE)
# What a heading adds to its field's name: "Price (EUR)", "Price USD", "Price excl. VAT", and the
# store name after Square's stock headings.
HEADING_QUALIFIER = re.compile(
    r"\(.*?\)|\[.*?]"
    r"|\b(usd|eur|gbp|cad|aud|inr)\b"
    rf"|{TAX_QUALIFIER.pattern}.*"
    r"|(?<=current quantity).*|(?<=stock alert count).*",
    re.IGNORECASE,
)


@lru_cache(maxsize=1024)
def list_heading_keywords(heading: str) -> tuple[str, str]:
    return normalize_keyword(heading), normalize_keyword(HEADING_QUALIFIER.sub("", heading))


def find_heading_rank(field: ImportField, heading: str) -> tuple[int, int] | None:
    """Return how well `heading` names `field`, lowest best, or None if it does not."""
    for keyword_index, keyword in enumerate(list_heading_keywords(heading[:MAX_HEADING_LENGTH])):
        if keyword in field.ranks_by_heading:
            return field.ranks_by_heading[keyword], keyword_index
    return None


def propose_mapping(
    fields: Sequence[ImportField], header: SheetRow, sample_rows: Sequence[SheetRow] = ()
) -> dict[str, int]:
    """Return column numbers by field key. Earlier fields choose first, and share no column."""
    mapping: dict[str, int] = {}
    for field in fields:
        candidates = []
        for column_number, cell in header.cells.items():
            rank = find_heading_rank(field, cell.text)
            if (
                rank is None
                or column_number in mapping.values()
                or has_tax_conflict(field, cell.text)
            ):
                continue
            samples = list_samples(sample_rows, column_number)
            if rank == (0, 0) or can_hold_field(field, samples):
                # Exports often have several columns for one field and fill only one of them.
                candidates.append((not samples and rank != (0, 0), rank, column_number))
        if candidates:
            mapping[field.key] = min(candidates)[-1]
    return mapping


def list_samples(rows: Sequence[SheetRow], column_number: int) -> list[str]:
    """Return the distinct texts of a column, in row order."""
    texts = (row.cells[column_number].text for row in rows if column_number in row.cells)
    return list(dict.fromkeys(texts))


def has_tax_conflict(field: ImportField, heading: str) -> bool:
    qualifier = TAX_QUALIFIER.search(heading)
    if qualifier is None or field.includes_tax is None:
        return False
    return bool(qualifier["inclusive"]) != field.includes_tax


def can_hold_field(field: ImportField, samples: Sequence[str]) -> bool:
    """Distinguish a "Type" column of goods and services from one of shirts and shoes."""
    if not field.choices or not samples:
        return True
    return any(normalize_keyword(sample) in field.choices for sample in samples)
