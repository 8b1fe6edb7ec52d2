"""An order with its timeline and courier position, from one statement and so one snapshot."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.models.events import CourierPosition, StatusEvent
from app.models.orders import Order
from app.schemas.orders import OrderDetail

SELECT_TIMELINE = select(
    func.json_agg(StatusEvent.__table__.table_valued()).aggregate_order_by(StatusEvent.sequence)
).where(StatusEvent.order_id == Order.id)
SELECT_POSITION = select(func.row_to_json(CourierPosition.__table__.table_valued())).where(
    CourierPosition.order_id == Order.id
)
SELECT_ORDER_DETAIL = select(
    *Order.get_columns(OrderDetail.model_fields),
    SELECT_TIMELINE.label("events"),
    SELECT_POSITION.label("courier_position"),
).where(Order.business_id == bindparam("business_id"), Order.id == bindparam("order_id"))


async def read_order_detail(
    session: AsyncSession, business_id: UUID, order_id: UUID
) -> OrderDetail:
    parameters = {"business_id": business_id, "order_id": order_id}
    row = (await session.execute(SELECT_ORDER_DETAIL, parameters)).one_or_none()
    if row is None:
        raise RecordNotFoundError(f"order_id={order_id} does not exist")
    return OrderDetail.model_validate(row)
