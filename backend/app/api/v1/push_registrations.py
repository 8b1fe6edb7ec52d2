from fastapi import APIRouter

from app.api.dependencies import AccountCaller, Transaction
from app.repositories.accounts import save_installation_token
from app.schemas.accounts import PushRegistrationInput

router = APIRouter(prefix="/push-registrations")


@router.post("", status_code=204)
async def create_push_registration(
    session: Transaction, account: AccountCaller, body: PushRegistrationInput
) -> None:
    """Records which installation of the app holds this sign-in. Signing out removes it."""
    await save_installation_token(session, account.sign_in_id, body.token)
