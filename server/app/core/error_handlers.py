import logging
import re
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from app.core.errors import ApiError, TooManyAttemptsError, UnauthorizedError
from app.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

SECRET_FIELD_PATTERN = re.compile(
    r"password|token|pin_?hash|last_?4|id_?type|vector|template|(setup|reset|invitation)_?code",
    re.IGNORECASE,
)
MAX_QUOTED_LENGTH = 80
CODES_BY_STATUS = {404: "notFound", 405: "methodNotAllowed", 413: "payloadTooLarge"}
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused; `code` says why"},
    503: {"model": ErrorResponse, "description": "A dependency is unavailable; retry later"},
}


def create_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def describe_validation_error(error: Mapping[str, Any]) -> ErrorResponse:
    """Name the parameter and its value, unless the value is, or may contain, a secret."""
    source, *path = error["loc"]
    field = None if error["type"] == "json_invalid" else ".".join(map(str, path)) or None
    detail = f"{field or source}: {error['msg']}"
    value = error.get("input")
    if field and isinstance(value, str | int | float) and not SECRET_FIELD_PATTERN.search(field):
        detail += f" (got {repr(value)[:MAX_QUOTED_LENGTH]})"
    return ErrorResponse(code="validationFailed", detail=detail, field=field)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        headers = {}
        if isinstance(error, UnauthorizedError):
            headers["WWW-Authenticate"] = "Bearer"
        if isinstance(error, TooManyAttemptsError):
            headers["Retry-After"] = str(error.retry_after_seconds)
        body = ErrorResponse.model_validate(error)
        return create_error_response(error.status_code, body, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        return create_error_response(422, describe_validation_error(error.errors()[0]))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = CODES_BY_STATUS.get(error.status_code, "malformedRequest")
        body = ErrorResponse(code=code, detail=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.error("Database unavailable: %s", str(error).partition("\n")[0])
        body = ErrorResponse(code="serviceUnavailable", detail="The database is unavailable")
        return create_error_response(503, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        body = ErrorResponse(code="internalError", detail="Unexpected error; see the server log")
        return create_error_response(500, body)
