from datetime import timedelta

from app.repositories.accounts import delete_expired_sign_ins
from app.repositories.rate_limits import delete_expired_counters
from app.repositories.webhook_outbox import delete_old_messages
from app.services.context import ServerContext

WEBHOOK_LOG_RETENTION = timedelta(days=30)


async def delete_expired_rows(context: ServerContext) -> None:
    now = context.clock()
    async with context.session_factory.begin() as session:
        await delete_expired_sign_ins(session, now)
        await delete_expired_counters(session, now)
        await delete_old_messages(session, now - WEBHOOK_LOG_RETENTION)
