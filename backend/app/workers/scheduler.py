"""The periodic jobs. Each is idempotent, so every server process runs all of them."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.services.context import ServerContext
from app.workers.delete_expired_rows import delete_expired_rows
from app.workers.deliver_webhooks import WebhookDispatcher
from app.workers.erase_closed_businesses import erase_closed_businesses
from app.workers.expire_orders import expire_orders
from app.workers.reconcile_top_ups import reconcile_top_ups


@asynccontextmanager
async def run_scheduler(context: ServerContext) -> AsyncIterator[None]:
    dispatcher = WebhookDispatcher(context)
    # By default APScheduler skips a run that starts more than one second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(dispatcher.deliver_webhooks, "interval", seconds=1)
    scheduler.add_job(expire_orders, "interval", [context], seconds=5)
    scheduler.add_job(reconcile_top_ups, "interval", [context], minutes=1)
    scheduler.add_job(erase_closed_businesses, "interval", [context], minutes=1)
    scheduler.add_job(delete_expired_rows, "interval", [context], hours=1)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        await dispatcher.cancel_tasks()
