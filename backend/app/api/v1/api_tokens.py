from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import Context, OwnerCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import RecordNotFoundError
from app.repositories.api_tokens import read_api_tokens
from app.schemas.api_tokens import ApiTokenInput, ApiTokenResponse, NewApiToken
from app.schemas.base import Page
from app.services.api_tokens import issue_api_token, revoke_token

router = APIRouter(prefix="/api-tokens")


@router.get("")
async def list_api_tokens(session: Transaction, owner: OwnerCaller) -> Page[ApiTokenResponse]:
    return Page[ApiTokenResponse](items=await read_api_tokens(session, owner.business_id))


@router.post("", status_code=201)
async def create_api_token(
    context: Context, session: Transaction, owner: OwnerCaller, body: ApiTokenInput
) -> NewApiToken:
    return await issue_api_token(session, owner.business_id, body.name, context.clock())


@router.delete("/{token_id}", status_code=204, responses=describe_errors(RecordNotFoundError))
async def revoke_api_token(
    context: Context, session: Transaction, owner: OwnerCaller, token_id: UUID
) -> None:
    await revoke_token(session, owner.business_id, token_id, context.clock())
