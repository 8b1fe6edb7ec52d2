from fastapi import APIRouter

from app.api.dependencies import AccountCaller, Context, MemberCaller, OwnerCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import BusinessExistsError
from app.repositories.businesses import lock_business, read_business
from app.schemas.businesses import BusinessInput, BusinessResponse
from app.services.businesses import set_up_business

router = APIRouter(prefix="/business")


@router.get("")
async def get_business(session: Transaction, member: MemberCaller) -> BusinessResponse:
    return BusinessResponse.model_validate(await read_business(session, member.business_id))


@router.post("", status_code=201, responses=describe_errors(BusinessExistsError))
async def create_business(
    context: Context, session: Transaction, account: AccountCaller, body: BusinessInput
) -> BusinessResponse:
    business = await set_up_business(session, account.id, body, context.clock())
    return BusinessResponse.model_validate(business)


@router.put("")
async def update_business(
    session: Transaction, owner: OwnerCaller, body: BusinessInput
) -> BusinessResponse:
    await lock_business(session, owner.business_id)
    business = await read_business(session, owner.business_id)
    business.assign_columns(body.model_dump())
    return BusinessResponse.model_validate(business)
