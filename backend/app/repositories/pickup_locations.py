from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.models.pickup_locations import PickupLocation

SELECT_LOCATIONS = select(PickupLocation).where(
    PickupLocation.business_id == bindparam("business_id"), PickupLocation.deleted_at.is_(None)
)
SELECT_LOCATION = SELECT_LOCATIONS.where(PickupLocation.id == bindparam("pickup_id"))
SELECT_DEFAULT_LOCATION = SELECT_LOCATIONS.where(PickupLocation.is_default)


async def read_pickup_locations(
    session: AsyncSession, business_id: UUID
) -> Sequence[PickupLocation]:
    """Return the default location first, then the others from oldest to newest."""
    statement = SELECT_LOCATIONS.order_by(
        PickupLocation.is_default.desc(), PickupLocation.created_at
    )
    return (await session.scalars(statement, {"business_id": business_id})).all()


async def read_pickup_location(
    session: AsyncSession, business_id: UUID, pickup_id: UUID
) -> PickupLocation:
    parameters = {"business_id": business_id, "pickup_id": pickup_id}
    location = await session.scalar(SELECT_LOCATION, parameters)
    if location is None:
        raise RecordNotFoundError(f"pickup_id={pickup_id} does not exist")
    return location


async def find_default_pickup(session: AsyncSession, business_id: UUID) -> PickupLocation | None:
    return await session.scalar(SELECT_DEFAULT_LOCATION, {"business_id": business_id})


async def clear_default_pickup(session: AsyncSession, business_id: UUID) -> None:
    await session.execute(
        update(PickupLocation)
        .where(PickupLocation.business_id == business_id, PickupLocation.is_default)
        .values(is_default=False)
    )
