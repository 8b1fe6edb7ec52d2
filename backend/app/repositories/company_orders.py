"""The orders of all businesses, as a delivery company sees them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus, PackageSize, Vehicle
from app.core.errors import RecordNotFoundError
from app.core.kuwait_areas import list_area_ids
from app.models.orders import Order
from app.repositories.orders import match_status
from app.repositories.time_pages import read_time_page
from app.schemas.base import Page
from app.schemas.delivery_companies import AssignedOrder, Offer, OfferQuery
from app.schemas.orders import OrderChangeQuery

PICKUP_AREA = Order.pickup["area"].as_string()
NEEDS_CAR = or_(Order.vehicle == Vehicle.CAR, Order.size == PackageSize.LARGE)


async def read_offer_page(session: AsyncSession, query: OfferQuery, now: datetime) -> Page[Offer]:
    """Return the offers that expire soonest first."""
    statement = select(
        *Order.get_columns(Offer.model_fields),
        PICKUP_AREA.label("pickup_area"),
        Order.area.label("drop_area"),
        NEEDS_CAR.label("needs_car"),
    ).where(match_status(OrderStatus.BROADCAST), Order.expires_at > now)
    if query.governorate:
        statement = statement.where(PICKUP_AREA.in_(list_area_ids(query.governorate)))
    if query.drop_governorate:
        statement = statement.where(Order.area.in_(list_area_ids(query.drop_governorate)))
    if query.vehicle is Vehicle.BIKE:
        statement = statement.where(~NEEDS_CAR)
    if query.vehicle is Vehicle.CAR:
        statement = statement.where(Order.vehicle != Vehicle.BIKE)
    page = await read_time_page(session, statement, (Order.expires_at, Order.id), query)
    return Page[Offer].model_validate(page)


async def read_assigned_order_page(
    session: AsyncSession, company_id: UUID, query: OrderChangeQuery
) -> Page[AssignedOrder]:
    """Return the latest change first, or with updated_since the earliest."""
    statement = select(*Order.get_columns(AssignedOrder.model_fields)).where(
        Order.company_id == company_id
    )
    if query.updated_since:
        statement = statement.where(Order.updated_at >= query.updated_since)
    page = await read_time_page(
        session,
        statement,
        (Order.updated_at, Order.id),
        query,
        is_descending=not query.updated_since,
    )
    return Page[AssignedOrder].model_validate(page)


async def read_assigned_order(session: AsyncSession, company_id: UUID, order_id: UUID) -> Order:
    order = await session.scalar(select(Order).filter_by(id=order_id, company_id=company_id))
    if order is None:
        raise RecordNotFoundError(f"order_id={order_id} is not assigned to company_id={company_id}")
    return order
