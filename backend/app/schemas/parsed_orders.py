from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.fields import Kwd

MAX_MESSAGE_LENGTH = 5000


def reject_nul(text: str) -> str:
    """NUL indicates binary clipboard content. The parser removes other control characters."""
    if "\x00" in text:
        raise FieldValueError(FieldErrorCode.INVALID_CHARACTER, "contains a NUL character")
    return text


class OrderMessageInput(RequestBody):
    message_text: Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH), AfterValidator(reject_nul)]


class ParsedOrder(ResponseBody):
    """Fields of a new order, for review. A field that was not found is null."""

    customer_id: UUID | None = Field(
        default=None, description="The saved customer who has `customer_phone`."
    )
    customer_name: str | None
    customer_phone: str | None
    area: str | None
    block: str | None
    street: str | None
    avenue: str | None
    building: str | None
    floor: str | None
    apartment: str | None
    notes: str | None = Field(
        description="The text that was not parsed. It can exceed the limit of an order's `notes`."
    )
    cod_kwd: Kwd | None
    drop_lat: float | None
    drop_lng: float | None
