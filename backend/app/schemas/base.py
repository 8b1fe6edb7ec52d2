"""The base classes of request and response bodies, and the shapes that all routes share."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field

from app.core.error_codes import ErrorCode, FieldErrorCode

ItemT = TypeVar("ItemT")


class RequestBody(BaseModel):
    # A misspelled optional field, such as `cod` for `cod_kwd`, is refused instead of dropped.
    model_config = ConfigDict(extra="forbid")


class ResponseBody(BaseModel):
    model_config = ConfigDict(
        from_attributes=True,
        # Also where OpenAPI counts the model as input, as in a webhook's payload.
        json_schema_mode_override="serialization",
        json_schema_serialization_defaults_required=True,
    )


class Page(ResponseBody, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = Field(
        default=None, description="Pass as `cursor` for the next page. Null on the last page."
    )


class ErrorResponse(ResponseBody):
    code: ErrorCode
    message: str = Field(description="For programmers. The wording may change.")
    fields: dict[str, FieldErrorCode] = Field(
        default={}, description="The cause for each rejected field."
    )
    details: dict[str, str] = Field(
        default={},
        description="Values to recover with, such as `existing_id` or `expected_status`.",
    )
