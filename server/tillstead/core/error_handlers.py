import logging
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import QueryCanceled
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tillstead.core.errors import AppError
from tillstead.core.schemas import ResponseModel

MAX_REPORTED_ERROR_COUNT = 50

logger = logging.getLogger(__name__)


class ErrorResponse(ResponseModel):
    code: str
    message: str
    details: dict[str, Any]


def build_error_response(
    status_code: int, code: str, message: str, details: dict[str, Any] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, details=details or {})
    return JSONResponse(body.model_dump(mode="json"), status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(_: Request, error: AppError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.details)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The input values are omitted because they can contain a password.
        errors = [
            {"field": ".".join(map(str, item["loc"][1:])), "message": item["msg"]}
            for item in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        ]
        field = errors[0]["field"]
        message = f"{field or 'request'}: {errors[0]['message']}"
        details = {"field": field, "errors": errors}
        return build_error_response(422, "validation_error", message, details)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.warning("database operation failed: %s", type(error.orig).__name__)
        if isinstance(error.orig, QueryCanceled):
            return build_error_response(503, "statement_timeout", "the database query timed out")
        return build_error_response(503, "database_unavailable", "the database is unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        return build_error_response(500, "server_error", "an unexpected error occurred")
