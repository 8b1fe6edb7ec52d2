from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RecordNotFoundError
from app.models.api_tokens import ApiToken

SELECT_VALID_TOKEN = select(ApiToken).where(
    ApiToken.hash == bindparam("hash"), ApiToken.revoked_at.is_(None)
)


async def find_valid_token(session: AsyncSession, token_hash: str) -> ApiToken | None:
    return await session.scalar(SELECT_VALID_TOKEN, {"hash": token_hash})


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
