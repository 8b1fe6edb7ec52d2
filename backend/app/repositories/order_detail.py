"""An order with its timeline, position and attachments, from one statement and so one snapshot."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.database.rows import build_json_text, find_row
from app.models.attachments import Attachment
from app.models.events import CourierPosition, StatusEvent
from app.models.orders import Order
from app.schemas.orders import OrderDetail

SELECT_TIMELINE = select(
    func.json_agg(StatusEvent.__table__.table_valued()).aggregate_order_by(StatusEvent.sequence)
).where(StatusEvent.order_id == Order.id)
SELECT_POSITION = select(func.row_to_json(CourierPosition.__table__.table_valued())).where(
    CourierPosition.order_id == Order.id
)
SELECT_ATTACHMENTS = select(
    func.coalesce(
        func.json_agg(
            func.json_build_object("id", Attachment.id, "kind", Attachment.kind)
        ).aggregate_order_by(Attachment.kind),
        func.json_build_array(),
    )
).where(Attachment.business_id == Order.business_id, Attachment.order_id == Order.id)
DETAIL_JSON = build_json_text(
    *Order.get_columns(OrderDetail.model_fields),
    SELECT_TIMELINE.label("events"),
    SELECT_POSITION.label("courier_position"),
    SELECT_ATTACHMENTS.label("attachments"),
)
SELECT_ORDER_DETAIL = select(DETAIL_JSON.label("detail_json")).where(
    Order.business_id == bindparam("business_id"), Order.id == bindparam("order_id")
)


async def read_order_detail(
    session: AsyncSession, business_id: UUID, order_id: UUID
) -> OrderDetail:
    parameters = {"business_id": business_id, "order_id": order_id}
    row = await find_row(session, SELECT_ORDER_DETAIL, parameters)
    if row is None:
        raise RecordNotFoundError(f"order_id={order_id} does not exist")
    return OrderDetail.model_validate_json(row["detail_json"])
