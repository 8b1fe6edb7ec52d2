"""Writes all rows of a status change in one statement, which keeps the business lock short."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, UpdateBase, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import CancelReason, OrderStatus, WebhookEvent
from app.core.money import ZERO_KWD
from app.database.rows import read_rows
from app.repositories.events import build_change_notification
from app.repositories.orders import OrderState
from app.repositories.transition_statements import (
    INSERT_EVENT,
    PARAMETER_PREFIX,
    SELECT_ORDER_JSON,
    SELECT_SUBSCRIBER_IDS,
    UPDATED_BUSINESS,
    UPDATED_ORDER,
)


@dataclass(frozen=True)
class StatusChange:
    status: OrderStatus
    actor: str
    at: datetime
    lat: float | None = None
    lng: float | None = None
    # Columns of the order. None keeps the stored value.
    cancel_reason: CancelReason | None = None
    company_id: UUID | None = None
    company_name: str | None = None
    driver_name: str | None = None
    driver_phone: str | None = None

    @property
    def webhook_event(self) -> WebhookEvent:
        return WebhookEvent(f"order.{self.status}")


@dataclass(frozen=True)
class LedgerChange:
    writes: tuple[UpdateBase, ...] = ()
    held_change_kwd: Decimal = ZERO_KWD
    balance_change_kwd: Decimal = ZERO_KWD


@dataclass(frozen=True)
class SavedTransition:
    # The fields of OrderResponse after the change. Each reader parses the ones that it needs.
    order_json: str
    sequence: int
    subscribed_webhook_ids: list[UUID]


@cache
def build_transition_statement(writes: tuple[UpdateBase, ...], *, is_new_order: bool) -> Executable:
    # A new order was inserted with its status, so its row needs no update.
    order_json = SELECT_ORDER_JSON if is_new_order else select(UPDATED_ORDER)
    return select(
        order_json.label("order_json"),
        UPDATED_BUSINESS.c.sequence,
        func.array(SELECT_SUBSCRIBER_IDS.scalar_subquery()).label("subscribed_webhook_ids"),
        build_change_notification(UPDATED_BUSINESS.c.id),
    ).add_cte(*(write.cte() for write in (INSERT_EVENT, *writes)))


async def save_transition(
    session: AsyncSession,
    order: OrderState,
    change: StatusChange,
    ledger_change: LedgerChange,
    position_writes: tuple[UpdateBase, ...],
) -> SavedTransition:
    values = {
        **vars(change),
        "webhook_event": change.webhook_event.value,
        "business_id": order.business_id,
        "order_id": order.id,
        "number": order.number,
        "fee_kwd": order.fee_kwd,
        "held_change_kwd": ledger_change.held_change_kwd,
        "balance_change_kwd": ledger_change.balance_change_kwd,
    }
    parameters = {PARAMETER_PREFIX + name: value for name, value in values.items()}
    statement = build_transition_statement(
        ledger_change.writes + position_writes, is_new_order=change.status is OrderStatus.BROADCAST
    )
    [row] = await read_rows(session, statement, parameters)
    return SavedTransition(row["order_json"], row["sequence"], row["subscribed_webhook_ids"])
