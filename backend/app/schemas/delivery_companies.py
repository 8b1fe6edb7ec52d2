from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from app.core.enums import CancelReason, OrderStatus, PackageSize, Vehicle
from app.schemas.addresses import Address, GovernorateId, OptionalPointInput
from app.schemas.base import RequestBody, ResponseBody
from app.schemas.fields import Kwd, Latitude, Longitude, MobileNumber, OptionalName
from app.schemas.pagination import CursorQuery
from app.schemas.pickup_locations import PickupDetails


class DeliveryTerms(ResponseBody):
    id: UUID
    size: PackageSize
    vehicle: Vehicle
    fee_kwd: Kwd
    cod_kwd: Kwd


class Offer(DeliveryTerms):
    """A broadcast order. It has no name, phone, street or package description."""

    pickup_area: str
    drop_area: str
    needs_car: bool = Field(description="True for vehicle `car`, and for a large package on `any`.")
    expires_at: datetime


class OfferQuery(CursorQuery):
    governorate: GovernorateId | None = Field(default=None, description="Of the pickup location.")
    drop_governorate: GovernorateId | None = None
    vehicle: Vehicle | None = Field(default=None, description="Lists what this vehicle may carry.")


class AssignedOrder(DeliveryTerms, Address):
    """An order as the company that accepted it sees it."""

    number: int
    status: OrderStatus
    cancel_reason: CancelReason | None
    pickup: PickupDetails
    customer_name: str
    customer_phone: str
    drop_lat: float | None
    drop_lng: float | None
    package_desc: str | None
    driver_name: str | None
    driver_phone: str | None
    updated_at: datetime


class DriverInput(RequestBody):
    driver_name: OptionalName = None
    driver_phone: MobileNumber | None = None


class CourierEventInput(OptionalPointInput, DriverInput):
    status: Literal[
        OrderStatus.ACCEPTED, OrderStatus.PICKED_UP, OrderStatus.IN_TRANSIT, OrderStatus.DELIVERED
    ]


class CourierEventResult(ResponseBody):
    is_applied: bool = Field(description="False for a repeated or earlier status.")
    order: AssignedOrder


class PositionInput(RequestBody):
    lat: Latitude
    lng: Longitude
