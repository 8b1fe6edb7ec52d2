"""Status events, and the notification that tells every process about a business's changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.events import StatusEvent
from app.models.orders import Order

CHANGE_CHANNEL = "business_changes"

NOTIFY_CHANGE = select(func.pg_notify(CHANGE_CHANNEL, bindparam("payload")))


async def notify_business_change(session: AsyncSession, business_id: UUID) -> None:
    """On commit, make the business's open sockets check their access and read new rows."""
    await session.execute(NOTIFY_CHANGE, {"payload": str(business_id)})


async def read_event_range(
    session: AsyncSession, business_id: UUID, first_sequence: int, last_sequence: int
) -> Sequence[Row[StatusEvent, Order]]:
    statement = (
        select(StatusEvent, Order)
        .join(Order, Order.id == StatusEvent.order_id)
        .where(
            StatusEvent.business_id == business_id,
            StatusEvent.sequence.between(first_sequence, last_sequence),
        )
        .order_by(StatusEvent.sequence)
    )
    return (await session.execute(statement)).all()
