from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from app.core.enums import (
    AttachmentKind,
    CancelReason,
    OrderSource,
    OrderStatus,
    OrderTab,
    PackageSize,
    Vehicle,
)
from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.core.pricing import can_carry_size
from app.schemas.addresses import Address, AddressInput, require_paired_field
from app.schemas.base import ResponseBody
from app.schemas.fields import (
    Kwd,
    KwdInput,
    Latitude,
    Longitude,
    MobileNumber,
    Name,
    OptionalName,
    OptionalNote,
    Timestamp,
)
from app.schemas.pagination import CursorQuery
from app.schemas.pickup_locations import PickupDetails

MAX_COD_KWD = Decimal(10_000)


class OrderInput(AddressInput):
    """The address fields are the drop-off address."""

    pickup_id: UUID | None = Field(default=None, description="Defaults to the default location.")
    customer_id: UUID | None = Field(
        default=None, description="Defaults to the saved customer who has `customer_phone`."
    )
    customer_name: Name
    customer_phone: MobileNumber
    save_customer: bool = Field(
        default=False, description="Saves a new customer. A saved customer is never overwritten."
    )
    drop_lat: Latitude | None = None
    drop_lng: Annotated[Longitude | None, require_paired_field("drop_lat")] = Field(
        default=None, validate_default=True
    )
    package_desc: OptionalNote = None
    size: PackageSize
    vehicle: Vehicle
    cod_kwd: KwdInput | None = Field(default=None, description="Cash to collect on delivery.")
    external_reference: OptionalName = Field(default=None, description="Your own order number.")

    @field_validator("vehicle")
    @classmethod
    def check_vehicle_capacity(cls, vehicle: Vehicle, info: ValidationInfo) -> Vehicle:
        size = info.data.get("size")
        if size and not can_carry_size(vehicle, size):
            raise FieldValueError(
                FieldErrorCode.LARGE_NEEDS_CAR, f"vehicle={vehicle} cannot carry size={size}"
            )
        return vehicle

    @field_validator("cod_kwd")
    @classmethod
    def check_cod_limit(cls, cod_kwd: Decimal | None) -> Decimal | None:
        if cod_kwd is not None and cod_kwd > MAX_COD_KWD:
            raise FieldValueError(FieldErrorCode.COD_TOO_LARGE, f"expected at most {MAX_COD_KWD}")
        return cod_kwd


class OrderChangeQuery(CursorQuery):
    updated_since: Timestamp | None = Field(
        default=None,
        description="Lists the orders changed at or after this time, the earliest change first.",
    )


class OrderQuery(OrderChangeQuery):
    tab: OrderTab | None = None
    search: OptionalName = Field(
        default=None,
        description="An order number, or a part of the name, phone or external reference.",
    )


class OrderListItem(ResponseBody):
    id: UUID
    number: int
    external_reference: str | None
    status: OrderStatus
    status_changed_at: datetime
    expires_at: datetime = Field(description="When the order expires if it is still broadcast.")
    updated_at: datetime
    customer_name: str
    area: str
    block: str
    vehicle: Vehicle
    fee_kwd: Kwd


class OrderResponse(OrderListItem, Address):
    pickup_id: UUID
    pickup: PickupDetails
    customer_id: UUID | None
    customer_phone: str
    drop_lat: float | None
    drop_lng: float | None
    package_desc: str | None
    size: PackageSize
    cod_kwd: Kwd
    cancel_reason: CancelReason | None
    company_name: str | None
    driver_name: str | None
    driver_phone: str | None
    tracking_url: str = Field(description="The page to share with the customer.")
    source: OrderSource
    created_by: UUID
    created_by_name: str | None
    created_at: datetime


class TimelineEntry(ResponseBody):
    sequence: int
    status: OrderStatus
    at: datetime


class PositionResponse(ResponseBody):
    order_id: UUID
    lat: float
    lng: float
    at: datetime


class AttachmentEntry(ResponseBody):
    id: UUID
    kind: AttachmentKind


class OrderDetail(OrderResponse):
    events: list[TimelineEntry] = Field(description="Oldest first.")
    courier_position: PositionResponse | None = Field(description="In picked_up and in_transit.")
    attachments: list[AttachmentEntry]


class DailyOrderSummary(ResponseBody):
    active_count: int
    delivered_today_count: int
    cash_today_kwd: Kwd = Field(description="COD of the orders delivered today, in Kuwait time.")
    total_count: int
