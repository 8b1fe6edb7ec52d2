import asyncio
from uuid import UUID

import structlog

from app.database.engine import DATABASE_UNAVAILABLE_ERRORS
from app.repositories.webhook_outbox import read_due_webhook_ids
from app.services.context import ServerContext
from app.services.webhook_attempts import send_next_due_message

logger = structlog.get_logger()


class WebhookDispatcher:
    """Sends each webhook's messages in a task of its own, so a slow endpoint delays no other."""

    def __init__(self, context: ServerContext) -> None:
        self._context = context
        self.tasks_by_webhook: dict[UUID, asyncio.Task[None]] = {}

    async def deliver_webhooks(self) -> None:
        """Start a task for each webhook that has due messages, without waiting for it."""
        async with self._context.session_factory.begin() as session:
            webhook_ids = await read_due_webhook_ids(session, self._context.clock())
        for webhook_id in set(webhook_ids) - self.tasks_by_webhook.keys():
            self.tasks_by_webhook[webhook_id] = asyncio.create_task(self._drain_outbox(webhook_id))

    async def cancel_tasks(self) -> None:
        """An interrupted message is sent again when its lease ends."""
        tasks = list(self.tasks_by_webhook.values())
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    async def _drain_outbox(self, webhook_id: UUID) -> None:
        try:
            while await send_next_due_message(self._context, webhook_id):
                pass
        except DATABASE_UNAVAILABLE_ERRORS as error:
            logger.warning("webhook_delivery_interrupted", cause=type(error).__name__)
        finally:
            del self.tasks_by_webhook[webhook_id]
