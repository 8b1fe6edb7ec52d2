"""Bulk reads and writes of customers."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, JSON, Text, any_, func, insert, literal, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.customers import Customer


async def read_saved_phones(
    session: AsyncSession, business_id: UUID, phones: Sequence[str]
) -> set[str]:
    """Return the members of `phones` that belong to a saved customer."""
    statement = select(Customer.phone).where(
        Customer.business_id == business_id, Customer.phone == any_(literal(phones, ARRAY(Text)))
    )
    return set(await session.scalars(statement))


async def insert_customers(
    session: AsyncSession, business_id: UUID, rows: Sequence[Mapping[str, object]], now: datetime
) -> None:
    """Insert `rows`, which have the same keys. One JSON parameter is faster than executemany."""
    column_names = list(rows[0])
    records = func.json_populate_recordset(
        literal_column(f"NULL::{Customer.__tablename__}"), literal(rows, JSON)
    ).table_valued(*column_names)
    values = select(func.gen_random_uuid(), literal(business_id), literal(now), *records.columns)
    await session.execute(
        insert(Customer).from_select(["id", "business_id", "last_used_at", *column_names], values)
    )
