from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus
from app.core.errors import InvalidFieldsError
from app.repositories.businesses import read_business
from app.repositories.orders import OrderState, lock_order
from app.repositories.wallet import has_refund
from app.services.ledger import credit_refund


async def refund_delivery_fee(session: AsyncSession, order_id: UUID, now: datetime) -> OrderState:
    order = await lock_order(session, order_id)
    business = await read_business(session, order.business_id)
    if order.status is not OrderStatus.DELIVERED:
        raise InvalidFieldsError(
            f"order_id={order_id} has status={order.status}, expected delivered"
        )
    if await has_refund(session, business.id, order_id):
        raise InvalidFieldsError(f"order_id={order_id} was already refunded")
    await credit_refund(session, business, order, now)
    return order
