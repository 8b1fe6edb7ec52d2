from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import Context, DetachedOwnerCaller, OwnerCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import DeliveryInProgressError, RecordNotFoundError, WebhookLimitError
from app.repositories.webhooks import read_delivery_page, read_webhooks
from app.schemas.base import Page
from app.schemas.pagination import CursorQuery
from app.schemas.webhooks import (
    AttemptResult,
    WebhookDeliveryResponse,
    WebhookInput,
    WebhookResponse,
    WebhookWithSecret,
)
from app.services.webhook_attempts import resend_message, send_test_message
from app.services.webhooks import add_webhook, assign_new_secret, edit_webhook, lock_webhook

NOT_FOUND = describe_errors(RecordNotFoundError)

router = APIRouter(prefix="/webhooks")


@router.get("")
async def list_webhooks(session: Transaction, owner: OwnerCaller) -> Page[WebhookResponse]:
    return Page[WebhookResponse](items=await read_webhooks(session, owner.business_id))


@router.post("", status_code=201, responses=describe_errors(WebhookLimitError))
async def create_webhook(
    context: Context, session: Transaction, owner: OwnerCaller, body: WebhookInput
) -> WebhookWithSecret:
    return await add_webhook(context, session, owner.business_id, body)


@router.put("/{webhook_id}", responses=NOT_FOUND)
async def update_webhook(
    context: Context, session: Transaction, owner: OwnerCaller, webhook_id: UUID, body: WebhookInput
) -> WebhookResponse:
    webhook = await edit_webhook(context, session, owner.business_id, webhook_id, body)
    return WebhookResponse.model_validate(webhook)


@router.delete("/{webhook_id}", status_code=204, responses=NOT_FOUND)
async def delete_webhook(session: Transaction, owner: OwnerCaller, webhook_id: UUID) -> None:
    await session.delete(await lock_webhook(session, owner.business_id, webhook_id))


@router.post("/{webhook_id}/secret", responses=NOT_FOUND)
async def rotate_webhook_secret(
    context: Context, session: Transaction, owner: OwnerCaller, webhook_id: UUID
) -> WebhookWithSecret:
    """Every later attempt, retries included, is signed with the new secret."""
    return assign_new_secret(context, await lock_webhook(session, owner.business_id, webhook_id))


@router.post("/{webhook_id}/test", responses=NOT_FOUND)
async def send_webhook_test(
    context: Context, owner: DetachedOwnerCaller, webhook_id: UUID
) -> AttemptResult:
    """Sends one `webhook.test` event now. It is not retried."""
    return await send_test_message(context, owner.business_id, webhook_id)


@router.get("/{webhook_id}/deliveries", responses=NOT_FOUND)
async def list_webhook_deliveries(
    session: Transaction,
    owner: OwnerCaller,
    webhook_id: UUID,
    query: Annotated[CursorQuery, Query()],
) -> Page[WebhookDeliveryResponse]:
    """Lists the attempts of the last 30 days, newest first."""
    return await read_delivery_page(session, owner.business_id, webhook_id, query)


@router.post(
    "/{webhook_id}/messages/{message_id}/resend",
    responses=describe_errors(RecordNotFoundError, DeliveryInProgressError),
)
async def resend_webhook_message(
    context: Context, owner: DetachedOwnerCaller, webhook_id: UUID, message_id: UUID
) -> AttemptResult:
    """Makes one more attempt now, with the same id and payload."""
    return await resend_message(context, owner.business_id, webhook_id, message_id)
