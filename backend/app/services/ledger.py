"""Every change to a wallet. Each writes its rows and the totals together, under the lock."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import OrderStatus, TransactionState, TransactionType
from app.core.errors import InsufficientBalanceError
from app.models.businesses import Business
from app.models.wallet import WalletTransaction
from app.repositories.events import notify_business_change
from app.repositories.order_transitions import LedgerChange
from app.repositories.orders import OrderState
from app.repositories.transition_statements import (
    CHARGE_HOLD,
    CLOSE_HOLD,
    INSERT_HOLD,
    INSERT_RELEASE,
)


def check_available_balance(available_kwd: Decimal, fee_kwd: Decimal) -> None:
    if available_kwd < fee_kwd:
        raise InsufficientBalanceError(
            f"available_kwd={available_kwd} is less than fee_kwd={fee_kwd}"
        )


def build_ledger_change(status: OrderStatus, fee_kwd: Decimal) -> LedgerChange:
    """Return what happens to the wallet when an order enters `status`."""
    match status:
        case OrderStatus.BROADCAST:
            return LedgerChange((INSERT_HOLD,), held_change_kwd=fee_kwd)
        case OrderStatus.DELIVERED:
            return LedgerChange(
                (CHARGE_HOLD,), held_change_kwd=-fee_kwd, balance_change_kwd=-fee_kwd
            )
        case OrderStatus.CANCELLED | OrderStatus.EXPIRED:
            # The release offsets the closed hold, so that the done rows sum to the balance.
            return LedgerChange((CLOSE_HOLD, INSERT_RELEASE), held_change_kwd=-fee_kwd)
        case _:
            return LedgerChange()


async def credit_top_up(
    session: AsyncSession, business: Business, top_up: WalletTransaction, now: datetime
) -> None:
    top_up.state = TransactionState.DONE
    top_up.at = now
    business.balance_kwd += top_up.amount_kwd
    await notify_business_change(session, business.id)


async def credit_refund(
    session: AsyncSession, business: Business, order: OrderState, now: datetime
) -> None:
    session.add(
        WalletTransaction(
            business_id=business.id,
            order_id=order.id,
            type=TransactionType.REFUND,
            state=TransactionState.DONE,
            amount_kwd=order.fee_kwd,
            at=now,
        )
    )
    business.balance_kwd += order.fee_kwd
    await notify_business_change(session, business.id)
