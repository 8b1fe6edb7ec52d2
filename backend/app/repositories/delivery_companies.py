"""Delivery companies, and the orders of all businesses as a company sees them."""

from datetime import datetime

from sqlalchemy import bindparam, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus
from app.models.delivery_companies import DeliveryCompany
from app.models.orders import Order
from app.repositories.orders import match_status
from app.schemas.base import Page
from app.schemas.delivery_companies import Offer
from app.schemas.pagination import TIME_CURSOR, CursorQuery

SELECT_COMPANY_BY_KEY = select(DeliveryCompany).where(
    DeliveryCompany.key_hash == bindparam("key_hash")
)


async def insert_company(
    session: AsyncSession, name: str, key_hash: str, now: datetime
) -> DeliveryCompany | None:
    """Return None if `name` is already registered."""
    return await session.scalar(
        insert(DeliveryCompany)
        .values(name=name, key_hash=key_hash, created_at=now)
        .on_conflict_do_nothing()
        .returning(DeliveryCompany)
    )


async def find_company_by_key_hash(session: AsyncSession, key_hash: str) -> DeliveryCompany | None:
    return await session.scalar(SELECT_COMPANY_BY_KEY, {"key_hash": key_hash})


async def read_offer_page(session: AsyncSession, query: CursorQuery, now: datetime) -> Page[Offer]:
    """Return the offers that expire soonest first."""
    statement = (
        select(
            Order.id,
            Order.pickup["area"].as_string().label("pickup_area"),
            Order.area.label("drop_area"),
            Order.size,
            Order.vehicle,
            Order.fee_kwd,
            Order.cod_kwd,
            Order.expires_at,
        )
        .where(match_status(OrderStatus.BROADCAST), Order.expires_at > now)
        .order_by(Order.expires_at, Order.id)
        .limit(query.limit + 1)
    )
    if query.cursor:
        last_key = TIME_CURSOR.decode_cursor(query.cursor)
        statement = statement.where(tuple_(Order.expires_at, Order.id) > last_key)
    rows = (await session.execute(statement)).all()
    return Page[Offer].model_validate(
        TIME_CURSOR.split_page(rows, query.limit, lambda row: (row.expires_at, row.id))
    )
