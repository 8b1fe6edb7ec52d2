"""Writes to pickup locations. A business that has any has exactly one default."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import PickupInUseError
from app.models.pickup_locations import PickupLocation
from app.repositories.businesses import lock_business
from app.repositories.orders import has_active_order
from app.repositories.pickup_locations import (
    clear_default_pickup,
    find_default_pickup,
    read_pickup_location,
    read_pickup_locations,
)
from app.schemas.pickup_locations import PickupLocationInput


async def add_pickup_location(
    session: AsyncSession, business_id: UUID, body: PickupLocationInput, now: datetime
) -> PickupLocation:
    await lock_business(session, business_id)
    if body.is_default:
        await clear_default_pickup(session, business_id)
    location = PickupLocation(**body.model_dump(), business_id=business_id, created_at=now)
    location.is_default = await find_default_pickup(session, business_id) is None
    session.add(location)
    await session.flush()
    return location


async def edit_pickup_location(
    session: AsyncSession, business_id: UUID, pickup_id: UUID, body: PickupLocationInput
) -> PickupLocation:
    """Replace a location's fields. It stays the default until another location becomes it."""
    await lock_business(session, business_id)
    location = await read_pickup_location(session, business_id, pickup_id)
    if body.is_default and not location.is_default:
        await clear_default_pickup(session, business_id)
        location.is_default = True
    location.assign_columns(body.model_dump(exclude={"is_default"}))
    return location


async def remove_pickup_location(
    session: AsyncSession, business_id: UUID, pickup_id: UUID, now: datetime
) -> None:
    await lock_business(session, business_id)
    location = await read_pickup_location(session, business_id, pickup_id)
    if await has_active_order(session, business_id, pickup_id):
        raise PickupInUseError(f"pickup_id={pickup_id} is used by an active order")
    location.deleted_at = now
    location.is_default = False
    remaining_locations = await read_pickup_locations(session, business_id)
    if remaining_locations:
        remaining_locations[0].is_default = True
