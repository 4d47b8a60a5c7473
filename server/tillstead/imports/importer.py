"""What each importable entity declares, and what its functions receive."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from functools import cache, cached_property

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from tillstead.business.models import Business
from tillstead.core.principal import Principal
from tillstead.imports.reading.text import normalize_keyword
from tillstead.imports.rows import ImportRow
from tillstead.imports.schemas import ImportForm


@cache
def get_api_name(field_key: str) -> str:
    return to_camel(field_key)


class FieldType(Enum):
    TEXT = auto()
    # Text that often consists of digits, such as a SKU, a barcode or a phone number.
    IDENTIFIER = auto()
    MONEY = auto()
    QUANTITY = auto()
    DATE = auto()


@dataclass(frozen=True)
class ImportField:
    key: str
    type: FieldType
    # The headings that are proposed for this field, comma-separated, best first.
    headings: str
    # The keywords that the field accepts. Empty if it accepts any value.
    choices: Collection[str] = ()
    # Set for a price or a cost. A heading that states the opposite is not proposed.
    includes_tax: bool | None = None

    @cached_property
    def ranks_by_heading(self) -> dict[str, int]:
        headings = self.headings.split(",")
        return {normalize_keyword(heading): rank for rank, heading in enumerate(headings)}


@dataclass(frozen=True)
class ImportContext:
    session: Session
    principal: Principal
    business: Business
    form: ImportForm


RowsHandler = Callable[[ImportContext, Sequence[ImportRow]], None]


@dataclass(frozen=True, kw_only=True)
class Importer:
    fields: Sequence[ImportField]
    # Each group needs a column for at least one of its field keys.
    required_groups: Sequence[Sequence[str]]
    # A sheet whose name contains one of these is preferred.
    sheet_keywords: Sequence[str]
    # Matches and validates the rows. It only reads from the database.
    plan_rows: RowsHandler
    # Receives the rows to create or update, at least one.
    write_rows: RowsHandler
