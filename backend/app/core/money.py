"""Amounts in Kuwaiti dinars, exact to the fils."""

import re
from decimal import Decimal

from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.core.text import convert_to_western_digits, strip_invisible_characters

ZERO_KWD = Decimal("0.000")
# At most 7 integer digits fit numeric(10,3).
PLAIN_AMOUNT = re.compile(r"[0-9]{1,7}(\.[0-9]{0,3})?|\.[0-9]{1,3}")
THOUSANDS_OR_FILS = re.compile(r"[1-9][0-9]{0,2},[0-9]{3}")


def parse_kwd(text: str) -> Decimal:
    """Parse a non-negative amount. Nothing is rounded, and an ambiguous comma is refused."""
    amount_text = convert_to_western_digits(strip_invisible_characters(text)).replace("،", ",")
    if THOUSANDS_OR_FILS.fullmatch(amount_text):
        raise FieldValueError(
            FieldErrorCode.AMBIGUOUS_AMOUNT,
            f"the comma in {amount_text} may separate thousands or fils; use a decimal point",
        )
    amount_text = amount_text.replace(",", ".")
    if not PLAIN_AMOUNT.fullmatch(amount_text):
        raise FieldValueError(
            FieldErrorCode.INVALID_AMOUNT,
            "expected a non-negative amount with at most 7 digits and 3 decimals",
        )
    return Decimal(amount_text).quantize(ZERO_KWD)


def format_kwd(amount_kwd: Decimal) -> str:
    return f"{amount_kwd:.3f}"
