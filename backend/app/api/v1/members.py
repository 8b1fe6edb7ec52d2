from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import Context, DetachedOwnerCaller, OwnerCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import (
    EmailUnavailableError,
    OwnerNotRemovableError,
    RateLimitedError,
    RecordNotFoundError,
)
from app.repositories.members import read_members
from app.schemas.accounts import EmailInput
from app.schemas.base import Page
from app.schemas.members import MemberResponse
from app.services.team import remove_staff, send_invitation

router = APIRouter(prefix="/members")


@router.get("")
async def list_members(session: Transaction, owner: OwnerCaller) -> Page[MemberResponse]:
    return Page[MemberResponse](items=await read_members(session, owner.business_id))


@router.post(
    "", status_code=201, responses=describe_errors(RateLimitedError, EmailUnavailableError)
)
async def invite_member(
    context: Context, owner: DetachedOwnerCaller, body: EmailInput
) -> MemberResponse:
    """Emails a one-time code. Inviting the same email again replaces its code."""
    member = await send_invitation(context, owner.business_id, body.email)
    return MemberResponse.model_validate(member)


@router.delete(
    "/{member_id}",
    status_code=204,
    responses=describe_errors(RecordNotFoundError, OwnerNotRemovableError),
)
async def delete_member(session: Transaction, owner: OwnerCaller, member_id: UUID) -> None:
    """The member loses access at once."""
    await remove_staff(session, owner.business_id, member_id)
