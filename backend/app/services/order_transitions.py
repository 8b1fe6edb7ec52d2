"""The one path by which an order's status changes."""

from sqlalchemy import UpdateBase
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus
from app.repositories.order_transitions import SavedTransition, StatusChange, save_transition
from app.repositories.orders import OrderState
from app.repositories.transition_statements import DELETE_POSITION, UPSERT_POSITION
from app.services.ledger import build_ledger_change
from app.services.webhook_outbox import enqueue_order_event

POSITION_STATUSES = (OrderStatus.PICKED_UP, OrderStatus.IN_TRANSIT)


async def transition_order(
    session: AsyncSession, order: OrderState, change: StatusChange
) -> SavedTransition:
    """Write a status with its ledger change, event, webhooks and notification, all or none.

    The caller has locked the business, has read `order` after that, and has checked that
    `change.status` may follow the current one. A new order passes through here too, into broadcast.
    """
    ledger_change = build_ledger_change(change.status, order.fee_kwd)
    position_writes = choose_position_writes(order, change)
    transition = await save_transition(session, order, change, ledger_change, position_writes)
    enqueue_order_event(session, order.business_id, change, transition)
    return transition


def choose_position_writes(order: OrderState, change: StatusChange) -> tuple[UpdateBase, ...]:
    if change.status in POSITION_STATUSES:
        return (UPSERT_POSITION,) if change.lat is not None else ()
    return (DELETE_POSITION,) if order.status in POSITION_STATUSES else ()
