"""Lists and counts of a business's orders."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import TimeRange
from app.core.enums import OrderStatus, OrderTab
from app.database.text_search import match_search_text, normalize_search_term
from app.models.businesses import Business
from app.models.orders import Order
from app.repositories.orders import match_status
from app.repositories.time_pages import read_time_page
from app.schemas.base import Page
from app.schemas.orders import DailyOrderSummary, OrderListItem, OrderQuery
from app.schemas.pagination import MAX_INTEGER_COLUMN_VALUE, NUMBER_CURSOR

LIST_ITEM_COLUMNS = Order.get_columns(OrderListItem.model_fields)


def match_order_search(search: str) -> ColumnElement[bool]:
    text_condition = match_search_text(Order.search_text, search)
    digits = normalize_search_term(search).removeprefix("#")
    if digits.isdecimal() and int(digits) <= MAX_INTEGER_COLUMN_VALUE:
        return or_(Order.number == int(digits), text_condition)
    return text_condition


async def read_order_page(
    session: AsyncSession, business_id: UUID, query: OrderQuery
) -> Page[OrderListItem]:
    """Return the newest orders first, or with updated_since the earliest change first."""
    statement = select(*LIST_ITEM_COLUMNS).where(Order.business_id == business_id)
    if query.tab:
        statement = statement.where(Order.tab == query.tab)
    if query.search:
        statement = statement.where(match_order_search(query.search))

    if query.updated_since:
        statement = statement.where(Order.updated_at >= query.updated_since)
        page = await read_time_page(session, statement, (Order.updated_at, Order.id), query)
        return Page[OrderListItem].model_validate(page)

    statement = statement.order_by(Order.number.desc()).limit(query.limit + 1)
    if query.cursor:
        statement = statement.where(Order.number < NUMBER_CURSOR.decode_cursor(query.cursor))
    rows = (await session.execute(statement)).all()
    return Page[OrderListItem].model_validate(
        NUMBER_CURSOR.split_page(rows, query.limit, lambda row: row.number)
    )


async def read_daily_summary(
    session: AsyncSession, business_id: UUID, today: TimeRange
) -> DailyOrderSummary:
    active_count = (
        select(func.count())
        .where(Order.business_id == business_id, Order.tab == OrderTab.ACTIVE)
        .correlate(None)
    )
    total_count = select(Business.last_order_number).where(Business.id == business_id)
    statement = select(
        active_count.label("active_count"),
        total_count.label("total_count"),
        func.count().label("delivered_today_count"),
        func.coalesce(func.sum(Order.cod_kwd), 0).label("cash_today_kwd"),
    ).where(
        Order.business_id == business_id,
        match_status(OrderStatus.DELIVERED),
        Order.status_changed_at >= today.start,
        Order.status_changed_at < today.end,
    )
    return DailyOrderSummary.model_validate((await session.execute(statement)).one())
