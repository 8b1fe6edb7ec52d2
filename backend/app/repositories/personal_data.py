"""Erases what identifies people. The ledger, and the orders that it refers to, keep their rows."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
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


async def erase_business_data(session: AsyncSession, business_id: UUID, now: datetime) -> None:
    account_ids = select(Member.account_id).where(Member.business_id == business_id)
    statements = [
        update(Business).where(Business.id == business_id).values(name="", phone="", closed_at=now),
        update(Order).where(Order.business_id == business_id).values(ERASED_ORDER),
        update(PickupLocation)
        .where(PickupLocation.business_id == business_id)
        .values(ERASED_PICKUP),
        update(StatusEvent)
        .where(StatusEvent.business_id == business_id, StatusEvent.lat.is_not(None))
        .values(ERASED_POINT),
        delete(Account).where(Account.id.in_(account_ids)),
        *(
            delete(model).filter_by(business_id=business_id)
            for model in (Member, Customer, Attachment, ApiToken, Webhook)
        ),
    ]
    for statement in statements:
        await session.execute(statement, execution_options={"synchronize_session": False})


async def erase_creator_name(session: AsyncSession, business_id: UUID, email: str) -> None:
    await session.execute(
        update(Order)
        .where(Order.business_id == business_id, Order.created_by_name == email)
        .values(created_by_name=None)
    )
