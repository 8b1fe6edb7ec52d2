"""A business's saved recipients. The phone number identifies one within the business."""

from datetime import datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from app.database.table_base import BusinessForeignKey, RandomPrimaryKey, TableBase
from app.database.text_search import create_search_indexes
from app.models.addresses import AddressColumns


class Customer(AddressColumns, TableBase):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("business_id", "id"),
        UniqueConstraint("business_id", "phone"),
        Index(None, "business_id", "last_used_at", "id"),
        *create_search_indexes("customers"),
    )

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[BusinessForeignKey]
    name: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    search_text: Mapped[str]
    # The time of the latest order, or of creation. Lists are sorted by it.
    last_used_at: Mapped[datetime]
