"""A storefront's credentials."""

from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.database.table_base import BusinessForeignKey, RandomPrimaryKey, TableBase


class ApiToken(TableBase):
    __tablename__ = "api_tokens"
    __table_args__ = (Index(None, "business_id"),)

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[BusinessForeignKey]
    name: Mapped[str]
    prefix: Mapped[str]
    hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
