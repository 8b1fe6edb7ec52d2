from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.events import CourierPosition


async def read_positions(session: AsyncSession, business_id: UUID) -> Sequence[CourierPosition]:
    statement = select(CourierPosition).where(CourierPosition.business_id == business_id)
    return (await session.scalars(statement)).all()


async def delete_position(session: AsyncSession, business_id: UUID, order_id: UUID) -> None:
    await session.execute(
        delete(CourierPosition).where(
            CourierPosition.business_id == business_id, CourierPosition.order_id == order_id
        )
    )
