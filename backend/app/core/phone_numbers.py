"""Kuwaiti phone numbers, from what people type to E.164."""

import re

from app.core.error_codes import FieldErrorCode
from app.core.errors import FieldValueError
from app.core.text import convert_to_western_digits, strip_invisible_characters

COUNTRY_CODE = "+965"
SEPARATORS = re.compile(r"[\s().\-\u2010-\u2015]")
# A bare 965 is a prefix only when a whole number follows: 9655 0142 is itself a mobile number.
COUNTRY_PREFIX = re.compile(r"^(\+965|00965|965(?=[0-9]{7,8}$))")
MOBILE_NUMBER = re.compile(r"[569][0-9]{7}")
BUSINESS_NUMBER = re.compile(r"[2569][0-9]{7}|18[0-9]{5}")


def extract_national_number(text: str) -> str:
    """Remove separators and the country code from a whole or partial number."""
    digits = SEPARATORS.sub("", convert_to_western_digits(strip_invisible_characters(text)))
    return COUNTRY_PREFIX.sub("", digits)


def normalize_kuwait_mobile(text: str) -> str:
    national_number = extract_national_number(text)
    if not MOBILE_NUMBER.fullmatch(national_number):
        raise FieldValueError(
            FieldErrorCode.INVALID_MOBILE, "expected 8 digits starting with 5, 6 or 9"
        )
    return COUNTRY_CODE + national_number


def normalize_business_phone(text: str) -> str:
    """Accept a mobile number, a landline (2xxxxxxx) or a hotline (18xxxxx)."""
    national_number = extract_national_number(text)
    if not BUSINESS_NUMBER.fullmatch(national_number):
        raise FieldValueError(
            FieldErrorCode.INVALID_BUSINESS_PHONE,
            "expected 8 digits starting with 2, 5, 6 or 9, or 7 digits starting with 18",
        )
    return COUNTRY_CODE + national_number
