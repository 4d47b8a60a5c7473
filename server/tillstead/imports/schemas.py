from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json
from uuid_utils.compat import uuid7

from tillstead.core.fields import LongText
from tillstead.core.schemas import RequestModel, ResponseModel


class RowAction(StrEnum):
    """In the order in which a reply lists its rows."""

    ERROR = "error"
    CREATE = "create"
    UPDATE = "update"
    SKIP = "skip"


class SkipReason(StrEnum):
    # The row differs from its stored record, and `updateExisting` is false.
    EXISTING = "existing"
    UNCHANGED = "unchanged"
    # A total, a section title, a row of units or a repeated header.
    NOT_DATA = "not_data"
    ZERO_QUANTITY = "zero_quantity"
    HAS_OPENING_STOCK = "has_opening_stock"


class ImportForm(RequestModel):
    file: UploadFile
    file_name: LongText = Field("", description="Defaults to the name of the `file` part.")
    id: UUID = Field(default_factory=uuid7)
    commit: bool = False
    update_existing: bool = False
    skip_errors: bool = False
    sheet: str | None = None
    header_row: Annotated[int, Field(ge=0)] | None = Field(None, description="0 for no header.")
    mapping: Json[dict[str, str]] | None = Field(None, description="Column letters by field.")
    pos_id: UUID | None = None
    warehouse_id: UUID | None = None


class SheetColumn(ResponseModel):
    letter: str
    heading: str | None
    samples: list[str]


class HeaderCandidate(ResponseModel):
    row_number: int
    text: str


class SheetLayout(ResponseModel):
    sheets: list[str]
    sheet: str
    header_row: int
    header_candidates: list[HeaderCandidate]
    columns: list[SheetColumn]
    fields: list[str]
    required_groups: list[list[str]] = Field(description="Each needs one of its fields mapped.")
    mapping: dict[str, str]


class RowError(ResponseModel):
    field: str
    column: str | None
    value: str | None
    code: str
    message: str
    details: dict[str, Any]


class RowResult(ResponseModel):
    row_number: int
    action: RowAction
    skip_reason: SkipReason | None
    values: dict[str, str] = Field(description="What was read from the row, by field.")
    changed_fields: list[str] = Field(description="What differs from the stored record.")
    errors: list[RowError]


class ImportCounts(ResponseModel):
    create_count: int
    update_count: int
    skip_count: int
    error_count: int


class ImportResponse(SheetLayout, ImportCounts):
    rows: list[RowResult] = Field(description="Errors first. Empty for a repeated commit.")
