"""Sign-in identities. An account belongs to a business through its member row."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.database.table_base import RandomPrimaryKey, TableBase


class Account(TableBase):
    __tablename__ = "accounts"

    id: Mapped[RandomPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    reset_code_hash: Mapped[str | None]
    reset_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def has_reset_code(self, code_hash: str, now: datetime) -> bool:
        is_current = self.reset_expires_at is not None and now < self.reset_expires_at
        return is_current and code_hash == self.reset_code_hash


class SignInSession(TableBase):
    """The row that a sign-in token names. Deleting it revokes the token."""

    __tablename__ = "sign_in_sessions"

    id: Mapped[RandomPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
    installation_token: Mapped[str | None]
