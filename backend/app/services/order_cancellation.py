"""The ways in which an order ends without a delivery."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import CancelReason, OrderStatus, OrderTab
from app.core.errors import OrderEndedError, OrderNotCancellableError
from app.repositories.businesses import lock_business
from app.repositories.order_transitions import StatusChange
from app.repositories.orders import lock_order, read_order_state
from app.schemas.orders import OrderResponse
from app.services.callers import BusinessActor
from app.services.order_transitions import transition_order

MERCHANT_CANCELLABLE_STATUSES = (OrderStatus.BROADCAST, OrderStatus.ACCEPTED)


async def cancel_order_as_merchant(
    session: AsyncSession, actor: BusinessActor, order_id: UUID, now: datetime
) -> None:
    """Cancel an order. Repeating the call changes nothing, so a lost response can be retried."""
    await lock_business(session, actor.business_id)
    order = await read_order_state(session, actor.business_id, order_id)
    if order.status is OrderStatus.CANCELLED:
        return
    if order.status not in MERCHANT_CANCELLABLE_STATUSES:
        raise OrderNotCancellableError(
            f"order_id={order.id} has status={order.status}, expected broadcast or accepted",
            details={"current_status": order.status},
        )
    change = StatusChange(
        OrderStatus.CANCELLED,
        actor=f"merchant:{actor.id}",
        at=now,
        cancel_reason=CancelReason.MERCHANT_CANCELLED,
    )
    await transition_order(session, order, change)


async def cancel_order_as_operator(
    session: AsyncSession, order_id: UUID, reason: CancelReason, now: datetime
) -> OrderResponse:
    order = await lock_order(session, order_id)
    if order.tab is not OrderTab.ACTIVE:
        raise OrderEndedError(f"order_id={order_id} has already ended with status={order.status}")
    change = StatusChange(OrderStatus.CANCELLED, actor="operator", at=now, cancel_reason=reason)
    transition = await transition_order(session, order, change)
    return OrderResponse.model_validate_json(transition.order_json)


async def expire_order(session: AsyncSession, order_id: UUID, now: datetime) -> None:
    """Expire an overdue order, unless another transaction has changed its status first."""
    order = await lock_order(session, order_id)
    if order.status is OrderStatus.BROADCAST:
        change = StatusChange(OrderStatus.EXPIRED, actor="system", at=now)
        await transition_order(session, order, change)
