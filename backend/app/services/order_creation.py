"""Creates an order, for the app and for storefronts alike."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256
from app.core.enums import OrderStatus
from app.core.errors import IdempotencyKeyReusedError, PickupRequiredError, RecordNotFoundError
from app.core.money import ZERO_KWD
from app.core.pricing import calculate_fee
from app.database.text_search import build_search_text
from app.repositories.businesses import lock_business
from app.repositories.order_detail import read_order_detail
from app.repositories.order_prerequisites import OrderPrerequisites, read_order_prerequisites
from app.repositories.order_transitions import SavedTransition, StatusChange
from app.repositories.orders import insert_order
from app.schemas.orders import OrderDetail, OrderInput, OrderResponse, TimelineEntry
from app.schemas.pickup_locations import PickupLocationResponse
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
    # These need no stored state, so they are computed before the lock is taken.
    request_hash = compute_sha256(body.model_dump_json(exclude_defaults=True))
    request_columns = build_request_columns(context, actor, body)
    fee_kwd = calculate_fee(body.vehicle, body.size)

    business_id = actor.business_id
    await lock_business(session, business_id)
    stored = await read_order_prerequisites(session, business_id, body.pickup_id, idempotency_key)
    if stored.existing_order_id:
        check_same_request(stored, request_hash)
        return await read_order_detail(session, business_id, stored.existing_order_id)

    now = context.clock()
    pickup = require_pickup(stored, business_id, body.pickup_id)
    customer_id = await link_order_customer(session, business_id, body, now)
    check_available_balance(stored.available_kwd, fee_kwd)
    order = await insert_order(
        session,
        **request_columns,
        number=stored.last_order_number + 1,
        pickup_id=pickup.id,
        pickup=pickup.model_dump(exclude={"id", "is_default"}),
        customer_id=customer_id,
        fee_kwd=fee_kwd,
        status=OrderStatus.BROADCAST,
        status_changed_at=now,
        expires_at=now + BROADCAST_LIFETIME,
        idempotency_key=idempotency_key,
        request_hash=request_hash,
        created_at=now,
        updated_at=now,
    )
    change = StatusChange(OrderStatus.BROADCAST, actor=f"merchant:{actor.id}", at=now)
    return build_new_order_detail(await transition_order(session, order, change))


def build_request_columns(
    context: ServerContext, actor: BusinessActor, body: OrderInput
) -> dict[str, object]:
    tracking_token = secrets.token_hex(TRACKING_TOKEN_BYTE_COUNT)
    return {
        **body.model_dump(exclude={"pickup_id", "customer_id", "save_customer"}),
        "business_id": actor.business_id,
        "search_text": build_search_text(
            body.customer_name, body.customer_phone, body.external_reference
        ),
        "tracking_token": tracking_token,
        "tracking_url": f"{context.settings.public_base_url}{TRACKING_PATH}/{tracking_token}",
        "cod_kwd": body.cod_kwd or ZERO_KWD,
        "source": actor.source,
        "created_by": actor.id,
        "created_by_name": actor.name,
    }


def build_new_order_detail(transition: SavedTransition) -> OrderDetail:
    order = OrderResponse.model_validate_json(transition.order_json)
    event = TimelineEntry(sequence=transition.sequence, status=order.status, at=order.created_at)
    return OrderDetail(**vars(order), events=[event], courier_position=None, attachments=[])


def check_same_request(stored: OrderPrerequisites, request_hash: str) -> None:
    if stored.existing_request_hash != request_hash:
        order_id = stored.existing_order_id
        raise IdempotencyKeyReusedError(
            f"Idempotency-Key already created order_id={order_id} from a different body",
            details={"existing_id": str(order_id)},
        )


def require_pickup(
    stored: OrderPrerequisites, business_id: UUID, pickup_id: UUID | None
) -> PickupLocationResponse:
    if stored.pickup:
        return stored.pickup
    if pickup_id:
        raise RecordNotFoundError(f"pickup_id={pickup_id} does not exist")
    raise PickupRequiredError(f"business_id={business_id} has no pickup location")
