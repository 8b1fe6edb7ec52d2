"""What a new order depends on, read in one statement after its business is locked."""

from decimal import Decimal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.database.rows import build_json_text, read_rows
from app.models.businesses import Business
from app.models.orders import Order
from app.models.pickup_locations import PickupLocation
from app.repositories.pickup_locations import SELECT_LOCATIONS
from app.schemas.pickup_locations import PickupLocationResponse


class OrderPrerequisites(BaseModel):
    available_kwd: Decimal
    last_order_number: int
    pickup: PickupLocationResponse | None
    # Of the order that already has the idempotency key.
    existing_order_id: UUID | None
    existing_request_hash: str | None


# With a null pickup_id the comparison is null, which selects the default location.
SELECT_PICKUP = SELECT_LOCATIONS.with_only_columns(
    func.row_to_json(PickupLocation.__table__.table_valued())
).where(func.coalesce(PickupLocation.id == bindparam("pickup_id"), PickupLocation.is_default))
PREREQUISITES_JSON = build_json_text(
    Business.available_kwd.label("available_kwd"),
    Business.last_order_number.label("last_order_number"),
    SELECT_PICKUP.label("pickup"),
    Order.id.label("existing_order_id"),
    Order.request_hash.label("existing_request_hash"),
)
HAS_IDEMPOTENCY_KEY = and_(
    Order.business_id == Business.id, Order.idempotency_key == bindparam("idempotency_key")
)
SELECT_PREREQUISITES = (
    select(PREREQUISITES_JSON.label("json"))
    .outerjoin_from(Business, Order, HAS_IDEMPOTENCY_KEY)
    .where(Business.id == bindparam("business_id"))
)


async def read_order_prerequisites(
    session: AsyncSession, business_id: UUID, pickup_id: UUID | None, idempotency_key: str | None
) -> OrderPrerequisites:
    parameters = {
        "business_id": business_id,
        "pickup_id": pickup_id,
        "idempotency_key": idempotency_key,
    }
    [row] = await read_rows(session, SELECT_PREREQUISITES, parameters)
    return OrderPrerequisites.model_validate_json(row["json"])
