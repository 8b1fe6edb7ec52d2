"""The ledger rows of type topup."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, or_, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import TransactionState, TransactionType
from app.core.errors import RecordNotFoundError
from app.models.wallet import WalletTransaction


def select_top_ups(business_id: UUID) -> Select[WalletTransaction]:
    return select(WalletTransaction).where(
        WalletTransaction.business_id == business_id,
        WalletTransaction.type == TransactionType.TOPUP,
    )


async def read_top_up(
    session: AsyncSession, business_id: UUID, top_up_id: UUID
) -> WalletTransaction:
    statement = select_top_ups(business_id).where(WalletTransaction.id == top_up_id)
    top_up = await session.scalar(statement)
    if top_up is None:
        raise RecordNotFoundError(f"top_up_id={top_up_id} does not exist")
    return top_up


async def has_pending_top_up(session: AsyncSession, business_id: UUID) -> bool:
    statement = select_top_ups(business_id).filter_by(state=TransactionState.PENDING).limit(1)
    return await session.scalar(statement) is not None


async def find_top_up_by_idempotency_key(
    session: AsyncSession, business_id: UUID, idempotency_key: str
) -> WalletTransaction | None:
    return await session.scalar(
        select_top_ups(business_id).where(WalletTransaction.idempotency_key == idempotency_key)
    )


async def find_top_up_by_payment_ref(
    session: AsyncSession, payment_ref: str
) -> WalletTransaction | None:
    """Search all businesses: payment_ref is globally unique."""
    return await session.scalar(
        select(WalletTransaction).where(WalletTransaction.payment_ref == payment_ref)
    )


async def read_unpaid_top_ups(
    session: AsyncSession, failed_since: datetime
) -> Sequence[WalletTransaction]:
    """Return all businesses' pending top-ups, and the failed ones started after `failed_since`."""
    statement = select(WalletTransaction).where(
        # Inline values, so that the partial index applies.
        text("type = 'topup' AND state <> 'done'"),
        or_(
            WalletTransaction.state == TransactionState.PENDING,
            WalletTransaction.at >= failed_since,
        ),
    )
    return (await session.scalars(statement)).all()
