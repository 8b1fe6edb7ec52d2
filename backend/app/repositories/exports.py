"""A month's orders and ledger rows in batches, as tuples, which load faster than ORM instances."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import TimeRange
from app.core.enums import OrderStatus, PackageSize, TransactionState, TransactionType, Vehicle
from app.database.rows import read_rows
from app.models.orders import Order
from app.models.wallet import WalletTransaction

EXPORT_BATCH_SIZE = 500


class ExportedOrder(NamedTuple):
    id: UUID
    number: int
    external_reference: str | None
    created_at: datetime
    status: OrderStatus
    status_changed_at: datetime
    pickup_label: str | None
    customer_name: str
    customer_phone: str
    area: str
    block: str
    street: str
    avenue: str | None
    building: str | None
    floor: str | None
    apartment: str | None
    notes: str | None
    package_desc: str | None
    size: PackageSize
    vehicle: Vehicle
    company_name: str | None
    cod_kwd: Decimal
    fee_kwd: Decimal


class ExportedTransaction(NamedTuple):
    id: UUID
    at: datetime
    type: TransactionType
    state: TransactionState
    order_number: int | None
    payment_ref: str | None
    amount_kwd: Decimal


async def read_order_batch(
    session: AsyncSession, business_id: UUID, month: TimeRange, after: ExportedOrder | None
) -> list[ExportedOrder]:
    """Return the next orders created in `month`, oldest first."""
    pickup_label = Order.pickup["label"].astext.label("pickup_label")
    statement = (
        select(*Order.get_columns(ExportedOrder._fields), pickup_label)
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
    return [ExportedOrder(**row) for row in await read_rows(session, statement)]


async def read_transaction_batch(
    session: AsyncSession, business_id: UUID, month: TimeRange, after: ExportedTransaction | None
) -> list[ExportedTransaction]:
    """Return the next ledger rows of `month`, oldest first."""
    columns = WalletTransaction.get_columns(ExportedTransaction._fields)
    statement = (
        select(*columns, Order.number.label("order_number"))
        .outerjoin_from(WalletTransaction, Order)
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
    return [ExportedTransaction(**row) for row in await read_rows(session, statement)]
