"""A merchant and the people who work in it."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Numeric, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import BusinessType, MemberRole, MemberStatus
from app.core.money import ZERO_KWD
from app.database.table_base import BusinessForeignKey, RandomPrimaryKey, TableBase


class Business(TableBase):
    """Every write to a business's orders or money locks this row first."""

    __tablename__ = "businesses"
    __table_args__ = (CheckConstraint("0 <= held_kwd AND held_kwd <= balance_kwd", "held"),)

    id: Mapped[RandomPrimaryKey]
    name: Mapped[str]
    phone: Mapped[str]
    type: Mapped[BusinessType]
    created_at: Mapped[datetime]
    # Set when the owner deletes their account. The row stays for the ledger.
    closed_at: Mapped[datetime | None]
    # After closing, the orders numbered from 1 to this still hold personal data.
    unerased_order_count: Mapped[int] = mapped_column(default=0)

    # Running totals of the ledger. The `wallet` view computes the same values from its rows.
    balance_kwd: Mapped[Decimal] = mapped_column(Numeric(14, 3), default=ZERO_KWD)
    held_kwd: Mapped[Decimal] = mapped_column(Numeric(14, 3), default=ZERO_KWD)
    last_order_number: Mapped[int] = mapped_column(default=0)
    last_event_sequence: Mapped[int] = mapped_column(BigInteger, default=0)

    @hybrid_property
    def available_kwd(self) -> Decimal:
        return self.balance_kwd - self.held_kwd


class Member(TableBase):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("business_id", "email"),
        CheckConstraint("(status = 'active') = (account_id IS NOT NULL)", "account"),
    )

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[BusinessForeignKey]
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), unique=True
    )
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[MemberRole]
    status: Mapped[MemberStatus]
    invite_code_hash: Mapped[str | None]
    invite_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
