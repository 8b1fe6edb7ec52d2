"""Erases what identifies people. The ledger, and the orders that it refers to, keep their rows."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import UpdateBase, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.accounts import Account
from app.models.api_tokens import ApiToken
from app.models.attachments import Attachment
from app.models.businesses import Business, Member
from app.models.customers import Customer
from app.models.events import StatusEvent
from app.models.orders import Order
from app.models.pickup_locations import PickupLocation
from app.models.webhooks import Webhook

ERASURE_BATCH_SIZE = 2000
ERASED_POINT = dict.fromkeys(["lat", "lng"])
ERASED_ADDRESS = {
    **dict.fromkeys(["block", "street"], ""),
    **dict.fromkeys(["avenue", "building", "floor", "apartment", "notes"]),
}
ERASED_PICKUP = {**ERASED_ADDRESS, **ERASED_POINT, "label": "", "contact_phone": ""}
ERASED_ORDER = {
    **ERASED_ADDRESS,
    **dict.fromkeys(["customer_name", "customer_phone", "search_text", "request_hash"], ""),
    **dict.fromkeys(["customer_id", "drop_lat", "drop_lng", "package_desc", "external_reference"]),
    **dict.fromkeys(["driver_name", "driver_phone", "created_by_name"]),
    **dict.fromkeys(["idempotency_key", "tracking_token"]),
    "pickup": Order.pickup.concat(ERASED_PICKUP),
}


async def close_business(session: AsyncSession, business: Business, now: datetime) -> None:
    """End all access to a locked business, and mark its orders for erase_order_batch."""
    business.name = business.phone = ""
    business.closed_at = now
    business.unerased_order_count = business.last_order_number
    account_ids = select(Member.account_id).filter_by(business_id=business.id)
    await execute_bulk_writes(
        session,
        update(PickupLocation).filter_by(business_id=business.id).values(ERASED_PICKUP),
        delete(Account).where(Account.id.in_(account_ids)),
        *(
            delete(model).filter_by(business_id=business.id)
            for model in (Member, ApiToken, Webhook)
        ),
    )


async def erase_order_batch(session: AsyncSession, business: Business) -> None:
    """Erase the newest unerased orders of a locked business, and after the last its customers."""
    remaining_count = max(business.unerased_order_count - ERASURE_BATCH_SIZE, 0)
    is_in_batch = (Order.business_id == business.id) & Order.number.between(
        remaining_count + 1, business.unerased_order_count
    )
    order_ids = select(Order.id).where(is_in_batch)
    await execute_bulk_writes(
        session,
        update(Order).where(is_in_batch).values(ERASED_ORDER),
        update(StatusEvent)
        .filter_by(business_id=business.id)
        .where(StatusEvent.order_id.in_(order_ids), StatusEvent.lat.is_not(None))
        .values(ERASED_POINT),
        delete(Attachment)
        .filter_by(business_id=business.id)
        .where(Attachment.order_id.in_(order_ids)),
    )
    business.unerased_order_count = remaining_count
    if remaining_count == 0:
        await execute_bulk_writes(session, delete(Customer).filter_by(business_id=business.id))


async def find_unerased_business_id(session: AsyncSession) -> UUID | None:
    return await session.scalar(
        select(Business.id).where(Business.unerased_order_count > 0).limit(1)
    )


async def erase_creator_name(session: AsyncSession, business_id: UUID, email: str) -> None:
    await session.execute(
        update(Order)
        .where(Order.business_id == business_id, Order.created_by_name == email)
        .values(created_by_name=None)
    )


async def execute_bulk_writes(session: AsyncSession, *statements: UpdateBase) -> None:
    for statement in statements:
        await session.execute(statement, execution_options={"synchronize_session": False})
