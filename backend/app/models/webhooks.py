"""A business's webhook endpoints, the outbox of their messages, and the log of attempts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.core.enums import WebhookFailure
from app.database.table_base import BusinessForeignKey, RandomPrimaryKey, TableBase


class Webhook(TableBase):
    __tablename__ = "webhooks"
    __table_args__ = (UniqueConstraint("business_id", "id"),)

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[BusinessForeignKey]
    url: Mapped[str]
    events: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Encrypted rather than hashed, because signing needs the secret itself.
    encrypted_secret: Mapped[bytes]
    active: Mapped[bool]
    created_at: Mapped[datetime]


class WebhookMessage(TableBase):
    """One event for one webhook. Every attempt sends the same id and payload."""

    __tablename__ = "webhook_messages"
    __table_args__ = (
        ForeignKeyConstraint(
            ["business_id", "webhook_id"],
            ["webhooks.business_id", "webhooks.id"],
            ondelete="CASCADE",
        ),
        UniqueConstraint("webhook_id", "id"),
        Index(
            None,
            "webhook_id",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: Mapped[RandomPrimaryKey]
    business_id: Mapped[UUID]
    webhook_id: Mapped[UUID]
    event: Mapped[str]
    order_number: Mapped[int | None]
    payload: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Counts the retries scheduled so far. An attempt that the owner requests uses none up.
    retry_count: Mapped[int] = mapped_column(default=0)
    # Null once the message is delivered or has failed for good.
    next_attempt_at: Mapped[datetime | None]
    # While this is in the future, one process is sending the message.
    leased_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


class WebhookDelivery(TableBase):
    """One attempt to send a message."""

    __tablename__ = "webhook_deliveries"
    __table_args__ = (
        ForeignKeyConstraint(
            ["webhook_id", "message_id"],
            ["webhook_messages.webhook_id", "webhook_messages.id"],
            ondelete="CASCADE",
        ),
        UniqueConstraint("message_id", "attempt"),
        Index(None, "webhook_id", "at", "id"),
    )

    id: Mapped[RandomPrimaryKey]
    webhook_id: Mapped[UUID]
    message_id: Mapped[UUID]
    attempt: Mapped[int]
    status_code: Mapped[int | None]
    failure: Mapped[WebhookFailure | None]
    at: Mapped[datetime]
