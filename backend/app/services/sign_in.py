"""Sign-up and sign-in. Passwords are hashed between transactions, never inside one."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError, SignInRefusedError
from app.models.accounts import Account, SignInSession
from app.repositories.accounts import find_account_by_email, insert_account, lock_account
from app.repositories.businesses import find_membership
from app.repositories.rate_limits import delete_counter
from app.schemas.accounts import (
    AccountResponse,
    Membership,
    SignInInput,
    SignInResponse,
    SignUpInput,
)
from app.services.context import ServerContext
from app.services.rate_limits import RateLimit, enforce_rate_limit

SIGN_IN_LIFETIME = timedelta(days=30)
PASSWORD_ATTEMPT_LIMIT = RateLimit("password", max_attempts=10, window=timedelta(minutes=15))


async def register_account(context: ServerContext, body: SignUpInput) -> SignInResponse:
    password_hash = await context.password_hasher.hash_password(body.password)
    async with context.session_factory.begin() as session:
        account = await insert_account(session, body.email, password_hash, context.clock())
        if account is None:
            raise InvalidFieldsError(
                "email: already has an account", fields={"email": FieldErrorCode.EMAIL_TAKEN}
            )
        return await start_sign_in(context, session, account)


async def sign_in_with_password(context: ServerContext, body: SignInInput) -> SignInResponse:
    verified_account = await find_account_by_password(context, body.email, body.password)
    if verified_account is None:
        raise SignInRefusedError(
            "email and password match no account",
            fields={"password": FieldErrorCode.WRONG_EMAIL_OR_PASSWORD},
        )
    async with context.session_factory.begin() as session:
        account = await lock_account(session, verified_account.id)
        if account is None or account.password_hash != verified_account.password_hash:
            raise SignInRefusedError("the account changed while its password was being verified")
        return await start_sign_in(context, session, account)


async def find_account_by_password(
    context: ServerContext, email: str, password: str
) -> Account | None:
    """Verify a password, throttled, in the same time whether or not `email` has an account."""
    await enforce_rate_limit(context, PASSWORD_ATTEMPT_LIMIT, email)
    async with context.session_factory.begin() as session:
        account = await find_account_by_email(session, email)
    password_hash = account.password_hash if account else None
    if not await context.password_hasher.verify_password(password, password_hash):
        return None
    async with context.session_factory.begin() as session:
        await delete_counter(session, PASSWORD_ATTEMPT_LIMIT.build_key(email))
    return account


async def start_sign_in(
    context: ServerContext, session: AsyncSession, account: Account
) -> SignInResponse:
    expires_at = context.clock() + SIGN_IN_LIFETIME
    sign_in = SignInSession(id=uuid4(), account_id=account.id, expires_at=expires_at)
    session.add(sign_in)
    return SignInResponse(
        access_token=context.token_codec.encode_token(sign_in.id, expires_at),
        account=await describe_account(session, account.id, account.email),
    )


async def describe_account(session: AsyncSession, account_id: UUID, email: str) -> AccountResponse:
    row = await find_membership(session, account_id)
    if row is None:
        return AccountResponse(email=email, membership=None)
    member, business = row
    membership = Membership(
        member_id=member.id,
        role=member.role,
        business=business,
        latest_sequence=business.last_event_sequence,
    )
    return AccountResponse(email=email, membership=membership)
