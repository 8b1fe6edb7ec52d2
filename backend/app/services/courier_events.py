"""Applies what a delivery company reports: status events and positions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus, OrderTab
from app.core.errors import OrderEndedError, OrderTakenError, StatusSkippedError
from app.models.delivery_companies import DeliveryCompany
from app.models.events import CourierPosition
from app.models.orders import Order
from app.repositories.businesses import lock_business_of_order
from app.repositories.company_orders import read_assigned_order
from app.repositories.events import notify_business_change
from app.repositories.orders import lock_order
from app.schemas.delivery_companies import (
    CourierEventInput,
    CourierEventResult,
    DriverInput,
    PositionInput,
)
from app.services.order_transitions import ABORTED_STATUSES, POSITION_STATUSES, transition_order

DELIVERY_SEQUENCE = (
    OrderStatus.BROADCAST,
    OrderStatus.ACCEPTED,
    OrderStatus.PICKED_UP,
    OrderStatus.IN_TRANSIT,
    OrderStatus.DELIVERED,
)


async def apply_courier_event(
    session: AsyncSession,
    company: DeliveryCompany,
    order_id: UUID,
    event: CourierEventInput,
    now: datetime,
) -> CourierEventResult:
    """Apply the next status, ignore a repeated or earlier one, and refuse one that skips."""
    business, order = await lock_order(session, order_id)
    check_company_may_report(company, order, now)

    next_index = DELIVERY_SEQUENCE.index(order.status) + 1
    event_index = DELIVERY_SEQUENCE.index(event.status)
    if event_index < next_index:
        return CourierEventResult(is_applied=False, order=order)
    if event_index > next_index:
        expected_status = DELIVERY_SEQUENCE[next_index]
        raise StatusSkippedError(
            f"status={event.status} cannot follow {order.status}, expected {expected_status}",
            details={"current_status": order.status, "expected_status": expected_status},
        )

    if event.status in POSITION_STATUSES and event.lat is not None and event.lng is not None:
        await save_position(session, order, PositionInput(lat=event.lat, lng=event.lng), now)
    order.company_id = company.id
    order.company_name = company.name
    order.driver_name = event.driver_name or order.driver_name
    order.driver_phone = event.driver_phone or order.driver_phone
    await transition_order(
        session,
        business,
        order,
        event.status,
        actor=f"company:{company.id}",
        now=now,
        lat=event.lat,
        lng=event.lng,
    )
    return CourierEventResult(is_applied=True, order=order)


async def report_position(
    session: AsyncSession,
    company: DeliveryCompany,
    order_id: UUID,
    position: PositionInput,
    now: datetime,
) -> None:
    """Store the latest point. Outside picked_up and in_transit it is discarded."""
    business, order = await lock_order(session, order_id)
    check_company_may_report(company, order, now)
    if order.status in POSITION_STATUSES:
        await save_position(session, order, position, now)
        await notify_business_change(session, business.id)


async def change_driver(
    session: AsyncSession,
    company: DeliveryCompany,
    order_id: UUID,
    driver: DriverInput,
    now: datetime,
) -> Order:
    await lock_business_of_order(session, order_id)
    order = await read_assigned_order(session, company.id, order_id)
    if order.tab is not OrderTab.ACTIVE:
        raise OrderEndedError(
            f"order_id={order_id} has status={order.status}",
            details={"current_status": order.status},
        )
    order.assign_columns(driver.model_dump())
    order.updated_at = now
    return order


def check_company_may_report(company: DeliveryCompany, order: Order, now: datetime) -> None:
    if order.company_id not in (None, company.id):
        raise OrderTakenError(f"order_id={order.id} was accepted by another delivery company")
    is_overdue = order.status is OrderStatus.BROADCAST and order.expires_at <= now
    status = OrderStatus.EXPIRED if is_overdue else order.status
    if status in ABORTED_STATUSES:
        raise OrderEndedError(
            f"order_id={order.id} has status={status}", details={"current_status": status}
        )


async def save_position(
    session: AsyncSession, order: Order, position: PositionInput, now: datetime
) -> None:
    await session.merge(
        CourierPosition(
            **position.model_dump(), order_id=order.id, business_id=order.business_id, at=now
        )
    )
