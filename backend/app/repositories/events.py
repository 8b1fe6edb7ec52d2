"""Status events, and the notification that tells every process about a business's changes."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.database.rows import read_rows
from app.models.businesses import Business
from app.models.events import CourierPosition, StatusEvent
from app.models.orders import Order
from app.schemas.events import EventBatch, OrderEvent
from app.schemas.orders import OrderListItem

CHANGE_CHANNEL = "business_changes"

SELECT_POSITIONS = select(
    func.coalesce(func.json_agg(CourierPosition.__table__.table_valued()), func.json_build_array())
).where(CourierPosition.business_id == Business.id)
SELECT_STREAM_STATE = select(
    Business.last_event_sequence.label("latest_sequence"),
    Business.balance_kwd,
    SELECT_POSITIONS.label("positions"),
).where(Business.id == bindparam("business_id"))
SELECT_EVENT_RANGE = (
    select(
        StatusEvent.sequence,
        StatusEvent.status.label("event_status"),
        StatusEvent.at,
        *Order.get_columns(OrderListItem.model_fields),
    )
    .join_from(StatusEvent, Order, Order.id == StatusEvent.order_id)
    .where(
        StatusEvent.business_id == bindparam("business_id"),
        StatusEvent.sequence.between(bindparam("first"), bindparam("last")),
    )
    .order_by(StatusEvent.sequence)
)


def build_change_notification(business_id: ColumnElement[UUID]) -> ColumnElement[None]:
    return func.pg_notify(CHANGE_CHANNEL, cast(business_id, Text))


async def notify_business_change(session: AsyncSession, business_id: UUID) -> None:
    """On commit, make the business's open sockets check their access and read new rows."""
    await session.execute(select(build_change_notification(literal(business_id))))


async def read_empty_batch(session: AsyncSession, business_id: UUID) -> EventBatch:
    """Return the business's latest sequence, positions and balance, with no events."""
    [row] = await read_rows(session, SELECT_STREAM_STATE, {"business_id": business_id})
    return EventBatch(**row, items=[])


async def read_event_range(
    session: AsyncSession, business_id: UUID, first_sequence: int, last_sequence: int
) -> list[OrderEvent]:
    parameters = {"business_id": business_id, "first": first_sequence, "last": last_sequence}
    return [
        OrderEvent(sequence=row["sequence"], status=row["event_status"], at=row["at"], order=row)
        for row in await read_rows(session, SELECT_EVENT_RANGE, parameters)
    ]
