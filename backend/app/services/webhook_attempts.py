"""One attempt at a message: lease it, send it outside any transaction, and log the result."""

from datetime import datetime, timedelta
from uuid import UUID

from cryptography.fernet import InvalidToken

from app.core.enums import WebhookFailure
from app.core.errors import DeliveryInProgressError, RecordNotFoundError
from app.core.webhook_secrets import build_signature_headers, decrypt_secret
from app.models.webhooks import Webhook, WebhookDelivery, WebhookMessage
from app.repositories.businesses import lock_business
from app.repositories.webhook_outbox import lock_message, lock_next_due_message
from app.repositories.webhooks import read_webhook
from app.schemas.webhooks import AttemptResult, WebhookTestPayload
from app.services.context import ServerContext

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=30))
# Longer than an attempt can take. If a process dies, another sends the message after this.
LEASE_DURATION = timedelta(seconds=30)


async def send_next_due_message(context: ServerContext, webhook_id: UUID) -> bool:
    """Return False if the webhook has no message that is due and unleased."""
    now = context.clock()
    async with context.session_factory.begin() as session:
        message = await lock_next_due_message(session, webhook_id, now)
        if message is None:
            return False
        message.leased_until = now + LEASE_DURATION
        webhook = await read_webhook(session, message.business_id, webhook_id)
    await send_leased_message(context, webhook, message)
    return True


async def send_test_message(
    context: ServerContext, business_id: UUID, webhook_id: UUID
) -> AttemptResult:
    now = context.clock()
    payload = WebhookTestPayload(timestamp=now)
    message = WebhookMessage(
        business_id=business_id,
        webhook_id=webhook_id,
        event=payload.type,
        payload=payload.model_dump_json(),
        leased_until=now + LEASE_DURATION,
        created_at=now,
    )
    async with context.session_factory.begin() as session:
        await lock_business(session, business_id)
        webhook = await read_webhook(session, business_id, webhook_id)
        session.add(message)
    return await send_leased_message(context, webhook, message)


async def resend_message(
    context: ServerContext, business_id: UUID, webhook_id: UUID, message_id: UUID
) -> AttemptResult:
    now = context.clock()
    async with context.session_factory.begin() as session:
        webhook = await read_webhook(session, business_id, webhook_id)
        message = await lock_message(session, webhook.id, message_id)
        if message is None:
            raise RecordNotFoundError(f"message_id={message_id} does not exist")
        if message.leased_until and message.leased_until > now:
            raise DeliveryInProgressError(f"message_id={message_id} is being sent")
        message.leased_until = now + LEASE_DURATION
    return await send_leased_message(context, webhook, message)


async def send_leased_message(
    context: ServerContext, webhook: Webhook, leased_message: WebhookMessage
) -> AttemptResult:
    result = await post_signed_payload(context, webhook, leased_message)
    async with context.session_factory.begin() as session:
        message = await lock_message(session, webhook.id, leased_message.id)
        # Meanwhile the webhook may have been deleted, or the lease may have passed to another.
        if message and message.leased_until == leased_message.leased_until:
            session.add(record_attempt(message, result, context.clock()))
    return result


async def post_signed_payload(
    context: ServerContext, webhook: Webhook, message: WebhookMessage
) -> AttemptResult:
    try:
        secret = decrypt_secret(context.settings, webhook.encrypted_secret)
    # ENCRYPTION_KEY has changed.
    except InvalidToken:
        return AttemptResult(failure=WebhookFailure.SECRET_UNREADABLE)
    headers = build_signature_headers(secret, message.id, message.payload, context.clock())
    return await context.webhook_sender.send_payload(webhook.url, headers, message.payload)


def record_attempt(
    message: WebhookMessage, result: AttemptResult, now: datetime
) -> WebhookDelivery:
    message.leased_until = None
    message.attempt_count += 1
    if result.failure is None:
        message.next_attempt_at = None
    elif message.next_attempt_at and message.next_attempt_at <= now:
        schedule_retry(message, now)
    return WebhookDelivery(
        webhook_id=message.webhook_id,
        message_id=message.id,
        attempt=message.attempt_count,
        status_code=result.status_code,
        failure=result.failure,
        at=now,
    )


def schedule_retry(message: WebhookMessage, now: datetime) -> None:
    if message.retry_count == len(RETRY_DELAYS):
        message.next_attempt_at = None
        return
    message.next_attempt_at = now + RETRY_DELAYS[message.retry_count]
    message.retry_count += 1
