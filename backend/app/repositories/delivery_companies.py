from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Text, bindparam, cast, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.database.rows import RowValues, find_row
from app.models.delivery_companies import DeliveryCompany

SELECT_COMPANY_BY_KEY = select(
    DeliveryCompany.id, DeliveryCompany.name, DeliveryCompany.is_suspended
).where(DeliveryCompany.key_hash == bindparam("key_hash"))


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


async def find_company_by_key_hash(session: AsyncSession, key_hash: str) -> RowValues | None:
    return await find_row(session, SELECT_COMPANY_BY_KEY, {"key_hash": key_hash})


async def read_company(session: AsyncSession, id_or_name: str) -> DeliveryCompany:
    condition = or_(
        cast(DeliveryCompany.id, Text) == id_or_name, DeliveryCompany.name == id_or_name
    )
    company = await session.scalar(select(DeliveryCompany).where(condition))
    if company is None:
        raise RecordNotFoundError(f"no delivery company has the id or name {id_or_name}")
    return company


async def read_companies(session: AsyncSession) -> Sequence[DeliveryCompany]:
    return (await session.scalars(select(DeliveryCompany).order_by(DeliveryCompany.name))).all()
