"""Reads a business's events after a cursor, for polling and for the socket alike."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import suppress
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.repositories.events import read_empty_batch, read_event_range
from app.schemas.events import EventBatch, StreamSubscription
from app.schemas.orders import PositionResponse
from app.services.callers import authenticate_member
from app.services.context import ServerContext

MAX_BATCH_SIZE = 100
HEARTBEAT_INTERVAL_SECONDS = 20


async def read_event_batch(
    session: AsyncSession, business_id: UUID, after_sequence: int | None
) -> EventBatch:
    """With after_sequence=None, return no events, only the sequence to continue from."""
    batch = await read_empty_batch(session, business_id)
    if after_sequence is not None and after_sequence < batch.latest_sequence:
        last_sequence = min(batch.latest_sequence, after_sequence + MAX_BATCH_SIZE)
        batch.items = await read_event_range(
            session, business_id, after_sequence + 1, last_sequence
        )
    return batch


async def stream_event_batches(
    context: ServerContext, subscription: StreamSubscription
) -> AsyncGenerator[EventBatch]:
    """Yield a batch at once, after each change, and as a heartbeat.

    Each batch checks the token again, so a revoked member's stream ends with an error. A batch
    holds only the positions that changed. No database connection is held between batches.
    """
    async with context.autocommit_session_factory.begin() as session:
        member = await authenticate_member(context, session, subscription.access_token)
    cursor = subscription.after_sequence
    previous_positions: list[PositionResponse] = []

    with context.change_listener.subscribe_to_business(member.business_id) as change_signal:
        while True:
            change_signal.clear()
            async with context.autocommit_session_factory.begin() as session:
                await authenticate_member(context, session, subscription.access_token)
                batch = await read_event_batch(session, member.business_id, cursor)
            changed_positions = [item for item in batch.positions if item not in previous_positions]
            previous_positions = batch.positions
            yield batch.model_copy(update={"positions": changed_positions})

            cursor = batch.items[-1].sequence if batch.items else batch.latest_sequence
            if cursor == batch.latest_sequence:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await change_signal.wait()
