"""Business set-up."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import MemberRole, MemberStatus
from app.core.errors import BusinessExistsError, UnauthenticatedError
from app.models.businesses import Business, Member
from app.repositories.accounts import lock_account
from app.repositories.businesses import find_membership
from app.schemas.businesses import BusinessInput


async def set_up_business(
    session: AsyncSession, account_id: UUID, body: BusinessInput, now: datetime
) -> Business:
    """Create a business that the account owns."""
    account = await lock_account(session, account_id)
    if account is None:
        raise UnauthenticatedError(f"account_id={account_id} was deleted")
    if await find_membership(session, account_id):
        raise BusinessExistsError(f"account_id={account_id} already belongs to a business")
    business = Business(**body.model_dump(), created_at=now)
    session.add(business)
    await session.flush()
    session.add(
        Member(
            business_id=business.id,
            account_id=account_id,
            email=account.email,
            role=MemberRole.OWNER,
            status=MemberStatus.ACTIVE,
            created_at=now,
        )
    )
    return business
