from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import (
    Context,
    DetachedOwnerCaller,
    IdempotencyKey,
    MemberCaller,
    OwnerCaller,
    Transaction,
)
from app.api.error_responses import describe_errors
from app.core.errors import IdempotencyKeyReusedError, PaymentsUnavailableError, RecordNotFoundError
from app.repositories.businesses import read_business
from app.repositories.top_ups import read_top_up
from app.repositories.wallet import read_monthly_spend, read_transaction_page
from app.schemas.base import Page
from app.schemas.wallet import (
    MonthlySpend,
    MonthQuery,
    TopUpCheckout,
    TopUpInput,
    TopUpResponse,
    TransactionQuery,
    TransactionResponse,
    WalletResponse,
)
from app.services.top_ups import settle_top_up, start_top_up

router = APIRouter(prefix="/wallet")


@router.get("")
async def get_wallet(session: Transaction, member: MemberCaller) -> WalletResponse:
    return WalletResponse.model_validate(await read_business(session, member.business_id))


@router.get("/transactions")
async def list_transactions(
    context: Context,
    session: Transaction,
    owner: OwnerCaller,
    query: Annotated[TransactionQuery, Query()],
) -> Page[TransactionResponse]:
    """Lists a month in Kuwait time, newest first."""
    month = query.get_range(context.clock())
    return await read_transaction_page(session, owner.business_id, month, query)


@router.get("/spend")
async def get_monthly_spend(
    context: Context,
    session: Transaction,
    owner: OwnerCaller,
    query: Annotated[MonthQuery, Query()],
) -> MonthlySpend:
    return await read_monthly_spend(session, owner.business_id, query.get_range(context.clock()))


@router.post(
    "/top-ups",
    status_code=201,
    responses=describe_errors(IdempotencyKeyReusedError, PaymentsUnavailableError),
)
async def create_top_up(
    context: Context,
    owner: DetachedOwnerCaller,
    body: TopUpInput,
    idempotency_key: IdempotencyKey = None,
) -> TopUpCheckout:
    """Creates a pending top-up and returns the page on which to pay it."""
    return await start_top_up(context, owner.business_id, body, idempotency_key)


@router.get(
    "/top-ups/{top_up_id}",
    responses=describe_errors(RecordNotFoundError, PaymentsUnavailableError),
)
async def get_top_up(
    context: Context, owner: DetachedOwnerCaller, top_up_id: UUID
) -> TopUpResponse:
    """Asks the payment gateway first, unless the top-up is already done."""
    async with context.session_factory.begin() as session:
        top_up = await read_top_up(session, owner.business_id, top_up_id)
    return TopUpResponse.model_validate(await settle_top_up(context, top_up))
