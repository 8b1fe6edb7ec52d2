from fastapi import APIRouter

from app.api.dependencies import AccountCaller, Context, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import RateLimitedError, SignInRefusedError
from app.repositories.accounts import delete_sign_in
from app.repositories.events import notify_business_change
from app.schemas.accounts import SignInInput, SignInResponse, SignUpInput
from app.services.sign_in import register_account, sign_in_with_password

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
