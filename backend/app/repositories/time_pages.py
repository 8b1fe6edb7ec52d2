"""Keyset pagination of any list that is sorted by a time and an id."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, UnaryExpression, asc, desc, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.database.rows import read_rows
from app.database.text_search import TextSearch, search_rows
from app.schemas.pagination import TIME_CURSOR, CursorQuery


async def read_time_page(
    session: AsyncSession,
    statement: Select[*tuple[object, ...]],
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    query: CursorQuery,
    *,
    is_descending: bool = False,
    search: TextSearch | None = None,
) -> dict[str, object]:
    """Return the fields of a Page. `statement` must select both of `sort_columns`."""
    if query.cursor:
        sort_key, last_key = tuple_(*sort_columns), TIME_CURSOR.decode_cursor(query.cursor)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)
    direction = desc if is_descending else asc
    ordering: list[UnaryExpression[object]] = [direction(column.key) for column in sort_columns]
    if search:
        rows = await search_rows(session, statement, search, ordering, query.limit + 1)
    else:
        rows = await read_rows(session, statement.order_by(*ordering).limit(query.limit + 1))

    time_column, id_column = sort_columns
    return TIME_CURSOR.split_page(
        rows, query.limit, lambda row: (row[time_column.key], row[id_column.key])
    )
