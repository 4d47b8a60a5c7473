from typing import Any, Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# The default of a PATCH field. The field may be omitted, and accepts null only if its type does.
UNSET: Any = None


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
