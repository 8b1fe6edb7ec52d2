"""Changing and resetting a password. Either one ends the account's other sign-ins."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.error_codes import FieldErrorCode
from app.core.errors import EmailUnavailableError, InvalidFieldsError, UnauthenticatedError
from app.models.accounts import Account
from app.repositories.accounts import delete_other_sign_ins, lock_account, lock_account_by_email
from app.repositories.businesses import find_membership
from app.repositories.events import notify_business_change
from app.repositories.rate_limits import delete_counter
from app.schemas.accounts import CodeRedemptionInput, PasswordChangeInput, SignInResponse
from app.services.callers import SignedInAccount
from app.services.context import ServerContext
from app.services.mailer import compose_code_email
from app.services.one_time_codes import (
    CODE_ATTEMPT_LIMIT,
    build_wrong_code_error,
    generate_code,
    hash_code,
)
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.sign_in import PASSWORD_ATTEMPT_LIMIT, find_account_by_password, start_sign_in

RESET_CODE_LIFETIME = timedelta(minutes=30)
RESET_REQUEST_LIMIT = RateLimit("reset", max_attempts=3, window=timedelta(minutes=15))

logger = structlog.get_logger()


async def send_reset_code(context: ServerContext, email: str) -> None:
    """Runs after the response, so neither its duration nor its failure reveals an account."""
    code = generate_code()
    async with context.session_factory.begin() as session:
        account = await lock_account_by_email(session, email)
        if account is None:
            return
        account.reset_code_hash = hash_code(context, code)
        account.reset_expires_at = context.clock() + RESET_CODE_LIFETIME
    try:
        await context.mailer.send_message(compose_code_email("password_reset", email, code=code))
    except EmailUnavailableError as error:
        logger.error("reset_code_not_sent", account_id=str(account.id), cause=str(error))


async def redeem_reset_code(context: ServerContext, body: CodeRedemptionInput) -> SignInResponse:
    await enforce_rate_limit(context, CODE_ATTEMPT_LIMIT, body.email)
    password_hash = await context.password_hasher.hash_password(body.password)
    code_hash = hash_code(context, body.code)
    async with context.session_factory.begin() as session:
        account = await lock_account_by_email(session, body.email)
        if account is None or not account.has_reset_code(code_hash, context.clock()):
            raise build_wrong_code_error()
        await replace_password(session, account, password_hash)
        await delete_counter(session, PASSWORD_ATTEMPT_LIMIT.build_key(body.email))
        return await start_sign_in(context, session, account)


async def verify_current_password(context: ServerContext, email: str, password: str) -> Account:
    account = await find_account_by_password(context, email, password)
    if account is None:
        raise InvalidFieldsError(
            "current_password: does not match",
            fields={"current_password": FieldErrorCode.WRONG_PASSWORD},
        )
    return account


async def change_own_password(
    context: ServerContext, caller: SignedInAccount, body: PasswordChangeInput
) -> None:
    verified_account = await verify_current_password(context, caller.email, body.current_password)
    password_hash = await context.password_hasher.hash_password(body.new_password)
    async with context.session_factory.begin() as session:
        account = await lock_account(session, caller.id)
        if account is None or account.password_hash != verified_account.password_hash:
            raise UnauthenticatedError("the account changed while its password was being verified")
        await replace_password(session, account, password_hash, kept_sign_in_id=caller.sign_in_id)


async def replace_password(
    session: AsyncSession, account: Account, password_hash: str, kept_sign_in_id: UUID | None = None
) -> None:
    account.password_hash = password_hash
    account.reset_code_hash = None
    account.reset_expires_at = None
    await delete_other_sign_ins(session, account.id, kept_sign_in_id)
    membership = await find_membership(session, account.id)
    if membership:
        await notify_business_change(session, membership.Business.id)
