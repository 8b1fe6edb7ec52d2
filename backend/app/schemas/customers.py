from uuid import UUID

from pydantic import Field

from app.schemas.addresses import Address, AddressInput, OptionalPointInput
from app.schemas.fields import MobileNumber, Name, OptionalName
from app.schemas.pagination import CursorQuery


class CustomerInput(OptionalPointInput, AddressInput):
    name: Name
    phone: MobileNumber


class CustomerQuery(CursorQuery):
    search: OptionalName = Field(default=None, description="A part of the name or phone.")


class CustomerResponse(Address):
    id: UUID
    name: str
    phone: str
    lat: float | None
    lng: float | None
