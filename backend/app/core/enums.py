"""The domain's enumerations, shared by the database and the API."""

from enum import StrEnum, auto


class BusinessType(StrEnum):
    STORE = auto()
    RESTAURANT = auto()
    PHARMACY = auto()
    RETAIL = auto()
    OTHER = auto()


class MemberRole(StrEnum):
    OWNER = auto()
    STAFF = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()


class PackageSize(StrEnum):
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()


class Vehicle(StrEnum):
    BIKE = auto()
    CAR = auto()
    ANY = auto()


class OrderStatus(StrEnum):
    BROADCAST = auto()
    ACCEPTED = auto()
    PICKED_UP = auto()
    IN_TRANSIT = auto()
    DELIVERED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class OrderTab(StrEnum):
    """A group of statuses. `cancelled` includes expired orders."""

    ACTIVE = auto()
    DELIVERED = auto()
    CANCELLED = auto()


class OrderSource(StrEnum):
    APP = auto()
    API = auto()


class CancelReason(StrEnum):
    MERCHANT_CANCELLED = auto()
    CUSTOMER_UNREACHABLE = auto()
    PARCEL_REFUSED = auto()
    COMPANY_WITHDREW = auto()


class TransactionType(StrEnum):
    TOPUP = auto()
    HOLD = auto()
    CHARGE = auto()
    RELEASE = auto()
    REFUND = auto()


class TransactionState(StrEnum):
    PENDING = auto()
    DONE = auto()
    FAILED = auto()


class AttachmentKind(StrEnum):
    PACKAGE_PHOTO = auto()
    LABEL = auto()
    PROOF_PHOTO = auto()


class WebhookEvent(StrEnum):
    BROADCAST = "order.broadcast"
    ACCEPTED = "order.accepted"
    PICKED_UP = "order.picked_up"
    IN_TRANSIT = "order.in_transit"
    DELIVERED = "order.delivered"
    CANCELLED = "order.cancelled"
    EXPIRED = "order.expired"


class WebhookFailure(StrEnum):
    ERROR_STATUS = auto()
    TIMEOUT = auto()
    HOST_NOT_FOUND = auto()
    CONNECTION_FAILED = auto()
    DESTINATION_BLOCKED = auto()
    SECRET_UNREADABLE = auto()


class Language(StrEnum):
    EN = auto()
    AR = auto()
