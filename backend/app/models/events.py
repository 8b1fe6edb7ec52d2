"""What the event stream carries: status changes and courier positions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import OrderStatus
from app.database.table_base import RandomPrimaryKey, TableBase
from app.models.orders import create_order_foreign_key


class StatusEvent(TableBase):
    __tablename__ = "status_events"
    __table_args__ = (
        create_order_foreign_key(),
        UniqueConstraint("business_id", "sequence"),
        UniqueConstraint("order_id", "status"),
    )

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[UUID]
    # Consecutive per business, in commit order, because it is allocated under the business lock.
    sequence: Mapped[int] = mapped_column(BigInteger)
    order_id: Mapped[UUID]
    status: Mapped[OrderStatus]
    at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    actor: Mapped[str]


class CourierPosition(TableBase):
    """The courier's latest point. The row exists only in picked_up and in_transit."""

    __tablename__ = "courier_positions"
    __table_args__ = (create_order_foreign_key(),)

    order_id: Mapped[UUID] = mapped_column(primary_key=True)
    business_id: Mapped[UUID] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    at: Mapped[datetime]
