"""The two addresses that the payment gateway is given."""

from typing import Annotated

from fastapi import APIRouter, Header, Request
from fastapi.responses import RedirectResponse

from app.api.dependencies import Context
from app.api.error_responses import describe_errors
from app.core.errors import PaymentsUnavailableError, RecordNotFoundError, UnauthenticatedError
from app.repositories.top_ups import find_top_up_by_payment_ref
from app.services.payment_gateway import GatewayCallback
from app.services.top_ups import PAYMENT_CALLBACK_PATH, PAYMENT_RETURN_PATH, settle_top_up

APP_RETURN_URL = "tarish://payment-return"

router = APIRouter()


@router.post(
    PAYMENT_CALLBACK_PATH,
    status_code=204,
    responses=describe_errors(UnauthenticatedError, RecordNotFoundError, PaymentsUnavailableError),
)
async def receive_payment_callback(
    context: Context, request: Request, body: GatewayCallback, x_signature: Annotated[str, Header()]
) -> None:
    """For the payment gateway. Makes the server query the payment and settle its top-up."""
    context.payment_gateway.verify_callback(await request.body(), x_signature)
    async with context.session_factory.begin() as session:
        top_up = await find_top_up_by_payment_ref(session, body.reference)
    if top_up is None:
        raise RecordNotFoundError(f"reference={body.reference} names no top-up")
    await settle_top_up(context, top_up)


@router.get(PAYMENT_RETURN_PATH, include_in_schema=False)
async def redirect_to_app() -> RedirectResponse:
    """Close the payment sheet. Gateways return to HTTPS addresses only, not to an app's scheme."""
    return RedirectResponse(APP_RETURN_URL, status_code=303)
