"""Applies what a delivery company reports: status events, positions, drivers and photos."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import AttachmentKind, OrderStatus, OrderTab
from app.core.errors import OrderEndedError, OrderTakenError, StatusSkippedError
from app.core.images import SanitizedImage
from app.models.events import CourierPosition
from app.models.orders import Order
from app.repositories.attachments import save_attachment
from app.repositories.businesses import lock_business_of_order
from app.repositories.company_orders import read_assigned_order
from app.repositories.events import notify_business_change
from app.repositories.order_transitions import StatusChange
from app.repositories.orders import OrderState, lock_order, read_order
from app.schemas.delivery_companies import (
    AssignedOrder,
    CourierEventInput,
    CourierEventResult,
    DriverInput,
    PositionInput,
)
from app.services.callers import CompanyActor
from app.services.order_transitions import POSITION_STATUSES, transition_order

PROOF_PHOTO_WINDOW = timedelta(hours=1)
ABORTED_STATUSES = (OrderStatus.CANCELLED, OrderStatus.EXPIRED)
DELIVERY_SEQUENCE = (
    OrderStatus.BROADCAST,
    OrderStatus.ACCEPTED,
    OrderStatus.PICKED_UP,
    OrderStatus.IN_TRANSIT,
    OrderStatus.DELIVERED,
)


async def apply_courier_event(
    session: AsyncSession,
    company: CompanyActor,
    order_id: UUID,
    event: CourierEventInput,
    now: datetime,
) -> CourierEventResult:
    """Apply the next status, ignore a repeated or earlier one, and refuse one that skips."""
    order = await lock_order(session, order_id)
    check_company_may_report(company, order, now)

    next_index = DELIVERY_SEQUENCE.index(order.status) + 1
    event_index = DELIVERY_SEQUENCE.index(event.status)
    if event_index < next_index:
        unchanged_order = await read_order(session, order.business_id, order.id)
        return CourierEventResult(is_applied=False, order=unchanged_order)
    if event_index > next_index:
        expected_status = DELIVERY_SEQUENCE[next_index]
        raise StatusSkippedError(
            f"status={event.status} cannot follow {order.status}, expected {expected_status}",
            details={"current_status": order.status, "expected_status": expected_status},
        )

    change = StatusChange(
        event.status,
        actor=f"company:{company.id}",
        at=now,
        lat=event.lat,
        lng=event.lng,
        company_id=company.id,
        company_name=company.name,
        driver_name=event.driver_name,
        driver_phone=event.driver_phone,
    )
    transition = await transition_order(session, order, change)
    changed_order = AssignedOrder.model_validate_json(transition.order_json)
    return CourierEventResult(is_applied=True, order=changed_order)


async def report_position(
    session: AsyncSession,
    company: CompanyActor,
    order_id: UUID,
    position: PositionInput,
    now: datetime,
) -> None:
    """Store the latest point. Outside picked_up and in_transit it is discarded."""
    order = await lock_order(session, order_id)
    check_company_may_report(company, order, now)
    if order.status in POSITION_STATUSES:
        await save_position(session, order, position, now)
        await notify_business_change(session, order.business_id)


async def change_driver(
    session: AsyncSession,
    company: CompanyActor,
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


async def save_proof_photo(
    session: AsyncSession,
    company: CompanyActor,
    order_id: UUID,
    image: SanitizedImage,
    now: datetime,
) -> None:
    order = await read_assigned_order(session, company.id, order_id)
    if order.tab is not OrderTab.ACTIVE and now > order.status_changed_at + PROOF_PHOTO_WINDOW:
        raise OrderEndedError(
            f"order_id={order_id} ended more than {PROOF_PHOTO_WINDOW} ago",
            details={"current_status": order.status},
        )
    await save_attachment(session, order, AttachmentKind.PROOF_PHOTO, image)


def check_company_may_report(company: CompanyActor, order: OrderState, now: datetime) -> None:
    if order.company_id not in (None, company.id):
        raise OrderTakenError(f"order_id={order.id} was accepted by another delivery company")
    is_overdue = order.status is OrderStatus.BROADCAST and order.expires_at <= now
    status = OrderStatus.EXPIRED if is_overdue else order.status
    if status in ABORTED_STATUSES:
        raise OrderEndedError(
            f"order_id={order.id} has status={status}", details={"current_status": status}
        )


async def save_position(
    session: AsyncSession, order: OrderState, position: PositionInput, now: datetime
) -> None:
    await session.merge(
        CourierPosition(
            **position.model_dump(), order_id=order.id, business_id=order.business_id, at=now
        )
    )
