"""A business's webhooks and their delivery logs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.models.webhooks import Webhook, WebhookDelivery, WebhookMessage
from app.repositories.time_pages import read_time_page
from app.schemas.base import Page
from app.schemas.pagination import CursorQuery
from app.schemas.webhooks import WebhookDeliveryResponse

IS_LATEST_ATTEMPT = WebhookDelivery.attempt == WebhookMessage.attempt_count
SELECT_DELIVERIES = select(
    WebhookDelivery.__table__,
    WebhookMessage.event,
    WebhookMessage.order_number,
    case((IS_LATEST_ATTEMPT, WebhookMessage.next_attempt_at)).label("next_attempt_at"),
).join_from(WebhookDelivery, WebhookMessage)


async def read_webhooks(session: AsyncSession, business_id: UUID) -> Sequence[Webhook]:
    statement = select(Webhook).filter_by(business_id=business_id).order_by(Webhook.created_at)
    return (await session.scalars(statement)).all()


async def read_webhook(session: AsyncSession, business_id: UUID, webhook_id: UUID) -> Webhook:
    statement = select(Webhook).filter_by(business_id=business_id, id=webhook_id)
    webhook = await session.scalar(statement)
    if webhook is None:
        raise RecordNotFoundError(f"webhook_id={webhook_id} does not exist")
    return webhook


async def read_delivery_page(
    session: AsyncSession, business_id: UUID, webhook_id: UUID, query: CursorQuery
) -> Page[WebhookDeliveryResponse]:
    webhook = await read_webhook(session, business_id, webhook_id)
    statement = SELECT_DELIVERIES.where(WebhookDelivery.webhook_id == webhook.id)
    sort_columns = (WebhookDelivery.at, WebhookDelivery.id)
    page = await read_time_page(session, statement, sort_columns, query, is_descending=True)
    return Page[WebhookDeliveryResponse].model_validate(page)
