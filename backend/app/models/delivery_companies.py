"""The vetted companies that take orders."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.database.table_base import RandomPrimaryKey, TableBase


class DeliveryCompany(TableBase):
    __tablename__ = "delivery_companies"

    id: Mapped[RandomPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    key_hash: Mapped[str] = mapped_column(unique=True)
    is_suspended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
