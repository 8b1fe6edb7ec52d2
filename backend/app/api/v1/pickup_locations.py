from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import Context, MerchantCaller, OwnerCaller, Transaction
from app.api.error_responses import describe_errors
from app.core.errors import PickupInUseError, RecordNotFoundError
from app.repositories.pickup_locations import read_pickup_locations
from app.schemas.base import Page
from app.schemas.pickup_locations import PickupLocationInput, PickupLocationResponse
from app.services.pickup_locations import (
    add_pickup_location,
    edit_pickup_location,
    remove_pickup_location,
)

router = APIRouter(prefix="/pickup-locations")


@router.get("")
async def list_pickup_locations(
    session: Transaction, actor: MerchantCaller
) -> Page[PickupLocationResponse]:
    """Lists all locations in one page, the default first."""
    locations = await read_pickup_locations(session, actor.business_id)
    return Page[PickupLocationResponse](items=locations)


@router.post("", status_code=201)
async def create_pickup_location(
    context: Context, session: Transaction, owner: OwnerCaller, body: PickupLocationInput
) -> PickupLocationResponse:
    """The first location becomes the default."""
    location = await add_pickup_location(session, owner.business_id, body, context.clock())
    return PickupLocationResponse.model_validate(location)


@router.put("/{pickup_id}", responses=describe_errors(RecordNotFoundError))
async def update_pickup_location(
    session: Transaction, owner: OwnerCaller, pickup_id: UUID, body: PickupLocationInput
) -> PickupLocationResponse:
    location = await edit_pickup_location(session, owner.business_id, pickup_id, body)
    return PickupLocationResponse.model_validate(location)


@router.delete(
    "/{pickup_id}",
    status_code=204,
    responses=describe_errors(RecordNotFoundError, PickupInUseError),
)
async def delete_pickup_location(
    context: Context, session: Transaction, owner: OwnerCaller, pickup_id: UUID
) -> None:
    await remove_pickup_location(session, owner.business_id, pickup_id, context.clock())
