"""The queue of webhook messages, across businesses."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.webhooks import Webhook, WebhookMessage


def select_due_messages(now: datetime) -> Select[WebhookMessage]:
    return (
        select(WebhookMessage)
        .join(Webhook)
        .where(
            Webhook.active,
            WebhookMessage.next_attempt_at <= now,
            or_(WebhookMessage.leased_until.is_(None), WebhookMessage.leased_until <= now),
        )
    )


async def read_due_webhook_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    statement = select_due_messages(now).with_only_columns(WebhookMessage.webhook_id).distinct()
    return (await session.scalars(statement)).all()


async def lock_next_due_message(
    session: AsyncSession, webhook_id: UUID, now: datetime
) -> WebhookMessage | None:
    return await session.scalar(
        select_due_messages(now)
        .where(WebhookMessage.webhook_id == webhook_id)
        .order_by(WebhookMessage.next_attempt_at)
        .limit(1)
        .with_for_update(of=WebhookMessage, skip_locked=True)
    )


async def lock_message(
    session: AsyncSession, webhook_id: UUID, message_id: UUID
) -> WebhookMessage | None:
    statement = select(WebhookMessage).filter_by(webhook_id=webhook_id, id=message_id)
    return await session.scalar(statement.with_for_update())


async def delete_old_messages(session: AsyncSession, created_before: datetime) -> None:
    await session.execute(delete(WebhookMessage).where(WebhookMessage.created_at < created_before))
