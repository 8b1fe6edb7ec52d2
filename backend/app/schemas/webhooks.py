from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, ValidationError

from app.core.enums import WebhookEvent, WebhookFailure
from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.core.text import strip_invisible_characters
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.orders import OrderResponse


def normalize_url(text: str) -> str:
    try:
        return str(HttpUrl(strip_invisible_characters(text)))
    except ValidationError as error:
        raise FieldValueError(FieldErrorCode.INVALID_URL, "expected an https:// URL") from error


class WebhookInput(RequestBody):
    url: Annotated[str, Field(max_length=2000), AfterValidator(normalize_url)]
    events: list[WebhookEvent] = Field(min_length=1, max_length=len(WebhookEvent))
    active: bool = Field(default=True, description="Events that occur while false are not sent.")


class WebhookResponse(ResponseBody):
    id: UUID
    url: str
    events: list[WebhookEvent]
    active: bool


class WebhookWithSecret(WebhookResponse):
    secret: str = Field(description="The signing secret. Shown only in this response.")


class AttemptResult(ResponseBody):
    status_code: int | None = None
    failure: WebhookFailure | None = Field(description="Null when the attempt succeeded.")


class WebhookDeliveryResponse(AttemptResult):
    id: UUID
    message_id: UUID = Field(description="The `webhook-id` header.")
    event: WebhookEvent | Literal["webhook.test"]
    order_number: int | None
    attempt: int
    next_attempt_at: datetime | None = Field(description="Set on a message's latest attempt only.")
    at: datetime


class OrderEventPayload(ResponseBody):
    type: WebhookEvent
    timestamp: datetime
    sequence: int = Field(description="Increases with each status change of the business.")
    data: OrderResponse = Field(description="The order at the time of the event.")


class WebhookTestPayload(ResponseBody):
    type: Literal["webhook.test"] = "webhook.test"
    timestamp: datetime
