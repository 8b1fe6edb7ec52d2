"""The parser's output."""

from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True, slots=True)
class ParsedMessage:
    """Order fields found in a message. A field that was not found, or is ambiguous, is None."""

    customer_name: str | None = None
    customer_phone: str | None = None
    area: str | None = None
    block: str | None = None
    street: str | None = None
    avenue: str | None = None
    building: str | None = None
    floor: str | None = None
    apartment: str | None = None
    notes: str | None = None
    cod_kwd: Decimal | None = None
    drop_lat: float | None = None
    drop_lng: float | None = None
    # Also true for address text that set no field, such as two areas or a short map link.
    has_address: bool = False
