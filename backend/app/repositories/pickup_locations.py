from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.models.pickup_locations import PickupLocation


def select_locations(business_id: UUID) -> Select[PickupLocation]:
    return select(PickupLocation).where(
        PickupLocation.business_id == business_id, PickupLocation.deleted_at.is_(None)
    )


async def read_pickup_locations(
    session: AsyncSession, business_id: UUID
) -> Sequence[PickupLocation]:
    """Return the default location first, then the others from oldest to newest."""
    statement = select_locations(business_id).order_by(
        PickupLocation.is_default.desc(), PickupLocation.created_at
    )
    return (await session.scalars(statement)).all()


async def read_pickup_location(
    session: AsyncSession, business_id: UUID, pickup_id: UUID
) -> PickupLocation:
    statement = select_locations(business_id).where(PickupLocation.id == pickup_id)
    location = await session.scalar(statement)
    if location is None:
        raise RecordNotFoundError(f"pickup_id={pickup_id} does not exist")
    return location


async def find_default_pickup(session: AsyncSession, business_id: UUID) -> PickupLocation | None:
    return await session.scalar(select_locations(business_id).where(PickupLocation.is_default))


async def clear_default_pickup(session: AsyncSession, business_id: UUID) -> None:
    await session.execute(
        update(PickupLocation)
        .where(PickupLocation.business_id == business_id, PickupLocation.is_default)
        .values(is_default=False)
    )
