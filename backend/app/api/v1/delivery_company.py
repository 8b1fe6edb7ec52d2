from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CompanyCaller, Context, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import (
    OrderEndedError,
    OrderTakenError,
    RecordNotFoundError,
    StatusSkippedError,
)
from app.repositories.company_orders import read_assigned_order_page, read_offer_page
from app.schemas.base import Page
from app.schemas.delivery_companies import (
    AssignedOrder,
    CourierEventInput,
    CourierEventResult,
    DriverInput,
    Offer,
    OfferQuery,
    PositionInput,
)
from app.schemas.orders import OrderChangeQuery
from app.services.courier_events import apply_courier_event, change_driver, report_position

ORDER_ERRORS = (RecordNotFoundError, OrderTakenError, OrderEndedError)

router = APIRouter(prefix="/delivery-company")


@router.get("/offers")
async def list_offers(
    context: Context,
    session: Transaction,
    _company: CompanyCaller,
    query: Annotated[OfferQuery, Query()],
) -> Page[Offer]:
    """Lists the broadcast orders of all businesses, those that expire soonest first."""
    return await read_offer_page(session, query, context.clock())


@router.get("/orders")
async def list_assigned_orders(
    session: Transaction, company: CompanyCaller, query: Annotated[OrderChangeQuery, Query()]
) -> Page[AssignedOrder]:
    """Lists the orders that this company accepted. Poll it to learn of cancellations."""
    return await read_assigned_order_page(session, company.id, query)


@router.post(
    "/orders/{order_id}/events", responses=describe_errors(*ORDER_ERRORS, StatusSkippedError)
)
async def create_status_event(
    context: Context,
    session: Transaction,
    company: CompanyCaller,
    order_id: UUID,
    body: CourierEventInput,
) -> CourierEventResult:
    """The first company to post `accepted` gets the order. Only the next status applies."""
    return await apply_courier_event(session, company, order_id, body, context.clock())


@router.put(
    "/orders/{order_id}/position", status_code=204, responses=describe_errors(*ORDER_ERRORS)
)
async def update_position(
    context: Context,
    session: Transaction,
    company: CompanyCaller,
    order_id: UUID,
    body: PositionInput,
) -> None:
    """The position is kept only while the order is picked_up or in_transit."""
    await report_position(session, company, order_id, body, context.clock())


@router.put(
    "/orders/{order_id}/driver", responses=describe_errors(RecordNotFoundError, OrderEndedError)
)
async def update_driver(
    context: Context,
    session: Transaction,
    company: CompanyCaller,
    order_id: UUID,
    body: DriverInput,
) -> AssignedOrder:
    """Replaces both fields. One that is left out is cleared."""
    order = await change_driver(session, company, order_id, body, context.clock())
    return AssignedOrder.model_validate(order)
