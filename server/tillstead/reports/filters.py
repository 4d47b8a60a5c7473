from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tillstead.core.fields import DateInput
from tillstead.core.pagination import MAX_PAGE_SIZE, PageQuery
from tillstead.core.schemas import RequestModel


class RangeQuery(RequestModel):
    """The filter of every dashboard, report and export. Both dates are inclusive."""

    start_date: Annotated[DateInput, Field(alias="from")]
    end_date: Annotated[DateInput, Field(alias="to")]
    pos_id: UUID | None = None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.start_date > self.end_date:
            raise ValueError(f"from {self.start_date} is after to {self.end_date}")
        return self


class TableQuery(RangeQuery, PageQuery):
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE
