"""Ledger rows and the figures computed from them."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Date, Row, cast, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import KUWAIT_TIME_ZONE, TimeRange
from app.core.enums import TransactionType
from app.core.money import ZERO_KWD
from app.models.businesses import Business
from app.models.orders import Order
from app.models.wallet import WALLET_VIEW, WalletTransaction
from app.repositories.time_pages import read_time_page
from app.schemas.base import Page
from app.schemas.pagination import CursorQuery
from app.schemas.wallet import DailySpend, MonthlySpend, TransactionResponse


async def has_refund(session: AsyncSession, business_id: UUID, order_id: UUID) -> bool:
    statement = select(WalletTransaction.id).filter_by(
        business_id=business_id, order_id=order_id, type=TransactionType.REFUND
    )
    return await session.scalar(statement) is not None


async def read_transaction_page(
    session: AsyncSession, business_id: UUID, period: TimeRange, query: CursorQuery
) -> Page[TransactionResponse]:
    """Return the newest rows of `period` first."""
    statement = (
        select(
            WalletTransaction.__table__,
            Order.number.label("order_number"),
            Order.status.label("order_status"),
        )
        .outerjoin(Order, Order.id == WalletTransaction.order_id)
        .where(
            WalletTransaction.business_id == business_id,
            WalletTransaction.at >= period.start,
            WalletTransaction.at < period.end,
        )
    )
    sort_columns = (WalletTransaction.at, WalletTransaction.id)
    page = await read_time_page(session, statement, sort_columns, query, is_descending=True)
    return Page[TransactionResponse].model_validate(page)


async def read_monthly_spend(
    session: AsyncSession, business_id: UUID, month: TimeRange
) -> MonthlySpend:
    day = cast(func.timezone(KUWAIT_TIME_ZONE.key, WalletTransaction.at), Date).label("day")
    is_charge = WalletTransaction.type == TransactionType.CHARGE
    statement = (
        select(
            day,
            (-func.sum(WalletTransaction.amount_kwd)).label("spend_kwd"),
            func.count().filter(is_charge).label("delivery_count"),
        )
        .where(
            WalletTransaction.business_id == business_id,
            WalletTransaction.type.in_([TransactionType.CHARGE, TransactionType.REFUND]),
            WalletTransaction.at >= month.start,
            WalletTransaction.at < month.end,
        )
        .group_by(day)
        .order_by(day)
    )
    days = [DailySpend.model_validate(row) for row in await session.execute(statement)]
    return MonthlySpend(
        spend_kwd=sum((daily.spend_kwd for daily in days), ZERO_KWD),
        delivery_count=sum(daily.delivery_count for daily in days),
        days=days,
    )


async def read_ledger_mismatches(
    session: AsyncSession,
) -> Sequence[Row[Business, Decimal, Decimal]]:
    """Return each business whose running totals differ from the view, with the view's totals."""
    ledger = WALLET_VIEW.columns
    statement = (
        select(Business, ledger.balance_kwd, ledger.held_kwd)
        .join(WALLET_VIEW, ledger.business_id == Business.id)
        .where(
            or_(ledger.balance_kwd != Business.balance_kwd, ledger.held_kwd != Business.held_kwd)
        )
    )
    return (await session.execute(statement)).all()
