"""Exceptions that reach a caller as an HTTP status and a stable code."""

from typing import ClassVar

from app.core.error_codes import ErrorCode, FieldErrorCode


class FieldValueError(ValueError):
    """A rejected input value. Pydantic attaches the field name when a validator raises it."""

    def __init__(self, code: FieldErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class CodedError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, FieldErrorCode] | None = None,
        details: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.fields = fields or {}
        self.details = details or {}
        self.headers = headers or {}


class MalformedRequestError(CodedError):
    status_code = 400
    code = ErrorCode.MALFORMED_REQUEST


class RequestTooLargeError(CodedError):
    status_code = 413
    code = ErrorCode.REQUEST_TOO_LARGE


class InvalidFieldsError(CodedError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED


class UnauthenticatedError(CodedError):
    status_code = 401
    code = ErrorCode.UNAUTHENTICATED


class SignInRefusedError(CodedError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS


class BusinessRequiredError(CodedError):
    status_code = 403
    code = ErrorCode.BUSINESS_REQUIRED


class OwnerRequiredError(CodedError):
    status_code = 403
    code = ErrorCode.OWNER_REQUIRED


class CompanySuspendedError(CodedError):
    status_code = 403
    code = ErrorCode.COMPANY_SUSPENDED


class RecordNotFoundError(CodedError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class StateConflictError(CodedError):
    """Base class of the errors for a valid request that the current state refuses."""

    status_code = 409


class BusinessExistsError(StateConflictError):
    code = ErrorCode.BUSINESS_EXISTS


class PickupRequiredError(StateConflictError):
    code = ErrorCode.PICKUP_REQUIRED


class PickupInUseError(StateConflictError):
    code = ErrorCode.PICKUP_IN_USE


class InsufficientBalanceError(StateConflictError):
    code = ErrorCode.INSUFFICIENT_BALANCE


class IdempotencyKeyReusedError(StateConflictError):
    code = ErrorCode.IDEMPOTENCY_KEY_REUSED


class OrderNotCancellableError(StateConflictError):
    code = ErrorCode.ORDER_NOT_CANCELLABLE


class OrderTakenError(StateConflictError):
    code = ErrorCode.ORDER_TAKEN


class OrderEndedError(StateConflictError):
    code = ErrorCode.ORDER_ENDED


class StatusSkippedError(StateConflictError):
    code = ErrorCode.STATUS_SKIPPED


class OwnerNotRemovableError(StateConflictError):
    code = ErrorCode.OWNER_NOT_REMOVABLE


class ActiveOrdersError(StateConflictError):
    code = ErrorCode.ACTIVE_ORDERS


class TopUpPendingError(StateConflictError):
    code = ErrorCode.TOP_UP_PENDING


class BalanceUnconfirmedError(StateConflictError):
    code = ErrorCode.BALANCE_UNCONFIRMED


class WebhookLimitError(StateConflictError):
    code = ErrorCode.WEBHOOK_LIMIT


class DeliveryInProgressError(StateConflictError):
    code = ErrorCode.DELIVERY_IN_PROGRESS


class RateLimitedError(CodedError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED


class PaymentsUnavailableError(CodedError):
    status_code = 503
    code = ErrorCode.PAYMENTS_UNAVAILABLE


class EmailUnavailableError(CodedError):
    status_code = 503
    code = ErrorCode.EMAIL_UNAVAILABLE


class DatabaseUnavailableError(CodedError):
    status_code = 503
    code = ErrorCode.DATABASE_UNAVAILABLE
