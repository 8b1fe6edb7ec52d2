from uuid import UUID

from app.schemas.addresses import Address, AddressInput, OptionalPointInput
from app.schemas.fields import MobileNumber, Name


class PickupLocationInput(OptionalPointInput, AddressInput):
    label: Name
    contact_phone: MobileNumber
    is_default: bool = False


class PickupDetails(Address):
    """The part of a pickup location that an order copies."""

    label: str
    contact_phone: str
    lat: float | None
    lng: float | None


class PickupLocationResponse(PickupDetails):
    id: UUID
    is_default: bool
