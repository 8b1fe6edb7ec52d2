from fastapi import APIRouter

from app.api.dependencies import AccountCaller, Transaction
from app.schemas.accounts import AccountResponse
from app.services.sign_in import describe_account

router = APIRouter(prefix="/account")


@router.get("")
async def get_account(session: Transaction, account: AccountCaller) -> AccountResponse:
    return await describe_account(session, account.id, account.email)
