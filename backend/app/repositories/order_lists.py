"""Lists and counts of a business's orders."""

from uuid import UUID

from sqlalchemy import bindparam, desc, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import TimeRange
from app.core.enums import OrderStatus, OrderTab
from app.database.rows import RowValues, read_rows
from app.database.text_search import (
    TextSearch,
    build_search,
    normalize_search_term,
    search_rows,
)
from app.models.businesses import Business
from app.models.orders import Order
from app.repositories.orders import match_status
from app.repositories.time_pages import read_time_page
from app.schemas.base import Page
from app.schemas.orders import DailyOrderSummary, OrderListItem, OrderQuery
from app.schemas.pagination import MAX_INTEGER_COLUMN_VALUE, NUMBER_CURSOR

# Among 1,000,000 orders, a term that fills no page from these rows has fewer matches than this.
SEARCH_SCAN_ROW_COUNT = 5000

SELECT_LIST_ITEMS = select(*Order.get_columns(OrderListItem.model_fields))
# Built once, because the first page of a list is the most frequent read.
SELECT_FIRST_PAGE = (
    SELECT_LIST_ITEMS.where(Order.business_id == bindparam("business_id"))
    .order_by(Order.number.desc())
    .limit(bindparam("row_count"))
)
SELECT_FIRST_PAGE_OF_TAB = SELECT_FIRST_PAGE.where(Order.tab == bindparam("tab"))


def build_order_search(query: str) -> TextSearch:
    digits = normalize_search_term(query).removeprefix("#")
    is_number = digits.isdecimal() and int(digits) <= MAX_INTEGER_COLUMN_VALUE
    number_matches = [Order.number == int(digits)] if is_number else []
    return build_search(
        Order.search_text, query, *number_matches, scan_row_count=SEARCH_SCAN_ROW_COUNT
    )


async def read_order_page(
    session: AsyncSession, business_id: UUID, query: OrderQuery
) -> Page[OrderListItem]:
    """Return the newest orders first, or with updated_since the earliest change first."""
    if not (query.cursor or query.search or query.updated_since):
        first_page = SELECT_FIRST_PAGE_OF_TAB if query.tab else SELECT_FIRST_PAGE
        parameters = {"business_id": business_id, "tab": query.tab, "row_count": query.limit + 1}
        return build_number_page(await read_rows(session, first_page, parameters), query.limit)

    statement = SELECT_LIST_ITEMS.where(Order.business_id == business_id)
    if query.tab:
        statement = statement.where(Order.tab == query.tab)
    search = build_order_search(query.search) if query.search else None

    if query.updated_since:
        statement = statement.where(Order.updated_at >= query.updated_since)
        page = await read_time_page(
            session, statement, (Order.updated_at, Order.id), query, search=search
        )
        return Page[OrderListItem].model_validate(page)

    if query.cursor:
        statement = statement.where(Order.number < NUMBER_CURSOR.decode_cursor(query.cursor))
    if search:
        rows = await search_rows(session, statement, search, [desc("number")], query.limit + 1)
    else:
        rows = await read_rows(session, statement.order_by(desc("number")).limit(query.limit + 1))
    return build_number_page(rows, query.limit)


def build_number_page(rows: list[RowValues], limit: int) -> Page[OrderListItem]:
    return Page[OrderListItem].model_validate(
        NUMBER_CURSOR.split_page(rows, limit, lambda row: row["number"])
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
