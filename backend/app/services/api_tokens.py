from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256, generate_secret_key
from app.models.api_tokens import ApiToken
from app.repositories.api_tokens import read_api_token
from app.schemas.api_tokens import ApiTokenResponse, NewApiToken

API_TOKEN_PREFIX = "tarish_sk_"
VISIBLE_LENGTH = len(API_TOKEN_PREFIX) + 4


async def issue_api_token(
    session: AsyncSession, business_id: UUID, name: str, now: datetime
) -> NewApiToken:
    token = generate_secret_key(API_TOKEN_PREFIX)
    record = ApiToken(
        business_id=business_id,
        name=name,
        prefix=token[:VISIBLE_LENGTH],
        hash=compute_sha256(token),
        created_at=now,
    )
    session.add(record)
    await session.flush()
    return NewApiToken(**ApiTokenResponse.model_validate(record).model_dump(), token=token)


async def revoke_token(
    session: AsyncSession, business_id: UUID, token_id: UUID, now: datetime
) -> None:
    record = await read_api_token(session, business_id, token_id)
    record.revoked_at = record.revoked_at or now
