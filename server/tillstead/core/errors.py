from typing import Any

from pydantic.alias_generators import to_camel


class AppError(Exception):
    """A refusal that the API returns as `{code, message, details}`.

    Keyword arguments become `details`. `field` is the path of the request field at fault, such
    as "lines.2.quantity"; the app shows the message beside that field.
    """

    status_code = 400

    def __init__(self, code: str, message: str, /, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details: dict[str, Any] = {to_camel(name): value for name, value in details.items()}


class UnauthorizedError(AppError):
    status_code = 401


class ForbiddenError(AppError):
    status_code = 403

    def __init__(self, message: str) -> None:
        super().__init__("forbidden", message)


class NotFoundError(AppError):
    """The record does not exist, or is outside the principal's business or scope."""

    status_code = 404

    def __init__(self, entity: str, entity_id: object, field: str | None = None) -> None:
        message = f"{entity} with id={entity_id} was not found"
        super().__init__("not_found", message, entity=entity, field=field)


class ConflictError(AppError):
    """The current state refuses a valid request."""

    status_code = 409


class InactiveRecordError(ConflictError):
    def __init__(self, entity: str, name: str, field: str | None = None) -> None:
        message = f"{entity} with name={name!r} is inactive"
        super().__init__("inactive_record", message, entity=entity, name=name, field=field)


class InvalidRequestError(AppError):
    status_code = 422


class MissingFieldError(InvalidRequestError):
    def __init__(self, field: str) -> None:
        super().__init__("field_required", f"{field} is required", field=field)
