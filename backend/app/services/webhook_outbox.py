"""Queues webhook messages in the transaction of the status change that they report."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.models.webhooks import WebhookMessage
from app.repositories.order_transitions import SavedTransition, StatusChange
from app.schemas.orders import OrderResponse
from app.schemas.webhooks import OrderEventPayload


def enqueue_order_event(
    session: AsyncSession, business_id: UUID, change: StatusChange, transition: SavedTransition
) -> None:
    if not transition.subscribed_webhook_ids:
        return
    order = OrderResponse.model_validate_json(transition.order_json)
    payload = OrderEventPayload(
        type=change.webhook_event,
        timestamp=change.at,
        sequence=transition.sequence,
        data=order,
    ).model_dump_json()
    session.add_all(
        WebhookMessage(
            business_id=business_id,
            webhook_id=webhook_id,
            event=change.webhook_event.value,
            order_number=order.number,
            payload=payload,
            next_attempt_at=change.at,
            created_at=change.at,
        )
        for webhook_id in transition.subscribed_webhook_ids
    )
