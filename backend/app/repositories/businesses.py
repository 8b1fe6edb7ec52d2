"""Businesses, and the row lock that serializes the writes of each."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.database.rows import find_row
from app.models.businesses import Business, Member
from app.models.orders import Order

# Each update of a row wakes all who wait for its lock, and any of them may win. An advisory lock,
# taken first, admits them one at a time in the order of arrival.
WAIT_IN_QUEUE = func.pg_advisory_xact_lock(func.uuid_hash(Business.id))
# FOR NO KEY UPDATE. Under READ COMMITTED, only statements that start after the lock is granted
# see the previous holder's writes, so callers read all other state after this statement.
LOCK_ROW = select(Business.id, WAIT_IN_QUEUE).with_for_update(key_share=True)
LOCK_ROW_BY_ID = LOCK_ROW.where(Business.id == bindparam("business_id"))
LOCK_OPEN_ROW_BY_ID = LOCK_ROW_BY_ID.where(Business.closed_at.is_(None))
LOCK_ROW_BY_ORDER_ID = LOCK_ROW.where(
    Business.id
    == select(Order.business_id).where(Order.id == bindparam("order_id")).scalar_subquery()
)


async def lock_business(session: AsyncSession, business_id: UUID) -> None:
    """Also refuses a business that was closed while the caller waited for the lock."""
    if await find_row(session, LOCK_OPEN_ROW_BY_ID, {"business_id": business_id}) is None:
        raise RecordNotFoundError(f"business_id={business_id} does not exist or is closed")


async def lock_open_or_closed_business(session: AsyncSession, business_id: UUID) -> None:
    await session.execute(LOCK_ROW_BY_ID, {"business_id": business_id})


async def lock_business_of_order(session: AsyncSession, order_id: UUID) -> UUID:
    row = await find_row(session, LOCK_ROW_BY_ORDER_ID, {"order_id": order_id})
    if row is None:
        raise RecordNotFoundError(f"order_id={order_id} does not exist")
    business_id: UUID = row["id"]
    return business_id


async def read_business(session: AsyncSession, business_id: UUID) -> Business:
    # save_transition changes the row without updating an instance that the session holds.
    return await session.get_one(Business, business_id, populate_existing=True)


async def find_membership(session: AsyncSession, account_id: UUID) -> Row[Member, Business] | None:
    statement = select(Member, Business).join(Business).where(Member.account_id == account_id)
    return (await session.execute(statement)).one_or_none()


async def search_businesses(session: AsyncSession, search: str) -> Sequence[Business]:
    """Match a part of the name, or a member's whole email."""
    member_business_ids = select(Member.business_id).where(Member.email == search.lower())
    statement = select(Business).where(
        Business.name.icontains(search, autoescape=True) | Business.id.in_(member_business_ids)
    )
    return (await session.scalars(statement.order_by(Business.name))).all()
