"""Resolves a bearer token to its caller."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256
from app.core.enums import MemberRole, OrderSource
from app.core.errors import BusinessRequiredError, CompanySuspendedError, UnauthenticatedError
from app.repositories.accounts import find_signed_in_account
from app.repositories.api_tokens import find_valid_token, mark_token_used
from app.repositories.delivery_companies import find_company_by_key_hash
from app.services.api_tokens import API_TOKEN_PREFIX
from app.services.context import ServerContext
from app.services.rate_limits import RateLimit, count_attempt

API_TOKEN_LIMIT = RateLimit("api_token", max_attempts=600, window=timedelta(minutes=1))


@dataclass(frozen=True)
class BusinessActor:
    """A member or an API token."""

    id: UUID
    business_id: UUID
    name: str
    source: OrderSource
    is_owner: bool


@dataclass(frozen=True)
class CompanyActor:
    id: UUID
    name: str


@dataclass(frozen=True)
class SignedInAccount:
    id: UUID
    email: str
    sign_in_id: UUID
    member: BusinessActor | None


async def authenticate_account(
    context: ServerContext, session: AsyncSession, token: str
) -> SignedInAccount:
    sign_in_id = context.token_codec.decode_token(token)
    row = await find_signed_in_account(session, sign_in_id, context.clock())
    if row is None:
        raise UnauthenticatedError("the sign-in token has expired or was revoked")
    member = None
    if row["member_id"] is not None:
        is_owner = row["role"] is MemberRole.OWNER
        member = BusinessActor(
            row["member_id"], row["business_id"], row["email"], OrderSource.APP, is_owner
        )
    return SignedInAccount(row["id"], row["email"], sign_in_id, member)


async def authenticate_member(
    context: ServerContext, session: AsyncSession, token: str
) -> BusinessActor:
    account = await authenticate_account(context, session, token)
    if account.member is None:
        raise BusinessRequiredError(f"account_id={account.id} belongs to no business")
    return account.member


async def authenticate_merchant(
    context: ServerContext, session: AsyncSession, token: str
) -> BusinessActor:
    if token.startswith(API_TOKEN_PREFIX):
        return await authenticate_api_token(context, token)
    return await authenticate_member(context, session, token)


async def authenticate_api_token(context: ServerContext, token: str) -> BusinessActor:
    """Counts the request outside the request's transaction, so that a failed one counts too."""
    now = context.clock()
    async with context.autocommit_session_factory.begin() as session:
        row = await find_valid_token(session, compute_sha256(token))
        if row is None:
            raise UnauthenticatedError("the API token does not exist or was revoked")
        actor = BusinessActor(**row, source=OrderSource.API, is_owner=False)
        if await count_attempt(session, API_TOKEN_LIMIT, str(actor.id), now) == 1:
            await mark_token_used(session, actor.id, now)
    return actor


async def authenticate_company(session: AsyncSession, key: str) -> CompanyActor:
    row = await find_company_by_key_hash(session, compute_sha256(key))
    if row is None:
        raise UnauthenticatedError("bearer token is not a delivery company's key")
    if row["is_suspended"]:
        raise CompanySuspendedError(f"company_id={row['id']} is suspended")
    return CompanyActor(row["id"], row["name"])
