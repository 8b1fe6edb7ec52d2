"""Single orders, read as ORM instances for a write."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus, OrderTab
from app.core.errors import RecordNotFoundError
from app.models.businesses import Business
from app.models.orders import Order
from app.repositories.businesses import lock_business_of_order

SELECT_ORDER = select(Order).where(
    Order.business_id == bindparam("business_id"), Order.id == bindparam("order_id")
)


def match_status(status: OrderStatus) -> ColumnElement[bool]:
    """Compare with an inline literal: a prepared plan uses no partial index for a bound value."""
    return Order.status == literal(status.value, literal_execute=True)


async def read_order(session: AsyncSession, business_id: UUID, order_id: UUID) -> Order:
    order = await session.scalar(SELECT_ORDER, {"business_id": business_id, "order_id": order_id})
    if order is None:
        raise RecordNotFoundError(f"order_id={order_id} does not exist")
    return order


async def lock_order(session: AsyncSession, order_id: UUID) -> tuple[Business, Order]:
    """Lock the business of any order, then read the order. For callers outside a business."""
    business = await lock_business_of_order(session, order_id)
    return business, await read_order(session, business.id, order_id)


async def find_order_by_idempotency_key(
    session: AsyncSession, business_id: UUID, idempotency_key: str
) -> Order | None:
    return await session.scalar(
        select(Order).where(
            Order.business_id == business_id, Order.idempotency_key == idempotency_key
        )
    )


async def has_active_order(
    session: AsyncSession, business_id: UUID, pickup_id: UUID | None = None
) -> bool:
    condition = exists().where(Order.business_id == business_id, Order.tab == OrderTab.ACTIVE)
    if pickup_id:
        condition = condition.where(Order.pickup_id == pickup_id)
    return (await session.scalars(select(condition))).one()


async def read_overdue_order_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    """Return the broadcast orders of all businesses whose expires_at has passed."""
    statement = (
        select(Order.id)
        .where(match_status(OrderStatus.BROADCAST), Order.expires_at <= now)
        .order_by(Order.expires_at)
    )
    return (await session.scalars(statement)).all()


async def read_stale_orders(session: AsyncSession, changed_before: datetime) -> Sequence[Order]:
    """Return the accepted, unfinished orders of all businesses whose status has not changed."""
    statement = (
        select(Order)
        .where(
            Order.tab == OrderTab.ACTIVE,
            Order.company_id.is_not(None),
            Order.status_changed_at < changed_before,
        )
        .order_by(Order.status_changed_at)
    )
    return (await session.scalars(statement)).all()
