"""Field types that accept input as people type it and normalize it."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.core.money import format_kwd, parse_kwd
from app.core.phone_numbers import normalize_business_phone, normalize_kuwait_mobile
from app.core.text import strip_invisible_characters

MIN_PASSWORD_LENGTH = 8
# Tab, line feed and carriage return are allowed.
CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
MONTH_PATTERN = r"^2[0-9]{3}-(0[1-9]|1[0-2])$"


def normalize_optional_text(text: str) -> str | None:
    """Trim `text`; blank text becomes None."""
    if CONTROL_CHARACTERS.search(text):
        raise FieldValueError(FieldErrorCode.INVALID_CHARACTER, "contains a control character")
    return strip_invisible_characters(text) or None


def normalize_required_text(text: str) -> str:
    normalized_text = normalize_optional_text(text)
    if normalized_text is None:
        raise FieldValueError(FieldErrorCode.REQUIRED, "must not be blank")
    return normalized_text


def normalize_email(text: str) -> str:
    try:
        address = validate_email(strip_invisible_characters(text), check_deliverability=False)
    except EmailNotValidError as error:
        raise FieldValueError(FieldErrorCode.INVALID_EMAIL, "expected an email address") from error
    return address.normalized.lower()


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise FieldValueError(
            FieldErrorCode.PASSWORD_TOO_SHORT, f"expected {MIN_PASSWORD_LENGTH} characters or more"
        )
    return password


def convert_to_utc(timestamp: datetime) -> datetime:
    """PostgreSQL refuses an offset beyond 15:59, which ISO 8601 allows."""
    try:
        return timestamp.astimezone(UTC)
    except OverflowError as error:
        raise FieldValueError(FieldErrorCode.INVALID, "expected a year from 1 to 9999") from error


def parse_month(text: str) -> date:
    """Convert YYYY-MM to the first day of that month."""
    if not re.fullmatch(MONTH_PATTERN, text):
        raise FieldValueError(FieldErrorCode.INVALID, "expected a month as YYYY-MM")
    return date.fromisoformat(f"{text}-01")


Name = Annotated[str, Field(max_length=100), AfterValidator(normalize_required_text)]
OptionalName = Annotated[str, Field(max_length=100), AfterValidator(normalize_optional_text)] | None
OptionalNote = Annotated[str, Field(max_length=500), AfterValidator(normalize_optional_text)] | None

Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
Password = Annotated[str, Field(max_length=128)]
NewPassword = Annotated[Password, AfterValidator(check_password_length)]

MobileNumber = Annotated[str, Field(max_length=40), AfterValidator(normalize_kuwait_mobile)]
BusinessPhone = Annotated[str, Field(max_length=40), AfterValidator(normalize_business_phone)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

Kwd = Annotated[
    Decimal,
    PlainSerializer(format_kwd, when_used="json"),
    WithJsonSchema({"type": "string", "examples": ["1.750"]}),
]
KwdInput = Annotated[Kwd, BeforeValidator(lambda value: parse_kwd(str(value)))]

Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Month = Annotated[
    date,
    BeforeValidator(parse_month),
    WithJsonSchema({"type": "string", "pattern": MONTH_PATTERN, "examples": ["2027-01"]}),
]
