"""Creates an order, for the app and for storefronts alike."""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256
from app.core.enums import OrderStatus
from app.core.errors import IdempotencyKeyReusedError, PickupRequiredError
from app.core.money import ZERO_KWD
from app.core.pricing import calculate_fee
from app.database.text_search import build_search_text
from app.models.orders import Order
from app.models.pickup_locations import PickupLocation
from app.repositories.businesses import lock_business
from app.repositories.orders import find_order_by_idempotency_key
from app.repositories.pickup_locations import find_default_pickup, read_pickup_location
from app.schemas.orders import OrderInput
from app.schemas.pickup_locations import PickupDetails
from app.services.callers import BusinessActor
from app.services.context import ServerContext
from app.services.customers import link_order_customer
from app.services.order_transitions import transition_order

BROADCAST_LIFETIME = timedelta(minutes=30)
TRACKING_PATH = "/track"
TRACKING_TOKEN_BYTE_COUNT = 16


async def submit_order(
    context: ServerContext,
    session: AsyncSession,
    actor: BusinessActor,
    body: OrderInput,
    idempotency_key: str | None,
) -> Order:
    """Broadcast an order and hold its fee, or return the order that `idempotency_key` created."""
    business = await lock_business(session, actor.business_id)
    request_hash = compute_sha256(body.model_dump_json(exclude_defaults=True))
    if idempotency_key:
        existing_order = await find_order_by_idempotency_key(session, business.id, idempotency_key)
        if existing_order:
            check_same_request(existing_order, request_hash)
            return existing_order

    now = context.clock()
    pickup = await resolve_pickup(session, business.id, body.pickup_id)
    customer_id = await link_order_customer(session, business.id, body, now)
    tracking_token = secrets.token_hex(TRACKING_TOKEN_BYTE_COUNT)
    business.last_order_number += 1
    order = Order(
        **body.model_dump(exclude={"pickup_id", "customer_id", "save_customer", "cod_kwd"}),
        id=uuid4(),
        business_id=business.id,
        number=business.last_order_number,
        search_text=build_search_text(
            body.customer_name, body.customer_phone, body.external_reference
        ),
        tracking_token=tracking_token,
        tracking_url=f"{context.settings.public_base_url}{TRACKING_PATH}/{tracking_token}",
        pickup_id=pickup.id,
        pickup=PickupDetails.model_validate(pickup).model_dump(),
        customer_id=customer_id,
        cod_kwd=body.cod_kwd or ZERO_KWD,
        fee_kwd=calculate_fee(body.vehicle, body.size),
        expires_at=now + BROADCAST_LIFETIME,
        source=actor.source,
        created_by=actor.id,
        created_by_name=actor.name,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        created_at=now,
    )
    await transition_order(
        session, business, order, OrderStatus.BROADCAST, actor=f"merchant:{actor.id}", now=now
    )
    return order


def check_same_request(order: Order, request_hash: str) -> None:
    if order.request_hash != request_hash:
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key already created order_id={order.id} from a different body",
            details={"existing_id": str(order.id)},
        )


async def resolve_pickup(
    session: AsyncSession, business_id: UUID, pickup_id: UUID | None
) -> PickupLocation:
    if pickup_id:
        return await read_pickup_location(session, business_id, pickup_id)
    default_pickup = await find_default_pickup(session, business_id)
    if default_pickup is None:
        raise PickupRequiredError(f"business_id={business_id} has no pickup location")
    return default_pickup
