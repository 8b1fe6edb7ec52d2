"""Queues webhook messages in the transaction of the status change that they report."""

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import WebhookEvent
from app.models.events import StatusEvent
from app.models.orders import Order
from app.models.webhooks import WebhookMessage
from app.repositories.webhooks import read_subscriber_ids
from app.schemas.webhooks import OrderEventPayload


async def enqueue_order_event(session: AsyncSession, order: Order, event: StatusEvent) -> None:
    event_type = WebhookEvent(f"order.{event.status}")
    webhook_ids = await read_subscriber_ids(session, order.business_id, event_type)
    if not webhook_ids:
        return
    payload = OrderEventPayload(
        type=event_type, timestamp=event.at, sequence=event.sequence, data=order
    ).model_dump_json()
    session.add_all(
        WebhookMessage(
            business_id=order.business_id,
            webhook_id=webhook_id,
            event=event_type.value,
            order_number=order.number,
            payload=payload,
            next_attempt_at=event.at,
            created_at=event.at,
        )
        for webhook_id in webhook_ids
    )
