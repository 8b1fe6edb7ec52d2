"""The stable codes in error responses. Clients branch on these, never on the message."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    MALFORMED_REQUEST = auto()
    UNAUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    BUSINESS_REQUIRED = auto()
    OWNER_REQUIRED = auto()
    NOT_FOUND = auto()
    BUSINESS_EXISTS = auto()
    PICKUP_REQUIRED = auto()
    PICKUP_IN_USE = auto()
    INSUFFICIENT_BALANCE = auto()
    IDEMPOTENCY_KEY_REUSED = auto()
    ORDER_NOT_CANCELLABLE = auto()
    ORDER_TAKEN = auto()
    ORDER_ENDED = auto()
    STATUS_SKIPPED = auto()
    RATE_LIMITED = auto()
    PAYMENTS_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class FieldErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    UNKNOWN_FIELD = auto()
    TOO_LONG = auto()
    INVALID_CHARACTER = auto()
    INVALID_EMAIL = auto()
    EMAIL_TAKEN = auto()
    PASSWORD_TOO_SHORT = auto()
    WRONG_EMAIL_OR_PASSWORD = auto()
    INVALID_MOBILE = auto()
    INVALID_BUSINESS_PHONE = auto()
    PHONE_TAKEN = auto()
    INVALID_BLOCK = auto()
    UNKNOWN_AREA = auto()
    INVALID_AMOUNT = auto()
    AMBIGUOUS_AMOUNT = auto()
    COD_TOO_LARGE = auto()
    TOP_UP_OUT_OF_RANGE = auto()
    LARGE_NEEDS_CAR = auto()
