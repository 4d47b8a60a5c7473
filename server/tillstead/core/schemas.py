from typing import Any, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tillstead.core.errors import InvalidRequestError

# The default of a PATCH field. The field may be omitted, and accepts null only if its type does.
UNSET: Any = None
IMMUTABLE: Any = Field(None, description="Accepted only with its current value.")


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class DeletionResponse(ResponseModel):
    outcome: Literal["deleted", "deactivated"]


def assign_fields(record: object, body: RequestModel) -> None:
    """Copy the fields that are present in a PATCH `body` to `record`."""
    for name in body.model_fields_set:
        setattr(record, name, getattr(body, name))


def require_unchanged_fields(record: object, body: RequestModel, *names: str) -> None:
    """Let a PATCH `body` repeat the named fields, which are fixed at creation."""
    for name in names:
        if name in body.model_fields_set and getattr(body, name) != getattr(record, name):
            field = to_camel(name)
            message = f"{field} cannot change from {getattr(record, name)}"
            raise InvalidRequestError("validation_error", message, field=field)
