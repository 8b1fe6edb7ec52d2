"""Single orders, and the state that a write to one depends on."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus, OrderTab
from app.core.errors import RecordNotFoundError
from app.database.rows import find_row, read_rows
from app.models.orders import Order
from app.repositories.businesses import lock_business_of_order


class OrderState(NamedTuple):
    """The columns that decide whether a status change is allowed, and what it costs."""

    id: UUID
    business_id: UUID
    number: int
    status: OrderStatus
    tab: OrderTab
    expires_at: datetime
    fee_kwd: Decimal
    company_id: UUID | None


STATE_COLUMNS = Order.get_columns(OrderState._fields)
INSERT_ORDER = insert(Order).returning(*STATE_COLUMNS)
SELECT_ORDER = select(Order).where(
    Order.business_id == bindparam("business_id"), Order.id == bindparam("order_id")
)
SELECT_ORDER_STATE = SELECT_ORDER.with_only_columns(*STATE_COLUMNS)


def match_status(status: OrderStatus) -> ColumnElement[bool]:
    """Compare with an inline literal: a prepared plan uses no partial index for a bound value."""
    return Order.status == literal(status.value, literal_execute=True)


async def read_order(session: AsyncSession, business_id: UUID, order_id: UUID) -> Order:
    order = await session.scalar(SELECT_ORDER, {"business_id": business_id, "order_id": order_id})
    if order is None:
        raise RecordNotFoundError(f"order_id={order_id} does not exist")
    return order


async def read_order_state(session: AsyncSession, business_id: UUID, order_id: UUID) -> OrderState:
    parameters = {"business_id": business_id, "order_id": order_id}
    row = await find_row(session, SELECT_ORDER_STATE, parameters)
    if row is None:
        raise RecordNotFoundError(f"order_id={order_id} does not exist")
    return OrderState(**row)


async def lock_order(session: AsyncSession, order_id: UUID) -> OrderState:
    """Lock the business of any order, then read the order. For callers outside a business."""
    business_id = await lock_business_of_order(session, order_id)
    return await read_order_state(session, business_id, order_id)


async def insert_order(session: AsyncSession, **values: object) -> OrderState:
    [row] = await read_rows(session, INSERT_ORDER, values)
    return OrderState(**row)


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
