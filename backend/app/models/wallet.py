"""The ledger."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, column, table, text
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import TransactionState, TransactionType
from app.database.table_base import BusinessForeignKey, RandomPrimaryKey, TableBase
from app.models.orders import create_order_foreign_key

# A view, created by a migration: the balance and the held amount, summed from the rows below.
WALLET_VIEW = table("wallet", column("business_id"), column("balance_kwd"), column("held_kwd"))


class WalletTransaction(TableBase):
    """A signed ledger row. A row in state done never changes."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        create_order_foreign_key(),
        UniqueConstraint("business_id", "idempotency_key"),
        UniqueConstraint("order_id", "type"),
        # An order is settled once: by a charge or by a release.
        Index(
            None, "order_id", unique=True, postgresql_where=text("type IN ('charge', 'release')")
        ),
        Index(None, "business_id", "at", "id"),
        Index(None, "at", postgresql_where=text("type = 'topup' AND state <> 'done'")),
        CheckConstraint("(amount_kwd < 0) = (type IN ('hold', 'charge'))", "sign"),
    )

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[BusinessForeignKey]
    type: Mapped[TransactionType]
    state: Mapped[TransactionState]
    amount_kwd: Mapped[Decimal]
    order_id: Mapped[UUID | None]
    payment_ref: Mapped[str | None] = mapped_column(unique=True)
    idempotency_key: Mapped[str | None]
    at: Mapped[datetime]
