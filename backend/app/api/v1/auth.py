from fastapi import APIRouter, BackgroundTasks

from app.api.dependencies import AccountCaller, Context, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import (
    BusinessExistsError,
    EmailUnavailableError,
    RateLimitedError,
    SignInRefusedError,
)
from app.repositories.accounts import delete_sign_in
from app.repositories.events import notify_business_change
from app.schemas.accounts import (
    CodeRedemptionInput,
    EmailInput,
    SignInInput,
    SignInResponse,
    SignUpInput,
)
from app.services.account_passwords import RESET_REQUEST_LIMIT, redeem_reset_code, send_reset_code
from app.services.rate_limits import enforce_rate_limit
from app.services.sign_in import register_account, sign_in_with_password
from app.services.team import redeem_invitation

router = APIRouter(prefix="/auth")


@router.post("/sign-up", status_code=201)
async def sign_up(context: Context, body: SignUpInput) -> SignInResponse:
    return await register_account(context, body)


@router.post("/sign-in", responses=describe_errors(SignInRefusedError, RateLimitedError))
async def sign_in(context: Context, body: SignInInput) -> SignInResponse:
    return await sign_in_with_password(context, body)


@router.post("/sign-out", status_code=204)
async def sign_out(session: Transaction, account: AccountCaller) -> None:
    """Revokes the token and closes its socket."""
    await delete_sign_in(session, account.sign_in_id)
    if account.member:
        await notify_business_change(session, account.member.business_id)


@router.post("/accept-invite", responses=describe_errors(BusinessExistsError, RateLimitedError))
async def accept_invite(context: Context, body: CodeRedemptionInput) -> SignInResponse:
    """Joins the inviting business as staff, with `password` as the account's password."""
    return await redeem_invitation(context, body)


@router.post(
    "/reset-code",
    status_code=204,
    responses=describe_errors(RateLimitedError, EmailUnavailableError),
)
async def request_reset_code(context: Context, tasks: BackgroundTasks, body: EmailInput) -> None:
    """Emails a code if the address has an account. The response is the same either way."""
    context.mailer.require_host()
    await enforce_rate_limit(context, RESET_REQUEST_LIMIT, body.email)
    tasks.add_task(send_reset_code, context, body.email)


@router.post("/reset-password", responses=describe_errors(RateLimitedError))
async def reset_password(context: Context, body: CodeRedemptionInput) -> SignInResponse:
    """Sets a new password, signs out every phone, and signs this one in."""
    return await redeem_reset_code(context, body)
