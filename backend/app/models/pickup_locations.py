"""Where drivers collect a business's packages."""

from datetime import datetime

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped

from app.database.table_base import BusinessForeignKey, RandomPrimaryKey, TableBase
from app.models.addresses import AddressColumns


class PickupLocation(AddressColumns, TableBase):
    __tablename__ = "pickup_locations"
    __table_args__ = (
        UniqueConstraint("business_id", "id"),
        Index(None, "business_id", unique=True, postgresql_where=text("is_default")),
    )

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[BusinessForeignKey]
    label: Mapped[str]
    contact_phone: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    is_default: Mapped[bool]
    created_at: Mapped[datetime]
    # A deleted location keeps its row, so deletion does not rewrite every order that used it.
    deleted_at: Mapped[datetime | None]
