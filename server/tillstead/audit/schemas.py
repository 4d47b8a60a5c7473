from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from tillstead.core.date_ranges import DateRangeQuery
from tillstead.core.fields import ShortText
from tillstead.core.pagination import PageQuery
from tillstead.core.schemas import ResponseModel


class AuditQuery(PageQuery, DateRangeQuery):
    member_id: UUID | None = None
    entity: ShortText | None = None
    entity_id: UUID | None = None


class AuditEventResponse(ResponseModel):
    id: UUID
    created_at: datetime
    member_id: UUID | None = Field(description="Null when a background job made the change.")
    action: str
    entity: str
    entity_id: UUID
    before: dict[str, Any] | None
    after: dict[str, Any] | None
    names: dict[str, str] = Field(
        default_factory=dict,
        description="The current name of each record that the event refers to, by id.",
    )
