"""A delivery order, with its own copy of the pickup and customer details."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import CancelReason, OrderSource, OrderStatus, OrderTab, PackageSize, Vehicle
from app.database.table_base import BusinessForeignKey, RandomPrimaryKey, TableBase
from app.database.text_search import create_search_indexes
from app.models.addresses import AddressColumns

TAB_EXPRESSION = (
    "CASE WHEN status = 'delivered' THEN 'delivered'"
    " WHEN status IN ('cancelled', 'expired') THEN 'cancelled' ELSE 'active' END"
)


class Order(AddressColumns, TableBase):
    """The address columns are the drop-off address."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        UniqueConstraint("business_id", "number"),
        UniqueConstraint("business_id", "idempotency_key"),
        ForeignKeyConstraint(
            ["business_id", "pickup_id"], ["pickup_locations.business_id", "pickup_locations.id"]
        ),
        ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            ondelete="SET NULL (customer_id)",
        ),
        Index(None, "business_id", "tab", "number"),
        Index(
            None, "business_id", "status_changed_at", postgresql_where=text("status = 'delivered'")
        ),
        Index(None, "expires_at", "id", postgresql_where=text("status = 'broadcast'")),
        Index(None, "status_changed_at", postgresql_where=text("tab = 'active'")),
        Index(None, "business_id", "created_at"),
        Index(None, "business_id", "updated_at", "id"),
        Index(None, "company_id", "updated_at", "id"),
        *create_search_indexes("orders"),
    )

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[BusinessForeignKey]
    number: Mapped[int]
    external_reference: Mapped[str | None]
    search_text: Mapped[str]
    # Null once the business is closed, which ends the link.
    tracking_token: Mapped[str | None] = mapped_column(unique=True)
    # Stored whole, so that the `tarish` command can build a webhook payload without settings.
    tracking_url: Mapped[str]

    pickup_id: Mapped[UUID]
    pickup: Mapped[dict[str, object]] = mapped_column(JSONB)
    customer_id: Mapped[UUID | None] = mapped_column(index=True)
    customer_name: Mapped[str]
    customer_phone: Mapped[str]
    drop_lat: Mapped[float | None]
    drop_lng: Mapped[float | None]

    package_desc: Mapped[str | None]
    size: Mapped[PackageSize]
    vehicle: Mapped[Vehicle]
    cod_kwd: Mapped[Decimal]
    fee_kwd: Mapped[Decimal]

    status: Mapped[OrderStatus]
    # One value per tab, so that a single index returns any tab's orders already sorted.
    tab: Mapped[OrderTab] = mapped_column(Computed(TAB_EXPRESSION, persisted=True))
    status_changed_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    cancel_reason: Mapped[CancelReason | None]

    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("delivery_companies.id"))
    company_name: Mapped[str | None]
    driver_name: Mapped[str | None]
    driver_phone: Mapped[str | None]

    source: Mapped[OrderSource]
    # A member or an API token. Neither is a foreign key, because the order outlives both.
    created_by: Mapped[UUID]
    created_by_name: Mapped[str | None]
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


def create_order_foreign_key() -> ForeignKeyConstraint:
    """Constrain a table's order_id to an order of the same business."""
    return ForeignKeyConstraint(["order_id", "business_id"], ["orders.id", "orders.business_id"])
