from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import Context, IdempotencyKey, MemberCaller, MerchantCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.clock import get_day_range, get_kuwait_date
from app.core.errors import (
    IdempotencyKeyReusedError,
    InsufficientBalanceError,
    OrderNotCancellableError,
    PickupRequiredError,
    RecordNotFoundError,
)
from app.repositories.order_detail import read_order_detail
from app.repositories.order_lists import read_daily_summary, read_order_page
from app.schemas.base import Page
from app.schemas.orders import (
    DailyOrderSummary,
    OrderDetail,
    OrderInput,
    OrderListItem,
    OrderQuery,
)
from app.services.order_cancellation import cancel_order_as_merchant
from app.services.order_creation import submit_order

router = APIRouter(prefix="/orders")


@router.get("")
async def list_orders(
    session: Transaction, actor: MerchantCaller, query: Annotated[OrderQuery, Query()]
) -> Page[OrderListItem]:
    """Lists the newest orders first."""
    return await read_order_page(session, actor.business_id, query)


@router.post(
    "",
    status_code=201,
    responses=describe_errors(
        RecordNotFoundError,
        PickupRequiredError,
        InsufficientBalanceError,
        IdempotencyKeyReusedError,
    ),
)
async def create_order(
    context: Context,
    session: Transaction,
    actor: MerchantCaller,
    body: OrderInput,
    idempotency_key: IdempotencyKey = None,
) -> OrderDetail:
    """Holds the fee in the wallet and offers the order to delivery companies for 30 minutes."""
    return await submit_order(context, session, actor, body, idempotency_key)


@router.get("/summary")
async def summarize_orders(
    context: Context, session: Transaction, member: MemberCaller
) -> DailyOrderSummary:
    today = get_day_range(get_kuwait_date(context.clock()))
    return await read_daily_summary(session, member.business_id, today)


@router.get("/{order_id}", responses=describe_errors(RecordNotFoundError))
async def get_order(session: Transaction, actor: MerchantCaller, order_id: UUID) -> OrderDetail:
    return await read_order_detail(session, actor.business_id, order_id)


@router.post(
    "/{order_id}/cancel", responses=describe_errors(RecordNotFoundError, OrderNotCancellableError)
)
async def cancel_order(
    context: Context, session: Transaction, actor: MerchantCaller, order_id: UUID
) -> OrderDetail:
    """Allowed in broadcast and accepted. Releases the hold."""
    await cancel_order_as_merchant(session, actor, order_id, context.clock())
    return await read_order_detail(session, actor.business_id, order_id)
