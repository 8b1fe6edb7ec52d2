"""Resolves a bearer token to its caller."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256
from app.core.enums import MemberRole, OrderSource
from app.core.errors import BusinessRequiredError, UnauthenticatedError
from app.models.delivery_companies import DeliveryCompany
from app.repositories.accounts import find_signed_in_account
from app.repositories.delivery_companies import find_company_by_key_hash
from app.services.context import ServerContext


@dataclass(frozen=True)
class BusinessActor:
    """Whoever acts for a business."""

    id: UUID
    business_id: UUID
    name: str
    source: OrderSource
    is_owner: bool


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
    if row.member_id is not None:
        is_owner = row.role is MemberRole.OWNER
        member = BusinessActor(row.member_id, row.business_id, row.email, OrderSource.APP, is_owner)
    return SignedInAccount(row.id, row.email, sign_in_id, member)


async def authenticate_member(
    context: ServerContext, session: AsyncSession, token: str
) -> BusinessActor:
    account = await authenticate_account(context, session, token)
    if account.member is None:
        raise BusinessRequiredError(f"account_id={account.id} belongs to no business")
    return account.member


async def authenticate_company(session: AsyncSession, key: str) -> DeliveryCompany:
    company = await find_company_by_key_hash(session, compute_sha256(key))
    if company is None:
        raise UnauthenticatedError("bearer token is not a delivery company's key")
    return company
