"""Deletes an account. An owner's deletion closes the business."""

from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.enums import MemberRole
from app.core.errors import ActiveOrdersError, BalanceUnconfirmedError, TopUpPendingError
from app.core.money import format_kwd
from app.models.businesses import Business
from app.repositories.accounts import delete_account_row, lock_account
from app.repositories.businesses import find_membership, lock_business, read_business
from app.repositories.events import notify_business_change
from app.repositories.orders import has_active_order
from app.repositories.personal_data import close_business, erase_creator_name, erase_order_batch
from app.repositories.top_ups import has_pending_top_up
from app.schemas.accounts import AccountDeletionInput
from app.services.account_passwords import verify_current_password
from app.services.callers import SignedInAccount
from app.services.context import ServerContext


async def delete_own_account(
    context: ServerContext, caller: SignedInAccount, body: AccountDeletionInput
) -> None:
    await verify_current_password(context, caller.email, body.current_password)
    async with context.session_factory.begin() as session:
        # The business before the account, in the order of remove_staff, so that none deadlocks.
        if membership := await find_membership(session, caller.id):
            await lock_business(session, membership.Business.id)
        await lock_account(session, caller.id)
        if membership := await find_membership(session, caller.id):
            business = await read_business(session, membership.Business.id)
            if membership.Member.role is MemberRole.OWNER:
                await check_business_can_close(session, business, body.forfeited_balance_kwd)
                await close_business(session, business, context.clock())
                # The erase_closed_businesses job continues with any further batches.
                await erase_order_batch(session, business)
            else:
                await erase_creator_name(session, business.id, caller.email)
            await notify_business_change(session, business.id)
        await delete_account_row(session, caller.id)


async def check_business_can_close(
    session: AsyncSession, business: Business, forfeited_balance_kwd: Decimal | None
) -> None:
    if await has_active_order(session, business.id):
        raise ActiveOrdersError(f"business_id={business.id} has active orders")
    if await has_pending_top_up(session, business.id):
        raise TopUpPendingError(f"business_id={business.id} has a pending top-up")
    if business.balance_kwd and business.balance_kwd != forfeited_balance_kwd:
        raise BalanceUnconfirmedError(
            f"forfeited_balance_kwd={forfeited_balance_kwd}, expected {business.balance_kwd}",
            details={"balance_kwd": format_kwd(business.balance_kwd)},
        )
