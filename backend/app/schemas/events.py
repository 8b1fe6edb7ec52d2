from typing import Annotated

from pydantic import Field

from app.schemas.base import RequestBody, ResponseBody
from app.schemas.fields import Kwd
from app.schemas.orders import OrderListItem, PositionResponse, TimelineEntry

# The largest integer that a JavaScript client represents exactly.
MAX_SEQUENCE = 2**53 - 1

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class OrderEvent(TimelineEntry):
    order: OrderListItem = Field(description="The order as it is now, possibly past `status`.")


class EventBatch(ResponseBody):
    """The polling response, and every message of the WebSocket stream."""

    items: list[OrderEvent]
    latest_sequence: int = Field(description="More events follow if the last item is below it.")
    positions: list[PositionResponse]
    balance_kwd: Kwd = Field(description="Reveals a top-up or refund, which has no event.")


class StreamSubscription(RequestBody):
    """The client's first WebSocket message."""

    access_token: str = Field(max_length=1000)
    after_sequence: SequenceNumber | None = None
