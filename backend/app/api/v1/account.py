from fastapi import APIRouter

from app.api.dependencies import AccountCaller, Context, DetachedAccountCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import (
    ActiveOrdersError,
    BalanceUnconfirmedError,
    RateLimitedError,
    TopUpPendingError,
)
from app.schemas.accounts import AccountDeletionInput, AccountResponse, PasswordChangeInput
from app.services.account_deletion import delete_own_account
from app.services.account_passwords import change_own_password
from app.services.sign_in import describe_account

router = APIRouter(prefix="/account")


@router.get("")
async def get_account(session: Transaction, account: AccountCaller) -> AccountResponse:
    return await describe_account(session, account.id, account.email)


@router.put("/password", status_code=204, responses=describe_errors(RateLimitedError))
async def update_password(
    context: Context, account: DetachedAccountCaller, body: PasswordChangeInput
) -> None:
    """Signs out the account's other phones."""
    await change_own_password(context, account, body)


@router.post(
    "/deletion",
    status_code=204,
    responses=describe_errors(
        ActiveOrdersError, TopUpPendingError, BalanceUnconfirmedError, RateLimitedError
    ),
)
async def delete_account(
    context: Context, account: DetachedAccountCaller, body: AccountDeletionInput
) -> None:
    """For an owner, also erases the business's personal data and its staff. The ledger stays."""
    await delete_own_account(context, account, body)
