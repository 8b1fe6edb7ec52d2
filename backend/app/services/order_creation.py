"""Creates an order, for the app and for storefronts alike."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256
from app.core.enums import OrderStatus
from app.core.errors import IdempotencyKeyReusedError, PickupRequiredError
from app.core.money import ZERO_KWD
from app.core.pricing import calculate_fee
from app.database.text_search import build_search_text
from app.models.pickup_locations import PickupLocation
from app.repositories.businesses import lock_business
from app.repositories.order_detail import read_order_detail
from app.repositories.order_transitions import StatusChange
from app.repositories.orders import OrderRequest, find_order_request, insert_order
from app.repositories.pickup_locations import find_default_pickup, read_pickup_location
from app.schemas.orders import OrderDetail, OrderInput, OrderResponse, TimelineEntry
from app.schemas.pickup_locations import PickupDetails
from app.services.callers import BusinessActor
from app.services.context import ServerContext
from app.services.customers import link_order_customer
from app.services.ledger import check_available_balance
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
) -> OrderDetail:
    """Broadcast an order and hold its fee, or return the order that `idempotency_key` created."""
    business = await lock_business(session, actor.business_id)
    request_hash = compute_sha256(body.model_dump_json(exclude_defaults=True))
    if idempotency_key:
        earlier_request = await find_order_request(session, business.id, idempotency_key)
        if earlier_request:
            check_same_request(earlier_request, request_hash)
            return await read_order_detail(session, business.id, earlier_request.order_id)

    now = context.clock()
    pickup = await resolve_pickup(session, business.id, body.pickup_id)
    customer_id = await link_order_customer(session, business.id, body, now)
    fee_kwd = calculate_fee(body.vehicle, body.size)
    check_available_balance(business, fee_kwd)
    tracking_token = secrets.token_hex(TRACKING_TOKEN_BYTE_COUNT)
    order = await insert_order(
        session,
        **body.model_dump(exclude={"pickup_id", "customer_id", "save_customer", "cod_kwd"}),
        business_id=business.id,
        number=business.last_order_number + 1,
        search_text=build_search_text(
            body.customer_name, body.customer_phone, body.external_reference
        ),
        tracking_token=tracking_token,
        tracking_url=f"{context.settings.public_base_url}{TRACKING_PATH}/{tracking_token}",
        pickup_id=pickup.id,
        pickup=PickupDetails.model_validate(pickup).model_dump(),
        customer_id=customer_id,
        cod_kwd=body.cod_kwd or ZERO_KWD,
        fee_kwd=fee_kwd,
        status=OrderStatus.BROADCAST,
        status_changed_at=now,
        expires_at=now + BROADCAST_LIFETIME,
        source=actor.source,
        created_by=actor.id,
        created_by_name=actor.name,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        created_at=now,
        updated_at=now,
    )
    change = StatusChange(OrderStatus.BROADCAST, actor=f"merchant:{actor.id}", at=now)
    transition = await transition_order(session, order, change)
    new_order = OrderResponse.model_validate_json(transition.order_json)
    first_event = TimelineEntry(
        sequence=transition.sequence, status=change.status, at=new_order.created_at
    )
    return OrderDetail(
        **vars(new_order), events=[first_event], courier_position=None, attachments=[]
    )


def check_same_request(earlier_request: OrderRequest, request_hash: str) -> None:
    if earlier_request.request_hash != request_hash:
        order_id = earlier_request.order_id
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key already created order_id={order_id} from a different body",
            details={"existing_id": str(order_id)},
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
