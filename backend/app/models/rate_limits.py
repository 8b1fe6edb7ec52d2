"""Fixed-window counters, shared by all server processes."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.database.table_base import TableBase


class RateLimitCounter(TableBase):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    resets_at: Mapped[datetime]
