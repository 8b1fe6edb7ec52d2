"""Every change to a wallet. Each function takes the locked business and updates its totals."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import TransactionState, TransactionType
from app.core.errors import InsufficientBalanceError
from app.models.businesses import Business
from app.models.orders import Order
from app.models.wallet import WalletTransaction
from app.repositories.events import notify_business_change
from app.repositories.wallet import read_hold


def open_hold(session: AsyncSession, business: Business, order: Order, now: datetime) -> None:
    if business.available_kwd < order.fee_kwd:
        raise InsufficientBalanceError(
            f"available_kwd={business.available_kwd} is less than fee_kwd={order.fee_kwd}"
        )
    hold = build_order_transaction(order, TransactionType.HOLD, -order.fee_kwd, now)
    hold.state = TransactionState.PENDING
    session.add(hold)
    business.held_kwd += order.fee_kwd


async def charge_hold(
    session: AsyncSession, business: Business, order: Order, now: datetime
) -> None:
    hold = await read_hold(session, business.id, order.id)
    hold.type = TransactionType.CHARGE
    hold.state = TransactionState.DONE
    hold.at = now
    business.held_kwd -= order.fee_kwd
    business.balance_kwd -= order.fee_kwd


async def release_hold(
    session: AsyncSession, business: Business, order: Order, now: datetime
) -> None:
    """Close the hold and offset it with a release, so that the done rows sum to the balance."""
    hold = await read_hold(session, business.id, order.id)
    hold.state = TransactionState.DONE
    session.add(build_order_transaction(order, TransactionType.RELEASE, order.fee_kwd, now))
    business.held_kwd -= order.fee_kwd


async def credit_top_up(
    session: AsyncSession, business: Business, top_up: WalletTransaction, now: datetime
) -> None:
    top_up.state = TransactionState.DONE
    top_up.at = now
    business.balance_kwd += top_up.amount_kwd
    await notify_business_change(session, business.id)


async def credit_refund(
    session: AsyncSession, business: Business, order: Order, now: datetime
) -> None:
    session.add(build_order_transaction(order, TransactionType.REFUND, order.fee_kwd, now))
    business.balance_kwd += order.fee_kwd
    await notify_business_change(session, business.id)


def build_order_transaction(
    order: Order, transaction_type: TransactionType, amount_kwd: Decimal, now: datetime
) -> WalletTransaction:
    return WalletTransaction(
        business_id=order.business_id,
        order_id=order.id,
        type=transaction_type,
        state=TransactionState.DONE,
        amount_kwd=amount_kwd,
        at=now,
    )
