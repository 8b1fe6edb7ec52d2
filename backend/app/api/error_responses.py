"""Gives every failure the one error shape, at run time and in the OpenAPI file."""

from collections import defaultdict
from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from structlog.contextvars import get_contextvars

from app.core.error_codes import ErrorCode
from app.core.errors import CodedError, DatabaseUnavailableError
from app.database.engine import DATABASE_UNAVAILABLE_ERRORS
from app.schemas.base import ErrorResponse
from app.schemas.validation_errors import convert_validation_errors

HTTP_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}

logger = structlog.get_logger()


def describe_errors(*error_types: type[CodedError]) -> dict[int | str, dict[str, object]]:
    """Build a route's `responses` argument. The OpenAPI document expands `x-codes`."""
    codes_by_status = defaultdict(list)
    for error_type in error_types:
        codes_by_status[error_type.status_code].append(error_type.code)
    return {
        status_code: {"model": ErrorResponse, "x-codes": codes}
        for status_code, codes in codes_by_status.items()
    }


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(), status_code, headers)


def build_coded_response(error: CodedError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=str(error), fields=error.fields, details=error.details
    )
    return build_error_response(error.status_code, body, error.headers)


async def handle_coded_error(_request: Request, error: CodedError) -> JSONResponse:
    return build_coded_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    return build_coded_response(convert_validation_errors(error.errors()))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.MALFORMED_REQUEST)
    body = ErrorResponse(code=code, message=error.detail)
    return build_error_response(error.status_code, body, error.headers)


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("database_unavailable", cause=type(error.__cause__ or error).__name__)
    return build_coded_response(DatabaseUnavailableError("the database is unavailable"))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="unexpected server error")
    # Starlette sends this response outside every middleware.
    headers = {"X-Request-Id": get_contextvars()["request_id"]}
    return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body, headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(CodedError)(handle_coded_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
