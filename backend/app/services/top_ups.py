"""Top-ups. Only the gateway's answer to a query credits one; no request or redirect does."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import TransactionState, TransactionType
from app.core.errors import IdempotencyKeyReusedError, PaymentsUnavailableError
from app.models.businesses import Business
from app.models.wallet import WalletTransaction
from app.repositories.businesses import lock_business, lock_open_or_closed_business, read_business
from app.repositories.top_ups import (
    find_top_up_by_idempotency_key,
    find_top_up_by_payment_ref,
    read_top_up,
)
from app.schemas.wallet import TopUpCheckout, TopUpInput
from app.services.context import ServerContext
from app.services.ledger import credit_top_up
from app.services.payment_gateway import (
    CURRENCY,
    GatewayPayment,
    GatewayPaymentRequest,
    GatewayPaymentStatus,
)

PAYMENT_TIMEOUT = timedelta(minutes=30)
PAYMENT_RETURN_PATH = "/payment-return"
PAYMENT_CALLBACK_PATH = "/payment-callback"

logger = structlog.get_logger()


async def start_top_up(
    context: ServerContext, business_id: UUID, body: TopUpInput, idempotency_key: str | None
) -> TopUpCheckout:
    """Commit a pending top-up, then create its payment, so that no payment lacks a row."""
    context.payment_gateway.require_secret()
    async with context.session_factory.begin() as session:
        top_up = await record_pending_top_up(
            session, business_id, body.amount_kwd, idempotency_key, context.clock()
        )
    payment = await context.payment_gateway.create_checkout(
        GatewayPaymentRequest(
            reference=str(top_up.id),
            amount=top_up.amount_kwd,
            language=body.language,
            return_url=context.settings.public_base_url + PAYMENT_RETURN_PATH,
            callback_url=context.settings.public_base_url + PAYMENT_CALLBACK_PATH,
        )
    )
    return TopUpCheckout(
        id=top_up.id,
        state=top_up.state,
        amount_kwd=top_up.amount_kwd,
        payment_url=payment.payment_url,
    )


async def record_pending_top_up(
    session: AsyncSession,
    business_id: UUID,
    amount_kwd: Decimal,
    idempotency_key: str | None,
    now: datetime,
) -> WalletTransaction:
    await lock_business(session, business_id)
    if idempotency_key:
        existing = await find_top_up_by_idempotency_key(session, business_id, idempotency_key)
        if existing and existing.amount_kwd == amount_kwd:
            return existing
        if existing:
            raise IdempotencyKeyReusedError(
                f"Idempotency-Key was used with amount_kwd={existing.amount_kwd}",
                details={"existing_id": str(existing.id)},
            )
    top_up = build_top_up(business_id, amount_kwd, now)
    top_up.idempotency_key = idempotency_key
    session.add(top_up)
    return top_up


async def settle_top_up(context: ServerContext, top_up: WalletTransaction) -> WalletTransaction:
    """Query the gateway and apply its answer. A success is credited once, even after a failure."""
    if top_up.state is TransactionState.DONE:
        return top_up
    payment = await context.payment_gateway.find_payment(str(top_up.id))
    now = context.clock()
    state = derive_top_up_state(top_up, payment, now)
    if state in (top_up.state, TransactionState.PENDING):
        return top_up
    async with context.session_factory.begin() as session:
        await lock_open_or_closed_business(session, top_up.business_id)
        business = await read_business(session, top_up.business_id)
        locked_top_up = await read_top_up(session, business.id, top_up.id)
        if locked_top_up.state is TransactionState.DONE:
            return locked_top_up
        if state is TransactionState.DONE:
            await credit_top_up(session, business, locked_top_up, now)
            if business.closed_at:
                logger.error("closed_business_paid", top_up_id=str(top_up.id))
        else:
            locked_top_up.state = TransactionState.FAILED
        return locked_top_up


def derive_top_up_state(
    top_up: WalletTransaction, payment: GatewayPayment | None, now: datetime
) -> TransactionState:
    if payment is None or payment.status is GatewayPaymentStatus.PENDING:
        has_timed_out = now >= top_up.at + PAYMENT_TIMEOUT
        return TransactionState.FAILED if has_timed_out else TransactionState.PENDING
    if payment.status is GatewayPaymentStatus.FAILED:
        return TransactionState.FAILED
    actual_terms = (payment.reference, payment.amount, payment.currency)
    expected_terms = (str(top_up.id), top_up.amount_kwd, CURRENCY)
    if actual_terms != expected_terms:
        raise PaymentsUnavailableError(
            f"payment gateway confirmed {actual_terms}, expected {expected_terms}"
        )
    return TransactionState.DONE


async def credit_bank_transfer(
    session: AsyncSession, business_id: UUID, amount_kwd: Decimal, reference: str, now: datetime
) -> Business:
    await lock_business(session, business_id)
    business = await read_business(session, business_id)
    if await find_top_up_by_payment_ref(session, reference):
        raise IdempotencyKeyReusedError(f"reference={reference} was already credited")
    top_up = build_top_up(business_id, amount_kwd, now)
    top_up.payment_ref = reference
    session.add(top_up)
    await credit_top_up(session, business, top_up, now)
    return business


def build_top_up(business_id: UUID, amount_kwd: Decimal, now: datetime) -> WalletTransaction:
    top_up_id = uuid4()
    return WalletTransaction(
        id=top_up_id,
        business_id=business_id,
        type=TransactionType.TOPUP,
        state=TransactionState.PENDING,
        amount_kwd=amount_kwd,
        payment_ref=str(top_up_id),
        at=now,
    )
