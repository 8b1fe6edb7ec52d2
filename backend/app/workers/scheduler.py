"""The periodic jobs. Each is idempotent, so every server process runs all of them."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.services.context import ServerContext
from app.workers.delete_expired_rows import delete_expired_rows
from app.workers.expire_orders import expire_orders
from app.workers.reconcile_top_ups import reconcile_top_ups

JOB_INTERVALS_SECONDS = {
    expire_orders: 5,
    reconcile_top_ups: 60,
    delete_expired_rows: 3600,
}


def create_scheduler(context: ServerContext) -> AsyncIOScheduler:
    # By default APScheduler skips a run that starts more than one second late.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in JOB_INTERVALS_SECONDS.items():
        scheduler.add_job(job, "interval", seconds=interval_seconds, args=[context])
    return scheduler
