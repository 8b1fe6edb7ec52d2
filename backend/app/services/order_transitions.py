"""The one path by which an order's status changes."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus
from app.models.businesses import Business
from app.models.events import StatusEvent
from app.models.orders import Order
from app.repositories.courier_positions import delete_position
from app.repositories.events import notify_business_change
from app.services.ledger import charge_hold, open_hold, release_hold
from app.services.webhook_outbox import enqueue_order_event

POSITION_STATUSES = (OrderStatus.PICKED_UP, OrderStatus.IN_TRANSIT)
ABORTED_STATUSES = (OrderStatus.CANCELLED, OrderStatus.EXPIRED)


async def transition_order(
    session: AsyncSession,
    business: Business,
    order: Order,
    status: OrderStatus,
    *,
    actor: str,
    now: datetime,
    lat: float | None = None,
    lng: float | None = None,
) -> None:
    """Write a status with its ledger change, event, webhooks and notification, all or none.

    The caller has locked `business`, has read `order` after that, and has checked that `status`
    may follow the current one. A new order passes through here too, into broadcast.
    """
    if order.status in POSITION_STATUSES and status not in POSITION_STATUSES:
        await delete_position(session, business.id, order.id)

    if status is OrderStatus.BROADCAST:
        open_hold(session, business, order, now)
    elif status is OrderStatus.DELIVERED:
        await charge_hold(session, business, order, now)
    elif status in ABORTED_STATUSES:
        await release_hold(session, business, order, now)

    order.status = status
    order.status_changed_at = now
    order.updated_at = now
    business.last_event_sequence += 1
    event = StatusEvent(
        business_id=business.id,
        sequence=business.last_event_sequence,
        order_id=order.id,
        status=status,
        at=now,
        lat=lat,
        lng=lng,
        actor=actor,
    )
    session.add_all([order, event])
    await enqueue_order_event(session, order, event)
    await notify_business_change(session, business.id)
