"""Invitation and removal of staff."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import MemberRole, MemberStatus
from app.core.error_codes import FieldErrorCode
from app.core.errors import BusinessExistsError, InvalidFieldsError, OwnerNotRemovableError
from app.models.businesses import Member
from app.repositories.accounts import delete_account_row, insert_account, lock_account_by_email
from app.repositories.businesses import find_membership, lock_business, read_business
from app.repositories.events import notify_business_change
from app.repositories.members import find_member_by_email, lock_invitation, lock_member
from app.schemas.accounts import CodeRedemptionInput, SignInResponse
from app.services.account_passwords import replace_password
from app.services.context import ServerContext
from app.services.mailer import compose_code_email
from app.services.one_time_codes import (
    CODE_ATTEMPT_LIMIT,
    build_wrong_code_error,
    generate_code,
    hash_code,
)
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.sign_in import start_sign_in

INVITE_LIFETIME = timedelta(days=7)
INVITE_LIMIT = RateLimit("invite", max_attempts=20, window=timedelta(minutes=15))


async def send_invitation(context: ServerContext, business_id: UUID, email: str) -> Member:
    """Invite `email`, or resend. If the send fails, the member and any earlier code remain."""
    context.mailer.require_host()
    await enforce_rate_limit(context, INVITE_LIMIT, str(business_id))
    async with context.session_factory.begin() as session:
        await lock_business(session, business_id)
        business = await read_business(session, business_id)
        member = await find_member_by_email(session, business_id, email) or Member(
            business_id=business_id,
            email=email,
            role=MemberRole.STAFF,
            status=MemberStatus.INVITED,
            created_at=context.clock(),
        )
        check_is_invited(member)
        session.add(member)

    code = generate_code()
    message = compose_code_email("invite", email, code=code, business_name=business.name)
    await context.mailer.send_message(message)

    async with context.session_factory.begin() as session:
        member = await lock_member(session, business_id, member.id)
        check_is_invited(member)
        member.invite_code_hash = hash_code(context, code)
        member.invite_expires_at = context.clock() + INVITE_LIFETIME
    return member


def check_is_invited(member: Member) -> None:
    if member.status is MemberStatus.ACTIVE:
        raise InvalidFieldsError(
            "email: is already an active member", fields={"email": FieldErrorCode.ALREADY_MEMBER}
        )


async def redeem_invitation(context: ServerContext, body: CodeRedemptionInput) -> SignInResponse:
    """Join the business. The code proves the email, so it also sets an old account's password."""
    await enforce_rate_limit(context, CODE_ATTEMPT_LIMIT, body.email)
    password_hash = await context.password_hasher.hash_password(body.password)
    now = context.clock()
    async with context.session_factory.begin() as session:
        await insert_account(session, body.email, password_hash, now)
        account = await lock_account_by_email(session, body.email)
        member = await lock_invitation(session, body.email, hash_code(context, body.code), now)
        if account is None or member is None:
            raise build_wrong_code_error()
        if await find_membership(session, account.id):
            raise BusinessExistsError(f"account_id={account.id} already belongs to a business")
        await replace_password(session, account, password_hash)
        member.account_id = account.id
        member.status = MemberStatus.ACTIVE
        member.invite_code_hash = None
        member.invite_expires_at = None
        return await start_sign_in(context, session, account)


async def remove_staff(session: AsyncSession, business_id: UUID, member_id: UUID) -> None:
    """Withdraw an invitation, or delete a staff account with its sign-ins and close its sockets."""
    await lock_business(session, business_id)
    member = await lock_member(session, business_id, member_id)
    if member.role is MemberRole.OWNER:
        raise OwnerNotRemovableError(f"member_id={member_id} has role=owner")
    if member.account_id:
        await delete_account_row(session, member.account_id)
    else:
        await session.delete(member)
    await notify_business_change(session, business_id)
