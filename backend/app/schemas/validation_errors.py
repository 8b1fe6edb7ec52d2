"""Converts Pydantic's errors to field codes. The input is never echoed."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError, InvalidFieldsError

PYDANTIC_ERROR_CODES = {
    "missing": FieldErrorCode.REQUIRED,
    "extra_forbidden": FieldErrorCode.UNKNOWN_FIELD,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "string_unicode": FieldErrorCode.INVALID_CHARACTER,
}


def convert_validation_errors(errors: Sequence[ErrorDetails]) -> InvalidFieldsError:
    messages = [
        f"{get_field_name(error)}: {error['msg'].removeprefix('Value error, ')}" for error in errors
    ]
    fields = {get_field_name(error): get_field_code(error) for error in errors}
    return InvalidFieldsError("; ".join(messages), fields=fields)


def get_field_name(error: ErrorDetails) -> str:
    """Return the innermost named part of the error's location, skipping list indexes."""
    return next((part for part in reversed(error["loc"]) if isinstance(part, str)), "body")


def get_field_code(error: ErrorDetails) -> FieldErrorCode:
    cause = error.get("ctx", {}).get("error")
    if isinstance(cause, FieldValueError):
        return cause.code
    return PYDANTIC_ERROR_CODES.get(error["type"], FieldErrorCode.INVALID)
