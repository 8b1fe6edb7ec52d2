"""Accounts and their sign-in sessions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.database.rows import RowValues, find_row
from app.models.accounts import Account, SignInSession
from app.models.businesses import Member

# Built once, because every authenticated request runs it.
SELECT_SIGNED_IN_ACCOUNT = (
    select(Account.id, Account.email, Member.id.label("member_id"), Member.business_id, Member.role)
    .join(SignInSession, SignInSession.account_id == Account.id)
    .outerjoin(Member, Member.account_id == Account.id)
    .where(SignInSession.id == bindparam("sign_in_id"), SignInSession.expires_at > bindparam("now"))
)


async def insert_account(
    session: AsyncSession, email: str, password_hash: str, now: datetime
) -> Account | None:
    """Return None if `email` already has an account."""
    return await session.scalar(
        insert(Account)
        .values(email=email, password_hash=password_hash, created_at=now)
        .on_conflict_do_nothing()
        .returning(Account)
    )


async def find_account_by_email(session: AsyncSession, email: str) -> Account | None:
    return await session.scalar(select(Account).where(Account.email == email))


async def lock_account(session: AsyncSession, account_id: UUID) -> Account | None:
    return await session.get(
        Account, account_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_account_by_email(session: AsyncSession, email: str) -> Account | None:
    statement = select(Account).where(Account.email == email).with_for_update(key_share=True)
    return await session.scalar(statement)


async def delete_account_row(session: AsyncSession, account_id: UUID) -> None:
    """The account's member row and sign-ins are deleted with it."""
    await session.execute(delete(Account).where(Account.id == account_id))


async def find_signed_in_account(
    session: AsyncSession, sign_in_id: UUID, now: datetime
) -> RowValues | None:
    """The member columns are null for an account that has no business."""
    return await find_row(session, SELECT_SIGNED_IN_ACCOUNT, {"sign_in_id": sign_in_id, "now": now})


async def delete_sign_in(session: AsyncSession, sign_in_id: UUID) -> None:
    await session.execute(delete(SignInSession).where(SignInSession.id == sign_in_id))


async def delete_other_sign_ins(
    session: AsyncSession, account_id: UUID, kept_sign_in_id: UUID | None
) -> None:
    await session.execute(
        delete(SignInSession).where(
            SignInSession.account_id == account_id, SignInSession.id != kept_sign_in_id
        )
    )


async def save_installation_token(session: AsyncSession, sign_in_id: UUID, token: str) -> None:
    await session.execute(
        update(SignInSession).where(SignInSession.id == sign_in_id).values(installation_token=token)
    )


async def delete_expired_sign_ins(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(SignInSession).where(SignInSession.expires_at <= now))
