from datetime import timedelta

import structlog

from app.core.errors import PaymentsUnavailableError
from app.repositories.top_ups import read_unpaid_top_ups
from app.services.context import ServerContext
from app.services.top_ups import settle_top_up

LATE_SUCCESS_WINDOW = timedelta(hours=24)

logger = structlog.get_logger()


async def reconcile_top_ups(context: ServerContext) -> None:
    """Settle the top-ups whose callback was lost: all pending ones, and recently failed ones."""
    async with context.session_factory.begin() as session:
        top_ups = await read_unpaid_top_ups(session, context.clock() - LATE_SUCCESS_WINDOW)
    for top_up in top_ups:
        try:
            await settle_top_up(context, top_up)
        except PaymentsUnavailableError as error:
            logger.warning("top_up_not_reconciled", top_up_id=str(top_up.id), cause=str(error))
