"""The cash report, and a month's orders and ledger rows in batches."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from app.core.clock import TimeRange
from app.core.enums import OrderStatus
from app.core.money import ZERO_KWD
from app.models.orders import Order
from app.models.wallet import WalletTransaction
from app.repositories.orders import match_status
from app.schemas.reports import CashReport, CompanyCash

EXPORT_BATCH_SIZE = 500


async def read_cash_report(
    session: AsyncSession, business_id: UUID, period: TimeRange
) -> CashReport:
    cod_kwd = func.sum(Order.cod_kwd).label("cod_kwd")
    statement = (
        select(Order.company_name, func.count().label("order_count"), cod_kwd)
        .where(
            Order.business_id == business_id,
            match_status(OrderStatus.DELIVERED),
            Order.status_changed_at >= period.start,
            Order.status_changed_at < period.end,
            Order.cod_kwd > 0,
        )
        .group_by(Order.company_name)
        .order_by(cod_kwd.desc(), Order.company_name)
    )
    companies = [CompanyCash.model_validate(row) for row in await session.execute(statement)]
    return CashReport(
        cod_kwd=sum((company.cod_kwd for company in companies), ZERO_KWD),
        order_count=sum(company.order_count for company in companies),
        companies=companies,
    )


async def read_order_batch(
    session: AsyncSession, business_id: UUID, month: TimeRange, after: Order | None
) -> Sequence[Order]:
    """Return the next orders created in `month`, oldest first."""
    statement = (
        select(Order)
        .where(
            Order.business_id == business_id,
            Order.created_at >= (after.created_at if after else month.start),
            Order.created_at < month.end,
        )
        .order_by(Order.created_at, Order.number)
        .limit(EXPORT_BATCH_SIZE)
    )
    if after:
        last_key = (after.created_at, after.number)
        statement = statement.where(tuple_(Order.created_at, Order.number) > last_key)
    return (await session.scalars(statement)).all()


async def read_transaction_batch(
    session: AsyncSession, business_id: UUID, month: TimeRange, after: WalletTransaction | None
) -> Sequence[WalletTransaction]:
    """Return the next ledger rows of `month`, oldest first, with `order.number` loaded."""
    statement = (
        select(WalletTransaction)
        .options(joinedload(WalletTransaction.order).load_only(Order.number))
        .where(
            WalletTransaction.business_id == business_id,
            WalletTransaction.at >= (after.at if after else month.start),
            WalletTransaction.at < month.end,
        )
        .order_by(WalletTransaction.at, WalletTransaction.id)
        .limit(EXPORT_BATCH_SIZE)
    )
    if after:
        last_key = (after.at, after.id)
        statement = statement.where(tuple_(WalletTransaction.at, WalletTransaction.id) > last_key)
    return (await session.scalars(statement)).all()
