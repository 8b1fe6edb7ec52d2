"""The owner's writes to webhooks."""

from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import WebhookLimitError
from app.core.webhook_secrets import encrypt_secret, generate_webhook_secret
from app.models.webhooks import Webhook
from app.repositories.businesses import lock_business
from app.repositories.webhooks import read_webhook, read_webhooks
from app.schemas.webhooks import WebhookInput, WebhookResponse, WebhookWithSecret
from app.services.context import ServerContext

MAX_WEBHOOK_COUNT = 10


async def add_webhook(
    context: ServerContext, session: AsyncSession, business_id: UUID, body: WebhookInput
) -> WebhookWithSecret:
    context.webhook_sender.check_url(body.url)
    await lock_business(session, business_id)
    if len(await read_webhooks(session, business_id)) >= MAX_WEBHOOK_COUNT:
        raise WebhookLimitError(f"a business can have at most {MAX_WEBHOOK_COUNT} webhooks")
    webhook = Webhook(
        **body.model_dump(mode="json"),
        id=uuid4(),
        business_id=business_id,
        created_at=context.clock(),
    )
    session.add(webhook)
    return assign_new_secret(context, webhook)


async def edit_webhook(
    context: ServerContext,
    session: AsyncSession,
    business_id: UUID,
    webhook_id: UUID,
    body: WebhookInput,
) -> Webhook:
    context.webhook_sender.check_url(body.url)
    webhook = await lock_webhook(session, business_id, webhook_id)
    webhook.assign_columns(body.model_dump(mode="json"))
    return webhook


async def lock_webhook(session: AsyncSession, business_id: UUID, webhook_id: UUID) -> Webhook:
    """Lock the business, so that no status change queues a message for a deleted webhook."""
    await lock_business(session, business_id)
    return await read_webhook(session, business_id, webhook_id)


def assign_new_secret(context: ServerContext, webhook: Webhook) -> WebhookWithSecret:
    secret = generate_webhook_secret()
    webhook.encrypted_secret = encrypt_secret(context.settings, secret)
    return WebhookWithSecret(**WebhookResponse.model_validate(webhook).model_dump(), secret=secret)
