from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.database.rows import RowValues, find_row
from app.models.api_tokens import ApiToken

SELECT_VALID_TOKEN = select(ApiToken.id, ApiToken.business_id, ApiToken.name).where(
    ApiToken.hash == bindparam("hash"), ApiToken.revoked_at.is_(None)
)


async def find_valid_token(session: AsyncSession, token_hash: str) -> RowValues | None:
    return await find_row(session, SELECT_VALID_TOKEN, {"hash": token_hash})


async def mark_token_used(session: AsyncSession, token_id: UUID, now: datetime) -> None:
    await session.execute(update(ApiToken).filter_by(id=token_id).values(last_used_at=now))


async def read_api_tokens(session: AsyncSession, business_id: UUID) -> Sequence[ApiToken]:
    """Return the valid tokens from newest to oldest, then the revoked ones."""
    statement = (
        select(ApiToken)
        .filter_by(business_id=business_id)
        .order_by(ApiToken.revoked_at.desc().nulls_first(), ApiToken.created_at.desc())
    )
    return (await session.scalars(statement)).all()


async def read_api_token(session: AsyncSession, business_id: UUID, token_id: UUID) -> ApiToken:
    token = await session.scalar(select(ApiToken).filter_by(business_id=business_id, id=token_id))
    if token is None:
        raise RecordNotFoundError(f"token_id={token_id} does not exist")
    return token
