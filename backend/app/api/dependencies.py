"""What a route can ask for: the context, the request's transaction, and its caller."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials
from sqlalchemy.ext.asyncio import AsyncSession

from app.api.security_schemes import ACCOUNT, COMPANY, MEMBER, MERCHANT, OWNER
from app.core.errors import OwnerRequiredError
from app.services.callers import (
    BusinessActor,
    CompanyActor,
    SignedInAccount,
    authenticate_account,
    authenticate_company,
    authenticate_member,
    authenticate_merchant,
)
from app.services.context import ServerContext


async def get_context(connection: HTTPConnection) -> ServerContext:
    context: ServerContext = connection.app.state.context
    return context


Context = Annotated[ServerContext, Depends(get_context)]


async def open_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    """Open the request's session. A GET only reads, so its statements need no transaction."""
    context = await get_context(request)
    is_read = request.method == "GET"
    session_factory = context.autocommit_session_factory if is_read else context.session_factory
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
Transaction = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[ -~]{1,200}$",
        description="Repeating a request with the same key returns the first request's record.",
    ),
]

AccountBearer = Annotated[HTTPAuthorizationCredentials, Depends(ACCOUNT.scheme)]
MemberBearer = Annotated[HTTPAuthorizationCredentials, Depends(MEMBER.scheme)]
MerchantBearer = Annotated[HTTPAuthorizationCredentials, Depends(MERCHANT.scheme)]
OwnerBearer = Annotated[HTTPAuthorizationCredentials, Depends(OWNER.scheme)]
CompanyBearer = Annotated[HTTPAuthorizationCredentials, Depends(COMPANY.scheme)]


async def require_account(
    context: Context, session: Transaction, bearer: AccountBearer
) -> SignedInAccount:
    return await authenticate_account(context, session, bearer.credentials)


async def require_member(
    context: Context, session: Transaction, bearer: MemberBearer
) -> BusinessActor:
    return await authenticate_member(context, session, bearer.credentials)


async def require_merchant(
    context: Context, session: Transaction, bearer: MerchantBearer
) -> BusinessActor:
    return await authenticate_merchant(context, session, bearer.credentials)


async def require_owner(
    context: Context, session: Transaction, bearer: OwnerBearer
) -> BusinessActor:
    member = await authenticate_member(context, session, bearer.credentials)
    if not member.is_owner:
        raise OwnerRequiredError(f"member_id={member.id} has role=staff, expected owner")
    return member


async def require_company(session: Transaction, bearer: CompanyBearer) -> CompanyActor:
    return await authenticate_company(session, bearer.credentials)


AccountCaller = Annotated[SignedInAccount, Depends(require_account)]
MemberCaller = Annotated[BusinessActor, Depends(require_member)]
MerchantCaller = Annotated[BusinessActor, Depends(require_merchant)]
OwnerCaller = Annotated[BusinessActor, Depends(require_owner)]
CompanyCaller = Annotated[CompanyActor, Depends(require_company)]


# A detached caller is authenticated in a transaction of its own, so the route starts without a
# database connection. It is for routes that wait on the network, a password hash or a file.
async def require_detached_account(context: Context, bearer: AccountBearer) -> SignedInAccount:
    async with context.session_factory.begin() as session:
        return await require_account(context, session, bearer)


async def require_detached_merchant(context: Context, bearer: MerchantBearer) -> BusinessActor:
    async with context.session_factory.begin() as session:
        return await require_merchant(context, session, bearer)


async def require_detached_owner(context: Context, bearer: OwnerBearer) -> BusinessActor:
    async with context.session_factory.begin() as session:
        return await require_owner(context, session, bearer)


async def require_detached_company(context: Context, bearer: CompanyBearer) -> CompanyActor:
    async with context.session_factory.begin() as session:
        return await require_company(session, bearer)


DetachedAccountCaller = Annotated[SignedInAccount, Depends(require_detached_account)]
DetachedMerchantCaller = Annotated[BusinessActor, Depends(require_detached_merchant)]
DetachedOwnerCaller = Annotated[BusinessActor, Depends(require_detached_owner)]
DetachedCompanyCaller = Annotated[CompanyActor, Depends(require_detached_company)]
