from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.models.businesses import Member


def select_members(business_id: UUID) -> Select[Member]:
    return select(Member).where(Member.business_id == business_id)


async def read_members(session: AsyncSession, business_id: UUID) -> Sequence[Member]:
    """Return the owner first, then the staff from oldest to newest."""
    statement = select_members(business_id).order_by(Member.role, Member.created_at)
    return (await session.scalars(statement)).all()


async def lock_member(session: AsyncSession, business_id: UUID, member_id: UUID) -> Member:
    statement = select_members(business_id).where(Member.id == member_id).with_for_update()
    member = await session.scalar(statement)
    if member is None:
        raise RecordNotFoundError(f"member_id={member_id} does not exist")
    return member


async def find_member_by_email(
    session: AsyncSession, business_id: UUID, email: str
) -> Member | None:
    return await session.scalar(select_members(business_id).where(Member.email == email))


async def lock_invitation(
    session: AsyncSession, email: str, code_hash: str, now: datetime
) -> Member | None:
    """Search all businesses: the code decides which one the email joins."""
    return await session.scalar(
        select(Member)
        .where(
            Member.email == email,
            Member.invite_code_hash == code_hash,
            Member.invite_expires_at > now,
        )
        .with_for_update()
    )
